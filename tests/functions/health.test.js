import assert from "node:assert/strict";
import test from "node:test";
import saveHealthReadings from "../../backend/health/saveHealthReadings.js";
import { outbox } from "../../backend/outbox/outbox.js";
import readDocument from "../../functions/src/common/readDocument.js";
import health from "../../functions/src/health/index.js";
import readRecentHealth from "../../functions/src/health/readRecentHealth.js";
import storeHealthReadings from "../../functions/src/health/storeHealthReadings.js";
import { healthDayPath, healthYearPath, summaryDays } from "../../shared/health/summary.js";
import { DAY_MS, addDays, dayAtOffset, dayRange } from "../../shared/time/days.js";
import { connectAs } from "../support/client.js";
import { dumpDatabase, eventually, isolatedContext, liveContext, newAthlete } from "../support/server.js";

const TODAY = "2027-01-07";

async function setUp() {
    const time = { now: Date.parse(`${TODAY}T09:00:00Z`) };
    const context = isolatedContext({ clock: { now: () => time.now } });
    const { db } = context;
    const { id: uid } = await newAthlete(context);
    const readDay = (day) => readDocument(db, healthDayPath(uid, day));

    /** Makes a change to a day, and returns its trigger for the test to run. */
    async function change(day, write) {
        const before = await readDay(day);
        await write();
        const after = await readDay(day);
        return () => health.onHealthDay(context, { uid, day, before, after });
    }

    return {
        time,
        context,
        db,
        uid,
        store: (reading) => change(reading.date, () => storeHealthReadings(context, { uid, readings: [reading] })),
        remove: (day) => change(day, () => db.doc(healthDayPath(uid, day)).delete()),
        profileKg: async () => (await readDocument(db, `users/${uid}`)).weightKg,
    };
}

test("summaries hold the current values when triggers run late, twice and at once", async () => {
    const { db, uid, store, remove } = await setUp();
    const triggers = [];
    for (const date of dayRange("2026-12-29", TODAY)) triggers.push(await store({ date, restingHr: 50 }));
    triggers.push(await store({ date: TODAY, restingHr: 55 }), await store({ date: "2026-03-01", stress: 0 }));
    await Promise.all(triggers.map((run) => run()));
    triggers.push(await remove("2026-12-30"));
    await Promise.all(triggers.reverse().map((run) => run()));

    const recent = await readRecentHealth(db, uid);
    assert.deepEqual(
        recent.map((day) => day.restingHr),
        [...Array(8).fill(50), 55],
    );
    const lastYear = summaryDays(await readDocument(db, healthYearPath(uid, 2026)));
    assert.deepEqual(
        lastYear.map((day) => day.date),
        ["2026-03-01", "2026-12-29", "2026-12-31"],
    );
});

test("the recent summary lets go of old days", async () => {
    const { time, db, uid, store } = await setUp();
    for (const date of [TODAY, addDays(TODAY, 70)]) {
        time.now = Date.parse(date) + DAY_MS / 2;
        const trigger = await store({ date, stress: 20 });
        await trigger();
    }
    assert.deepEqual(
        (await readRecentHealth(db, uid)).map((day) => day.date),
        [addDays(TODAY, 70)],
    );
});

test("a sync that brings the same values changes no day", async () => {
    const { time, context, uid } = await setUp();
    const readings = dayRange(addDays(TODAY, -59), TODAY).map((date) => ({ date, sleepMin: 440.4 }));
    assert.equal(await storeHealthReadings(context, { uid, readings }), 60);
    time.now += 1000;
    assert.equal(await storeHealthReadings(context, { uid, readings }), 0);
});

test("only the newest recent weighing becomes the profile's weight, until its import is undone", async () => {
    const { store, remove, profileKg } = await setUp();
    const weights = [];
    const old = await store({ date: "2024-05-01", weightKg: 90 });
    const earlier = await store({ date: "2027-01-02", weightKg: 73 });
    const newest = await store({ date: "2027-01-06", weightKg: 72.4 });
    const undone = async () => (await remove("2027-01-06"))();
    for (const trigger of [old, newest, earlier, undone, newest]) {
        await trigger();
        weights.push(await profileKg());
    }
    assert.deepEqual(weights, [75, 72.4, 72.4, 73, 73]);
});

test("nothing is written for an account that is being deleted", async () => {
    const { db, uid, store } = await setUp();
    const lateTrigger = await store({ date: TODAY, weightKg: 70 });
    await db.doc(`accounts/${uid}`).delete();
    const before = await dumpDatabase(db);
    await Promise.all([lateTrigger(), store({ date: "2027-01-06", stress: 20 })]);
    assert.deepEqual(await dumpDatabase(db), before);
});

test("a phone that reconnects late adds its fields and undoes nothing newer, beside the watch's", async () => {
    const athlete = await newAthlete(liveContext);
    const now = Date.now();
    const date = dayAtOffset(now, 0);
    await storeHealthReadings(liveContext, { uid: athlete.id, readings: [{ date, sleepMin: 400, hrvMs: 61 }] });
    const phones = [
        ["manual", { measuredAt: now, sleepMin: 450 }],
        ["manual", { measuredAt: now - 60_000, sleepMin: 300, stress: 22 }],
        ["file", { sleepMin: 500, weightKg: 71.5 }],
    ];
    for (const [source, values] of phones) {
        const phone = await connectAs(athlete);
        await saveHealthReadings([{ date, ...values }], source);
        await eventually(() => assert.deepEqual(outbox.getState().entries, []));
        phone.close();
    }
    await eventually(async () => {
        const [day] = await readRecentHealth(liveContext.db, athlete.id);
        assert.deepEqual([day.sleepMin, day.hrvMs, day.stress, day.weightKg], [450, 61, 22, 71.5]);
        assert.equal((await readDocument(liveContext.db, `users/${athlete.id}`)).weightKg, 71.5);
    });
});
