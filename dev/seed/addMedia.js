import { randomUUID } from "node:crypto";
import { FieldValue } from "firebase-admin/firestore";
import { activityPath } from "../../shared/activities/paths.js";
import { CHUNK_BYTES, chunkCount, chunkPath, mediaPath } from "../../shared/media/attachments.js";

export const asDataUri = (jpeg) => `data:image/jpeg;base64,${jpeg.toString("base64")}`;

/** Attaches a JPEG, or with `durationSec` and a `poster` an MP4, as an upload would. */
export default async function addMedia({ db }, activityId, { file, poster = file, durationSec = null }) {
    const kind = durationSec === null ? "photo" : "video";
    const attachment = { activityId, mediaId: `${kind}-${randomUUID()}` };
    const batch = db.batch();
    for (let index = 0; index < chunkCount(file.length); index++) {
        const data = file.toString("base64", index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
        batch.set(db.doc(chunkPath(attachment, index)), { data });
    }
    batch.set(db.doc(mediaPath(attachment)), { kind, bytes: file.length, durationSec, poster: asDataUri(poster) });
    batch.update(db.doc(activityPath(activityId)), { media: FieldValue.arrayUnion(attachment.mediaId) });
    await batch.commit();
    return attachment;
}
