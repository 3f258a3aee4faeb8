match /users/{uid}/routes/{routeId} {
    function isRoute(route) {
        return isText(route.name, 1, 80)
            && (route.sport == null || isSport(route.sport))
            && route.source in ['drawn', 'activity', 'file']
            && (route.importId == null || isText(route.importId, 1, 100))
            && isText(route.trackPolyline, 4, 100000)
            && isText(route.previewPolyline, 4, 1000)
            && isBetween(route.distanceM, 50, 5000000)
            && isNullOrBetween(route.elevGainM, 0, 10000000)
            && isNullOrBetween(route.elevLossM, 0, 10000000)
            && (route.profileM == null || isList(route.profileM, 200))
            && route.createdAt is int;
    }

    allow read: if isUser(uid);
    allow create, update: if isRoute(incoming()) && savesLogEntry(uid, routeId, ['name', 'sport', 'source', 'importId',
        'trackPolyline', 'previewPolyline', 'distanceM', 'elevGainM', 'elevLossM', 'profileM', 'createdAt', 'edits']);
    allow delete: if writesAs(uid);
}
