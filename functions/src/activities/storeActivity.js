import { randomUUID } from "node:crypto";
import activityDocuments from "../../../shared/activities/activityDocuments.js";
import accountExists from "../common/accountExists.js";

/**
 * Analyses and stores a draft, and returns the activity's id, or null when the account is gone.
 * Inside a caller's transaction it reads and then writes, so it belongs between the caller's own reads and writes.
 */
export default async function storeActivity({ db, clock }, { draft, athlete, fields, id }, transaction) {
    const activityId = id ?? `${athlete.id}_${randomUUID()}`;
    const documents = activityDocuments({ id: activityId, draft, athlete, fields, now: clock.now() });

    async function store(within) {
        if (!(await accountExists(db, athlete.id, within))) return null;
        for (const { path, data } of documents) within.set(db.doc(path), data);
        return activityId;
    }

    return transaction ? store(transaction) : db.runTransaction(store);
}
