import { accountPath } from "../../../shared/account/paths.js";
import readDocument from "./readDocument.js";

/** Deletion removes the marker first. A transaction that has read it cannot write for a user who is being erased. */
export default async function accountExists(db, uid, transaction) {
    return (await readDocument(db, accountPath(uid), transaction)) !== null;
}
