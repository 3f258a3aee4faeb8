import assert from "node:assert/strict";
import { test } from "node:test";
import { steady } from "../../../dev/seed/demoWorkouts.js";
import matchPlans from "../../../shared/coaching/matchPlans.js";
import { outcomeOf, UNPLANNED } from "../../../shared/coaching/plans.js";
import resultOf from "../../../shared/coaching/resultOf.js";
import { byAttention, standingOf } from "../../../shared/coaching/roster.js";
import { addDays, dayRange } from "../../../shared/time/days.js";
import { TWO_REPEATS } from "../../support/coaching.js";
import { ATHLETE } from "../../support/drafts.js";

const DAY = "2026-06-04";
const NOON = Date.parse(`${DAY}T12:00Z`);

const plan = (id, minutes, sport = "running") => ({ ...steady(id, sport, minutes), id, date: DAY });
const run = (id, minutes, more) => ({
    id,
    day: DAY,
    sport: "running",
    movingSec: 60 * minutes,
    distanceM: null,
    ...more,
});
const matched = (...lists) => Object.fromEntries([...matchPlans(...lists)].map(([id, activity]) => [id, activity.id]));

const lap = (distanceM, movingSec, more) => ({
    distanceM,
    movingSec,
    durationSec: movingSec,
    zone: null,
    stepIndex: null,
    ...more,
});
const stepsDone = (laps, workout = TWO_REPEATS) =>
    resultOf(workout, { activity: run("a", 30, { distanceM: 5700 }), laps, limits: ATHLETE }).steps;
const distancesOf = (laps, workout) => stepsDone(laps, workout).map((step) => step?.distanceM ?? null);

test("each of a day's plans gets the activity of its sport that is most like it", () => {
    const plans = [plan("short", 30), plan("long", 90), plan("ride", 60, "cycling")];
    const activities = [run("evening", 85), run("morning", 33), run("copy", 90, { duplicateOf: "evening" })];
    assert.deepEqual(matched(plans, activities), { short: "morning", long: "evening" });
    assert.deepEqual(matched([plan("long", 120)], [run("errand", 10)]), {});
});

test("what the athlete says outranks likeness, day and sport", () => {
    const late = run("late", 10, { day: addDays(DAY, 1), sport: "walking", planId: "easy" });
    assert.deepEqual(matched([plan("easy", 45)], [run("alike", 45), late]), { easy: "late" });
    assert.deepEqual(matched([plan("easy", 45)], [run("alike", 45, { planId: UNPLANNED })]), {});
});

test("a workout cut short is partly done, and its one step is judged by the whole activity", () => {
    const result = resultOf(plan("easy", 60), { activity: run("a", 30, { avgHr: 160 }), laps: [], limits: ATHLETE });
    assert.deepEqual([result.share, outcomeOf({ result }), result.steps[0].verdict], [0.5, "partial", "harder"]);
});

test("a watch's laps find their steps, with automatic laps joined and skipped steps left empty", () => {
    const led = (stepIndex, ...figures) => lap(...figures, { stepIndex });
    const laps = [
        led(0, 1000, 360),
        led(0, 1000, 350),
        led(1, 800, 192),
        led(2, 300, 120),
        led(4, 1000, 400),
        lap(50, 20),
    ];
    assert.deepEqual(distancesOf(laps), [2000, 800, 300, null, null, 1000]);
    assert.equal(stepsDone(laps)[1].verdict, "on");

    const backToBack = { sport: "running", steps: [{ kind: "repeat", times: 2, steps: [TWO_REPEATS.steps[0]] }] };
    assert.deepEqual(distancesOf(Array(4).fill(led(0, 1000, 300)), backToBack), [2000, 2000]);
});

test("laps pressed by hand are paired by length or zone, and kilometre laps are not", () => {
    const byHand = [2050, 790, 310, 805, 290, 1400];
    assert.deepEqual(distancesOf(byHand.map((metres) => lap(metres, metres / 3))), byHand);
    const tagged = [
        "warmup",
        "warmup",
        "interval",
        "recovery",
        "interval",
        "recovery",
        "interval",
        "recovery",
        "cooldown",
    ];
    assert.deepEqual(distancesOf(tagged.map((zone) => lap(500, 150, { zone }))), [1000, 500, 500, 500, 500, 500]);
    assert.deepEqual(distancesOf(Array(6).fill(lap(1000, 300))), []);
});

const STEADY_LOADS = Object.fromEntries(dayRange(addDays(DAY, -60), DAY).map((day) => [day, 50]));
const digest = (days, more) => ({ date: addDays(DAY, days), syncFailure: null, result: null, ...more });

function standing(name, summary, { health = null, sharesHealth = true } = {}) {
    const usual = { timeZone: "UTC", lastActivity: { day: DAY }, loads: STEADY_LOADS, plans: {} };
    return { ...standingOf({ sharesHealth, summary: { ...usual, ...summary } }, health, NOON), name };
}

test("athletes who need attention come first, each with the reason", () => {
    const mornings = dayRange(addDays(DAY, -20), addDays(DAY, -1)).map((day, index) => [
        day,
        [480, 60 + (index % 5), "rmssd", 50],
    ]);
    const health = { days: { ...Object.fromEntries(mornings), [DAY]: [240, 30, "rmssd", 62] } };
    const list = [
        standing("Ada", {
            plans: [digest(-1, { result: { share: 1 } }), digest(0), digest(1, { syncFailure: "notConnected" })],
        }),
        standing("Ben", { plans: [digest(1, { syncFailure: "expired" })] }),
        standing("Cai", { plans: [digest(-1), digest(-2), digest(-9)] }),
        standing("Dee", { lastActivity: { day: addDays(DAY, -6) } }),
        standing("Eli", { loads: { ...STEADY_LOADS, [DAY]: 500 } }),
        standing("Fay", {}, { health }),
        standing("Gus", {}, { health, sharesHealth: false }),
    ].sort(byAttention);
    assert.deepEqual(
        list.map(({ name, concerns }) =>
            [name, ...concerns.flatMap(({ kind, count = [] }) => [kind, count].flat())].join(" "),
        ),
        ["Fay readiness", "Eli spike", "Cai missed 2", "Dee quiet 6", "Ben unsent 1", "Ada", "Gus"],
    );
});

test("a workout is missed by the athlete's calendar, not the coach's", () => {
    const outcomeIn = (timeZone) => standing("Ada", { timeZone, plans: [digest(0)] }).week[0].outcome;
    assert.deepEqual(["America/Los_Angeles", "Pacific/Auckland"].map(outcomeIn), ["planned", "missed"]);
});
