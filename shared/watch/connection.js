import { DAY_MS } from "../time/days.js";

export const HISTORY_DAYS = 90;

/** Where the consent page ends. It is fixed, so that no caller can have another person's code sent elsewhere. */
export const RETURN_URL = "tercet://watch-connected";

/** Holds `{ userId, status: "connected" | "expired" | "none", lastSyncAt, isBehind, skipped }`. */
export const watchConnectionPath = (uid) => `watchConnections/${uid}`;

export const historyStart = (connectedAt) => connectedAt - HISTORY_DAYS * DAY_MS;
