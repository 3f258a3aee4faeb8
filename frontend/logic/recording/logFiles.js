import { getServices } from "../../state/services.js";

// A background launch has no session, so this file says whose recording is running.
const OWNER_PATH = "recording-owner";

const logPath = (uid) => `users/${uid}/recording.log`;

const files = () => getServices().files;

export const readLog = (uid) => files().read(logPath(uid));

export const removeLog = (uid) => files().remove(logPath(uid));

export const readOwner = () => files().read(OWNER_PATH);

export const forgetOwner = () => files().remove(OWNER_PATH);

export function logAppender(uid) {
    let ownerNoted = false;
    return async (text) => {
        if (!ownerNoted) await files().write(OWNER_PATH, uid);
        ownerNoted = true;
        await files().append(logPath(uid), text);
    };
}
