import { allowInsecureRequests, customFetch } from "oauth4webapi";
import createDataClient from "./createDataClient.js";
import createOAuthClient from "./createOAuthClient.js";
import patientFetch from "./patientFetch.js";
import readWebhook from "./readWebhook.js";

const USUAL_TIMEOUT_MS = 15_000;

/** The client for the contract in docs/watch-sync.md, or null until the operator has set a platform up. */
export default function createPlatform(setting) {
    const settings = {
        address: setting("WATCH_PLATFORM_URL")?.replace(/\/+$/, ""),
        clientId: setting("WATCH_CLIENT_ID"),
        clientSecret: setting("WATCH_CLIENT_SECRET"),
        redirectUri: setting("WATCH_REDIRECT_URI"),
        webhookSecret: setting("WATCH_WEBHOOK_SECRET"),
    };
    if (!Object.values(settings).every(Boolean)) return null;

    const timeoutMs = Number(setting("WATCH_TIMEOUT_MS")) || USUAL_TIMEOUT_MS;
    const options = {
        [customFetch]: (url, init) => patientFetch(url, init, timeoutMs),
        // Tokens travel in the clear only where they never leave the machine.
        [allowInsecureRequests]: new URL(settings.address).hostname === "127.0.0.1",
    };
    return {
        ...createOAuthClient(settings, options),
        ...createDataClient(settings, options),
        readWebhook: (request, now) => readWebhook(settings.webhookSecret, request, now),
    };
}
