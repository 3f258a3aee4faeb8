import { activityPath } from "../../../shared/activities/paths.js";
import { mediaPath, without } from "../../../shared/media/attachments.js";
import readDocument from "../common/readDocument.js";

/**
 * Firestore keeps what lies below a deleted document: laps, samples, tracks, kudos, comments and media. An attachment
 * that its activity no longer lists goes too.
 */
export default async function removeLeftovers({ db }, { activityId, before, after }) {
    const detached = before && after ? without(before.media, after.media) : [];
    if (after && detached.length === 0) return;
    const current = await readDocument(db, activityPath(activityId));
    const paths = current
        ? without(detached, current.media).map((mediaId) => mediaPath({ activityId, mediaId }))
        : [activityPath(activityId)];
    for (const path of paths) await db.recursiveDelete(db.doc(path));
}
