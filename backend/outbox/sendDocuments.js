import { doc, getDocFromServer, increment, runTransaction, writeBatch } from "firebase/firestore";
import { tombstonePath } from "../../shared/account/paths.js";

/** Notes in the document's `edits` map when each field was changed. */
const withStamps = ({ editedAt, ...fields }) => ({
    ...fields,
    ...Object.fromEntries(Object.keys(fields).map((field) => [`edits.${field}`, editedAt])),
});

/** Adds one outbox write to a batch or a transaction. */
export function addToBatch(batch, ref, write) {
    if (write.remove) return batch.delete(ref);
    if (write.update) return batch.update(ref, { ...write.update, ...(write.perField && withStamps(write.update)) });
    // Adding zero creates a counter, and leaves alone one that others have raised since a first try.
    const counters = Object.fromEntries((write.counters ?? []).map((name) => [name, increment(0)]));
    return batch.set(ref, { ...write.set, ...counters }, { merge: Boolean(write.counters) });
}

/**
 * Another phone edited the document later, but perhaps other fields: "private" must survive a later rename. The
 * fields of a write's `unit`, and the entry's other writes, stand or fall with the first of them.
 */
const applyUncontested = (db, { path, unit = [], update: { editedAt, ...fields } }, otherWrites) =>
    runTransaction(db, async (transaction) => {
        const current = await transaction.get(doc(db, path));
        const stands = (field) => (current.get(`edits.${unit.includes(field) ? unit[0] : field}`) ?? 0) < editedAt;
        const uncontested = Object.entries(fields).filter(([field]) => stands(field));
        if (uncontested.length === 0) return;
        const stamped = withStamps({ ...Object.fromEntries(uncontested), editedAt });
        // The server knows a new version by its `editedAt`, as when it sends a workout to the watch again.
        transaction.update(current.ref, { ...stamped, editedAt: increment(1) });
        if (unit.some(stands)) for (const write of otherWrites) addToBatch(transaction, doc(db, write.path), write);
    });

const stampOf = (write) => (write.set ?? write.update)?.editedAt;

/** Rules refuse a write to something deleted or edited since. Says whether that, and no fault, was the cause. */
async function yieldToLaterChange({ db, uid }, { subject, writes }) {
    const tombstone = await getDocFromServer(doc(db, tombstonePath(uid, subject.split("/").at(-1))));
    if (tombstone.exists()) return true;
    const write = writes.find((each) => stampOf(each) !== undefined);
    if (!write) return false;
    const overtaken = (await getDocFromServer(doc(db, write.path))).get("editedAt") >= stampOf(write);
    const otherWrites = writes.filter((each) => each !== write);
    if (overtaken && write.perField) await applyUncontested(db, write, otherWrites);
    return overtaken;
}

export default async function sendDocuments({ db, uid }, entry) {
    const batch = writeBatch(db);
    for (const write of entry.writes) addToBatch(batch, doc(db, write.path), write);
    try {
        await batch.commit();
    } catch (error) {
        const mayBeOvertaken = error.code === "permission-denied" || error.code === "not-found";
        if (!mayBeOvertaken || !(await yieldToLaterChange({ db, uid }, entry))) throw error;
    }
}
