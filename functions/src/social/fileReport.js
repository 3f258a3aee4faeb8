import { logger } from "firebase-functions";
import { HttpsError } from "firebase-functions/v2/https";
import { profilePath } from "../../../shared/account/paths.js";
import { activityPath } from "../../../shared/activities/paths.js";
import { commentPath } from "../../../shared/social/reactionPaths.js";
import readDocument from "../common/readDocument.js";
import maySeeActivity from "./maySeeActivity.js";
import requireAthletes from "./ties/requireAthletes.js";

async function readSeenActivity(db, uid, { activityId }) {
    const activity = await readDocument(db, activityPath(activityId));
    if (activity && (await maySeeActivity(db, uid, activity))) return activity;
    throw new HttpsError("permission-denied", "You can report only a comment that you can see.");
}

/** Stores a report on an athlete, or on one of their comments, for the operator. A repeated one replaces the first. */
export default async function fileReport({ db, clock }, reporterId, { athleteId, comment, reason, note }) {
    const activity = comment && (await readSeenActivity(db, reporterId, comment));
    const subject = comment ? commentPath(comment.activityId, comment.commentId) : profilePath(athleteId);
    const reference = db.doc(`reports/${reporterId}_${comment?.commentId ?? athleteId}`);

    await db.runTransaction(async (transaction) => {
        await requireAthletes(db, transaction, reporterId, athleteId);
        const reported = await readDocument(db, subject, transaction);
        if (comment && reported?.authorId !== athleteId) throw new HttpsError("not-found", "This comment is gone.");
        transaction.set(reference, {
            reporterId,
            athleteId,
            // A comment's path holds the uid of the activity's owner, so the report leaves with that account too.
            involves: [reporterId, athleteId, ...(activity ? [activity.ownerId] : [])],
            subject,
            // The author may change or delete the words before anyone has looked.
            reportedText: comment ? reported.text : [reported.displayName, reported.bio].join("\n"),
            reason,
            note,
            createdAt: clock.now(),
        });
    });
    logger.warn("Report filed", { report: reference.path, reason });
}
