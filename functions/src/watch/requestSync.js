import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import { syncRequestPath } from "./paths.js";

/** Starts a sync that is retried until it succeeds. A webhook's `delivery` does so once, however often it comes. */
export default function requestSync({ db, clock }, uid, delivery) {
    return db.runTransaction(async (transaction) => {
        if (!(await accountExists(db, uid, transaction))) return;
        const before = await readDocument(db, syncRequestPath(uid), transaction);
        const deliveries = (before?.deliveries ?? []).filter(({ staleAt }) => staleAt >= clock.now());
        if (deliveries.some(({ id }) => id === delivery?.id)) return;
        if (delivery) deliveries.push(delivery);
        // A write that changes nothing fires no trigger, hence the count.
        transaction.set(db.doc(syncRequestPath(uid)), { count: (before?.count ?? 0) + 1, deliveries });
    });
}
