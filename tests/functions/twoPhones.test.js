// A change made offline reaches the server after another phone's later change to the same record.
import assert from "node:assert/strict";
import { test } from "node:test";
import editActivity from "../../backend/activities/editActivity.js";
import retagLap from "../../backend/activities/retagLap.js";
import saveActivity from "../../backend/activities/saveActivity.js";
import { editPlan, planWorkout } from "../../backend/coaching/plans.js";
import { connectBackend, connection } from "../../backend/connection.js";
import fetchDocument from "../../backend/data/fetchDocument.js";
import { saveGear } from "../../backend/gear/gearEntries.js";
import { openOutbox, outbox } from "../../backend/outbox/outbox.js";
import { saveRace, tickRoutineItem } from "../../backend/races/raceEntries.js";
import editRoute from "../../backend/routes/editRoute.js";
import saveRoute from "../../backend/routes/saveRoute.js";
import { activityPath, lapPath } from "../../shared/activities/paths.js";
import { planPath } from "../../shared/coaching/plans.js";
import { overlayDocument } from "../../shared/data/overlayWrites.js";
import { reversedShape } from "../../shared/routes/routeShape.js";
import { TWO_REPEATS } from "../support/coaching.js";
import { ATHLETE, typedDraft } from "../support/drafts.js";
import { corners, placeAt } from "../support/ground.js";
import memoryDevice from "../support/memoryDevice.js";
import { openRules } from "../support/rules.js";
import { eventually } from "../support/server.js";

const uid = "owner";
const auth = { authStateReady: async () => {}, currentUser: { uid } };
const [FIRST, EARLIER, LATER] = [1000, 2000, 3000].map((ms) => Date.now() + ms);
let now = FIRST;
connectBackend({ ...memoryDevice(), firebase: { auth, db: (await openRules()).as(uid) }, clock: { now: () => now } });
connection.uid = uid;
await openOutbox({}).loaded;

/** Makes a change at that instant, and waits until the server has dealt with it. */
async function madeAt(instant, change) {
    now = instant;
    const result = await change();
    await eventually(() => assert.deepEqual(outbox.getState().entries, []), 20_000);
    return result;
}

const ownRecord = (collection, id) => fetchDocument(`users/${uid}/${collection}/${id}`);

test("a lap's zone survives a later edit of its activity, and gives way only to a later zone", async () => {
    const laps = [0, 600].map((startSec) => ({ startSec, durationSec: 600, zone: null }));
    const athlete = { ...ATHLETE, id: uid };
    const id = await madeAt(FIRST, () =>
        saveActivity({ draft: typedDraft("running", { elapsedSec: 1200 }, { laps }), athlete }),
    );
    const read = () => Promise.all([activityPath(id), lapPath(id, 0), lapPath(id, 1)].map(fetchDocument));
    const [activity, first, second] = await read();

    await madeAt(LATER, () => editActivity(activity, { title: "Renamed" }));
    await madeAt(LATER, () => retagLap(activity, second, "cooldown"));
    await madeAt(EARLIER, () => retagLap(activity, first, "interval"));
    await madeAt(EARLIER, () => retagLap(activity, second, "recovery"));

    const [stored, ...storedLaps] = await read();
    assert.deepEqual([stored.title, ...storedLaps.map(({ zone }) => zone)], ["Renamed", "interval", "cooldown"]);
    assert.ok(stored.editedAt > LATER, "the activity's trigger hears of a new zone");
});

test("ticks, a race's result and its name from two phones all stay", async () => {
    const fields = { name: "Town Race", date: "2027-06-01", sport: "running", distanceM: 10_000, targetSec: null };
    const race = await ownRecord("races", await madeAt(FIRST, () => saveRace(null, fields)));

    await madeAt(LATER, () => tickRoutineItem(race, "chip-1", true));
    await madeAt(LATER, () => saveRace(race, { ...fields, name: "City Race" }));
    await madeAt(EARLIER, () => tickRoutineItem(race, "chip-1", false));
    await madeAt(EARLIER, () => saveRace(race, { activityId: "owner_run" }));
    await madeAt(EARLIER, async () => {
        const stored = await ownRecord("races", race.id);
        await tickRoutineItem(race, "gels-2", true);
        const shown = overlayDocument(`users/${uid}/races/${race.id}`, stored, outbox.getState().writes);
        assert.deepEqual(shown.ticks, { "chip-1": true, "gels-2": true });
    });

    const { name, activityId, ticks } = await ownRecord("races", race.id);
    assert.deepEqual([name, activityId, ticks], ["City Race", "owner_run", { "chip-1": true, "gels-2": true }]);
});

test("gear keeps its new name when another item takes over as the default", async () => {
    const shoes = { type: "shoes", retired: false, startDistanceM: 0, limitM: null, defaultFor: ["running"] };
    const old = await ownRecord("gear", await madeAt(FIRST, () => saveGear({}, { ...shoes, name: "Blue" }, [])));

    await madeAt(LATER, () => saveGear({}, { ...shoes, name: "Red" }, [old]));
    await madeAt(EARLIER, () => saveGear(old, { ...shoes, name: "Old blue" }, [old]));

    const { name, defaultFor } = await ownRecord("gear", old.id);
    assert.deepEqual([name, defaultFor], ["Old blue", []]);
});

test("a route is both reversed and renamed", async () => {
    const points = corners("0,0 400,0 400,300").map(placeAt);
    const route = await ownRecord("routes", await madeAt(FIRST, () => saveRoute({ points, source: "drawn" })));

    await madeAt(LATER, () => editRoute(route, { name: "River loop" }));
    await madeAt(EARLIER, () => editRoute(route, reversedShape(route)));

    const { name, trackPolyline } = await ownRecord("routes", route.id);
    assert.deepEqual([name, trackPolyline], ["River loop", reversedShape(route).trackPolyline]);
});

test("a workout is both rewritten and moved, and counts as a new version for the watch", async () => {
    await madeAt(FIRST, () => planWorkout(TWO_REPEATS, uid, "2027-06-01", "tuesday"));
    const plan = await fetchDocument(planPath(uid, "tuesday"));

    await madeAt(LATER, () => editPlan(plan, { date: "2027-06-02" }));
    await madeAt(EARLIER, () => editPlan(plan, { ...TWO_REPEATS, notes: "Uphill" }));

    const { date, notes, editedAt } = await fetchDocument(planPath(uid, "tuesday"));
    assert.deepEqual([date, notes], ["2027-06-02", "Uphill"]);
    assert.ok(editedAt > LATER);
});
