import assert from "node:assert/strict";
import { test } from "node:test";
import activityDocuments from "../../../shared/activities/activityDocuments.js";
import { changedDraft, startingWorkout, workoutSchema } from "../../../shared/activities/workoutForm.js";
import { ATHLETE, typedDraft } from "../../support/drafts.js";
import { ownersView } from "../../support/ownersView.js";

const now = Date.parse("2026-06-10T12:00Z");
const IN_BERLIN = { ...ATHLETE, timeZone: "Europe/Berlin" };

function submit(typed, { athlete = IN_BERLIN, activity } = {}) {
    const values = { ...startingWorkout({ activity, sport: typed.sport ?? "running", athlete, now }), ...typed };
    const { data, error } = workoutSchema(values, { activity, athlete, now }).safeParse(values);
    if (error) return { errors: Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message])) };
    return ownersView(activityDocuments({ id: "owner_1", draft: data, athlete, now }));
}

test("an entry is read as people type it, in their own time zone", () => {
    const run = submit({ day: "2026-01-15", time: "00:30", movingSec: " 1h 5 ", distanceM: "12,5", avgHr: "150" });
    assert.deepEqual(
        [new Date(run.startAt).toISOString(), run.day, run.movingSec, run.distanceM, run.loadSource],
        ["2026-01-14T23:30:00.000Z", "2026-01-15", 3900, 12_500, "hr"],
    );
});

test("a missing time, an impossible pace and a start in the future are named at their fields", () => {
    assert.deepEqual(submit({ distanceM: "5" }).errors, { movingSec: "Fill this in." });
    assert.match(submit({ movingSec: "1:30", distanceM: "21.1" }).errors.movingSec, /1 min 30 s is too fast/);
    assert.deepEqual(submit({ movingSec: "30", time: "14:30" }).errors, { time: "This is in the future." });
    assert.deepEqual(Object.keys(submit({ movingSec: "30", day: "" }).errors), ["day"]);
});

test("a triathlon's segments add up, with a transition left blank", () => {
    const legs = {
        swimSec: "30:00",
        swimM: "1500",
        t1Sec: "3:00",
        bikeSec: "1:10:00",
        bikeM: "40",
        runSec: "50",
        runM: "10",
    };
    const race = submit({ sport: "triathlon", ...legs });
    assert.deepEqual(
        race.legs.map((leg) => leg.durationSec),
        [1800, 180, 4200, 0, 3000],
    );
    assert.deepEqual([race.elapsedSec, race.distanceM, race.legs[4].best.fastestSec], [9180, 51_500, { 10_000: 3000 }]);
    assert.deepEqual(submit({}, { activity: race }), race);
});

test("what was typed for another sport is left out", () => {
    const details = {
        pool: { lengthM: 25, unit: "m", lengths: 40 },
        exercises: [{ name: "Dip", sets: [{ reps: 8, weightKg: null }] }],
    };
    const typed = { movingSec: "20", distanceM: "oops", swimM: "5", assisted: true, details };
    const swim = submit({ ...typed, sport: "swimming" });
    assert.deepEqual([swim.distanceM, swim.details, swim.assisted], [1000, { pool: details.pool }, false]);
    assert.equal(submit({ ...typed, sport: "strength" }).distanceM, null);
});

test("an edit in miles from another time zone moves neither distance nor start, and estimates follow", () => {
    const activity = submit({ movingSec: "25:00", distanceM: "5", avgHr: "150" });
    const athlete = { ...ATHLETE, units: "imperial", timeZone: "America/Denver" };
    const edited = submit({ movingSec: "50:00" }, { activity, athlete });
    assert.deepEqual([edited.distanceM, edited.startAt], [5000, activity.startAt]);
    assert.deepEqual([activity.load, edited.load, activity.kcal, edited.kcal], [45, 90, 374, 747]);
    assert.equal(submit({ movingSec: "50" }, { activity: submit({ movingSec: "25", kcal: "300" }) }).kcal, 300);
});

test("correcting a recorded swim's lengths corrects its distance", () => {
    const pool = (lengths) => ({ pool: { lengthM: 25, unit: "m", lengths } });
    const swim = typedDraft("swimming", { elapsedSec: 1200, distanceM: 1010 }, { details: pool(40) });
    assert.equal(changedDraft(swim, { details: pool(42) }).totals.distanceM, 1050);
    assert.equal(changedDraft(swim, { details: pool(40) }).totals.distanceM, 1010);
});

test("a treadmill run's distance can be typed, corrected and cleared, but a track's cannot", () => {
    const draft = typedDraft("running", { elapsedSec: 1800, distanceM: 5000 }, { source: "gps", indoor: true });
    const recorded = activityDocuments({ id: "owner_1", draft, athlete: ATHLETE, now })[0].data;
    function edit(distanceM, activity = recorded) {
        const values = { ...startingWorkout({ activity, athlete: ATHLETE, now }), distanceM };
        const { data, error } = workoutSchema(values, { activity, athlete: ATHLETE, now }).safeParse(values);
        return error ? error.issues.map(({ message }) => message) : changedDraft(draft, data).totals;
    }
    assert.deepEqual(edit("6,2"), { elapsedSec: 1800, distanceM: 6200 });
    assert.deepEqual(edit(""), { elapsedSec: 1800, distanceM: null });
    assert.deepEqual(edit("62"), ["This is too far for the time recorded."]);
    assert.deepEqual(edit("far"), ["Enter a number in km."]);
    assert.deepEqual(edit("6,2", { ...recorded, hasTrack: true }), draft.totals);
});
