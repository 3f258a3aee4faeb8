import { orderOf } from "../../../shared/data/querySpec.js";

export default function buildQuery(db, spec) {
    let query = spec.group ? db.collectionGroup(spec.group) : db.collection(spec.from);
    for (const filter of spec.where ?? []) query = query.where(...filter);
    for (const order of orderOf(spec)) query = query.orderBy(...order);
    if (spec.after) query = query.startAfter(...spec.after);
    if (spec.until) query = query.endAt(...spec.until);
    return spec.limit ? query.limit(spec.limit) : query;
}
