import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import FitParser from "fit-file-parser";
import { DEMO_KINDS, demoDraft } from "../../../dev/seed/demoDrafts.js";
import { safeFileName } from "../../../shared/files/fileNames.js";
import writeFitActivity from "../../../shared/files/fit/writeFitActivity.js";
import writeFitWorkout from "../../../shared/files/fit/writeFitWorkout.js";
import { writeActivityGpx, writeRouteGpx } from "../../../shared/files/gpx/writeGpx.js";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import { TRIATHLON_SEGMENTS } from "../../../shared/sports.js";
import exportedDemo, { asStored } from "../../support/exportedDemo.js";
import { START_AT, choice, fitFile, message, u32 } from "../../support/fitFiles.js";

const TITLE = 'Côte <b>"raide"</b> & 🏃 ]]>';
const CHOSEN = { title: TITLE, notes: "Zürich\n".repeat(280).trim(), effort: 7, hideMap: true, visibility: "private" };
const KEPT = [
    "sport",
    "indoor",
    "source",
    "startAt",
    "utcOffsetMin",
    "elapsedSec",
    "avgPowerW",
    "elevGainM",
    "load",
    "details",
    ...Object.keys(CHOSEN),
];
const TOLERANCES = {
    timeSec: 0.5,
    lat: 1e-6,
    lng: 1e-6,
    altitudeM: 0.11,
    distanceM: 0.01,
    hr: 0,
    powerW: 0,
    cadence: 1,
};

const pick = (row, names) => Object.fromEntries(names.map((name) => [name, row[name]]));
const strictly = (bytes) => new FitParser({ force: false, strict: true }).parseAsync(bytes.buffer);
const whole = (min, max) => fc.integer({ min, max });

function assertSameSamples(actual, expected) {
    for (const [name, column] of Object.entries(expected)) {
        assert.equal(actual[name].length, column.length, name);
        const isOff = (value, row) =>
            !Object.is(value, actual[name][row]) && !(Math.abs(value - actual[name][row]) <= TOLERANCES[name]);
        assert.equal(column.findIndex(isOff), -1, name);
    }
}

for (const kind of DEMO_KINDS) {
    test(`${kind} comes back whole from its FIT export, which another parser reads too`, async () => {
        const { activity, draft, fit } = exportedDemo(kind, {}, CHOSEN);
        const [read] = readWorkoutFile(fit).activities;
        const restored = asStored(read, read.choices);
        const legsOf = ({ legs }) =>
            legs.map((leg) => pick(leg, ["sport", "durationSec", "distanceM", "avgHr", "kcal", "isKcalStated"]));
        assert.deepEqual(pick(restored.activity, KEPT), pick(activity, KEPT));
        assert.deepEqual(legsOf(restored.activity), legsOf(activity));
        assertSameSamples(read.samples, draft.samples ?? {});
        assert.deepEqual(restored.draft.laps, draft.laps);
        assert.equal((await strictly(fit)).sessions.length, activity.legs.length);
    });
}

function exportedAndBack(given, options) {
    const stored = asStored(given);
    const [read] = readWorkoutFile(writeFitActivity(stored.activity, stored.draft, options)).activities;
    return [asStored({ ...read, externalId: null }, read.choices), stored];
}

test("typed entries come back as they were typed, also without transitions or from before FIT's times", () => {
    const typed = { source: "manual", sport: "running", samples: null, startAt: START_AT };
    const starts = [0, 900, 900, 3900, 3900, 6000];
    const segments = TRIATHLON_SEGMENTS.map(({ kind, sport }, order) => ({
        ...{ kind, sport, startSec: starts[order], durationSec: starts[order + 1] - starts[order] },
    }));
    for (const entry of [
        { totals: { elapsedSec: 1800, distanceM: 5000, elevGainM: 30.48 } },
        { sport: "triathlon", segments, totals: { elapsedSec: 6000 } },
        { startAt: Date.UTC(1995, 3, 2, 9), totals: { elapsedSec: 12_000, kcal: 2900 } },
        { startAt: Date.UTC(1985, 3, 21, 9), totals: { elapsedSec: 11_000 } },
    ]) {
        const [restored, stored] = exportedAndBack({ ...typed, ...entry });
        assert.deepEqual(restored.activity, stored.activity);
    }
});

test("laps keep the zones that the athlete gave them", () => {
    const run = demoDraft("intervalRun", { startAt: START_AT });
    const laps = run.laps.map((lap, order) => ({ ...lap, zone: order === 2 ? "interval" : null }));
    const [restored, stored] = exportedAndBack({ ...run, laps });
    assert.deepEqual(restored.draft.laps, stored.draft.laps);
});

test("the archive keeps an old load by the limits of its time, which a file for passing on leaves out", () => {
    const limits = { sex: "female", ageYears: 25, weightKg: 52.5, hrRest: 70, hrMax: 175, ftpW: 140 };
    const ride = { ...demoDraft("intervalRide", { startAt: START_AT }), limits };
    const [restored, stored] = exportedAndBack(ride, { withLimits: true });
    assert.deepEqual([restored.activity.load, restored.draft.limits], [stored.activity.load, limits]);
    assert.notEqual(exportedAndBack(ride)[0].draft.limits.weightKg, limits.weightKg);
});

test("an export that was cut short claims only what it holds", () => {
    const { activity, fit } = exportedDemo("easyRun");
    const [read] = readWorkoutFile(fit.subarray(0, fit.length >> 1)).activities;
    assert.ok(asStored(read).activity.distanceM < 0.6 * activity.distanceM);
});

test("any samples survive FIT and GPX", () => {
    const sometimes = (min, max) => fc.option(whole(min, max), { nil: NaN });
    const row = fc.record({
        stepSec: whole(1, 40),
        lat: whole(-89_000_000, -1).map((millionths) => millionths / 1e6),
        lng: whole(-179_999_999, 179_999_999).map((millionths) => millionths / 1e6),
        altitudeM: sometimes(-400, 8800),
        hr: sometimes(30, 230),
        powerW: sometimes(0, 2500),
        cadence: sometimes(0, 200),
    });
    const first = { stepSec: 0, lat: 1, lng: 1, altitudeM: 1, hr: 99, powerW: 1, cadence: 1 };
    const property = fc.property(fc.array(row, { minLength: 1 }), (later) => {
        const rows = [first, ...later];
        const { stepSec, ...channels } = Object.fromEntries(
            Object.keys(first).map((name) => [name, Float64Array.from(rows, (each) => each[name])]),
        );
        let elapsedSec = 0;
        const samples = { timeSec: stepSec.map((step) => (elapsedSec += step)), ...channels };
        const { activity, draft } = asStored({
            sport: "cycling",
            source: "gps",
            startAt: START_AT,
            samples,
            totals: { elapsedSec },
        });
        for (const bytes of [writeFitActivity(activity, draft), writeActivityGpx(draft)]) {
            assertSameSamples(readWorkoutFile(bytes).activities[0].samples, samples);
        }
    });
    fc.assert(property, { seed: 7, numRuns: 150 });
});

test("a title stays text in GPX and in a file's name, and a triathlon keeps its legs", () => {
    const [read] = readWorkoutFile(writeActivityGpx(exportedDemo("triathlon", {}, CHOSEN).draft)).activities;
    assert.deepEqual([read.title, read.sport], [TITLE, "triathlon"]);
    assert.deepEqual(
        [safeFileName(`../${TITLE}`, "gpx"), safeFileName("🏃", "fit")],
        ["Côte-b-raide-b.gpx", "tercet.fit"],
    );
});

test("a route comes back from its GPX", () => {
    const points = [
        { lat: 47, lng: 8, altitudeM: 410.5 },
        { lat: 47.01, lng: 8, altitudeM: null },
    ];
    const route = { name: TITLE, sport: "xcSkiing", points };
    assert.deepEqual(pick(readWorkoutFile(writeRouteGpx(route)).routes[0], Object.keys(route)), route);
});

test("any workout survives FIT", async () => {
    const range = (targetType, min, max) =>
        fc
            .tuple(whole(min, max), whole(min, max))
            .map((ends) => ({ targetType, targetLow: Math.min(...ends), targetHigh: Math.max(...ends) }));
    const target = fc.oneof(
        fc.constant({ targetType: "none", targetLow: null, targetHigh: null }),
        ...[
            ["pace", 60, 900],
            ["heartRate", 60, 220],
            ["heartRateZone", 1, 5],
            ["power", 1, 2000],
            ["powerPctFtp", 1, 300],
        ].map((limits) => range(...limits)),
    );
    const length = fc.oneof(
        fc.constant({}),
        fc.record({ durationSec: whole(1, 36_000) }),
        fc.record({ distanceM: whole(1, 200_000) }),
    );
    const step = fc
        .tuple(fc.constantFrom("warmup", "interval", "recovery", "cooldown"), length, target)
        .map(([kind, measure, aim]) => ({ kind, durationSec: null, distanceM: null, ...measure, ...aim }));
    const stepsOf = (item) => fc.array(item, { minLength: 1, maxLength: 4 });
    const blockOf = (item) =>
        fc.tuple(whole(1, 50), stepsOf(item)).map(([times, steps]) => ({ kind: "repeat", times, steps }));
    const toWholeNumbers = (_, value) => (typeof value === "number" ? Math.round(value) : value);

    const property = fc.asyncProperty(
        stepsOf(fc.oneof(step, blockOf(fc.oneof(step, blockOf(step))))),
        async (steps) => {
            const workout = { name: "6 × 800 m", sport: "running", steps };
            const bytes = writeFitWorkout(workout, START_AT);
            assert.deepEqual(JSON.parse(JSON.stringify(readWorkoutFile(bytes).workouts, toWholeNumbers)), [workout]);
            assert.equal((await strictly(bytes)).messages.workout[0].wkt_name, workout.name);
        },
    );
    await fc.assert(property, { seed: 9, numRuns: 200 });
});

test("a watch's own power zones become shares of FTP, and targets that Tercet lacks become none", () => {
    const step = (type, zone) => message(27, { 1: choice(5), 3: choice(type), 4: u32(zone), 5: u32(80), 6: u32(90) });
    const [{ steps }] = readWorkoutFile(fitFile([step(7, 4), step(3, 0)], { type: 5 })).workouts;
    assert.deepEqual(
        steps.map((each) => `${each.targetType} ${each.targetLow} ${each.targetHigh}`),
        ["powerPctFtp 90 105", "none null null"],
    );
});
