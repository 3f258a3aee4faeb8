import assert from "node:assert/strict";
import test from "node:test";
import * as dates from "../../../frontend/utils/formatDates.js";
import * as formatModule from "../../../shared/units/format.js";

const format = { ...formatModule };

const EXAMPLES = [
    ["formatNumber", [1234567.891, 1], "1,234,567.9"],
    ["formatNumber", [-0.04, 1], "0.0"],
    ["formatSigned", [-320], "−320"],
    ["formatSigned", [0.26, 1], "+0.3"],
    ["formatDistance", [10550, "metric"], "10.55 km"],
    ["formatDistance", [42195, "imperial", "running"], "26.22 mi"],
    ["formatDistance", [1500, "metric", "swimming", 1], "1,500 m"],
    ["formatShortDistance", [250, "imperial"], "820 ft"],
    ["formatShortDistance", [999.7, "metric"], "1.0 km"],
    ["formatDuration", [3599.6], "1:00:00"],
    ["formatDuration", [65], "1:05"],
    ["formatDurationWords", [90], "1 min 30 s"],
    ["formatDurationWords", [7190], "2 h"],
    ["formatDurationWords", [4800], "1 h 20 min"],
    ["formatTempo", ["running", 1000 / 299.7, "metric"], "5:00 /km"],
    ["formatTempo", ["running", 1000 / 300, "imperial"], "8:03 /mi"],
    ["formatTempo", ["paddling", 2.5, "imperial"], "3:20 /500 m"],
    ["formatTempo", ["cycling", 10, "imperial"], "22.4 mph"],
    ["formatTempo", ["running", 0, "metric"], "–"],
    ["formatElevation", [1000, "imperial"], "3,281 ft"],
    ["formatWeight", [72.5, "imperial"], "159.8 lb"],
    ["formatHeight", [182.5, "imperial"], `6'0"`],
];

for (const [name, input, expected] of EXAMPLES) {
    test(`${name}(${input}) is ${expected}`, () => assert.equal(format[name](...input), expected));
}

test("case: 40 lengths of a 25 yd pool in 20:00", () => {
    assert.equal(format.formatDistance(914.4, "imperial", "swimming"), "1,000 yd");
    assert.equal(format.formatTempo("swimming", 914.4 / 1200, "imperial"), "2:00 /100 yd");
    assert.equal(format.formatTempo("swimming", 914.4 / 1200, "metric"), "2:11 /100 m");
});

test("no reading is a dash, never a zero", () => {
    const names = Object.keys(format).filter((name) => name.startsWith("format") && name !== "formatTempo");
    for (const name of names) {
        const second = ["formatNumber", "formatSigned"].includes(name) ? 1 : "imperial";
        for (const absent of [null, undefined, NaN]) assert.equal(format[name](absent, second), "–", name);
    }
});

test("case: a start at 22:32 in UTC+2 is shown on its own day", () => {
    const activity = { startAt: Date.parse("2022-03-27T20:32:01Z"), utcOffsetMin: 120 };
    assert.equal(dates.formatStart(activity, "2022-03-28"), "Yesterday at 22:32");
    assert.equal(dates.formatStart(activity, "2023-01-01"), "Sun 27 Mar 2022 at 22:32");
});

test("time ago turns into a date after a week", () => {
    const now = Date.parse("2027-01-20T12:00:00Z");
    const after = (minutes) => dates.formatTimeAgo(now - minutes * 60_000, now, "Pacific/Auckland");
    assert.deepEqual([-1, 5, 190, 2900, 14_400].map(after), ["Just now", "5 min ago", "3 h ago", "2 d ago", "11 Jan"]);
});
