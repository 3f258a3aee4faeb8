import assert from "node:assert/strict";
import { test } from "node:test";
import { overlayDocument, overlayRows } from "../../../shared/data/overlayWrites.js";

const SPEC = { from: "runs", where: [["day", "==", "mon"]], orderBy: [["km", "desc"]] };
const ROWS = [
    { id: "a", day: "mon", km: 9 },
    { id: "b", day: "mon", km: 5 },
];
const idsAfter = (writes, spec = SPEC) =>
    overlayRows(spec, ROWS, writes)
        .map(({ id }) => id)
        .join("");

test("a waiting row takes its place in the order, if it passes the filters", () => {
    assert.equal(idsAfter([{ path: "runs/c", set: { day: "mon", km: 7 } }]), "acb");
    assert.equal(idsAfter([{ path: "runs/c", set: { day: "tue", km: 7 } }]), "ab");
    assert.equal(idsAfter([{ path: "runs/c/laps/1", set: { day: "mon", km: 7 } }]), "ab");
});

test("edits and deletes apply in order", () => {
    assert.equal(idsAfter([{ path: "runs/b", update: { km: 12 } }]), "ba");
    assert.equal(
        idsAfter([
            { path: "runs/a", remove: true },
            { path: "runs/a", update: { km: 1 } },
        ]),
        "b",
    );
});

test("a page keeps to its limit and cursors", () => {
    assert.equal(idsAfter([{ path: "runs/c", set: { day: "mon", km: 7 } }], { ...SPEC, limit: 2 }), "ac");
    assert.equal(idsAfter([{ path: "runs/c", set: { day: "mon", km: 1 } }], { ...SPEC, until: [5, "b"] }), "ab");
    assert.equal(idsAfter([{ path: "runs/c", set: { day: "mon", km: 20 } }], { ...SPEC, after: [10, "z"] }), "ab");
});

test("a merge reaches into maps, and a replayed create keeps the server's counts", () => {
    const merged = overlayDocument("days/d", { sleep: { watch: 1 } }, [
        { path: "days/d", merge: { sleep: { typed: 2 } } },
    ]);
    assert.deepEqual(merged, { id: "d", pending: true, sleep: { watch: 1, typed: 2 } });
    const create = [{ path: "runs/a", set: { km: 9, kudos: 0 }, counters: ["kudos"] }];
    assert.deepEqual(
        [overlayDocument("runs/a", null, create).kudos, overlayDocument("runs/a", { kudos: 4 }, create).kudos],
        [0, 4],
    );
});
