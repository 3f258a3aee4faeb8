import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import createQueue from "../../../backend/outbox/createQueue.js";
import entryStorage from "../../../backend/outbox/entryStorage.js";
import memoryDevice from "../../support/memoryDevice.js";

/** `failing` maps an entry's label to the error code with which the server answers it. */
function openQueue(t, { device = memoryDevice(), uid = "ann", failing = {} } = {}) {
    const seen = { sent: [], refused: [], waiting: [] };
    const queue = createQueue({
        store: entryStorage({ ...device, uid }),
        async send(entry) {
            if (failing[entry.label]) throw Object.assign(new Error("no"), { code: failing[entry.label] });
            seen.sent.push(entry);
        },
        onChange: (entries) => (seen.waiting = entries),
        onRefused: (entry) => seen.refused.push(entry),
    });
    t.after(queue.stop);
    const labels = async (list) => (await settle(), seen[list].map(({ label }) => label));
    return { queue, device, seen, labels, add: (label, more) => queue.add({ label, subject: label, ...more }) };
}

test("a refusal keeps the entry and holds up only what depends on it", async (t) => {
    const failing = { zones: "permission-denied" };
    const { queue, add, labels } = openQueue(t, { failing });
    const zones = await add("zones", { holds: "privacyZones" });
    await add("run", { waitsFor: ["privacyZones"] });
    await add("rename", { subject: "run" });
    await add("food");
    assert.deepEqual([await labels("sent"), await labels("refused")], [["food"], ["zones"]]);

    delete failing.zones;
    queue.retry(zones);
    assert.deepEqual([await labels("sent"), await labels("waiting")], [["food", "zones", "run", "rename"], []]);
});

test("entries survive a restart in order and whole, and belong to their author alone", async (t) => {
    const samples = { path: "run/samples", set: { text: "x".repeat(3_000_000) }, bulk: true };
    const writes = [{ path: "run", set: { notes: "y".repeat(5000) } }, samples];
    const before = openQueue(t, { failing: { run: "unavailable", food: "unavailable" } });
    await before.add("run", { writes });
    await before.add("food");
    before.queue.stop();
    const { device } = before;
    assert.ok([...device.disk.values.values()].join("").length < 1000);

    assert.deepEqual(await openQueue(t, { device, uid: "bob" }).labels("sent"), []);
    const after = openQueue(t, { device });
    assert.deepEqual(await after.labels("sent"), ["run", "food"]);
    assert.deepEqual(after.seen.sent[0].writes, writes);
    assert.deepEqual([device.disk.values.size, device.disk.texts.size], [0, 0]);
});

test("a full disk refuses the save, and later ones work", async (t) => {
    const { device, add, labels } = openQueue(t);
    device.disk.full = true;
    await assert.rejects(add("first"), /No space/);
    device.disk.full = false;
    await add("second");
    assert.deepEqual(await labels("sent"), ["second"]);
});

test("a failed entry is sent as soon as the network returns, unless it was discarded", async (t) => {
    const failing = { kept: "unavailable", dropped: "unavailable" };
    const { queue, add, labels } = openQueue(t, { failing });
    await add("kept");
    await queue.discard(await add("dropped"));
    assert.deepEqual(await labels("waiting"), ["kept"]);
    Object.assign(failing, { kept: null, dropped: null });
    queue.wake();
    assert.deepEqual(await labels("sent"), ["kept"]);
});

test("an entry that is discarded while it is being sent starts no follower", async (t) => {
    const answers = [];
    const queue = createQueue({
        store: entryStorage({ ...memoryDevice(), uid: "ann" }),
        send: () => new Promise((resolve) => answers.push(resolve)),
        onChange() {},
    });
    t.after(queue.stop);
    const id = await queue.add({ subject: "run", followedBy: [{ subject: "photo" }] });
    await settle();
    await queue.discard(id);
    answers[0]();
    await settle();
    assert.equal(answers.length, 1);
});
