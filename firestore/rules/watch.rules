// watchLinks (the tokens), watchConsents and watchSyncRequests are the server's alone, so they have no rule.

match /watchConnections/{uid} {
    allow get: if isUser(uid);
}
