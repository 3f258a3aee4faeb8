import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { steady, swimSet, thresholdRide, trackRepeats } from "../../../dev/seed/demoWorkouts.js";
import { distanceText, usualName, mainSetText } from "../../../shared/coaching/describe.js";
import { addStep, moveStep, replaceStep } from "../../../shared/coaching/editSteps.js";
import importedWorkout from "../../../shared/coaching/importedWorkout.js";
import { copiesForNextWeek, readablePlans } from "../../../shared/coaching/plans.js";
import { plannedTotals } from "../../../shared/coaching/profile.js";
import { NEW_REPEAT, NEW_STEP } from "../../../shared/coaching/starters.js";
import { stepFormSchema, typedStep } from "../../../shared/coaching/stepForm.js";
import { unroll } from "../../../shared/coaching/steps.js";
import stepsInSport from "../../../shared/coaching/stepsInSport.js";
import { withOwnTargets } from "../../../shared/coaching/targets.js";
import writeFitWorkout from "../../../shared/files/fit/writeFitWorkout.js";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import { TWO_REPEATS } from "../../support/coaching.js";
import { ATHLETE, START_AT } from "../../support/drafts.js";

const kindsOf = (steps) => steps.map(({ kind }) => kind).join(" ");
const throughFit = (workout) => importedWorkout(readWorkoutFile(writeFitWorkout(workout, START_AT)).workouts[0]);

function typeStep(changes, { step = NEW_STEP, sport = "running", units = "metric" } = {}) {
    const typed = { ...typedStep(step, { sport, units }), ...changes };
    const { data, error } = stepFormSchema(typed, step, { sport, units }).safeParse(typed);
    return data ?? error.issues.map(({ path, message }) => `${path}: ${message}`);
}

test("in another sport a workout keeps only its heart-rate targets, and its distances where there are any", () => {
    const targetsOf = (steps) => unroll(steps).map(({ targetType }) => targetType);
    const withoutPace = targetsOf(TWO_REPEATS.steps).map((type) => (type === "pace" ? "none" : type));
    const [swum, lifted] = ["swimming", "strength"].map((sport) => stepsInSport(TWO_REPEATS, sport));
    assert.ok(withoutPace.includes("heartRateZone"));
    assert.deepEqual(targetsOf(swum), withoutPace);
    assert.equal(mainSetText({ sport: "swimming", steps: swum }, "metric"), "2 × 800 m");
    assert.deepEqual([unroll(lifted)[1].durationSec, unroll(lifted)[1].distanceM], [192, null]);
    assert.ok(!targetsOf(stepsInSport(thresholdRide(), "running")).includes("powerPctFtp"));
});

test("an unnamed workout's name holds no pace, which an athlete may read in other units than the coach", () => {
    assert.equal(usualName(trackRepeats(), "imperial"), "6 × 800 m");
    assert.equal(usualName(thresholdRide(), "imperial"), "3 × 10 min at 95–105 % FTP");
});

test("a distance done reads in the unit of the one planned", () => {
    assert.equal(distanceText(802, "running", "imperial", 800), "802 m");
    assert.equal(distanceText(2012, "running", "metric", 2000), "2.01 km");
});

test("copying a week leaves out what the next one has on that day", () => {
    const on = (date, name) => ({ date, name, sport: "running" });
    const week = [on("2026-03-03", "Track"), on("2026-03-08", "Long run")];
    const nextWeek = [on("2026-03-10", "Track"), on("2026-03-15", "Strides")];
    assert.deepEqual(copiesForNextWeek(week, nextWeek), [on("2026-03-15", "Long run")]);
});

test("a workout reads as its main set, in the reader's units", () => {
    assert.equal(mainSetText(trackRepeats(), "metric"), "6 × 800 m at 3:50–4:00 /km");
    assert.equal(mainSetText(trackRepeats(), "imperial"), "6 × 800 m at 6:10–6:26 /mi");
    assert.equal(mainSetText(thresholdRide(), "metric"), "3 × 10 min at 95–105 % FTP");
    assert.equal(mainSetText(swimSet(), "metric"), "10 × 100 m at 1:40–1:48 /100 m");
});

test("totals count every repeat, and say which of them is exact", () => {
    const [run, ride, easy] = [trackRepeats(), thresholdRide(), steady("Easy", "running", 45)].map((each) =>
        plannedTotals(each),
    );
    assert.deepEqual(
        [run.distanceM, run.isDistanceExact, run.isTimeExact, run.intensity],
        [10_100, true, false, "hard"],
    );
    assert.deepEqual([ride.durationSec, ride.isTimeExact, ride.intensity], [62 * 60, true, "hard"]);
    assert.equal(easy.intensity, "easy");
});

test("steps are numbered as a watch numbers them, repeats included", () => {
    const nested = [NEW_STEP, { kind: "repeat", times: 2, steps: [{ ...NEW_REPEAT, times: 2 }, NEW_STEP] }, NEW_STEP];
    assert.equal(
        unroll(nested)
            .map(({ stepIndex }) => stepIndex)
            .join(""),
        "012124121246",
    );
});

test("zones and shares of FTP become the athlete's own beats and watts", () => {
    const targetOf = (workout) => withOwnTargets(workout, ATHLETE).steps[0];
    const [easy, warmup] = [steady("Easy", "running", 45), thresholdRide()].map(targetOf);
    assert.deepEqual([easy.targetType, easy.targetLow, easy.targetHigh], ["heartRate", 134, 148]);
    assert.deepEqual([warmup.targetType, warmup.targetLow, warmup.targetHigh], ["power", 125, 163]);
});

test("steps are added where they belong, moved, duplicated and deleted", () => {
    const { steps } = TWO_REPEATS;
    assert.equal(kindsOf(addStep(steps, [], NEW_STEP)), "warmup repeat interval cooldown");
    assert.equal(kindsOf(addStep([NEW_STEP], [], steps[0])), "warmup interval");
    assert.equal(kindsOf(addStep(steps, [1], NEW_STEP)[1].steps), "interval recovery interval");
    assert.equal(kindsOf(moveStep(steps, [1], 1)), "warmup cooldown repeat");
    assert.equal(kindsOf(moveStep(steps, [1, 1], -1)[1].steps), "recovery interval");
    assert.equal(kindsOf(replaceStep(steps, [1], steps[1], steps[1])), "warmup repeat repeat cooldown");
    assert.equal(kindsOf(replaceStep(replaceStep(steps, [1, 0]), [1, 0])), "warmup cooldown");
});

test("a step takes what people type, with its range in either order", () => {
    assert.deepEqual(typeStep({ measure: "short", length: "1,200", targetType: "pace", from: "4:00", to: "3:50" }), {
        kind: "interval",
        durationSec: null,
        distanceM: 1200,
        targetType: "pace",
        targetLow: 230,
        targetHigh: 240,
    });
    assert.equal(typeStep({ length: "90 s" }).durationSec, 90);
    assert.equal(typeStep({ measure: "long", length: "0,5" }, { units: "imperial" }).distanceM, 804.672);
    assert.equal(typeStep({ targetType: "power", from: "250" }).targetHigh, 250);
    assert.deepEqual(typeStep({ length: "", targetType: "heartRate", from: "900" }), [
        "length: Fill this in.",
        "from: Enter a value from 30 to 240 bpm.",
    ]);
});

test("a step that is opened and saved stays exactly as it was, in any units", () => {
    for (const { sport, steps } of [trackRepeats(), thresholdRide(), swimSet()]) {
        for (const step of steps.flatMap((each) => each.steps ?? each)) {
            for (const units of ["metric", "imperial"]) assert.deepEqual(typeStep({}, { step, sport, units }), step);
        }
    }
});

test("a workout past the limits is refused in plain words, and nonsense from a coach breaks no screen", () => {
    const withSteps = (steps) => () => importedWorkout({ ...TWO_REPEATS, steps });
    const deep = (steps) => [{ kind: "repeat", times: 99, steps }];
    assert.throws(withSteps(Array(51).fill(NEW_STEP)), /at most 50 steps/);
    assert.throws(withSteps(deep(deep([NEW_STEP]))), /at most 300 steps/);
    assert.throws(withSteps(deep(deep(deep([NEW_STEP])))), /two deep/);
    for (const steps of [["text"], [null], [{ kind: "repeat" }], [{ kind: "repeat", times: 1e9, steps: [NEW_STEP] }]]) {
        assert.deepEqual(readablePlans([{ steps }])[0].steps, []);
    }
});

test("a shared FIT file imports as the same steps", () => {
    assert.deepEqual(throughFit(thresholdRide()), { ...thresholdRide(), notes: "" });
});

const FOLDER = process.env.WATCH_FILES;

test(
    "a real workout file becomes a template, and exports the same",
    { skip: !FOLDER && "WATCH_FILES is not set" },
    () => {
        const file = readFileSync(join(FOLDER, "workout-run-repeats-garmin-connect.fit"));
        const template = importedWorkout(readWorkoutFile(file).workouts[0]);
        assert.equal(kindsOf(unroll(template.steps)), "warmup interval recovery interval recovery cooldown");
        assert.equal(mainSetText(template, "imperial"), "2 × 0.5 mi at 5:30–6:00 /mi");
        assert.deepEqual(throughFit(template), template);
    },
);
