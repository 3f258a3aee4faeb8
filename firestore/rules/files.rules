match /users/{uid}/importClaims/{claimId} {
    function claimsForOwnActivity() {
        return writesAs(uid) && incoming().keys().hasOnly(['activityId']) && ownerOf(incoming().activityId) == uid
            && existsAfter(activityPath(incoming().activityId));
    }

    allow get: if isUser(uid);
    allow create: if claimsForOwnActivity();
    // A claim passes to a new activity only once the one that held it is deleted.
    allow update: if claimsForOwnActivity() && !exists(activityPath(resource.data.activityId));
}

match /users/{uid}/imports/{importId} {
    function isTally(added) {
        return added.keys().hasOnly(['activities', 'routes', 'workouts', 'healthDays'])
            && isBetween(added.activities, 0, 1000000) && isBetween(added.routes, 0, 1000000)
            && isBetween(added.workouts, 0, 1000000) && isBetween(added.healthDays, 0, 1000000);
    }

    allow read: if isUser(uid);
    allow create, update: if savesLogEntry(uid, importId, ['name', 'startedAt', 'added', 'firstHealthDay', 'lastHealthDay'])
        && isText(incoming().name, 0, 100) && incoming().startedAt is int && isTally(incoming().added)
        && (incoming().firstHealthDay == null || isDay(incoming().firstHealthDay))
        && (incoming().lastHealthDay == null || isDay(incoming().lastHealthDay));
    allow delete: if writesAs(uid);
}
