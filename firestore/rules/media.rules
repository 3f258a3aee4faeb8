// An id begins with its kind. An activity holds at most 10 photos and 3 videos.
function isMediaList(ids) {
    return ids == [] || (isList(ids, 13) && ids.join(' ').matches('((photo|video)-[0-9a-f-]{36}( |$))+')
        && ids.join('').size() == 42 * ids.size()
        && !ids.join(' ').matches('(.*photo-){11}.*|(.*video-){4}.*'));
}

// Open only while the activity lists it, so a removal holds at once. The server then deletes the documents.
match /activities/{activityId}/media/{mediaId} {
    function seesMedia() {
        return isUser(ownerOf(activityId)) || showsMedia(get(activityPath(activityId)).data);
    }

    function showsMedia(activity) {
        return mediaId in activity.media && isShownToViewer(activity);
    }

    // Viewers keep copies, so what is stored never changes.
    function addsMedia(keys) {
        return writesAs(ownerOf(activityId)) && incoming().keys().hasOnly(keys)
            && (resource == null || incoming() == resource.data)
            && mediaId in getAfter(activityPath(activityId)).data.media;
    }

    // A poster is inline, so that showing it never calls an address of its owner's choosing.
    function isMedia(media) {
        return media.kind == mediaId.split('-')[0] && media.bytes is int && isBetween(media.bytes, 1, 25000000)
            && (media.kind == 'video' ? isBetween(media.durationSec, 0, 60) : media.durationSec == null)
            && isText(media.poster, 24, 200000) && media.poster[0:23] == 'data:image/jpeg;base64,';
    }

    allow get: if seesMedia();
    allow create, update: if addsMedia(['kind', 'bytes', 'durationSec', 'poster']) && isMedia(incoming());

    // 34 chunks of 750 kB hold 25 MB.
    match /chunks/{index} {
        allow get: if seesMedia();
        allow create, update: if addsMedia(['data']) && isText(incoming().data, 1, 1000000)
            && index.matches('[12]?[0-9]|3[0-3]');
    }
}
