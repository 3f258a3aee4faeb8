import { CHUNK_BYTES, chunkCount, mediaPath } from "../../shared/media/attachments.js";
import { connection } from "../connection.js";
import { throwPlainError } from "../data/plainError.js";
import { readCopy, storeCopy } from "../data/storedCopies.js";
import localMedia from "./localMedia.js";
import { readChunk, readMediaRecord } from "./mediaStore.js";

/** An attachment's media document, or null while the server lacks it. It never changes, so it is read only once. */
export async function loadMediaRecord(attachment) {
    const { uid } = connection;
    const atHand = (await readCopy(mediaPath(attachment))) ?? (await localMedia().readRecord(attachment.mediaId));
    if (atHand || !attachment.activityId) return atHand;
    const record = await readMediaRecord(attachment);
    if (record && connection.uid === uid) storeCopy(mediaPath(attachment), record);
    return record;
}

async function download(attachment, bytes, { signal, onProgress }) {
    const { mediaFiles } = connection;
    const local = localMedia();
    const [unsent, uri] = [local.unsentUri(attachment.mediaId), local.downloadUri(attachment)];
    if ((await mediaFiles.size(unsent)) === bytes) return unsent;
    const held = await mediaFiles.size(uri);
    if (held === bytes) return uri;

    const isTorn = held % CHUNK_BYTES !== 0;
    if (isTorn) await mediaFiles.remove(uri);
    await local.makeRoom(bytes);
    for (let index = (await mediaFiles.size(uri)) / CHUNK_BYTES; index < chunkCount(bytes); index++) {
        onProgress(index / chunkCount(bytes));
        const chunk = await readChunk(attachment, index);
        if (signal.aborted) throwPlainError({ code: "cancelled" });
        if (chunk.length !== Math.min(CHUNK_BYTES, bytes - index * CHUNK_BYTES)) throwPlainError({ code: "data-loss" });
        await mediaFiles.append(uri, chunk);
    }
    return uri;
}

/** The address at which a view finds the whole photo or video. A download that was stopped goes on where it was. */
export const loadMediaFile = async (attachment, { bytes }, options) =>
    connection.mediaFiles.addressOf(await download(attachment, bytes, options));
