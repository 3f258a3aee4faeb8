import { mediaPath } from "../../shared/media/attachments.js";
import { connection } from "../connection.js";
import { forgetCopies } from "../data/storedCopies.js";
import { discardEntry, outbox } from "../outbox/outbox.js";
import localMedia from "./localMedia.js";

/** Stops the uploads of these attachments, and removes all that the phone holds of them. */
export default async function forgetMedia(activityId, mediaIds) {
    const local = localMedia();
    for (const mediaId of mediaIds) {
        const path = mediaPath({ activityId, mediaId });
        for (const { id, subject } of outbox.getState().entries) if (subject === path) await discardEntry(id);
        await local.removeUnsent(mediaId);
        await connection.mediaFiles.remove(local.downloadUri({ activityId, mediaId }));
        await forgetCopies((key) => key === path);
    }
}
