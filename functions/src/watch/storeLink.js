import { watchConnectionPath } from "../../../shared/watch/connection.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import { linkPath } from "./paths.js";
import { datedTokens } from "./renewTokens.js";

/** Connects a platform account. The one that was connected before goes on from where its import stopped. */
export default function storeLink({ db, clock }, { uid, platformUserId, tokens }) {
    const [linkRef, connectionRef] = [db.doc(linkPath(uid)), db.doc(watchConnectionPath(uid))];
    return db.runTransaction(async (transaction) => {
        if (!(await accountExists(db, uid, transaction))) return;
        const before = await readDocument(db, linkPath(uid), transaction);
        const access = { tokens: datedTokens(tokens, clock.now()), renewal: null, quietUntil: 0 };
        if (before?.platformUserId === platformUserId) {
            transaction.update(linkRef, access).update(connectionRef, { status: "connected" });
            return;
        }
        const progress = { cursor: null, openDays: [], owedFiles: [], skipped: [] };
        transaction
            .set(linkRef, { ...access, ...progress, platformUserId, connectedAt: clock.now() })
            .set(connectionRef, { userId: uid, status: "connected", lastSyncAt: null, isBehind: false, skipped: [] });
    });
}
