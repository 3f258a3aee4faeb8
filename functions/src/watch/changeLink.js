import { watchConnectionPath } from "../../../shared/watch/connection.js";
import readDocument from "../common/readDocument.js";
import { linkPath } from "./paths.js";
import WatchError from "./WatchError.js";

/**
 * Applies `decide(stored)`, which gives changes as `{ link?, connection? }`, and resolves with the link as it then is.
 * Work that began before a disconnect or an erasure ends here, and brings nothing back.
 */
export default function changeLink({ db }, { id: uid, connectedAt }, decide) {
    return db.runTransaction(async (transaction) => {
        const stored = await readDocument(db, linkPath(uid), transaction);
        if (stored?.connectedAt !== connectedAt) throw new WatchError("notConnected");
        const { link, connection } = decide(stored) ?? {};
        if (link) transaction.update(db.doc(linkPath(uid)), link);
        if (connection) transaction.update(db.doc(watchConnectionPath(uid)), connection);
        return { ...stored, ...link };
    });
}
