export default [
    {
        path: "watchConnections/owner",
        data: { userId: "owner", status: "expired", lastSyncAt: 1, isBehind: false, skipped: [] },
        change: { status: "connected" },
        get: ["owner"],
    },
    { path: "watchLinks/owner", data: { platformUserId: "7", tokens: { accessToken: "a", refreshToken: "r" } } },
    { path: "watchConsents/owner", data: { state: "s", verifier: "v", expiresAt: 1 } },
    { path: "watchSyncRequests/owner", data: { count: 1, deliveries: [] } },
];
