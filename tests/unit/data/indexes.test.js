import assert from "node:assert/strict";
import { test } from "node:test";
import buildIndexes, { indexesFor } from "../../../scripts/lib/buildIndexes.js";

const described = ({ fields }) => fields.map((field) => Object.values(field).join(" "));

test("a composite index lists equalities, then the order, then an unordered inequality", () => {
    const where = [
        ["startAt", ">=", 1],
        ["ownerId", "in", []],
        ["sports", "array-contains", "running"],
    ];
    const { indexes } = indexesFor([{ from: "activities", where, orderBy: [["reactionCount", "desc"]] }], []);
    assert.deepEqual(indexes.map(described), [
        ["sports CONTAINS", "ownerId ASCENDING", "reactionCount DESCENDING", "startAt DESCENDING"],
    ]);
});

test("one field needs an index only across a collection group", () => {
    const where = [["uid", "==", "a"]];
    assert.deepEqual(indexesFor([{ from: "clubs/c/members", where }], []), { indexes: [], fieldOverrides: [] });
    const [override] = indexesFor([{ group: "members", where }], []).fieldOverrides;
    assert.deepEqual(override.indexes.at(-1), { order: "ASCENDING", queryScope: "COLLECTION_GROUP" });
});

test("a query on a field that is exempt from indexing is refused", () => {
    assert.throws(
        () => indexesFor([{ from: "profiles", orderBy: [["bio", "asc"]] }], [["profiles", "bio"]]),
        /profiles\.bio/,
    );
});

test("every declared query has its index, within Firestore's limits", async () => {
    const { indexes, fieldOverrides } = await buildIndexes();
    assert.ok(
        indexes.some((index) => described(index).join() === "listed ASCENDING,ownerId ASCENDING,startAt DESCENDING"),
    );
    assert.ok(indexes.length <= 200 && fieldOverrides.length <= 200);
    // "any" is what the builder passes as arguments: a collection or field named so depends on one.
    assert.doesNotMatch(JSON.stringify([indexes, fieldOverrides]), /\bany\b|undefined/);
});
