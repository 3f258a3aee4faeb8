// No client can read these.

/** The tokens, and how far the import has come. */
export const linkPath = (uid) => `watchLinks/${uid}`;

/** The state and PKCE verifier of a consent that is under way. */
export const consentPath = (uid) => `watchConsents/${uid}`;

/** Writing it starts a sync in the background. */
export const syncRequestPath = (uid) => `watchSyncRequests/${uid}`;
