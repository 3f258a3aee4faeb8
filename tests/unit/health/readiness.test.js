import assert from "node:assert/strict";
import test from "node:test";
import { hrvWeek } from "../../../shared/health/baseline.js";
import { bodyEnergyOf } from "../../../shared/health/bodyEnergy.js";
import { dayReport } from "../../../shared/health/dayReport.js";
import { readinessOn } from "../../../shared/health/readiness.js";
import { addDays, dayRange } from "../../../shared/time/days.js";

const day = "2027-01-07";
const USUAL_HRV = [60, 65, 55, 70, 62, 58, 66];
const ORDINARY = { hrvMs: 62, hrvMethod: "rmssd", restingHr: 50, sleepMin: 450 };

const endingOn = (last, rows) =>
    rows.map((row, index) => ({ ...ORDINARY, ...row, date: addDays(last, index + 1 - rows.length) }));
const usualRows = (length) => Array.from({ length }, (_, index) => ({ hrvMs: USUAL_HRV[index % 7] }));
const steadyLoads = Object.fromEntries(dayRange(addDays(day, -80), day).map((date) => [date, 60]));

const morning = (today, { loads = steadyLoads, history = 28 } = {}) => ({
    days: endingOn(day, [...usualRows(history), today]),
    loads,
    day,
});
const pointsOf = ({ factors }) => Object.fromEntries(factors.map(({ name, points }) => [name, points]));

test("the worked HRV band is 59.7 to 64.6 ms, and the worked week is low", () => {
    const week = [52, 55, 50, 58, 54, 51, 56].map((hrvMs) => ({ hrvMs }));
    const { low, high, status } = hrvWeek(endingOn(day, [...usualRows(28), ...week]), day);
    assert.deepEqual([low.toFixed(1), high.toFixed(1), status], ["59.7", "64.6", "low"]);
});

test("a week with two HRV readings has no status", () => {
    const week = [null, null, 50, null, null, null, 56].map((hrvMs) => ({ hrvMs }));
    assert.equal(hrvWeek(endingOn(day, [...usualRows(28), ...week]), day), null);
});

test("an ordinary morning scores 70", () => assert.equal(readinessOn(morning({})).score, 70));

test("each signal moves the score its own way, and the points add up", () => {
    const loads = { ...steadyLoads, [addDays(day, -1)]: 200 };
    const tired = readinessOn(morning({ hrvMs: 53, restingHr: 53, sleepMin: 510 }, { loads }));
    assert.deepEqual(pointsOf(tired), { hrvMs: -18, restingHr: -10, sleepMin: 8, load: -11 });
    assert.deepEqual([tired.score, tired.level], [39, "low"]);
});

test("the score stays within 0 and 100", () => {
    const rested = { [addDays(day, -9)]: 2000 };
    assert.equal(readinessOn(morning({ hrvMs: 200, restingHr: 35, sleepMin: 700 }, { loads: rested })).score, 100);
    assert.equal(readinessOn(morning({ hrvMs: 9, restingHr: 90, sleepMin: 0 })).score, 0);
});

test("the day's own training and later days leave its score alone", () => {
    const { days } = morning({});
    const later = [...days, { ...ORDINARY, date: addDays(day, 1), hrvMs: 20 }];
    assert.equal(readinessOn({ days: later, loads: { ...steadyLoads, [day]: 400 }, day }).score, 70);
});

test("too little data gives no number, and says how much is missing", () => {
    const lacking = (...setting) => {
        const { score, morningsNeeded } = readinessOn(morning(...setting));
        return [score, morningsNeeded];
    };
    assert.deepEqual(lacking({}, { history: 4 }), [null, 3]);
    assert.deepEqual(lacking({ hrvMs: null, restingHr: null }), [null, null]);
    assert.equal(readinessOn(morning({}, { history: 7 })).score, 70);
    assert.equal(readinessOn({ days: [], loads: {}, day }).score, null);
});

test("SDNN from a new watch is not held against an rMSSD baseline", () => {
    const readiness = readinessOn(morning({ hrvMs: 35, hrvMethod: "sdnn" }));
    assert.deepEqual(pointsOf(readiness), { restingHr: 0, sleepMin: 0, load: 0 });
});

test("body energy is the watch's figure, or else an estimate, or else nothing", () => {
    assert.deepEqual(bodyEnergyOf({ bodyEnergy: 0, sleepMin: 500 }, 100), { value: 0, isEstimate: false });
    assert.deepEqual(bodyEnergyOf({ sleepMin: 450, stress: 30 }, 100), { value: 62, isEstimate: true });
    assert.equal(bodyEnergyOf({ stress: 30, sleepMin: null }, 100), null);
});

test("cards stand against the athlete's own range, and a watch's energy is not held against estimates", () => {
    const { cards } = dayReport(morning({ sleepMin: 380, restingHr: 55, bodyEnergy: 40 }, { history: 60 }));
    const standings = ["sleepMin", "hrvMs", "restingHr", "readiness", "bodyEnergy", "stress"].map(
        (name) => cards[name].standing,
    );
    assert.deepEqual(standings, ["low", "normal", "high", "low", null, null]);
});
