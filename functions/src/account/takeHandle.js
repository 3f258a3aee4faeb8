import { HttpsError } from "firebase-functions/v2/https";
import readDocument from "../common/readDocument.js";

/** Reads and then writes, so it comes after the transaction's other reads. */
export default async function takeHandle(db, transaction, { uid, handle }) {
    const claim = await readDocument(db, `handles/${handle}`, transaction);
    if (claim && claim.uid !== uid) throw new HttpsError("already-exists", `@${handle} is taken. Choose another.`);
    transaction.set(db.doc(`handles/${handle}`), { uid });
}
