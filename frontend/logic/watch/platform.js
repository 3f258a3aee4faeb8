import { beginConnecting, finishConnecting, syncConnection } from "../../../backend/watch/watchConnection.js";
import { getServices } from "../../state/services.js";
import { usePlatformStore } from "../../state/watchStore.js";

/** Resolves with false if the athlete backs out. */
export async function connectPlatform() {
    const { name, askConsent } = getServices().watchPlatform;
    const returnUrl = await askConsent((await beginConnecting()).url);
    if (!returnUrl) return false;
    const answer = Object.fromEntries(new URL(returnUrl).searchParams);
    if (answer.error === "access_denied") return false;
    if (!answer.code) throw new Error(`${name} could not connect. Try again later.`);
    await finishConnecting(answer);
    return true;
}

/** Resolves with how many `activities` and `healthDays` were new. */
export async function syncPlatform() {
    const { name } = getServices().watchPlatform;
    usePlatformStore.setState({ isSyncing: true });
    const { failure, ...added } = await syncConnection().finally(() => usePlatformStore.setState({ isSyncing: false }));
    if (failure === "platform")
        throw new Error(`${name} did not deliver everything. Nothing is lost: try again later.`);
    if (failure) throw new Error(`Reconnect ${name} to sync.`);
    return added;
}
