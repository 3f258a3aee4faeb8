// Everything about the viewer's ties is in one document, so a query over 30 owners still needs only that look-up.
function viewerCircle() {
    let circle = /databases/$(database)/documents/circles/$(request.auth.uid);
    return exists(circle) ? get(circle).data : {};
}

function follows(uid) {
    return uid in viewerCircle().get('following', []);
}

function blockedWith(uid) {
    let circle = viewerCircle();
    return uid in circle.get('blocked', []) || uid in circle.get('blockedBy', []);
}

// A day's grace, because a phone's clock may run ahead.
function isPastInstant(value) {
    return isBetween(value, 0, (request.time + duration.value(1, 'd')).toMillis());
}

// Callables write circles and follows. Reports are the server's alone, so they have no rule.
match /circles/{uid} {
    allow get: if isUser(uid);
}

match /follows/{followId} {
    allow get: if signedIn() && request.auth.uid in followId.split('_');
    allow list: if isUser(resource.data.followerId) || isUser(resource.data.followeeId);
}

match /users/{uid}/inbox/{itemId} {
    allow read: if isUser(uid);
    allow update: if writesAs(uid) && changesOnly(['status']) && incoming().status == 'read';
}

match /activities/{activityId} {
    function reactsAs(uid, recipientId, keys) {
        return writesAs(uid) && incoming().keys().hasOnly(keys.concat(['recipientId', 'createdAt']))
            && incoming().recipientId == recipientId && isPastInstant(incoming().createdAt)
            && canSeeActivity(activityId) && !blockedWith(ownerOf(activityId)) && !blockedWith(recipientId);
    }

    match /kudos/{uid} {
        allow get: if isUser(uid) || canSeeActivity(activityId);
        allow list: if canSeeActivity(activityId);
        allow create, update: if incoming().userId == uid && reactsAs(uid, ownerOf(activityId), ['userId']);
        allow delete: if writesAs(uid);
    }

    // A giver may ask whether their own reaction is in the count yet.
    match /tallies/{tallyId} {
        allow get: if signedIn() && tallyId == 'kudos_' + request.auth.uid;
    }

    match /comments/{commentId} {
        allow read: if canSeeActivity(activityId);
        allow create: if incoming().authorId == ownerOf(commentId) && incoming().likeCount == 0
            && commentId.matches('[A-Za-z0-9_-]{1,200}') && isText(incoming().text, 1, 1000)
            && reactsAs(ownerOf(commentId), ownerOf(activityId), ['authorId', 'text', 'likeCount'])
            && notDeleted(commentId);
        // Only a replay, which changes nothing.
        allow update: if writesAs(ownerOf(commentId)) && changesOnly([]);
        allow delete: if writesAs(ownerOf(commentId));

        match /likes/{uid} {
            allow get: if isUser(uid) || canSeeActivity(activityId);
            allow list: if canSeeActivity(activityId);
            allow create, update: if incoming().userId == uid && reactsAs(uid, ownerOf(commentId), ['userId'])
                && exists(/databases/$(database)/documents/activities/$(activityId)/comments/$(commentId));
            allow delete: if writesAs(uid);
        }

        match /tallies/{tallyId} {
            allow get: if signedIn() && tallyId == 'likes_' + request.auth.uid;
        }
    }
}
