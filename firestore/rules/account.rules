// accounts/{uid} and erasures/{uid} are the server's alone, so they have no rule.

match /users/{uid} {
    function isValidAthlete(athlete) {
        return isText(athlete.displayName, 1, 50)
            && isDay(athlete.birthDate)
            && athlete.sex in ['male', 'female', 'other']
            && isBetween(athlete.heightCm, 90, 250)
            && isBetween(athlete.weightKg, 20, 350)
            && isBetween(athlete.hrRest, 25, 120)
            && isBetween(athlete.hrMax, 100, 240)
            && athlete.hrMax > athlete.hrRest
            && isBetween(athlete.ftpW, 30, 700)
            && isList(athlete.estimated, 3) && athlete.estimated.hasOnly(['hrRest', 'hrMax', 'ftpW'])
            && isList(athlete.sports, 13) && athlete.sports.hasOnly(sportIds())
            && athlete.units in ['metric', 'imperial']
            && athlete.timeZone.matches('[A-Za-z0-9_+/-]{1,64}')
            && isVisibility(athlete.defaultVisibility);
    }

    allow get: if isUser(uid);
    allow update: if writesAs(uid) && notOlder() && isValidAthlete(incoming())
        && changesOnly(['displayName', 'birthDate', 'sex', 'heightCm', 'weightKg', 'hrRest', 'hrMax', 'ftpW',
            'estimated', 'sports', 'units', 'timeZone', 'defaultVisibility', 'editedAt', 'edits']);
}

match /users/{uid}/tombstones/{id} {
    allow get: if isUser(uid);
    allow create, update: if writesAs(uid) && incoming().keys().hasOnly(['deletedAt']) && incoming().deletedAt is number;
}

match /profiles/{uid} {
    // A picture is inline, so that showing it never calls an address of its owner's choosing.
    function isValidProfile(profile) {
        return isText(profile.displayName, 1, 50)
            && isText(profile.bio, 0, 160)
            && (profile.picture == null
                || (isText(profile.picture, 1, 40000) && profile.picture.matches('data:image/jpeg;base64,.*')))
            && isList(profile.searchTerms, 100)
            && profile.approvesFollowers is bool;
    }

    allow read: if signedIn();
    allow update: if writesAs(uid) && notOlder() && isValidProfile(incoming())
        && changesOnly(['displayName', 'bio', 'picture', 'searchTerms', 'approvesFollowers', 'editedAt', 'edits']);
}

match /handles/{handle} {
    allow get: if signedIn();
}
