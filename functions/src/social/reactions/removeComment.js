import { HttpsError } from "firebase-functions/v2/https";
import { tombstonePath } from "../../../../shared/account/paths.js";
import { activityPath } from "../../../../shared/activities/paths.js";
import { commentPath } from "../../../../shared/social/reactionPaths.js";
import accountExists from "../../common/accountExists.js";
import readDocument from "../../common/readDocument.js";

/** Lets an activity's owner delete someone else's comment on it. */
export default async function removeComment({ db, clock }, uid, { activityId, commentId }) {
    const activity = await readDocument(db, activityPath(activityId));
    if (activity?.ownerId !== uid) {
        throw new HttpsError("permission-denied", "You can remove comments only from your own activities.");
    }
    const reference = db.doc(commentPath(activityId, commentId));
    await db.runTransaction(async (transaction) => {
        const comment = await readDocument(db, reference.path, transaction);
        // Without a tombstone, a replay from the author's outbox would post it again.
        if (comment && (await accountExists(db, comment.authorId, transaction))) {
            transaction.set(db.doc(tombstonePath(comment.authorId, commentId)), { deletedAt: clock.now() });
        }
        transaction.delete(reference);
    });
}
