function coachLinkPath(athleteId) {
    return /databases/$(database)/documents/coachLinks/$(request.auth.uid + '_' + athleteId);
}

function coaches(athleteId) {
    return signedIn() && exists(coachLinkPath(athleteId)) && get(coachLinkPath(athleteId)).data.status == 'active';
}

function coachesWithHealth(athleteId) {
    return coaches(athleteId) && get(coachLinkPath(athleteId)).data.sharesHealth == true;
}
