import assert from "node:assert/strict";
import { test } from "node:test";
import { inspectFile } from "../../../scripts/inspect-file.js";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import { formatTempo } from "../../../shared/units/format.js";
import {
    START_AT,
    T0,
    choice,
    eachSecond,
    fitFile,
    lap,
    message,
    record,
    session,
    steady,
    u16,
    u32,
} from "../../support/fitFiles.js";

const draftOf = (messages) => readWorkoutFile(fitFile(messages)).activities[0];
const inspected = async (messages) => (await inspectFile(fitFile(messages))).activities[0];
const records = (from, to, values = steady) => eachSecond(from, to, (second) => record(second, values(second)));
const column = (rows, name) => rows.map((row) => row[name]);
const SPEEDS = { swim: 1, transition: 2, bike: 10, run: 3 };

/** Legs whose distance restarts, and which miss one another by `slipSec`. */
function race(legs, slipSec = 0) {
    let next = 0;
    return legs.map(([sport, seconds]) => {
        const start = next;
        next += seconds + slipSec;
        const values = (second) => ({ distanceM: (second - start) * SPEEDS[sport], cadence: 80 });
        return [
            session(sport, start, seconds, { distanceM: seconds * SPEEDS[sport] }),
            records(start, next - 1, values),
        ];
    });
}

test("case: five legs are one triathlon, and its bike leg sets no running record", async () => {
    const legs = [
        ["swim", 1800],
        ["transition", 180],
        ["bike", 4200],
        ["transition", 120],
        ["run", 3000],
    ];
    for (const slipSec of [0, 4, -1]) {
        const { activities } = await inspectFile(fitFile(race(legs, slipSec)));
        const [{ sport, elapsedSec, segments }] = activities;
        assert.deepEqual([activities.length, sport, elapsedSec], [1, "triathlon", 9300]);
        assert.deepEqual(column(segments, "kind"), ["swim", "t1", "bike", "t2", "run"]);
        assert.deepEqual(column(segments, "durationSec"), column(legs, 1));
        assert.equal(Math.round(segments[4].best.fastestSec[1000]), 333);
    }
});

test("legs in any order are one activity whose distance runs on, with steps counted only on foot", () => {
    const { sport, segments, samples } = draftOf(
        race([
            ["run", 100],
            ["bike", 100],
            ["transition", 20],
            ["run", 100],
        ]),
    );
    assert.deepEqual([sport, column(segments, "kind")], ["multisport", ["leg", "leg", "transition", "leg"]]);
    assert.ok(Math.abs(samples.distanceM.at(-1) - 1640) < 20);
    assert.deepEqual([samples.cadence[50], samples.cadence[150]], [160, 80]);
});

test("swim, bike and run without transitions are a triathlon, and a wait between legs is kept", () => {
    const { sport, segments, totals } = draftOf([
        session("swim", 0, 100),
        session("bike", 400, 100),
        session("run", 500, 100),
    ]);
    assert.deepEqual([sport, column(segments, "startSec"), totals.elapsedSec], ["triathlon", [0, 400, 500], 600]);
});

test("a first leg stamped before the clock was set starts where its length says", () => {
    const draft = draftOf([records(0, 900), session("bike", 300, 600), session("run", 600, 300)]);
    assert.deepEqual([draft.startAt, draft.totals.elapsedSec, draft.samples.timeSec.length], [START_AT, 900, 901]);
});

test("a battery that dies in the last leg leaves that leg", () => {
    const begin = (sport) => message(12, { 0: choice(sport) });
    const cut = fitFile([begin(2), records(0, 99), session("bike", 0, 100), begin(1), records(100, 161)]).slice(0, -5);
    const { segments } = readWorkoutFile(cut).activities[0];
    assert.deepEqual(
        [column(segments, "sport"), column(segments, "durationSec")],
        [
            ["cycling", "running"],
            [100, 60],
        ],
    );
});

test("case: commutes, unknown sub-sports and e-bikes are rides, and an e-bike sets no record", async () => {
    const ride = (sport, subSport) =>
        inspected([records(0, 400), session(sport, 0, 400, { fields: { 6: choice(subSport) } })]);
    const rides = await Promise.all([ride("bike", 48), ride("bike", 222), ride("eBike", 0), ride("bike", 47)]);
    assert.deepEqual(column(rides, "sport"), ["cycling", "cycling", "cycling", "cycling"]);
    assert.deepEqual(
        rides.map(({ best }) => 1000 in best.fastestSec),
        [true, true, false, false],
    );
});

test("case: 40 lengths of a 25 yd pool in 20:00", async () => {
    const lengths = eachSecond(0, 39, (done) =>
        message(101, { 2: u32(T0 + 30 * done), 3: u32(30_000), 12: choice(1) }),
    );
    const pool = session("swim", 0, 1200, { fields: { 44: u16(2286), 46: choice(1) } });
    const { distanceM, movingSec, details } = await inspected([records(0, 1200, () => ({ hr: 130 })), lengths, pool]);
    assert.deepEqual([distanceM, details], [914.4, { pool: { lengthM: 22.86, unit: "yd", lengths: 40 } }]);
    assert.match(formatTempo("swimming", distanceM / movingSec, "imperial"), /^2:00\s*\/100\syd$/);
    assert.match(formatTempo("swimming", distanceM / movingSec, "metric"), /^2:11\s*\/100\sm$/);
});

test("strength sets are grouped by exercise, without the rests", () => {
    const set = (category, reps, kg, type = 1) =>
        message(225, { 3: u16(reps), 4: u16(kg * 16), 5: choice(type), 7: u16(category) });
    const sets = [set(28, 5, 82.5), set(28, 0, 0, 0), set(21, 8, 0), set(28, 3, 90)];
    assert.deepEqual(draftOf([sets, session("training", 0, 900, { fields: { 6: choice(20) } })]).details.exercises, [
        {
            name: "Squat",
            sets: [
                { reps: 5, weightKg: 82.5 },
                { reps: 3, weightKg: 90 },
            ],
        },
        { name: "Pull-up", sets: [{ reps: 8, weightKg: null }] },
    ]);
});

test("attempts at a grade become one climb", () => {
    const attempt = (scale, grade, status) => message(312, { 69: choice(scale), 70: u32(grade), 71: choice(status) });
    const attempts = [attempt(8, 4, 2), attempt(8, 4, 3), attempt(9, 10, 2), attempt(0, 16, 3), attempt(5, 9, 3)];
    assert.deepEqual(draftOf([attempts, session("climb", 0, 900)]).details.climbs, [
        { scale: "v", grade: "V3", attempts: 2, sent: true },
        { scale: "font", grade: "6B+", attempts: 1, sent: false },
        { scale: "yds", grade: "5.11b", attempts: 1, sent: true },
    ]);
});

test("lap zones come from the laps, or else their workout steps, and not from one word on every lap", () => {
    const zonesOf = (fields, more = []) =>
        column(
            draftOf([fields.map((each, order) => lap(order * 60, 60, each)), more, session("run", 0, 600)]).laps,
            "zone",
        );
    const tagged = (...intensities) => intensities.map((intensity) => ({ 23: choice(intensity) }));
    const steps = [2, 0, 4].map((intensity, index) => message(27, { 254: u16(index), 7: choice(intensity) }));
    assert.deepEqual(zonesOf(tagged(2, 0, 1, 5, 4, 3)), [
        "warmup",
        "interval",
        "recovery",
        "interval",
        "recovery",
        "cooldown",
    ]);
    assert.deepEqual(zonesOf([{ 71: u16(0) }, { 71: u16(1) }, { 71: u16(2) }, {}], steps), [
        "warmup",
        "interval",
        "recovery",
        null,
    ]);
    assert.deepEqual(zonesOf(tagged(5, 5, 5)), [null, null, null]);
});

test("timer events become pauses, also where the session's elapsed time leaves them out", () => {
    const timer = (second, type) => message(21, { 253: u32(T0 + second), 0: choice(0), 1: choice(type) });
    const paused = [timer(0, 0), records(0, 100), timer(100, 4), timer(400, 0), records(400, 500), timer(500, 4)];
    for (const elapsedSec of [500, 200]) {
        const { pauses, totals } = draftOf([paused, session("run", 0, elapsedSec, { timerSec: 200, distanceM: 600 })]);
        assert.deepEqual([pauses, totals.movingSec, totals.elapsedSec], [[{ startSec: 100, endSec: 400 }], 200, 500]);
    }
});

test("rests at the wall are no part of a pool swim's pace, and keep their time among the laps", async () => {
    const length = (from, seconds, type) =>
        message(101, { 2: u32(T0 + from), 3: u32(seconds * 1000), 4: u32(seconds * 1000), 12: choice(type) });
    const swum = (from) => [length(from, 30, 1), lap(from, 30, { 9: u32(2500) })];
    const pool = session("swim", 0, 100, { distanceM: 50, fields: { 44: u16(2500) } });
    const { activities } = await inspectFile(fitFile([swum(0), length(30, 40, 0), lap(30, 40), swum(70), pool]));
    const [{ elapsedSec, movingSec, laps }] = activities;
    assert.deepEqual(
        [elapsedSec, movingSec, ...laps.map((each) => `${each.zone} ${each.movingSec}`)],
        [100, 60, "interval 30", "recovery 40", "interval 30"],
    );
});

test("a session that stops short of its records and has no distance leaves the moving time to them", () => {
    assert.deepEqual(draftOf([records(0, 500), session("run", 0, 200)]).totals, { elapsedSec: 500 });
});

test("a device's ascent wins, a missing distance comes from the records, and a timer cannot outlast the activity", async () => {
    const figures = await inspected([
        records(0, 100),
        session("run", 0, 100, { timerSec: 101, fields: { 22: u16(7) } }),
    ]);
    assert.deepEqual([figures.elevGainM, figures.distanceM, figures.movingSec], [7, 300, 100]);
});

test("a course is a route, though it carries times", () => {
    const { activities, routes } = readWorkoutFile(fitFile([records(0, 100), lap(0, 100)], { type: 6 }));
    assert.deepEqual([activities, Math.round(routes[0].distanceM)], [[], 300]);
});
