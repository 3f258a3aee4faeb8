function activityPath(activityId) {
    return /databases/$(database)/documents/activities/$(activityId);
}

// A query proves one of these from its own filters. Coaching comes last because it costs a look-up for each owner.
function isShownToViewer(activity) {
    return signedIn() && activity.listed == true && (
        follows(activity.ownerId)
        || (activity.visibility == 'public' && !blockedWith(activity.ownerId))
        || coaches(activity.ownerId)
    );
}

function canSeeActivity(activityId) {
    return isUser(ownerOf(activityId)) || isShownToViewer(get(activityPath(activityId)).data);
}

match /activities/{activityId} {
    function isSeconds(value) {
        return value is number && value >= 0 && value <= 360000;
    }

    function hasAverages(figures) {
        return isSeconds(figures.movingSec)
            && isNullOrBetween(figures.distanceM, 0, 10000000)
            && isNullOrBetween(figures.avgHr, 0, 255)
            && isNullOrBetween(figures.avgPowerW, 0, 3000);
    }

    function hasFigures(activity) {
        return isSport(activity.sport) && activity.sports.hasOnly(sportIds())
            && activity.indoor is bool && activity.assisted is bool && activity.isMultisport is bool
            && activity.startAt is int && activity.startAt >= 0 && activity.startAt < 7258118400000
            && isBetween(activity.utcOffsetMin, -1080, 1080) && isDay(activity.day)
            && isSeconds(activity.elapsedSec) && activity.movingSec <= activity.elapsedSec && hasAverages(activity)
            && isNullOrBetween(activity.elevGainM, 0, 100000)
            && isList(activity.legs, 60)
            && (activity.details == null || activity.details.keys().hasOnly(['exercises', 'climbs', 'stations', 'pool']))
            && activity.trackRevision is int;
    }

    function hasChoices(activity) {
        return isText(activity.title, 1, 100) && isText(activity.notes, 0, 2000) && isList(activity.searchTerms, 100)
            && activity.effort in [null, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]
            && isVisibility(activity.visibility) && activity.listed is bool
            && !(activity.listed && activity.visibility == 'private')
            && activity.hideMap is bool && activity.excludeFromRecords is bool && activity.standsAlone is bool
            && (activity.gearId == null || isText(activity.gearId, 1, 200))
            && activity.legGear.keys().hasOnly(sportIds())
            && (activity.planId == null || isText(activity.planId, 1, 200))
            && (activity.preferredAt == null || activity.preferredAt is int)
            && isMediaList(activity.media);
    }

    function hasOrigin(activity) {
        return activity.ownerId == request.auth.uid && activity.source in ['gps', 'manual', 'file', 'watch']
            && (activity.externalId == null || isText(activity.externalId, 1, 300))
            && (activity.importId == null || isText(activity.importId, 1, 200))
            && activity.isHistory is bool && activity.hasTrack is bool && activity.hasSamples is bool
            && activity.lapCount is int
            && activity.duplicateOf == null && activity.reactionCount == 0 && activity.commentCount == 0;
    }

    function editableKeys() {
        return ['sport', 'sports', 'indoor', 'assisted', 'isMultisport', 'startAt', 'utcOffsetMin', 'day', 'elapsedSec',
            'movingSec', 'distanceM', 'elevGainM', 'avgHr', 'avgPowerW', 'legs', 'details',
            'trackRevision', 'title', 'notes', 'searchTerms', 'effort', 'visibility', 'listed', 'hideMap',
            'excludeFromRecords', 'standsAlone', 'gearId', 'legGear', 'planId', 'preferredAt', 'media', 'editedAt'];
    }

    function fixedKeys() {
        return ['ownerId', 'source', 'externalId', 'importId', 'isHistory', 'hasTrack', 'hasSamples', 'lapCount',
            'duplicateOf', 'reactionCount', 'commentCount'];
    }

    // Nothing may be left below an activity that is gone, where no deletion would ever find it.
    function writesPart(keys) {
        return writesAs(ownerOf(activityId)) && incoming().keys().hasOnly(keys) && existsAfter(activityPath(activityId));
    }

    function isNewOrReplayed() {
        return resource == null || incoming() == resource.data;
    }

    allow get: if isUser(ownerOf(activityId)) || isShownToViewer(resource.data);
    allow list: if isUser(resource.data.ownerId) || isShownToViewer(resource.data);
    allow create: if writesAs(ownerOf(activityId)) && notDeleted(activityId) && notOlder()
        && incoming().keys().hasOnly(editableKeys().concat(fixedKeys()))
        && hasOrigin(incoming()) && hasFigures(incoming()) && hasChoices(incoming());
    allow update: if writesAs(ownerOf(activityId)) && notOlder() && changesOnly(editableKeys().concat(['edits']))
        && incoming().trackRevision >= resource.data.trackRevision
        && hasFigures(incoming()) && hasChoices(incoming());
    allow delete: if writesAs(ownerOf(activityId))
        && existsAfter(/databases/$(database)/documents/users/$(request.auth.uid)/tombstones/$(activityId));

    match /segments/{order} {
        function isSegment(segment) {
            return order == string(segment.order) && isBetween(segment.order, 0, 59)
                && segment.kind in ['swim', 't1', 'bike', 't2', 'run', 'leg', 'transition'] && isSport(segment.sport)
                && isSeconds(segment.startSec) && isSeconds(segment.durationSec) && hasAverages(segment)
                && isNullOrBetween(segment.elevGainM, 0, 100000);
        }

        allow read: if canSeeActivity(activityId);
        allow create, update: if isSegment(incoming()) && writesPart(['order', 'kind', 'sport', 'startSec', 'durationSec',
            'movingSec', 'distanceM', 'elevGainM', 'avgHr', 'avgPowerW']);
        allow delete: if writesAs(ownerOf(activityId));
    }

    match /laps/{index} {
        function isLap(lap) {
            return index == string(lap.index) && isBetween(lap.index, 0, 399)
                && isSeconds(lap.startSec) && isSeconds(lap.durationSec) && hasAverages(lap)
                && lap.zone in [null, 'warmup', 'interval', 'recovery', 'cooldown']
                && isNullOrBetween(lap.stepIndex, 0, 65535) && lap.get('editedAt', 0) is int;
        }

        allow read: if canSeeActivity(activityId);
        allow create, update: if isLap(incoming()) && writesPart(['index', 'startSec', 'durationSec', 'movingSec',
            'distanceM', 'avgHr', 'avgPowerW', 'zone', 'stepIndex', 'editedAt']);
    }

    // Samples and the full track never change, so no copy cut from them can go stale unnoticed.
    match /samples/{part} {
        function isPart(samples) {
            return part == string(samples.part) && isBetween(samples.parts, 1, 4)
                && isBetween(samples.part, 0, samples.parts - 1) && samples.version == 1
                && isBetween(samples.count, 1, 4000000) && isText(samples.data, 1, 750000)
                && samples.columns.hasOnly(['timeSec', 'lat', 'lng', 'altitudeM', 'distanceM', 'hr', 'powerW', 'cadence']);
        }

        allow read: if isUser(ownerOf(activityId));
        allow create, update: if isPart(incoming()) && isNewOrReplayed()
            && writesPart(['version', 'part', 'parts', 'count', 'columns', 'data']);
    }

    match /own/track {
        allow get: if isUser(ownerOf(activityId));
        allow create, update: if isText(incoming().trackPolyline, 1, 40000) && isNewOrReplayed()
            && writesPart(['trackPolyline']);
    }

    match /own/analysis {
        function isBody(body) {
            return body.keys().hasOnly(['sex', 'kcal', 'legs']) && body.sex in ['male', 'female', 'other']
                && isBetween(body.kcal, 0, 200000) && isList(body.legs, 60);
        }

        allow get: if isUser(ownerOf(activityId));
        allow create, update: if incoming().limits is map && incoming().totals is map && incoming().pauses is list
            && isList(incoming().segments, 60) && isList(incoming().legs, 60)
            && isBody(incoming().body)
            && writesPart(['limits', 'body', 'pauses', 'totals', 'segments', 'legs']);
    }
}
