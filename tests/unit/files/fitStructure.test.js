import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import {
    START_AT,
    T0,
    choice,
    eachSecond,
    fitFile,
    lap,
    message,
    raw,
    record,
    runFit,
    session,
    steady,
    text,
    u16,
    u32,
    u8,
} from "../../support/fitFiles.js";

const draftOf = (bytes) => readWorkoutFile(bytes).activities[0];
const records = (seconds, options) => eachSecond(0, seconds, (second) => record(second, steady(second), options));
const minuteOf = (values) =>
    fitFile([eachSecond(0, 60, (second) => record(second, values(second))), session("bike", 0, 60)]);

test("byte order, compressed timestamps and gzip change nothing", () => {
    const plain = draftOf(runFit({ seconds: 100 }));
    const summary = (options) => session("run", 0, 100, { distanceM: 300 }, options);
    assert.deepEqual([plain.startAt, plain.totals], [START_AT, { movingSec: 100, distanceM: 300, elapsedSec: 100 }]);
    assert.deepEqual(draftOf(fitFile([records(100, { bigEndian: true }), summary({ bigEndian: true })])), plain);
    assert.deepEqual(draftOf(fitFile([record(0, steady(0)), records(100, { compressed: true }), summary()])), plain);
    assert.deepEqual(draftOf(gzipSync(runFit({ seconds: 100 }))), plain);
});

test("a file cut short gives what it holds, whatever size its header declares", () => {
    const messages = [message(12, { 0: choice(2) }), lap(0, 2, { 9: u32(493) }), records(300)];
    for (const declaredSize of [undefined, 0, 200, 1e6]) {
        const {
            activities: [draft],
            isWhole,
        } = readWorkoutFile(fitFile(messages, { declaredSize }).slice(0, -5));
        assert.deepEqual([isWhole, draft.sport, draft.totals], [false, "cycling", { elapsedSec: 299 }]);
        assert.equal(draft.samples.distanceM.at(-1), 897);
    }
});

test("padding after a whole file is no damage", () => {
    assert.deepEqual(readWorkoutFile(Buffer.concat([runFit(), Buffer.alloc(500)])), readWorkoutFile(runFit()));
});

test("a damaged file keeps its session, and a timestamp decades off is dropped", () => {
    const messages = [session("run", 0, 3000, { distanceM: 9000 }), records(60), record(2e9, steady(61)), [0x0f, 1, 2]];
    const draft = draftOf(fitFile(messages));
    assert.deepEqual([draft.totals.elapsedSec, draft.totals.distanceM, draft.samples.timeSec.at(-1)], [3000, 9000, 60]);
});

test("weeks that the timer did not count are closed up, towards the longer part", () => {
    const MONTH = 30 * 86_400;
    const later = (from, to) => eachSecond(from, to, (second) => record(MONTH + second, steady(second)));
    function closedUp(messages, elapsedSec) {
        const stated = [lap(0, elapsedSec, { 8: u32(100_000) }), session("run", 0, elapsedSec, { timerSec: 100 })];
        const { startAt, totals, samples, laps } = draftOf(fitFile([messages, stated]));
        return [(startAt - START_AT) / 1000, totals.elapsedSec, samples.timeSec.at(-1), laps[0].durationSec];
    }
    assert.deepEqual(closedUp([records(20), later(21, 100)], 100), [MONTH, 100, 100, 100], "a clock set on the way");
    assert.deepEqual(closedUp([records(80), later(81, 100)], MONTH + 100), [0, 100, 100, 100], "resumed weeks later");
    assert.deepEqual(closedUp(records(100), MONTH), [0, 100, 100, 100], "saved weeks later");
});

test("a timer and an elapsed time that are swapped are put right", () => {
    const paused = [records(50), eachSecond(500, 550, (second) => record(second, steady(second - 450)))];
    const { totals } = draftOf(fitFile([paused, session("run", 0, 100, { timerSec: 550, distanceM: 300 })]));
    assert.deepEqual(totals, { movingSec: 100, distanceM: 300, elapsedSec: 550 });
});

test("pool records without times give way to the lengths", () => {
    const lengths = [0, 1].map((done) => [
        message(101, { 2: u32(T0 + 30 * done), 3: u32(30_000), 12: choice(1) }),
        message(20, { 253: u32(0xffffffff), 5: u32(2500 * (done + 1)) }),
    ]);
    const { samples } = draftOf(fitFile([lengths, session("swim", 0, 60, { fields: { 44: u16(2500) } })]));
    assert.deepEqual([...samples.distanceM], [0, 25, 50]);
});

test("an empty session leaves the figures to the records", () => {
    assert.deepEqual(draftOf(fitFile([records(90), message(18, { 2: u32(T0), 9: u32(0) })])).totals, {
        elapsedSec: 90,
    });
});

test("records of one instant are merged, and records out of order are sorted", () => {
    const split = eachSecond(0, 20, (second) => [
        record(second, { distanceM: second }),
        record(second, { hr: 100 + second }),
    ]);
    const { samples } = draftOf(fitFile([split.reverse(), session("run", 0, 20)]));
    assert.deepEqual([samples.timeSec.length, samples.distanceM[7], samples.hr[7]], [21, 7, 107]);
});

test("a field of the wrong size is skipped, and a string ends at its first NUL", () => {
    const fields = { 11: { ...u16(1), width: 1 }, 110: text("Bouldering\0 run") };
    const draft = draftOf(fitFile([records(30), session("generic", 0, 30, { fields })]));
    assert.deepEqual([draft.sport, draft.totals.kcal], ["climbing", undefined]);
});

test("packed distance is unpacked across its roll-over", () => {
    const packed = (sixteenths) => raw(0, (sixteenths & 15) << 4, (sixteenths >> 4) & 0xff);
    assert.equal(
        draftOf(minuteOf((second) => ({ fields: { 8: packed(second * 160) } }))).samples.distanceM.at(-1),
        600,
    );
});

test("without distance or position, speed gives the distance", () => {
    assert.equal(draftOf(minuteOf(() => ({ fields: { 6: u16(8000) } }))).samples.distanceM.at(-1), 480);
});

test("a strap's stored beats in a chained part become heart rate", () => {
    const anchor = message(132, { 253: u32(T0), 9: u32(4096), 6: u8(120) });
    // Four beats a second apart, as pairs of 12-bit ticks that roll over at the fourth.
    const beats = (rate) => message(132, { 6: u8(rate, rate + 1, rate + 2, rate + 3), 10: raw(0, 4, 0x80, 0, 12, 0) });
    const swim = fitFile([eachSecond(0, 8, (second) => record(second, { distanceM: second })), session("swim", 0, 8)]);
    const { samples } = draftOf(Buffer.concat([swim, fitFile([anchor, beats(121), beats(125)])]));
    assert.deepEqual([...samples.hr], [120, 121, 122, 123, 124, 125, 126, 127, 128]);
});

test("an all-zero channel is no sensor, but coasting at 0 W is kept", () => {
    const blank = draftOf(minuteOf((second) => ({ distanceM: second, powerW: 0, hr: 0, lat: 0 })));
    assert.deepEqual([Object.keys(blank.samples), blank.indoor], [["timeSec", "distanceM"], true]);
    assert.deepEqual([...draftOf(minuteOf((second) => ({ powerW: second * 5 }))).samples.powerW.slice(0, 2)], [0, 5]);
});

test("power is taken from a developer field of that name", () => {
    const describe = (number, name) => message(206, { 0: u8(0), 1: u8(number), 2: u8(0x84), 3: text(name) });
    const powered = records(30, { developer: { 1: u16(60), 2: u16(280) } });
    const draft = draftOf(fitFile([describe(1, "Form Power"), describe(2, "Power"), powered, session("run", 0, 30)]));
    assert.equal(draft.samples.powerW[10], 280);
});

test("a clock that counts from power-on gives no date", () => {
    const draft = draftOf(runFit({ from: 5000 - T0 }));
    assert.deepEqual([draft.startAt, draft.totals.elapsedSec], [null, 600]);
});

test("the UTC offset is believed unless it is missing, zero or UTC", () => {
    const offsetWith = (local) => draftOf(fitFile([records(9), message(34, { 253: u32(T0), 5: local })])).utcOffsetMin;
    assert.deepEqual([u32(T0 + 19_803), u32(T0 - 25_200), u32(T0), u32(0), null].map(offsetWith), [
        330,
        -420,
        null,
        null,
        null,
    ]);
});

test("a second export has the same externalId, and a second device another", () => {
    const idOf = (options) => draftOf(runFit(options)).externalId;
    assert.equal(idOf({ createdAt: T0 + 86_400 }), idOf());
    assert.equal(new Set([idOf(), idOf({ maker: 32 }), idOf({ from: 1 })]).size, 3);
});

test("limits are refused with their reason", () => {
    assert.equal(draftOf(fitFile([session("run", 0, 360_000)])).totals.elapsedSec, 360_000);
    assert.throws(() => readWorkoutFile(fitFile([session("run", 0, 360_001)])), /100 hours/);
    const oversized = Buffer.concat([runFit(), Buffer.alloc(16 * 2 ** 20)]);
    assert.throws(() => readWorkoutFile(oversized), /16 MB/);
    assert.throws(() => readWorkoutFile(gzipSync(oversized)), /16 MB/);
    assert.throws(() => readWorkoutFile(Buffer.alloc(64 * 2 ** 20 + 1, "<gpx>")), /64 MB/);
});
