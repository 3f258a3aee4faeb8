// The only module that knows that photos and videos are Firestore documents. An attachment is { activityId, mediaId }.
import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { doc, getDoc, setDoc } from "firebase/firestore/lite";
import { activityPath } from "../../shared/activities/paths.js";
import { chunkPath, mediaPath } from "../../shared/media/attachments.js";
import { connection } from "../connection.js";
import { connectivity, isOnline } from "../data/connectivity.js";
import { throwPlainError } from "../data/plainError.js";

// A request on a connection that died midway may never fail by itself.
const GIVE_UP_MS = 180_000;

async function ask(request) {
    if (!isOnline(connectivity.getState())) throwPlainError({ code: "unavailable" });
    let timer;
    const deadline = new Promise(
        (_, reject) => (timer = setTimeout(reject, GIVE_UP_MS, { code: "deadline-exceeded" })),
    );
    return Promise.race([request(), deadline])
        .catch(throwPlainError)
        .finally(() => clearTimeout(timer));
}

const read = async (path) => (await ask(() => getDoc(doc(connection.mediaDb, path)))).data() ?? null;
const write = (path, data) => ask(() => setDoc(doc(connection.mediaDb, path), data));

/** `{ kind, bytes, durationSec, poster }`. It is written after the last chunk, so null means "not whole yet". */
export const readMediaRecord = (attachment) => read(mediaPath(attachment));
export const writeMediaRecord = (attachment, record) => write(mediaPath(attachment), record);

export async function readChunk(attachment, index) {
    const chunk = await read(chunkPath(attachment, index));
    if (!chunk) throwPlainError({ code: "not-found" });
    return fromBase64(chunk.data);
}

export const writeChunk = (attachment, index, bytes) => write(chunkPath(attachment, index), { data: toBase64(bytes) });

export const isAttached = async ({ activityId, mediaId }) =>
    Boolean((await read(activityPath(activityId)))?.media.includes(mediaId));
