import { createStore } from "zustand/vanilla";
import { CHUNK_BYTES, chunkCount, kindOf, mediaPath, NOUNS } from "../../shared/media/attachments.js";
import { DAY_MS } from "../../shared/time/days.js";
import { connection } from "../connection.js";
import { plainError } from "../data/plainError.js";
import { storeCopy } from "../data/storedCopies.js";
import { defineSender, outbox } from "../outbox/outbox.js";
import localMedia from "./localMedia.js";
import mediaChangeEntry from "./mediaChangeEntry.js";
import { isAttached, readMediaRecord, writeChunk, writeMediaRecord } from "./mediaStore.js";

const KIND = "upload";
// Long enough for a recording that was described but not yet saved.
const ABANDONED_AFTER_MS = 30 * DAY_MS;

/** Media id → the share of it that the server has, for uploads that have begun. */
export const uploadProgress = createStore(() => ({}));

/** The ids of all that is still to be sent, behind its activity or in its own right. */
export const unsentMediaIds = ({ entries }) =>
    entries
        .flatMap((entry) => [entry, ...(entry.followedBy ?? [])])
        .flatMap(({ kind, payload }) => (kind === KIND ? payload.mediaId : []));

function requireStillQueued({ mediaId }) {
    if (!unsentMediaIds(outbox.getState()).includes(mediaId)) throw new Error("The upload was stopped.");
}

async function sendChunks(attachment, { bytes }, local) {
    const { mediaId } = attachment;
    const count = chunkCount(bytes);
    for (let index = await local.readChunksSent(mediaId); index < count; index++) {
        requireStillQueued(attachment);
        uploadProgress.setState({ [mediaId]: index / count });
        const offset = index * CHUNK_BYTES;
        const length = Math.min(CHUNK_BYTES, bytes - offset);
        await writeChunk(attachment, index, await connection.mediaFiles.read(local.unsentUri(mediaId), offset, length));
        await local.writeChunksSent(mediaId, index + 1);
    }
}

async function send(attachment, local) {
    const record = await local.readRecord(attachment.mediaId);
    const uri = local.unsentUri(attachment.mediaId);
    if (record?.bytes !== (await connection.mediaFiles.size(uri))) {
        if (await readMediaRecord(attachment)) return;
        throw plainError({ code: "data-loss" }, "Its file is no longer on this phone.");
    }
    await sendChunks(attachment, record, local);
    await writeMediaRecord(attachment, record);

    // Its owner need not download it again.
    requireStillQueued(attachment);
    await storeCopy(mediaPath(attachment), record);
    await local.makeRoom(record.bytes);
    await connection.mediaFiles.move(uri, local.downloadUri(attachment));
}

defineSender(KIND, async ({ payload: attachment }) => {
    const local = localMedia();
    try {
        await send(attachment, local);
    } catch (error) {
        // Rules refuse the rest of an attachment that was removed meanwhile, which is no fault.
        if (!["permission-denied", "data-loss"].includes(error.code) || (await isAttached(attachment))) throw error;
    }
    await local.removeUnsent(attachment.mediaId);
});

/** For the `followedBy` of the entry that attaches them. Each is sent, refused or discarded on its own. */
export const uploadEntries = (activity, mediaIds) =>
    mediaIds.map((mediaId) => ({
        label: `${NOUNS[kindOf(mediaId)]} of ${activity.title}`,
        subject: mediaPath({ activityId: activity.id, mediaId }),
        kind: KIND,
        lane: "media",
        payload: { activityId: activity.id, mediaId },
        ifGivenUp: mediaChangeEntry(activity, { added: [], removed: [mediaId] }),
    }));

/** Removes what was chosen long ago on a form that was never saved. */
export async function removeAbandonedMedia() {
    const local = localMedia();
    const wanted = unsentMediaIds(outbox.getState());
    const oldestKept = connection.clock.now() - ABANDONED_AFTER_MS;
    for (const { name, changedAt } of await local.listUnsent()) {
        const [mediaId] = name.split(".");
        if (changedAt < oldestKept && !wanted.includes(mediaId)) await local.removeUnsent(mediaId);
    }
}
