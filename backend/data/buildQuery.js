import { collection, collectionGroup, endAt, limit, orderBy, query, startAfter, where } from "firebase/firestore";
import { orderOf } from "../../shared/data/querySpec.js";

export default function buildQuery(db, spec) {
    const clauses = [
        ...(spec.where ?? []).map((filter) => where(...filter)),
        ...orderOf(spec).map((order) => orderBy(...order)),
        spec.after && startAfter(...spec.after),
        spec.until && endAt(...spec.until),
        spec.limit && limit(spec.limit),
    ];
    return query(spec.group ? collectionGroup(db, spec.group) : collection(db, spec.from), ...clauses.filter(Boolean));
}
