import { rowOf } from "../../../shared/data/querySpec.js";
import buildQuery from "./buildQuery.js";

export default async function readRows(db, spec, transaction) {
    const query = buildQuery(db, spec);
    const { docs } = await (transaction ? transaction.get(query) : query.get());
    return docs.map((snapshot) => rowOf(snapshot, spec));
}
