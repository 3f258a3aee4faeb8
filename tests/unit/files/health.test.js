import assert from "node:assert/strict";
import { test } from "node:test";
import combineReadings from "../../../shared/files/combineReadings.js";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import { T0, choice, fitFile, message, s16, sleepFit, u16, u32, u8 } from "../../support/fitFiles.js";

const HOUR = 3600;
const daysOf = (bytes, timeZone) => readWorkoutFile(bytes, { timeZone }).health.map(({ measuredAt, ...day }) => day);

test("a night belongs to the day on which it ends where the athlete lives, without the time awake", () => {
    assert.deepEqual(daysOf(sleepFit(), "America/Sao_Paulo"), [{ date: "2024-05-04", sleepMin: 420 }]);
    assert.equal(daysOf(sleepFit(), "Pacific/Honolulu")[0].date, "2024-05-03");
});

test("a sleep file in which the athlete only lay awake adds nothing", () => {
    const rows = [0, 1, 2].map((hour) => message(275, { 253: u32(T0 + hour * HOUR), 0: choice(1) }));
    assert.deepEqual(daysOf(fitFile(rows, { type: 49 })), []);
});

test("HRV is the watch's figure for the night, or else the mean of its readings", () => {
    const rows = [40, 50].map((ms) => message(371, { 253: u32(T0 - ms), 0: u16(ms * 128) }));
    const night = message(370, { 253: u32(T0), 1: u16(53 * 128) });
    assert.deepEqual(daysOf(fitFile([rows, night], { type: 68 })), [
        { date: "2024-05-04", hrvMs: 53, hrvMethod: "rmssd" },
    ]);
    assert.equal(daysOf(fitFile(rows, { type: 68 }))[0].hrvMs, 45);
});

test("monitoring is split at the file's own midnight, and stress counts only from 0 to 100", () => {
    const stress = (hour, level, energy) => message(227, { 0: s16(level), 1: u32(T0 + hour * HOUR), 3: u8(energy) });
    const messages = [
        message(103, { 253: u32(T0), 0: u32(T0 + 10 * HOUR) }),
        [stress(1, 20, 80), stress(2, -1, 70), stress(3, 102, 60), stress(6, 40, 30), stress(7, 10, 35)],
        message(211, { 253: u32(T0 + 6 * HOUR), 0: u8(50), 1: u8(48) }),
    ];
    assert.deepEqual(daysOf(fitFile(messages, { type: 32 })), [
        { date: "2024-05-04", restingHr: 48, stress: 30, stressCount: 2, bodyEnergy: 80 },
        { date: "2024-05-05", stress: 10, stressCount: 1, bodyEnergy: 35 },
    ]);
});

test("a scale's last settled weighing of a day counts", () => {
    const weighing = (hour, kg) => message(30, { 253: u32(T0 + hour * HOUR), 0: u16(kg * 100), 1: u16(1450) });
    const file = fitFile([weighing(1, 72.5), weighing(0, 73), weighing(2, 655.34)], { type: 9 });
    assert.deepEqual(daysOf(file), [{ date: "2024-05-04", weightKg: 72.5, bodyFatPct: 14.5 }]);
});

test("several files of a day give one reading, in either order", () => {
    const morning = { measuredAt: 1, sleepMin: 420, stress: 10, stressCount: 300, bodyEnergy: 90, restingHr: 52 };
    const evening = { measuredAt: 2, sleepMin: 25, stress: 50, stressCount: 100, bodyEnergy: 40, restingHr: 49 };
    const day = { measuredAt: 2, sleepMin: 420, stress: 20, stressCount: 400, bodyEnergy: 90, restingHr: 49 };
    assert.deepEqual([combineReadings(morning, evening), combineReadings(evening, morning)], [day, day]);
});
