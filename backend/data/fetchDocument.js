import { doc, getDocFromServer } from "firebase/firestore";
import { rowOf } from "../../shared/data/querySpec.js";
import { connection } from "../connection.js";
import { throwPlainError } from "./plainError.js";

export default async function fetchDocument(path) {
    const snapshot = await getDocFromServer(doc(connection.db, path)).catch(throwPlainError);
    return snapshot.exists() ? rowOf(snapshot) : null;
}
