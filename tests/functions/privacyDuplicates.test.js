import assert from "node:assert/strict";
import { test } from "node:test";
import addActivity from "../../dev/seed/addActivity.js";
import readDocument from "../../functions/src/common/readDocument.js";
import readRows from "../../functions/src/common/readRows.js";
import runHooks from "../../functions/src/runHooks.js";
import { activityPath } from "../../shared/activities/paths.js";
import { sharedCopyPath } from "../../shared/privacy/sharedCopies.js";
import { copiesOfActivity } from "../../shared/queries/files.js";
import { corners, runAlong } from "../support/ground.js";
import { isolatedContext, newAthlete } from "../support/server.js";

const context = isolatedContext();
const read = (path) => readDocument(context.db, path);

const PHONE = { ...runAlong(corners("0,0 1000,0")), source: "gps" };
const WATCH = { ...PHONE, source: "watch", externalId: "watch-1" };
const LONGER_WATCH = { ...runAlong(corners("0,0 1500,0")), source: "watch", externalId: "watch-2" };

/** One workout of a new athlete, as each `[draft, fields]` arrives in turn. */
async function arrive(...copies) {
    const athlete = await newAthlete(context);
    const stored = [];
    for (const [draft, fields] of copies) stored.push(await addActivity(context, { draft, athlete, fields }));
    return stored;
}

async function privacyOf({ id }) {
    const { duplicateOf, visibility, listed, hideMap } = await read(activityPath(id));
    assert.equal(duplicateOf, null);
    return [visibility, listed, hideMap];
}

test("a watch's copy that replaces a recording with a hidden map never shows a track", async () => {
    const [, watch] = await arrive([PHONE, { hideMap: true }], [LONGER_WATCH]);
    assert.deepEqual(await privacyOf(watch), ["followers", true, true]);
    assert.equal((await read(sharedCopyPath(watch.id, "track"))).trackPolyline, null);
});

test("saving a recording as private hides the watch's copy that came first, until its owner shares that", async () => {
    const [watch] = await arrive([WATCH], [PHONE, { visibility: "private" }]);
    assert.deepEqual(await privacyOf(watch), ["private", false, false]);

    await context.db.doc(activityPath(watch.id)).update({ visibility: "public", listed: true });
    await runHooks("onActivity", context, { activityId: watch.id, ownerId: watch.ownerId, before: null, after: watch });
    assert.deepEqual(await privacyOf(watch), ["public", true, false]);
});

test("deleting a private activity does not publish its duplicate", async () => {
    const [phone, watch] = await arrive([PHONE, { visibility: "private" }], [WATCH]);
    await context.db.doc(activityPath(phone.id)).delete();
    await runHooks("onActivity", context, { activityId: phone.id, ownerId: phone.ownerId, before: phone, after: null });
    assert.deepEqual(await privacyOf(watch), ["private", false, false]);
});

test("a history that arrives private does not hide what was shared before", async () => {
    const [phone] = await arrive([PHONE], [WATCH, { visibility: "private", isHistory: true }]);
    assert.deepEqual(await privacyOf(phone), ["followers", true, false]);
});

test("deleting a shared workout does not bring its synced copy to others' feeds", async () => {
    const [first, copy] = await arrive([WATCH], [{ ...WATCH, externalId: "health-store-1" }]);
    await context.db.doc(activityPath(first.id)).delete();
    await runHooks("onActivity", context, { activityId: first.id, ownerId: first.ownerId, before: first, after: null });
    assert.deepEqual(await privacyOf(copy), ["private", false, false]);
});

test("hiding a recording that does not count hides the copy that does, but sharing it shares nothing", async () => {
    const [watch, phone] = await arrive([WATCH], [PHONE]);
    async function editRecording(changes) {
        const before = await read(activityPath(phone.id));
        await context.db.doc(activityPath(phone.id)).update(changes);
        const after = { ...before, ...changes };
        await runHooks("onActivity", context, { activityId: phone.id, ownerId: phone.ownerId, before, after });
        return privacyOf(watch);
    }
    assert.deepEqual(await editRecording({ visibility: "public" }), ["followers", true, false]);
    assert.deepEqual(await editRecording({ hideMap: true }), ["followers", true, true]);
    assert.deepEqual(await editRecording({ visibility: "private", hideMap: false }), ["private", false, true]);
});

test("privacy that a recording inherits makes it a later version, which a replay of its save cannot undo", async () => {
    const longer = { ...LONGER_WATCH, source: "gps", externalId: null };
    const [, phone] = await arrive([WATCH, { visibility: "private" }], [longer]);
    assert.deepEqual(await privacyOf(phone), ["private", false, false]);
    assert.ok((await read(activityPath(phone.id))).editedAt > phone.editedAt);
});

test("the copies that go with a deleted activity are all of them, so none is left to take its place", async () => {
    const files = Array.from({ length: 7 }, (_, index) => [{ ...PHONE, source: "file", externalId: `file-${index}` }]);
    const [{ id, ownerId }] = await arrive([PHONE], ...files);
    assert.equal((await readRows(context.db, copiesOfActivity({ uid: ownerId, activityId: id }))).length, 7);
});
