// Clubs and challenges. What counts in one is fixed at its creation, so a ranking never shifts under its members.

function describesGroup(nameField) {
    return isText(incoming()[nameField], 1, 60) && isText(incoming().description, 0, 300)
        && isList(incoming().searchTerms, 100) && notOlder();
}

// Its creator joins in the same batch.
function createsGroup(id, nameField, otherKeys, ownMembership) {
    return writesAs(incoming().ownerId) && id.matches('[A-Za-z0-9-]{1,64}') && describesGroup(nameField)
        && incoming().keys().hasOnly(
            otherKeys.concat([nameField, 'description', 'searchTerms', 'sport', 'ownerId', 'memberCount', 'editedAt']))
        && (incoming().sport == null || isSport(incoming().sport)) && incoming().memberCount == 0
        && notDeleted(id) && existsAfter(ownMembership);
}

function editsGroup(nameField) {
    return writesAs(resource.data.ownerId) && describesGroup(nameField)
        && changesOnly([nameField, 'description', 'searchTerms', 'editedAt']);
}

// A group passes to whoever joined first, so a join can be dated back no further than a spell offline explains.
function joinsGroup(uid, otherKeys) {
    return writesAs(uid) && incoming().userId == uid
        && incoming().keys().hasOnly(otherKeys.concat(['userId', 'joinedAt']))
        && isPastInstant(incoming().joinedAt)
        && incoming().joinedAt >= (request.time - duration.value(7, 'd')).toMillis();
}

match /clubs/{clubId} {
    function ownMembership() {
        return /databases/$(database)/documents/clubs/$(clubId)/members/$(request.auth.uid);
    }

    allow read: if signedIn();
    allow create: if createsGroup(clubId, 'name', [], ownMembership());
    allow update: if editsGroup('name');
    allow delete: if writesAs(resource.data.ownerId);

    match /members/{uid} {
        allow get: if isUser(uid);
        allow list: if signedIn();
        allow create, update: if joinsGroup(uid, ['clubId']) && incoming().clubId == clubId
            && existsAfter(/databases/$(database)/documents/clubs/$(clubId));
        allow delete: if writesAs(uid);
    }

    match /standings/{standingId} {
        allow get: if isUser(standingId.split('_')[1]);
        allow list: if signedIn() && exists(ownMembership());
    }
}

match /challenges/{challengeId} {
    function ownEntry() {
        return /databases/$(database)/documents/challenges/$(challengeId)/entries/$(request.auth.uid);
    }

    function startOf(day) {
        return timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10]));
    }

    function hasValidTerms(challenge) {
        return challenge.metric in ['distance', 'time', 'count'] && isBetween(challenge.target, 1, 100000000)
            && isDay(challenge.startDate) && isDay(challenge.endDate) && challenge.startDate <= challenge.endDate
            && startOf(challenge.endDate) < startOf(challenge.startDate) + duration.value(366, 'd');
    }

    allow read: if signedIn();
    allow create: if hasValidTerms(incoming())
        && createsGroup(challengeId, 'title', ['metric', 'target', 'startDate', 'endDate'], ownEntry());
    allow update: if editsGroup('title');
    allow delete: if writesAs(resource.data.ownerId);

    match /entries/{uid} {
        allow get: if isUser(uid);
        allow list: if signedIn() && exists(ownEntry());
        allow create, update: if joinsGroup(uid, ['challengeId', 'endDate', 'progress'])
            && incoming().challengeId == challengeId
            && incoming().progress == (resource == null ? 0 : resource.data.progress)
            && incoming().endDate == getAfter(/databases/$(database)/documents/challenges/$(challengeId)).data.endDate;
        allow delete: if writesAs(uid);
    }
}

match /{group=**}/members/{uid} {
    allow list: if isUser(resource.data.userId);
}

match /{group=**}/entries/{uid} {
    allow list: if isUser(resource.data.userId);
}
