import assert from "node:assert/strict";
import test from "node:test";
import { trendOf } from "../../../shared/health/trend.js";
import { weightOn } from "../../../shared/health/weight.js";
import { addDays } from "../../../shared/time/days.js";

const today = "2027-01-07";
const weighed = (pairs) => pairs.map(([ago, weightKg]) => ({ date: addDays(today, -ago), weightKg }));

test("a missing day is a gap; the smoothed line bridges a week and no more", () => {
    const { points, latest, change } = trendOf(
        weighed([
            [25, 74],
            [7, 73],
            [0, 72],
        ]),
        "weightKg",
        today,
        30,
    );
    const drawn = (key) => points.map((point) => (point[key] === null ? "." : "x")).join("");
    assert.equal(drawn("value"), "....x.................x......x");
    assert.equal(drawn("smooth"), "....x.................xxxxxxxx");
    assert.deepEqual([latest.value, change.toFixed(1)], [72, "-1.7"]);
});

test("one odd reading barely moves the smoothed line", () => {
    const days = weighed(Array.from({ length: 40 }, (_, index) => [39 - index, index === 39 ? 75 : 72]));
    assert.equal(trendOf(days, "weightKg", today, 30).points.at(-1).smooth.toFixed(1), "72.4");
});

test("ten years are drawn with at most 120 points, and an empty period with none", () => {
    const days = weighed(Array.from({ length: 3650 }, (_, index) => [3689 - index, 72]));
    const { points } = trendOf(days, "weightKg", today, null);
    assert.ok(points.length > 60 && points.length <= 120);
    assert.equal(trendOf(days, "weightKg", today, 30), null);
});

test("an HRV trend keeps to the latest method", () => {
    const days = [
        { date: "2027-01-05", hrvMs: 90, hrvMethod: "rmssd" },
        { date: today, hrvMs: 40, hrvMethod: "sdnn" },
    ];
    assert.deepEqual(
        trendOf(days, "hrvMs", today, 30).points.flatMap(({ smooth }) => smooth ?? []),
        [40],
    );
});

test("a day's weight is the weighing that still stood, or else the nearest known", () => {
    const days = weighed([
        [400, 80],
        [20, 74],
        [5, 73],
    ]);
    const on = (ago) => weightOn({ days, day: addDays(today, -ago), today, profileWeightKg: 71 });
    assert.deepEqual([0, 1, 6, 40, 380, 900].map(on), [71, 73, 74, 74, 80, 80]);
});
