import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { currentDays } from "../../../shared/health/currentDays.js";
import { healthForm } from "../../../shared/health/healthForm.js";
import { dayChanges, mergeReadings } from "../../../shared/health/mergeReadings.js";
import { resolveDay } from "../../../shared/health/resolveDay.js";
import { packDay, summaryDays } from "../../../shared/health/summary.js";

const date = "2027-01-07";
const NOW = Date.parse("2027-01-07T08:00:00Z");

const changeOf = ([source, values, later = 0]) => dayChanges([{ date, ...values }], source, { now: NOW + later })[0];
const stored = (...saves) => saves.map(changeOf).reduce((day, change) => mergeReadings(day, change) ?? day, null);
const shown = (...saves) => resolveDay(stored(...saves));

test("a watch, a scale and the form share a day, each field with its source and time", () => {
    const day = shown(
        ["watch", { sleepMin: 431.6, hrvMs: 53 }],
        ["file", { weightKg: 72.456 }, 5],
        ["manual", { stress: 0 }, 9],
    );
    assert.deepEqual([day.sleepMin, day.hrvMs, day.weightKg, day.stress, day.restingHr], [432, 53, 72.46, 0, null]);
    assert.deepEqual(day.sources.weightKg, { source: "file", at: NOW + 5 });
    assert.deepEqual(day.sources.stress, { source: "manual", at: NOW + 9 });
});

test("a later import never overwrites what was typed, and shows once that is cleared", () => {
    const saves = [
        ["manual", { sleepMin: 450 }],
        ["watch", { sleepMin: 400, restingHr: 49 }, 1000],
    ];
    assert.deepEqual([shown(...saves).sleepMin, shown(...saves).restingHr], [450, 49]);
    assert.equal(shown(...saves, ["manual", { sleepMin: null }, 2000]).sleepMin, 400);
});

test("a replay writes nothing, and neither undoes a correction nor revives a cleared value", () => {
    const first = ["manual", { weightKg: 27, stress: 40 }];
    assert.equal(mergeReadings(stored(first), changeOf(first)), null);
    assert.equal(mergeReadings(stored(first, ["manual", { weightKg: 72, stress: null }, 1]), changeOf(first)), null);
});

test("typed values from any number of phones end the same in every order of arrival", () => {
    const value = fc.option(fc.integer({ min: 30, max: 33 }));
    const values = fc.record({ stress: value, restingHr: value }, { requiredKeys: ["stress"] });
    const saves = fc.array(fc.tuple(fc.constant("manual"), values, fc.nat(3)), { minLength: 1 });
    const orders = saves.chain((all) =>
        fc.tuple(fc.constant(all), fc.shuffledSubarray([...all, ...all], { minLength: 2 * all.length })),
    );
    fc.assert(
        fc.property(orders, ([once, twiceShuffled]) => assert.deepEqual(shown(...twiceShuffled), shown(...once))),
    );
});

test("a watch may correct its night, but a nap's file does not replace one", () => {
    assert.equal(shown(["watch", { sleepMin: 480 }], ["watch", { sleepMin: 455 }, 1]).sleepMin, 455);
    assert.equal(shown(["file", { sleepMin: 480 }], ["file", { sleepMin: 35 }, 1]).sleepMin, 480);
});

test("rMSSD is shown before a newer SDNN", () => {
    const day = shown(["watch", { hrvMs: 60 }], ["healthStore", { hrvMs: 41, hrvMethod: "sdnn" }, 1]);
    assert.deepEqual([day.hrvMs, day.hrvMethod], [60, "rmssd"]);
});

test("impossible imported values and days are left out, and the rest is kept", () => {
    const readings = [
        { date, sleepMin: 0, stress: -2, restingHr: 255, hrvMs: NaN, bodyFatPct: null, weightKg: 70 },
        ...["2027-02-01", "2026-02-30", "1989-12-31", "a/b", undefined].map((bad) => ({ date: bad, stress: 20 })),
    ];
    assert.deepEqual(dayChanges(readings, "file", { now: NOW }), [
        { date, source: "file", isHistory: false, values: { weightKg: { value: 70, at: NOW } } },
    ]);
});

test("old days and a first sync are marked as history", () => {
    const marks = (options) =>
        dayChanges(
            [
                { date: "2026-12-30", stress: 9 },
                { date, stress: 9 },
            ],
            "watch",
            { now: NOW, ...options },
        ).map((change) => change.isHistory);
    assert.deepEqual(
        [marks(), marks({ isHistory: true })],
        [
            [true, false],
            [true, true],
        ],
    );
});

test("an import waiting offline for a day known only from its summary fills gaps and replaces nothing", () => {
    const summarised = summaryDays({ days: { [date]: packDay(shown(["manual", { sleepMin: 450, stress: 20 }])) } });
    const reading = (value) => ({ value, at: NOW });
    const waiting = { date, file: { sleepMin: reading(400), restingHr: reading(49) }, manual: { stress: reading(35) } };
    const [day] = currentDays(summarised, [waiting]);
    assert.deepEqual([day.sleepMin, day.restingHr, day.stress], [450, 49, 35]);
});

test("the form gives only what changed, in SI", () => {
    const document = stored(["manual", { weightKg: 72.57, stress: 20, hrvMs: 50 }], ["watch", { restingHr: 49 }]);
    const { schema, defaultValues } = healthForm({ document, units: "imperial" });
    const changes = (typed) => schema.parse({ ...defaultValues, ...typed });
    assert.deepEqual(changes({}), {});
    assert.deepEqual(changes({ sleepMin: "7:30", stress: "", bodyFatPct: "14,5 %" }), {
        sleepMin: 450,
        stress: null,
        bodyFatPct: 14.5,
    });
    assert.deepEqual(changes({ hrvMethod: "sdnn" }), { hrvMs: 50, hrvMethod: "sdnn" });
});
