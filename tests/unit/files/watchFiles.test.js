// Real files from many devices. WATCH_FILES names a folder of them, with an expected.json from another decoder.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import FitParser from "fit-file-parser";
import { inspectFile } from "../../../scripts/inspect-file.js";
import { kindOfIntensity } from "../../../shared/files/drafts/lapZones.js";
import writeFitWorkout from "../../../shared/files/fit/writeFitWorkout.js";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import { strengthTotals } from "../../../shared/recording/details.js";

const FOLDER = process.env.WATCH_FILES;
// Its first session is stamped 45 minutes after its first record.
const WRONG_START = /fenix2/;
// The other decoder counts the untimed tracks too.
const WRONG_DISTANCE = /partly-untimed/;

function assertNear(actual, expected, tolerance, label) {
    if (expected === null || expected === undefined) return;
    assert.ok(actual !== null && Math.abs(actual - expected) <= tolerance, `${label}: ${actual}, expected ${expected}`);
}

function checkFigures(activity, expected, name) {
    if (expected.startTime === null) assert.equal(activity.startAt, null);
    else if (!WRONG_START.test(name))
        assertNear(Date.parse(activity.startAt), Date.parse(expected.startTime), 2000, "start");
    assertNear(activity.elapsedSec, expected.elapsedSec, 2, "elapsed");
    const slackM = expected.distanceM * (name.endsWith(".gpx") ? 0.03 : 0.005);
    if (!WRONG_DISTANCE.test(name)) assertNear(activity.distanceM, expected.distanceM, slackM, "distance");
    assertNear(activity.avgHr, expected.avgHr, 2, "heart rate");
    if (expected.avgPowerW === 0) assert.equal(activity.avgPowerW, null);
    else assertNear(activity.avgPowerW, expected.avgPowerW, 1, "power");
}

function checkBest({ best }, expected) {
    for (const [kind, figures] of Object.entries(expected ?? {})) {
        for (const [key, value] of Object.entries(figures)) {
            if (value === null) assert.equal(best[kind][key], undefined);
            assertNear(best[kind][key], value, kind === "powerW" ? value * 0.01 : 2, `${kind} ${key}`);
        }
    }
}

function checkParticulars({ laps, details, segments, avgPowerW }, { samples }, expected) {
    const detail = expected.detail ?? {};
    assert.equal(segments.length, expected.sessions.length);
    segments.forEach((leg, order) => assertNear(leg.durationSec, expected.sessions[order].elapsedSec, 1, "leg"));
    detail.lapStepIntensities?.forEach((word, order) => word && assert.equal(laps[order].zone, kindOfIntensity(word)));
    assertNear(segments.at(-1)?.avgPowerW ?? avgPowerW, detail.developerPowerMeanW, 2, "developer power");
    assertNear(details?.pool?.lengths, detail.activeLengths, 0, "lengths");
    assertNear(strengthTotals(details?.exercises ?? []).reps, detail.repetitions, 0, "repetitions");
    if (!detail.hrMessageCount) return;
    const rates = samples.hr.filter((rate, row) => rate > 0 && samples.timeSec[row] < 1800);
    assert.ok(rates.length > 1700, "a heart rate for nearly each second in the water");
    assertNear(rates.reduce((sum, rate) => sum + rate) / rates.length, detail.hrMessageMeanBpm, 12, "stored beats");
}

async function checkWorkout([workout], { name, steps }) {
    const { messages } = await new FitParser({ force: false }).parseAsync(writeFitWorkout(workout, 1e12).buffer);
    const written = messages.workout_step.map((step) => [
        ...[step.duration_type, step.duration_value, step.target_type, step.target_value, step.intensity],
        ...[step.custom_target_value_low / 1000, step.custom_target_value_high / 1000],
    ]);
    const original = steps.map((step) => [
        ...[
            step.duration_type,
            step.duration_step ?? (step.duration_distance && Math.round(step.duration_distance * 100)),
        ],
        ...[step.target_type, step.repeat_steps ?? 0, step.intensity],
        ...[step.custom_target_speed_low ?? NaN, step.custom_target_speed_high ?? NaN],
    ]);
    assert.deepEqual([workout.name, written], [name, original]);
}

function checkHealth(days, { stageMin, lastNightAvgMs, stressMean, currentDayRestingHr }) {
    assert.equal(days.length, stageMin === null ? 0 : 1);
    assertNear(days[0]?.sleepMin, stageMin && stageMin.light + stageMin.deep + stageMin.rem, 0, "sleep");
    assertNear(days[0]?.hrvMs, lastNightAvgMs, 0, "HRV");
    assertNear(days[0]?.stress, stressMean, 0.5, "stress");
    assertNear(days[0]?.restingHr, currentDayRestingHr, 0, "resting heart rate");
}

async function checkFile(name, expected) {
    const bytes = readFileSync(join(FOLDER, name));
    const { activities, routes, workouts, health } = await inspectFile(bytes);
    if (expected.kind === "route")
        return assertNear(routes[0].distanceM, expected.distanceM, expected.distanceM * 0.005, "route");
    if (expected.kind === "workout") return checkWorkout(workouts, expected.detail);
    if (!["activity", "multisport"].includes(expected.kind)) return checkHealth(health, expected.detail);

    const days = new Set(expected.sessions.map((leg) => leg.startTime.slice(0, 10)));
    const separate = days.size > 2 ? expected.sessions : [expected];
    assert.equal(activities.length, separate.length);
    separate.forEach((each, order) => checkFigures(activities[order], each, name));
    checkBest(activities[0], expected.best);
    if (separate.length === 1) checkParticulars(activities[0], readWorkoutFile(bytes).activities[0], expected);
}

test("real watch files agree with another decoder", { skip: !FOLDER && "WATCH_FILES is not set" }, async (suite) => {
    for (const [name, expected] of Object.entries(JSON.parse(readFileSync(join(FOLDER, "expected.json"))))) {
        await suite.test(name, () => checkFile(name, expected));
    }
});
