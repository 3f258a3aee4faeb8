import assert from "node:assert/strict";
import { test } from "node:test";
import { dayChanges, mergeReadings } from "../../../shared/health/mergeReadings.js";
import { resolveDay } from "../../../shared/health/resolveDay.js";
import dailyReadings from "../../../shared/watch/dailyReadings.js";

// Hours from midnight on 10 May in Singapore, which is UTC+8.
const at = (hour) => Date.parse("2026-05-10T00:00+08:00") + hour * 3_600_000;
const asleep = (origin, ...spans) => spans.map(([from, to]) => ({ origin, from: at(from), to: at(to) }));
const measured = (...pairs) => pairs.map(([hour, value]) => ({ from: at(hour), to: at(hour), value }));

/** 10 May after each of the reads has been saved in turn. */
function dayAfter(...reads) {
    const changes = reads.flatMap((samples) =>
        dayChanges(dailyReadings(samples, "Asia/Singapore"), "healthStore", { now: at(48) }),
    );
    const own = changes.filter(({ date }) => date === "2026-05-10");
    return resolveDay(own.reduce((stored, change) => mergeReadings(stored, change) ?? stored, {}));
}

const WATCH = asleep("watch", [-1, 2], [2.5, 5], [5, 6.5]);
const PHONE = asleep("phone", [-1.25, 7]);

test("a night seen by two sources counts once, as the finer one saw it, in whichever order they write", () => {
    const both = { sleep: [...PHONE, ...WATCH] };
    assert.equal(dayAfter({ sleep: PHONE }).sleepMin, 495);
    assert.equal(dayAfter({ sleep: PHONE }, both).sleepMin, 420);
    assert.equal(dayAfter({ sleep: WATCH }, both).sleepMin, 420);
    assert.equal(dayAfter({ sleep: [...WATCH, ...WATCH] }).sleepMin, 420);
});

test("a watch that ran flat gives way to the other source, and a nap is not the night", () => {
    assert.equal(dayAfter({ sleep: [...PHONE, ...asleep("watch", [-1, 0], [0, 1])] }).sleepMin, 495);
    assert.equal(dayAfter({ sleep: [...WATCH, ...asleep("watch", [14, 15], [23, 30])] }).sleepMin, 420);
});

test("HRV is the night's mean, or else the morning's, and never mixes SDNN with rMSSD", () => {
    const hrvOf = (samples) => [dayAfter(samples).hrvMs, dayAfter(samples).hrvMethod];
    const sdnn = measured([-0.5, 50], [4, 70], [8, 30], [16, 20]);
    assert.deepEqual(hrvOf({ sleep: WATCH, sdnn }), [60, "sdnn"]);
    assert.deepEqual(hrvOf({ sdnn }), [50, "sdnn"]);
    assert.deepEqual(hrvOf({ sleep: WATCH, sdnn, rmssd: measured([3, 44]) }), [44, "rmssd"]);
    assert.deepEqual(hrvOf({ sdnn: measured([16, 20]) }), [null, null]);
});

test("the last weighing of the athlete's own day counts", () => {
    assert.equal(dayAfter({ weightKg: measured([20, 71.2], [1, 70.4], [25, 69]) }).weightKg, 71.2);
});
