import { getDocsFromServer } from "firebase/firestore";
import { rowOf } from "../../shared/data/querySpec.js";
import { connection } from "../connection.js";
import buildQuery from "./buildQuery.js";
import { throwPlainError } from "./plainError.js";

/** Reads from the server alone: offline it fails, where a plain read would succeed with no rows. */
export default async function fetchRows(spec) {
    const { docs } = await getDocsFromServer(buildQuery(connection.db, spec)).catch(throwPlainError);
    return docs.map((snapshot) => rowOf(snapshot, spec));
}
