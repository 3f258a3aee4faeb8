import assert from "node:assert/strict";
import { test } from "node:test";

import { RACE_PRESET } from "../../../shared/recording/details.js";
import liveTrack from "../../../shared/recording/liveTrack.js";
import { replayLog } from "../../../shared/recording/recording.js";
import { completedSplits, splitWords } from "../../../shared/recording/spokenSplits.js";
import recordingRig, { steadyFixes } from "../../support/recordingRig.js";

const triathlon = () => recordingRig({ sport: "triathlon", autoPause: false });
const segmentsOf = ({ segments }) => segments.map(({ kind, durationSec }) => `${kind} ${durationSec}`).join(", ");

test("ground covered during a pause is neither counted nor drawn", () => {
    const rig = recordingRig();
    rig.feed(steadyFixes(0, 100, 3));
    rig.press("pause", 100);
    rig.feed(steadyFixes(101, 199, 3));
    assert.equal(rig.liveAt(150).whole.movingSec, 100);
    rig.press("resume", 199.8);
    rig.feed(steadyFixes(200, 250, 3));
    rig.press("pause", 250);
    const { elapsedSec, movingSec, distanceM } = rig.finish(900).totals;
    assert.deepEqual([elapsedSec, movingSec, Math.round(distanceM)], [250, 150, 450]);
    assert.deepEqual(
        liveTrack(rig.recording).map((line) => line.length),
        [101, 51],
    );
});

test("laps keep their tags and workout steps", () => {
    const rig = recordingRig();
    rig.feed(steadyFixes(0, 300, 3));
    rig.press("tag", 5, { zone: "warmup" });
    rig.press("lap", 100, { zone: "interval", stepIndex: 1 });
    rig.press("lap", 100.2);
    rig.press("lap", 160);
    assert.deepEqual(
        rig.finish(300).laps.map((lap) => [lap.zone, lap.stepIndex, lap.durationSec, Math.round(lap.distanceM)].join()),
        ["warmup,,100,300", "interval,1,60,180", ",,140,420"],
    );
});

test("a triathlon moves on only in its fixed order", () => {
    const rig = triathlon();
    [2, 1, 1, 2, 4, 3, 4, 5].forEach((index, order) => rig.press("stage", 100 * (order + 1), { index }));
    assert.equal(segmentsOf(rig.finish(1000)), "swim 200, t1 200, bike 200, t2 100, run 300");
});

test("a mis-tap can be undone for a few seconds, and finishing early keeps what was done", () => {
    const rig = triathlon();
    rig.press("stage", 50, { index: 1 });
    rig.press("undoStage", 57);
    rig.press("stage", 600, { index: 1 });
    rig.press("undoStage", 608);
    assert.equal(segmentsOf(rig.finish(700)), "swim 600, t1 100");
});

test("a fitness race has a split for each part, and only finished runs count as distance", () => {
    const rig = recordingRig({ sport: "fitnessRacing", indoor: true, autoPause: false, stations: RACE_PRESET });
    rig.press("stage", 270, { index: 1 });
    rig.press("stage", 520, { index: 2 });
    const { details, totals, segments } = rig.finish(600);
    assert.deepEqual(
        details.stations.map((row) => Object.values(row).join()),
        ["Run 1,run,270,1000", "Ski erg,station,250,1000", "Run 2,run,80,"],
    );
    assert.deepEqual([totals, segments], [{ elapsedSec: 600, movingSec: 600, distanceM: 1000 }, []]);
});

test("a dropped or silent sensor leaves no reading, and coasting leaves zero", () => {
    const rig = recordingRig({ sport: "cycling" });
    rig.feed(steadyFixes(0, 6, 8));
    rig.press("reading", 0, { values: { hr: 150 } });
    rig.press("reading", 1, { values: { powerW: 200 } });
    rig.press("reading", 2, { values: { powerW: 0 } });
    rig.press("reading", 3, { values: { powerW: null } });
    const { samples } = rig.finish(6);
    assert.deepEqual([...samples.hr], [150, 150, 150, NaN, NaN, NaN, NaN]);
    assert.deepEqual([...samples.powerW], [NaN, 200, 0, NaN, NaN, NaN, NaN]);
    assert.equal(samples.cadence, undefined);
});

for (const [sport, units, speedMps, words] of [
    ["running", "metric", 4, "2 kilometres. Split 4 minutes 10 seconds. Time 8 minutes 20 seconds."],
    ["running", "imperial", 4, "1 mile. Split 6 minutes 42 seconds. Time 6 minutes 42 seconds."],
    ["cycling", "metric", 10, "5 kilometres. 36.0 kilometres an hour. Time 8 minutes 20 seconds."],
    ["swimming", "metric", 1, "500 metres. Split 1 minute 40 seconds. Time 8 minutes 20 seconds."],
]) {
    test(`a ${units} ${sport} split is spoken in its own unit`, () => {
        const rig = recordingRig({ sport, units });
        rig.feed(steadyFixes(0, 510, speedMps));
        assert.equal(splitWords(rig.recording, completedSplits(rig.recording)), words);
    });
}

test("a log that was cut off and then written again gives each event once", () => {
    const rig = triathlon();
    rig.press("stage", 10, { index: 1 });
    rig.press("stage", 12, { index: 2 });
    rig.press("undoStage", 13);
    rig.feed(steadyFixes(14, 15, 1));
    const log = rig.log();
    const undoOnwards = log.slice(log.indexOf("\n[3,"));
    assert.deepEqual(replayLog(log.slice(0, -9) + undoOnwards), { recording: rig.recording, nextNumber: 6 });
});

test("a power meter counts on a triathlon's bike leg, and not in the water or in transition", () => {
    const rig = triathlon();
    for (const index of [0, 1, 2, 3]) {
        rig.press("stage", index, { index });
        rig.press("reading", index, { values: { hr: 150, powerW: 200 } });
    }
    const { samples } = rig.finish(4);
    assert.deepEqual([[...samples.powerW], new Set(samples.hr)], [[NaN, NaN, 200, NaN, NaN], new Set([150])]);
});

test("a log is ASCII whatever is typed, so that a cut cannot split a character", () => {
    const rig = triathlon();
    rig.press("describe", 10, { description: { title: "Zürich 🏊\n\\u" } });
    assert.match(rig.log(), /^[\n -~]+$/);
    assert.deepEqual(replayLog(rig.log()).recording, rig.recording);
});

test("a recording left paused finishes by itself after 100 hours, and stays finished", () => {
    const rig = triathlon();
    rig.press("pause", 600);
    rig.press("resume", 100 * 3600);
    assert.deepEqual([rig.recording.finished, rig.finish(101 * 3600).totals.elapsedSec], [true, 600]);
});

test("a log of another format version is refused", () => {
    assert.throws(() => replayLog(triathlon().log().replace('"version":1', '"version":2')), /another version/);
});
