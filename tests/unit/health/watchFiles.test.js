import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import test from "node:test";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import { dayReport } from "../../../shared/health/dayReport.js";
import { dayChanges, mergeReadings } from "../../../shared/health/mergeReadings.js";
import { resolveDay } from "../../../shared/health/resolveDay.js";

const folder = process.env.WATCH_FILES;

/** { [day]: { [measure]: value } }, as the cards show a file's measured values. */
function cardsFrom(name) {
    const { health } = readWorkoutFile(new Uint8Array(readFileSync(join(folder, name))), { timeZone: "UTC" });
    const days = dayChanges(health, "file", { now: Date.now() }).map((change) =>
        resolveDay(mergeReadings(null, change)),
    );
    return Object.fromEntries(
        days.map(({ date }) => {
            const cards = Object.values(dayReport({ days, loads: {}, day: date }).cards).filter((card) => card.origin);
            return [date, Object.fromEntries(cards.map(({ measure, value }) => [measure, value]))];
        }),
    );
}

const EXPECTED_CARDS = {
    "health-sleep-garmin-fr965.fit": ({ endTime, stageMin: { light, deep, rem } }) => ({
        [endTime.slice(0, 10)]: { sleepMin: light + deep + rem },
    }),
    "health-hrv-garmin-fr965.fit": ({ summaryTime, lastNightAvgMs }) => ({
        [summaryTime.slice(0, 10)]: { hrvMs: lastNightAvgMs },
    }),
    "health-monitoring-stress-garmin-fenix5plus.fit": ({ stressMean, restingHr }) => ({
        "2025-01-01": { restingHr, stress: Math.round(stressMean) },
    }),
    "health-sleep-garmin-fenix5plus-awake-only.fit": () => ({}),
};

for (const [name, cardsOf] of Object.entries(EXPECTED_CARDS)) {
    test(`${name} fills the cards as expected.json says`, { skip: !folder }, () => {
        const expected = JSON.parse(readFileSync(join(folder, "expected.json"), "utf8"));
        assert.deepEqual(cardsFrom(name), cardsOf(expected[name].detail));
    });
}
