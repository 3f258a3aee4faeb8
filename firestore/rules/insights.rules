// users/{uid}/coachCounts is the server's alone, so it has no rule.

match /users/{uid}/insights/{insightId} {
    allow read: if isUser(uid);
    allow update: if writesAs(uid) && changesOnly(['status']) && incoming().status in ['read', 'dismissed', 'helpful'];
}

match /users/{uid}/coachChat/{exchangeId} {
    allow read: if isUser(uid);
}

match /users/{uid}/settings/aiCoach {
    allow get: if isUser(uid);
    allow create, update: if savesLogEntry(uid, 'aiCoach', ['mode']) && incoming().mode in ['off', 'ownWords', 'ai'];
}
