import { rowOf } from "../../../shared/data/querySpec.js";

/** The document with its `id`, or null. */
export default async function readDocument(db, path, transaction) {
    const snapshot = await (transaction ? transaction.get(db.doc(path)) : db.doc(path).get());
    return snapshot.exists ? rowOf(snapshot) : null;
}
