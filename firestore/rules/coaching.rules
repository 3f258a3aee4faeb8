function coachLinkPath(athleteId) {
    return /databases/$(database)/documents/coachLinks/$(request.auth.uid + '_' + athleteId);
}

function coaches(athleteId) {
    return signedIn() && exists(coachLinkPath(athleteId)) && get(coachLinkPath(athleteId)).data.status == 'active';
}

function coachesWithHealth(athleteId) {
    return coaches(athleteId) && get(coachLinkPath(athleteId)).data.sharesHealth == true;
}

// Only callables change a link.
match /coachLinks/{linkId} {
    allow read: if isUser(resource.data.coachId) || isUser(resource.data.athleteId);
}

function isWorkout(workout) {
    return isText(workout.name, 1, 60) && isSport(workout.sport) && isText(workout.notes, 0, 1000)
        && isList(workout.steps, 50) && workout.steps.size() > 0;
}

match /users/{uid}/workoutTemplates/{templateId} {
    allow read: if isUser(uid);
    allow create, update: if isWorkout(incoming())
        && (incoming().importId == null || isText(incoming().importId, 1, 100))
        && savesLogEntry(uid, templateId, ['name', 'sport', 'notes', 'steps', 'importId']);
    allow delete: if writesAs(uid);
}

// A plan belongs to its coach, or to the athlete where it has none. Its sync and its result are the server's.
match /users/{uid}/workoutPlans/{planId} {
    function coachesPlan(plan) {
        return isUser(plan.coachId) && coaches(uid);
    }

    function ownsPlan(plan) {
        return (plan.coachId == null ? isUser(uid) : coachesPlan(plan)) && hasAccount();
    }

    function isPlan() {
        return isWorkout(incoming()) && isDay(incoming().date) && incoming().date.matches('2.*') && notOlder();
    }

    allow get: if resource == null && coaches(uid);
    allow read: if isUser(uid) || coachesPlan(resource.data);
    allow create: if ownsPlan(incoming()) && isPlan() && incoming().athleteId == uid && notDeleted(planId)
        && planId.matches('[A-Za-z0-9-]{5,64}')
        && incoming().keys().hasOnly(['athleteId', 'coachId', 'date', 'name', 'sport', 'notes', 'steps', 'editedAt']);
    allow update: if ownsPlan(resource.data) && isPlan()
        && changesOnly(['date', 'name', 'sport', 'notes', 'steps', 'editedAt', 'edits']);
    allow delete: if ownsPlan(resource.data);
}

// The result of a coach's plan, where the activity is private.
match /users/{uid}/privateResults/{planId} {
    allow read: if isUser(uid);
}
