// Whatever the server keeps must equal a recount of the activities, made here without the ledger.
import assert from "node:assert/strict";
import { test } from "node:test";
import { demoDraft } from "../../dev/seed/demoDrafts.js";
import seededRandom from "../../dev/seed/drafts/random.js";
import readBodyFigures from "../../functions/src/activities/readBodyFigures.js";
import readDocument from "../../functions/src/common/readDocument.js";
import readRows from "../../functions/src/common/readRows.js";
import countActivity from "../../functions/src/progress/countActivity.js";
import readDailyLoads from "../../functions/src/progress/readDailyLoads.js";
import readDayTotals from "../../functions/src/progress/readDayTotals.js";
import { effortsOf } from "../../shared/progress/efforts.js";
import { gearTotalsPath, recordsPath } from "../../shared/progress/paths.js";
import { allTimeBests, listRecords } from "../../shared/progress/records.js";
import { volumeYears } from "../../shared/queries/progress.js";
import { noonOf, storedOf, typedRun } from "../support/progress.js";
import { eventually, isolatedContext, newAthlete } from "../support/server.js";

const DAYS = ["2024-02-29", "2025-06-15", "2025-12-31", "2026-01-01", "2026-01-31", "2026-02-01"];
const KINDS = ["raceRun", "intervalRide", "ride", "triathlon", "strength", "climbing", "fitnessRace"];
const GEAR_IDS = [null, "shoes", "bike", "spare"];

function randomChoices(random) {
    return {
        visibility: random.pick(["public", "followers", "private"]),
        excludeFromRecords: random.chance(0.2),
        gearId: random.pick(GEAR_IDS),
        legGear: { cycling: random.pick(GEAR_IDS), running: random.pick(GEAR_IDS) },
        duplicateOf: random.chance(0.1) ? "another" : null,
    };
}

async function randomActivity(ref, random, athlete) {
    const startAt = noonOf(random.pick(DAYS)) + random.whole(0, 1e7);
    // Typed runs often tie.
    const draft = random.chance(0.4)
        ? typedRun(5000, random.pick([1100, 1200]), { startAt })
        : demoDraft(random.pick(KINDS), { startAt, seed: startAt, stepSec: 20, fitness: random.between(0.9, 1.1) });
    const { activity, own } = storedOf(draft, {}, athlete);
    await ref.collection("own").doc("analysis").set(own);
    return { ...activity, ...randomChoices(random) };
}

async function changeAtRandom(ref, random, athlete) {
    if (!(await ref.get()).exists) return ref.set(await randomActivity(ref, random, athlete));
    if (random.chance(0.3)) return ref.delete();
    return ref.update(random.chance(0.5) ? randomChoices(random) : await randomActivity(ref, random, athlete));
}

function recount(activities) {
    const totals = { loads: {}, sharedLoads: {}, metres: {}, gearMetres: {}, bests: {} };
    const add = (name, key, amount) => (totals[name][key] = (totals[name][key] ?? 0) + Math.round(amount));

    for (const activity of activities.filter(({ duplicateOf }) => !duplicateOf).sort((a, b) => a.startAt - b.startAt)) {
        const { id: activityId, day, startAt } = activity;
        add("loads", day, activity.load);
        if (activity.visibility !== "private") add("sharedLoads", day, activity.load);
        for (const { sport, distanceM } of activity.legs.filter((leg) => leg.sport !== "transition")) {
            const gearId = activity.isMultisport ? activity.legGear[sport] : activity.gearId;
            add("metres", `${day} ${sport}`, distanceM);
            if (gearId) add("gearMetres", gearId, distanceM);
        }
        for (const [key, effort] of Object.entries(effortsOf(activity))) {
            const sign = /:(fastest|race|station):/.test(key) ? -1 : 1;
            const isBetter = !totals.bests[key] || sign * effort.value > sign * totals.bests[key].value;
            if (isBetter) totals.bests[key] = { ...effort, activityId, day, startAt };
        }
    }
    return {
        ...totals,
        medals: listRecords(totals.bests)
            .map(({ key, value, activityId }) => `${activityId} ${key} ${value}`)
            .sort(),
    };
}

async function keptByServer(db, uid, activities) {
    const [fromDay, toDay] = [DAYS[0], DAYS.at(-1)];
    const metresOf = (uses, prefix = "") =>
        Object.entries(uses).map(([name, { distanceM }]) => [prefix + name, distanceM]);
    const volume = await readDayTotals(db, volumeYears, { uid, fromDay, toDay });
    return {
        loads: await readDailyLoads(db, uid, fromDay, toDay),
        sharedLoads: await readDailyLoads(db, uid, fromDay, toDay, { forCoach: true }),
        metres: Object.fromEntries(Object.entries(volume).flatMap(([day, sports]) => metresOf(sports, `${day} `))),
        gearMetres: Object.fromEntries(metresOf((await readDocument(db, gearTotalsPath(uid)))?.byGear ?? {})),
        bests: allTimeBests((await readDocument(db, recordsPath(uid)))?.byYear ?? {}),
        medals: activities
            .flatMap(({ id, medals = [] }) => medals.map(({ key, value }) => `${id} ${key} ${value}`))
            .sort(),
    };
}

/** Makes `changes` at random, then delivers each one's event twice, shuffled and `atOnce` at a time. */
async function play({ seed, rounds, changes, atOnce }) {
    const context = isolatedContext();
    const { db } = context;
    const athlete = await newAthlete(context);
    const random = seededRandom(seed);
    // As in production, an event whose handler fails is delivered again.
    const deliver = (activityId) => eventually(() => countActivity(context, { activityId, ownerId: athlete.id }));

    for (let round = 0; round < rounds; round++) {
        const events = [];
        for (let change = 0; change < changes; change++) {
            const id = `${athlete.id}_${random.whole(1, 14)}`;
            await changeAtRandom(db.doc(`activities/${id}`), random, athlete);
            for (const copy of [id, id]) events.splice(random.whole(0, events.length), 0, copy);
            if (random.chance(0.3)) await deliver(events.pop());
        }
        while (events.length > 0) await Promise.all(events.splice(0, atOnce).map(deliver));

        const rows = await readRows(db, { from: "activities" });
        const activities = await Promise.all(rows.map((row) => readBodyFigures(db, row)));
        assert.ok(activities.length > 0);
        assert.deepEqual(await keptByServer(db, athlete.id, activities), recount(activities), `round ${round}`);
    }
}

test("totals equal a recount after random saves, edits and deletes, handled twice and out of order", () =>
    play({ seed: 1, rounds: 12, changes: 8, atOnce: 1 }));

test("totals equal a recount when the handlers also run concurrently", () =>
    play({ seed: 2, rounds: 3, changes: 7, atOnce: 4 }));
