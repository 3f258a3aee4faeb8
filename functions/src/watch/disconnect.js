import { watchConnectionPath } from "../../../shared/watch/connection.js";
import readDocument from "../common/readDocument.js";
import { linkPath } from "./paths.js";

/** Removes the tokens, also when the platform is down. `isRevoked` says whether it has withdrawn them too. */
export default async function disconnect({ db, gateways }, uid) {
    const tokens = await db.runTransaction(async (transaction) => {
        const link = await readDocument(db, linkPath(uid), transaction);
        if (link)
            transaction.delete(db.doc(linkPath(uid))).update(db.doc(watchConnectionPath(uid)), { status: "none" });
        return link?.tokens;
    });
    try {
        if (tokens) await gateways.watch.revoke(tokens);
        return { isRevoked: true };
    } catch {
        return { isRevoked: false };
    }
}
