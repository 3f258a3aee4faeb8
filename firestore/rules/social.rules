// Everything about the viewer's ties is in one document, so a query over 30 owners still needs only that look-up.
function viewerCircle() {
    let circle = /databases/$(database)/documents/circles/$(request.auth.uid);
    return exists(circle) ? get(circle).data : { "following": [], "blocked": [], "blockedBy": [] };
}

function follows(uid) {
    return uid in viewerCircle().following;
}

function blockedWith(uid) {
    let circle = viewerCircle();
    return uid in circle.blocked || uid in circle.blockedBy;
}
