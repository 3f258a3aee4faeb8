import { activityPath } from "../../../shared/activities/paths.js";
import readDocument from "../common/readDocument.js";

/** Firestore keeps what lies below a deleted document: laps, samples, tracks, kudos, comments and media. */
export default async function removeLeftovers({ db }, { activityId, after }) {
    const path = activityPath(activityId);
    if (!after && !(await readDocument(db, path))) await db.recursiveDelete(db.doc(path));
}
