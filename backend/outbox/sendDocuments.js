import { doc, getDocFromServer, increment, writeBatch } from "firebase/firestore";
import { tombstonePath } from "./logEntryWrites.js";

/** Adds one outbox write to a batch or a transaction. */
export function addToBatch(batch, ref, write) {
    const counters = Object.fromEntries((write.counters ?? []).map((name) => [name, increment(0)]));
    if (write.remove) batch.delete(ref);
    else if (write.update) batch.update(ref, write.update);
    // Adding zero creates a counter, and leaves alone one that others have raised since a first try.
    else
        batch.set(
            ref,
            { ...(write.set ?? write.merge), ...counters },
            { merge: Boolean(write.merge ?? write.counters) },
        );
}

/** Rules refuse a write to something deleted or edited since. Such an entry has nothing left to do. */
async function isOvertaken({ db, uid }, { subject, writes }) {
    const tombstone = await getDocFromServer(doc(db, tombstonePath(uid, subject.split("/").at(-1))));
    if (tombstone.exists()) return true;
    const write = writes.find(({ path }) => path === subject);
    const editedAt = (write?.set ?? write?.merge ?? write?.update)?.editedAt;
    return editedAt !== undefined && (await getDocFromServer(doc(db, subject))).get("editedAt") >= editedAt;
}

export default async function sendDocuments({ db, uid }, entry) {
    const batch = writeBatch(db);
    for (const write of entry.writes) addToBatch(batch, doc(db, write.path), write);
    try {
        await batch.commit();
    } catch (error) {
        const mayBeOvertaken = error.code === "permission-denied" || error.code === "not-found";
        if (!mayBeOvertaken || !(await isOvertaken({ db, uid }, entry))) throw error;
    }
}
