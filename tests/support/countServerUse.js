// Counts documents as Firestore bills them: one read a document, and one for a query that finds nothing.
import { Firestore, Query, Transaction, WriteBatch } from "firebase-admin/firestore";

const used = { reads: 0, writes: 0 };

function observe(prototype, method, note) {
    const original = prototype[method];
    prototype[method] = function observed(...args) {
        const result = original.apply(this, args);
        Promise.resolve(result).then(note, () => null);
        return result;
    };
}

const noteRead = (result) => (used.reads += Math.max(1, result.size ?? result.length ?? 1));

for (const { prototype } of [Query, Transaction]) observe(prototype, "get", noteRead);
for (const { prototype } of [Firestore, Transaction]) observe(prototype, "getAll", noteRead);
for (const method of ["create", "set", "update", "delete"])
    observe(WriteBatch.prototype, method, () => (used.writes += 1));

/** The `{ reads, writes }` that server code makes during `work`. Nothing else may run meanwhile. */
export default async function countServerUse(work) {
    const before = { ...used };
    await work();
    return { reads: used.reads - before.reads, writes: used.writes - before.writes };
}
