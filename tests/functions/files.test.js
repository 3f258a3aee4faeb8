import assert from "node:assert/strict";
import { test } from "node:test";
import storeActivity from "../../functions/src/activities/storeActivity.js";
import readRows from "../../functions/src/common/readRows.js";
import markDuplicates from "../../functions/src/files/markDuplicates.js";
import removeImported from "../../functions/src/files/removeImported.js";
import storeImportedActivity from "../../functions/src/files/storeImportedActivity.js";
import readWorkoutFile from "../../shared/files/readWorkoutFile.js";
import { activitiesOwnedBy } from "../../shared/queries/account.js";
import { START_AT, runFit } from "../support/fitFiles.js";
import { callAs, dumpDatabase, isolatedContext, newAthlete } from "../support/server.js";

const context = isolatedContext();
const { db } = context;
const runDraft = (options) => readWorkoutFile(runFit({ seconds: 60, ...options })).activities[0];
const activitiesOf = ({ id }) => readRows(db, activitiesOwnedBy({ uid: id }));
const countedIds = async (athlete) =>
    (await activitiesOf(athlete)).filter((row) => !row.duplicateOf).map((row) => row.id);
const sync = (athlete, options, fields) =>
    storeImportedActivity(context, { draft: runDraft(options), athlete, fields });

/** Makes a change to an activity, and runs the hook as the trigger would. Without one, as if it were new. */
async function afterChange(activityId, change) {
    const ref = db.doc(`activities/${activityId}`);
    const read = async () => (await ref.get()).data() ?? null;
    const before = change ? await read() : null;
    await change?.(ref);
    await markDuplicates(context, { activityId, before, after: await read() });
}

async function twoDevices() {
    const athlete = await newAthlete(context);
    const [first, second] = [await sync(athlete), await sync(athlete, { maker: 32, from: 2 })];
    await afterChange(second);
    assert.deepEqual(await countedIds(athlete), [first]);
    return { athlete, first, second };
}

test("case: a run imported in UTC+8, renamed and synced twice is one activity with its new name", async () => {
    const athlete = await newAthlete(context, { timeZone: "Asia/Singapore" });
    await db.doc(`activities/${await sync(athlete)}`).update({ title: "Reservoir loop" });
    assert.deepEqual([await sync(athlete), await sync(athlete)], [null, null]);
    const stored = (await activitiesOf(athlete)).map(({ title, startAt, utcOffsetMin }) => [
        title,
        startAt,
        utcOffsetMin,
    ]);
    assert.deepEqual(stored, [["Reservoir loop", START_AT, 480]]);
});

test("racing syncs store one activity, and none brings back a deleted one", async () => {
    const athlete = await newAthlete(context);
    const stored = (await Promise.all([sync(athlete), sync(athlete)])).filter(Boolean);
    assert.equal(stored.length, 1);
    await db.doc(`activities/${stored[0]}`).delete();
    assert.deepEqual([await sync(athlete), await activitiesOf(athlete)], [null, []]);
});

test("a sync writes nothing for a deleted account", async () => {
    const athlete = await newAthlete(context);
    await db.doc(`accounts/${athlete.id}`).delete();
    assert.deepEqual([await sync(athlete), await dumpDatabase(db.doc(`users/${athlete.id}`))], [null, {}]);
});

test("a workout that arrives four ways counts once, though the hooks race and repeat", async () => {
    const athlete = await newAthlete(context);
    const recorded = { ...runDraft({ from: 3 }), source: "gps", externalId: null };
    const ids = await Promise.all([
        storeActivity(context, { draft: recorded, athlete }),
        ...[1, 2, 3].map((maker) => sync(athlete, { maker, from: maker })),
    ]);
    await Promise.all(ids.map((id) => afterChange(id)));
    const settled = await activitiesOf(athlete);
    const counted = await countedIds(athlete);
    assert.equal(counted.length, 1);
    for (const { id, duplicateOf, listed } of settled) {
        assert.deepEqual([duplicateOf, listed], id === counted[0] ? [null, true] : [counted[0], false]);
    }
    for (const id of ids.reverse()) await afterChange(id);
    assert.deepEqual(await activitiesOf(athlete), settled);
});

test("a copy counts once the counted one is deleted or moved to another time", async () => {
    for (const change of [(ref) => ref.delete(), (ref) => ref.update({ startAt: START_AT - 30 * 86_400_000 })]) {
        const { athlete, first, second } = await twoDevices();
        await afterChange(first, change);
        const { duplicateOf, listed } = (await activitiesOf(athlete)).find(({ id }) => id === second);
        assert.deepEqual([duplicateOf, listed], [null, true]);
    }
});

test("the owner can pick the other copy or count both, and a stale edit cannot list a duplicate", async () => {
    const { athlete, first, second } = await twoDevices();
    await afterChange(second, (ref) => ref.update({ listed: true }));
    assert.equal((await db.doc(`activities/${second}`).get()).get("listed"), false);
    await afterChange(second, (ref) => ref.update({ preferredAt: 5 }));
    assert.deepEqual(await countedIds(athlete), [second]);
    await afterChange(first, (ref) => ref.update({ standsAlone: true }));
    assert.equal((await countedIds(athlete)).length, 2);
});

test("undoing an import removes what it added and nothing else, however often the trigger runs", async () => {
    const athlete = await newAthlete(context);
    const uid = athlete.id;
    const batch = db.batch();
    for (let count = 0; count < 130; count++)
        batch.set(db.doc(`activities/${uid}_${count}`), { ownerId: uid, importId: count ? "undone" : "kept" });
    const day = db.doc(`users/${uid}/healthDays/2024-05-04`);
    const kept = { value: 50, at: 1, importId: "kept" };
    await batch
        .set(day, { date: "2024-05-04", file: { hrvMs: kept, sleepMin: { ...kept, importId: "undone" } } })
        .commit();

    const event = {
        params: { uid, importId: "undone" },
        before: { firstHealthDay: "2024-05-01", lastHealthDay: "2024-05-04" },
        after: null,
    };
    await removeImported(context, event);
    await removeImported(context, event);
    assert.deepEqual([await countedIds(athlete), (await day.get()).get("file")], [[`${uid}_0`], { hrvMs: kept }]);
});

test("an export pages through the caller's own records and no others", async () => {
    const { id: uid } = await newAthlete(context);
    const batch = db.batch();
    for (let count = 0; count < 210; count++) {
        batch.set(db.doc(`users/${uid}/foodEntries/f${count}`), { name: "Oats" });
        batch.set(db.doc(`activities/other_1/comments/c${count}`), { authorId: count < 5 ? "other" : uid });
    }
    await batch.set(db.doc(`users/${uid}/secrets/watch`), { token: "hidden" }).commit();

    const plan = await callAs(context, uid, "planExport", {});
    assert.deepEqual(plan, { sections: ["account", "profile", "foodEntries", "comments"], activityCount: 0 });
    const page = (section, after = null, caller = uid) => callAs(context, caller, "exportRecords", { section, after });
    for (const [section, total] of Object.entries({ foodEntries: 210, comments: 205 })) {
        const first = await page(section);
        const last = await page(section, first.after);
        assert.deepEqual([new Set([...first.rows, ...last.rows].map(({ id }) => id)).size, last.after], [total, null]);
    }
    await assert.rejects(page("secrets"), { code: "invalid-argument" });
    await assert.rejects(page("foodEntries", "users/other"), { code: "invalid-argument" });
    await assert.rejects(page("account", null, null), { code: "unauthenticated" });
});
