// Never deleted: without the document, tracks cut before the first zone would be current again.
match /users/{uid}/settings/privacyZones {
    function isZone(zone) {
        return zone.keys().hasOnly(['id', 'name', 'lat', 'lng', 'radiusM', 'editedAt'])
            && zone.id.matches('[A-Za-z0-9-]{1,40}') && zone.name.matches('.{1,40}') && zone.editedAt is int
            && math.abs(zone.lat) <= 90 && math.abs(zone.lng) <= 180
            && zone.radiusM is int && zone.radiusM >= 200 && zone.radiusM <= 1000;
    }

    function areZones(zones, count) {
        return count <= 10
            && (count < 1 || isZone(zones[0])) && (count < 2 || isZone(zones[1]))
            && (count < 3 || isZone(zones[2])) && (count < 4 || isZone(zones[3]))
            && (count < 5 || isZone(zones[4])) && (count < 6 || isZone(zones[5]))
            && (count < 7 || isZone(zones[6])) && (count < 8 || isZone(zones[7]))
            && (count < 9 || isZone(zones[8])) && (count < 10 || isZone(zones[9]));
    }

    allow get: if isUser(uid);
    allow create, update: if writesAs(uid) && incoming().keys().hasOnly(['zones', 'revision'])
        && isText(incoming().revision, 1, 40) && (resource == null || incoming().revision != resource.data.revision)
        && incoming().zones is list && areZones(incoming().zones, incoming().zones.size());
}

// A copy names what it was cut for. The owner's own write makes it stale at once; the server only reopens it.
match /activities/{activityId}/shared/{name} {
    function zonesRevision() {
        let zones = /databases/$(database)/documents/users/$(ownerOf(activityId))/settings/privacyZones;
        return exists(zones) ? get(zones).data.revision : null;
    }

    function isCurrent(copy, activity) {
        return copy.trackRevision == activity.trackRevision && copy.hideMap == activity.hideMap
            && (!activity.hasTrack || copy.zonesRevision == zonesRevision());
    }

    // A copy that does not exist yet may be listened for.
    allow get: if isUser(ownerOf(activityId)) || (canSeeActivity(activityId)
        && (resource == null || isCurrent(resource.data, get(activityPath(activityId)).data)));
}
