function signedIn() {
    return request.auth != null;
}

function isUser(uid) {
    return signedIn() && request.auth.uid == uid;
}

// Account deletion removes the marker first, because a token outlives its user.
function hasAccount() {
    return signedIn() && exists(/databases/$(database)/documents/accounts/$(request.auth.uid));
}

function writesAs(uid) {
    return isUser(uid) && hasAccount();
}

// Ids outside users/{uid} are "{uid}_{uuid}", so ownership needs no look-up.
function ownerOf(id) {
    return id.split('_')[0];
}

function incoming() {
    return request.resource.data;
}

// Whether an update touches none but these keys.
function changesOnly(keys) {
    return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
}

// A replayed write must not undo a later edit…
function notOlder() {
    return request.resource.data.editedAt is int
        && request.resource.data.get('edits', {}).keys().hasOnly(request.resource.data.keys())
        && (resource == null || request.resource.data.editedAt >= resource.data.editedAt);
}

// …or revive what was deleted.
function notDeleted(id) {
    return !exists(/databases/$(database)/documents/users/$(request.auth.uid)/tombstones/$(id));
}

// Creating or replacing users/{uid}/…/{id} with none but these keys and editedAt.
function savesLogEntry(uid, id, keys) {
    return writesAs(uid) && request.resource.data.keys().hasOnly(keys.concat(['editedAt'])) && notOlder() && notDeleted(id);
}

function isText(value, shortest, longest) {
    return value is string && value.size() >= shortest && value.size() <= longest;
}

function isBetween(value, lowest, highest) {
    return value is number && value >= lowest && value <= highest;
}

function isNullOrBetween(value, lowest, highest) {
    return value == null || (value is number && value >= lowest && value <= highest);
}

function isList(value, longest) {
    return value is list && value.size() <= longest;
}

function isDay(value) {
    return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
}

function sportIds() {
    return ['running', 'cycling', 'swimming', 'triathlon', 'walking', 'xcSkiing', 'paddling', 'strength',
        'fitnessRacing', 'climbing', 'other', 'multisport', 'transition'];
}

function isSport(value) {
    return value in sportIds();
}

function isVisibility(value) {
    return value in ['public', 'followers', 'private'];
}
