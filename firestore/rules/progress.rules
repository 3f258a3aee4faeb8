match /users/{uid} {
    // Only the server writes the ledger and what follows from it: records, load, volume and gear totals.
    match /ledgerMonths/{month} {
        allow read: if isUser(uid);
    }

    match /progressTotals/{topic} {
        allow read: if isUser(uid);
    }

    match /volumeYears/{year} {
        allow read: if isUser(uid);
    }

    match /loadYears/{year} {
        allow read: if isUser(uid);
    }

    // The load without private activities.
    match /sharedLoadYears/{year} {
        allow read: if isUser(uid) || coaches(uid);
    }

    match /races/{raceId} {
        function isRace(race) {
            return isText(race.name, 1, 80) && isDay(race.date) && isSport(race.sport)
                && isNullOrBetween(race.distanceM, 1, 10000000) && isNullOrBetween(race.targetSec, 1, 360000)
                && (race.activityId == null || (isText(race.activityId, 1, 200) && ownerOf(race.activityId) == uid))
                && race.ticks is map && race.ticks.size() <= 2000 && race.ticks.values().hasOnly([true, false]);
        }

        allow read: if isUser(uid);
        allow create, update: if isRace(incoming())
            && savesLogEntry(uid, raceId, ['name', 'date', 'sport', 'distanceM', 'targetSec', 'activityId', 'ticks', 'edits']);
        allow delete: if writesAs(uid);
    }

    match /goals/{goalId} {
        function isGoal(goal) {
            return isSport(goal.sport) && goal.metric in ['time', 'distance'] && isBetween(goal.target, 1, 5000000);
        }

        allow read: if isUser(uid);
        allow create, update: if isGoal(incoming()) && savesLogEntry(uid, goalId, ['sport', 'metric', 'target']);
        allow delete: if writesAs(uid);
    }

    match /routines/{routineId} {
        function isRoutine(routine) {
            return routine.kind in ['pre', 'post'] && isText(routine.title, 1, 60) && isList(routine.items, 40)
                && routine.position is int && (routine.sport == null || isSport(routine.sport));
        }

        allow read: if isUser(uid);
        allow create, update: if isRoutine(incoming())
            && savesLogEntry(uid, routineId, ['kind', 'title', 'sport', 'items', 'position']);
        allow delete: if writesAs(uid);
    }

    match /gear/{gearId} {
        function isGear(gear) {
            return gear.type in ['shoes', 'bike', 'wetsuit', 'skis', 'boat', 'climbingShoes', 'other']
                && isText(gear.name, 1, 60) && gear.retired is bool
                && isBetween(gear.startDistanceM, 0, 1000000000) && isNullOrBetween(gear.limitM, 1, 1000000000)
                && isList(gear.defaultFor, 13) && gear.defaultFor.hasOnly(sportIds());
        }

        allow read: if isUser(uid);
        allow create, update: if isGear(incoming())
            && savesLogEntry(uid, gearId, ['type', 'name', 'retired', 'startDistanceM', 'limitM', 'defaultFor', 'edits']);
        allow delete: if writesAs(uid);
    }
}
