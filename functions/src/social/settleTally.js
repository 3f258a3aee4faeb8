import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import { parentPath, tallyPath } from "../../../shared/social/reactionPaths.js";
import readDocument from "../common/readDocument.js";

const COUNTERS = {
    kudos: "reactionCount",
    comments: "commentCount",
    likes: "likeCount",
    members: "memberCount",
    entries: "memberCount",
};

/**
 * Brings the parent's count in line with whether the document at `path` exists now, however often and in whatever order
 * it is called. The parent is written but not read, so that many reactions at once do not wait on each other's locks.
 */
export default async function settleTally(db, path) {
    const tally = db.doc(tallyPath(path));
    const counter = COUNTERS[db.doc(path).parent.id];
    try {
        await db.runTransaction(async (transaction) => {
            const [source, counted] = await Promise.all([
                readDocument(db, path, transaction),
                readDocument(db, tally.path, transaction),
            ]);
            if (Boolean(source) === Boolean(counted)) return;
            if (source) transaction.set(tally, { userId: source.authorId ?? source.userId, source: path });
            else transaction.delete(tally);
            transaction.update(db.doc(parentPath(path)), { [counter]: FieldValue.increment(source ? 1 : -1) });
        });
    } catch (error) {
        if (error.code !== GrpcStatus.NOT_FOUND) throw error;
        // The parent has been deleted, so there is nothing to count and nothing to keep.
        await Promise.all([tally.delete(), db.doc(path).delete()]);
    }
}
