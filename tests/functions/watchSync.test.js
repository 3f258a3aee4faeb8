import assert from "node:assert/strict";
import { test } from "node:test";
import { finishedWorkout } from "../../dev/seed/wornDays.js";
import storeActivity from "../../functions/src/activities/storeActivity.js";
import readDocument from "../../functions/src/common/readDocument.js";
import readRows from "../../functions/src/common/readRows.js";
import { TRIGGERS } from "../../functions/src/createFunctions.js";
import syncWatch from "../../functions/src/watch/syncWatch.js";
import { resolveDay } from "../../shared/health/resolveDay.js";
import { healthDayPath } from "../../shared/health/summary.js";
import { activitiesOwnedBy } from "../../shared/queries/account.js";
import { DAY_MS, MINUTE_MS, addDays, dayAtOffset } from "../../shared/time/days.js";
import { watchConnectionPath } from "../../shared/watch/connection.js";
import { newAthlete } from "../support/server.js";
import { connectWatch, isolatedWatch } from "../support/watch.js";

const { context, watchOf } = await isolatedWatch({}, { WATCH_TIMEOUT_MS: 3000 });
const HOUR_MS = 60 * MINUTE_MS;
const yesterday = addDays(dayAtOffset(Date.now(), 0), -1);

async function connectedAthlete() {
    const athlete = await newAthlete(context);
    const uid = athlete.id;
    await connectWatch(context, uid);
    const watch = watchOf(uid);
    return {
        athlete,
        uid,
        watch,
        run: (daysAgo) => watch.finishWorkout({ distanceM: 1000, startAt: daysAgo && Date.now() - daysAgo * DAY_MS }),
        async sync(laterMs = 0) {
            const { failure, activities } = await syncWatch(
                { ...context, clock: { now: () => Date.now() + laterMs } },
                uid,
            );
            return [failure, activities];
        },
        activities: async () =>
            (await readRows(context.db, activitiesOwnedBy({ uid }))).sort((a, b) => a.startAt - b.startAt),
        connection: () => readDocument(context.db, watchConnectionPath(uid)),
        day: (date) => readDocument(context.db, healthDayPath(uid, date)),
        countRequests: async (words = "") => (await watch.requests()).filter((line) => line.includes(words)).length,
    };
}

test("the last 90 days arrive private and as history, over several pages, and a new workout as usual", async () => {
    const { watch, run, sync, activities, connection, day, countRequests } = await connectedAthlete();
    await run(91);
    await run(89);
    for (let daysAgo = 22; daysAgo > 0; daysAgo--)
        await watch.addNight({ wokeAt: Date.now() - daysAgo * DAY_MS, quietly: true });
    await run();

    assert.deepEqual(await sync(), [null, 2]);
    assert.equal(await countRequests("/changes"), 3);
    assert.deepEqual(
        (await activities()).map(({ source, visibility, listed, isHistory }) => [
            source,
            visibility,
            listed,
            isHistory,
        ]),
        [
            ["watch", "private", false, true],
            ["watch", "followers", true, false],
        ],
    );
    assert.equal((await day(yesterday)).isHistory, true);
    assert.ok((await connection()).lastSyncAt > 0);
});

test("the watch's record of a workout that was saved as private is stored as private", async () => {
    const { athlete, run, sync, activities } = await connectedAthlete();
    const fields = { visibility: "private", hideMap: true };
    await storeActivity(context, { athlete, draft: finishedWorkout({ distanceM: 1000 }), fields });
    await run();
    await sync();
    assert.deepEqual(
        (await activities()).map(({ visibility, hideMap }) => ({ visibility, hideMap })),
        [fields, fields],
    );
});

test("racing syncs store a workout once, and a second delivery keeps edits and deletions", async () => {
    const { watch, sync, activities } = await connectedAthlete();
    const workouts = [1, 2].map((seed) => ({ seed, distanceM: 1000, startAt: Date.now() - seed * DAY_MS }));
    for (const workout of workouts) await watch.finishWorkout(workout);
    const results = await Promise.all([sync(), sync()]);
    assert.deepEqual([results[0][0], results[1][0], results[0][1] + results[1][1]], [null, null, 2]);

    const [renamed, deleted, ...others] = await activities();
    assert.deepEqual(others, []);
    await context.db.doc(`activities/${renamed.id}`).update({ title: "My own name" });
    await context.db.doc(`activities/${deleted.id}`).delete();
    for (const workout of workouts) await watch.finishWorkout(workout);
    assert.deepEqual(await sync(), [null, 0]);
    assert.deepEqual(
        (await activities()).map(({ title }) => title),
        ["My own name"],
    );
});

test("a night's file and summary fill one day, a nap does not replace it, and a correction does", async () => {
    const { watch, sync, day } = await connectedAthlete();
    const wokeAt = Date.parse(yesterday) + 7 * HOUR_MS;
    async function figures() {
        await sync();
        const { sleepMin, hrvMs, hrvMethod, restingHr } = resolveDay(await day(yesterday));
        return [sleepMin, hrvMs, hrvMethod, restingHr];
    }
    const heart = { hrvMs: 61, restingHr: 48 };
    await watch.addNight({ wokeAt, sleepMin: 450, ...heart });
    assert.deepEqual(await figures(), [450, 61, "rmssd", 48]);
    await watch.addNight({ wokeAt: wokeAt + 8 * HOUR_MS, sleepMin: 40, ...heart });
    assert.deepEqual(await figures(), [450, 61, "rmssd", 48]);
    await watch.addSummary({ date: yesterday, updatedAt: new Date().toISOString(), sleepMin: 430, restingHr: "low" });
    assert.deepEqual(await figures(), [430, 61, "rmssd", 48]);
});

test("a bad, missing, oversized or misdated file is named and does not stop the rest", async () => {
    const { watch, run, sync, connection } = await connectedAthlete();
    await watch.addFile({ base64: btoa("not a FIT file") });
    await watch.addFile({});
    await watch.addFile({ base64: Buffer.alloc(17 * 1024 * 1024).toString("base64") });
    await watch.addSummary({ date: "yesterday" });
    await run(-400);
    await run();
    assert.deepEqual(await sync(), [null, 1]);
    const reasons = (await connection()).skipped.map(({ reason }) => reason).join(" ");
    assert.match(reasons, /not a FIT.*no longer has.*too large.*no date/);
});

test("a file that the platform fails to deliver is owed, while later ones arrive", async () => {
    const { watch, run, sync, connection } = await connectedAthlete();
    await watch.fail({ matching: `/files/${await run(2)}` });
    await run(1);
    assert.deepEqual(await sync(), ["platform", 1]);
    await run();
    assert.deepEqual(await sync(), ["platform", 1]);
    await watch.recover();
    assert.deepEqual(await sync(), [null, 1]);

    await watch.fail({ matching: `/files/${await run(3)}` });
    await sync();
    assert.deepEqual(await sync(31 * DAY_MS), [null, 0]);
    assert.match((await connection()).skipped[0].reason, /for a month/);
});

test("a brief 5xx or 429 is sat out", async () => {
    const { watch, run, sync } = await connectedAthlete();
    await run(1);
    await watch.fail({ times: 2 });
    assert.deepEqual(await sync(), [null, 1]);
    await run();
    await watch.fail({ how: "throttle", retryAfterSec: 1, times: 1, matching: "/files" });
    assert.deepEqual(await sync(), [null, 1]);
});

test("of the sync requests made during an outage, only the latest is retried", async () => {
    const { uid, watch } = await connectedAthlete();
    await context.db.doc(`watchSyncRequests/${uid}`).set({ count: 2 });
    const deliver = (after) => TRIGGERS.watchSyncRequested.run(context, { params: { uid }, after });
    await watch.fail({ how: "error" });
    await deliver({ count: 1 });
    await assert.rejects(deliver({ count: 2 }), /tried again/);
});

for (const fault of [{ how: "error" }, { how: "hang" }, { how: "hang", matching: "/files" }, { how: "loseAnswer" }]) {
    test(`${JSON.stringify(fault)} loses nothing: the trigger fails, and its retry catches up`, async () => {
        const { uid, watch, run, activities, connection } = await connectedAthlete();
        const runTrigger = () => TRIGGERS.watchSyncRequested.run(context, { params: { uid }, after: {} });
        const shown = async () => [
            (await connection()).status,
            (await connection()).isBehind,
            (await activities()).length,
        ];
        await run();
        await watch.fail(fault);
        await assert.rejects(runTrigger(), /tried again/);
        assert.deepEqual(await shown(), ["connected", true, 0]);
        await watch.recover();
        await runTrigger();
        assert.deepEqual(await shown(), ["connected", false, 1]);
    });
}

test("after a long Retry-After the platform is left alone for that long", async () => {
    const { watch, run, sync, countRequests } = await connectedAthlete();
    await run(1);
    await run();
    await watch.fail({ how: "throttle", retryAfterSec: 600, times: 1, matching: "/files" });
    assert.deepEqual(await sync(), ["platform", 0]);
    assert.deepEqual(await sync(9 * MINUTE_MS), ["platform", 0]);
    assert.equal(await countRequests(), 2);
    assert.deepEqual(await sync(11 * MINUTE_MS), [null, 2]);
});

test("a rotating refresh token is spent once when syncs race, and outlasts a failed or unanswered refresh", async () => {
    const { watch, run, sync, connection, countRequests } = await connectedAthlete();
    await watch.ageAccessToken();
    assert.deepEqual(await Promise.all([sync(), sync()]), Array(2).fill([null, 0]));
    assert.equal(await countRequests("/oauth/token"), 1);

    await run();
    for (const how of ["error", "loseAnswer"]) {
        await watch.fail({ how, matching: "/oauth/token" });
        assert.deepEqual(await sync(2 * HOUR_MS), ["platform", 0]);
        assert.equal((await connection()).status, "connected");
    }
    await watch.recover();
    assert.deepEqual(await sync(2 * HOUR_MS), [null, 1]);
    assert.deepEqual(await sync(4 * HOUR_MS), [null, 0]);
});

test("a refused refresh expires the connection, and reconnecting catches up", async () => {
    const { uid, watch, run, sync, activities, connection } = await connectedAthlete();
    await watch.expire();
    await run();
    assert.deepEqual(await sync(), ["expired", 0]);
    assert.equal((await connection()).status, "expired");

    await connectWatch({ ...context, clock: { now: () => Date.now() + DAY_MS } }, uid);
    assert.deepEqual(await sync(DAY_MS), [null, 1]);
    assert.deepEqual([(await connection()).status, (await activities())[0].visibility], ["connected", "followers"]);
});
