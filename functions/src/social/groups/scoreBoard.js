import { activityPath } from "../../../../shared/activities/paths.js";
import { listedActivitiesBetween } from "../../../../shared/queries/social.js";
import { addShares, shareOf } from "../../../../shared/social/boardTotals.js";
import accountExists from "../../common/accountExists.js";
import readDocument from "../../common/readDocument.js";
import readRows from "../../common/readRows.js";

async function readShares(db, transaction, { uid, ledger, scope }, activityId) {
    const counted = activityId && (await readDocument(db, ledger, transaction));
    if (counted) {
        const activity = await readDocument(db, activityPath(activityId), transaction);
        return Object.entries({ ...counted.shares, [activityId]: shareOf(activity, scope) });
    }
    const activities = await readRows(db, listedActivitiesBetween({ uid, ...scope }), transaction);
    return activities.map((activity) => [activity.id, shareOf(activity, scope)]);
}

/** Brings a board's totals up to date: from one changed activity, or without `activityId` from all in its dates. */
export default function scoreBoard(db, board, activityId = null) {
    return db.runTransaction(async (transaction) => {
        const required = await Promise.all([
            readDocument(db, board.membership, transaction),
            accountExists(db, board.uid, transaction),
        ]);
        if (!required.every(Boolean)) return;

        const entries = await readShares(db, transaction, board, activityId);
        const shares = Object.fromEntries(entries.filter(([, share]) => share));
        transaction.set(db.doc(board.ledger), { userId: board.uid, shares });

        const shown = board.shownAs(addShares(Object.values(shares)));
        if (shown) transaction.set(db.doc(board.shownAt), shown, { merge: true });
        else transaction.delete(db.doc(board.shownAt));
    });
}
