import assert from "node:assert/strict";
import { test } from "node:test";
import { NO_RECORDING, useRecordingStore } from "../../../frontend/state/recordingStore.js";
import { provideServices } from "../../../frontend/state/services.js";
import { stepProgress } from "../../../shared/recording/guidedSteps.js";
import nextCue from "../../../shared/recording/stepCues.js";
import toDraft from "../../../shared/recording/toDraft.js";
import memoryDevice from "../../support/memoryDevice.js";
import { instantOf, startOf, steadyFixes } from "../../support/recordingRig.js";

const step = (kind, length, target) => ({
    kind,
    durationSec: null,
    distanceM: null,
    targetType: "none",
    ...length,
    ...target,
});
const INTERVAL = step("interval", { distanceM: 400 }, { targetType: "pace", targetLow: 240, targetHigh: 260 });
const STEPS = [
    step("warmup", { durationSec: 60 }),
    { kind: "repeat", times: 2, steps: [INTERVAL, step("recovery", { durationSec: 30 })] },
    step("cooldown"),
];

let launches = 0;

/** The real recorder with no view and no timer, as with the screen locked. */
async function guided(steps, setup) {
    let [second, cue, app] = [0, null, null];
    const said = [];
    const recording = () => useRecordingStore.getState().recording;
    const progress = () => stepProgress(recording(), instantOf(second));
    provideServices({ ...memoryDevice(), clock: { now: () => instantOf(second) } });

    async function launch() {
        useRecordingStore.setState(NO_RECORDING);
        app = await import(`../../../frontend/logic/recording/recorder.js?guided=${launches++}`);
    }

    async function at(laterSec, action) {
        second = laterSec;
        await action();
        cue = nextCue(cue, progress(), recording().setup);
        if (cue.words) said.push(`${second} ${cue.words}`);
    }

    const deliver = (fixes) => at((fixes.at(-1).at - instantOf(0)) / 1000, () => app.recordFixes(fixes));
    await launch();
    await at(0, () => app.openRecording(startOf({ ownerId: "ana", workout: { steps }, ...setup })));
    return {
        said,
        progress,
        deliver,
        kill: launch,
        recording,
        laps: () => recording().laps.map(({ startSec, zone, stepIndex }) => `${startSec} ${zone} ${stepIndex}`),
        press: (type, laterSec) => at(laterSec, () => app.logEvent(type)),
        tick: (laterSec) => at(laterSec, app.tickRecording),
        async move(...stretch) {
            for (const fix of steadyFixes(...stretch)) await deliver([fix]);
        },
    };
}

const ALL_LAPS = [
    "0 warmup 0",
    "60 interval 1",
    "160 recovery 2",
    "190 interval 1",
    "290 recovery 2",
    "320 cooldown 4",
];

test("a workout is spoken step by step, and each step becomes a tagged lap", async () => {
    const run = await guided(STEPS);
    await run.move(0, 350, 4);
    await run.press("lap", 350);
    await run.press("finish", 350);
    const interval = "400 metres. 4 minutes to 4 minutes 20 seconds per kilometre.";
    const round = (number) => [
        `Interval ${number} of 2. ${interval}`,
        "100 metres to go.",
        `Recovery ${number} of 2. 30 seconds.`,
        "10 seconds.",
    ];
    assert.deepEqual(
        run.said.map((line) => line.replace(/^\d+ /, "")),
        [
            "Warm-up. 1 minute.",
            "10 seconds.",
            ...[1, 2].flatMap(round),
            "Cool-down. Until you press Next.",
            "Workout complete.",
        ],
    );
    assert.deepEqual(
        toDraft(run.recording()).laps.map((lap) => `${lap.startSec} ${lap.zone} ${lap.stepIndex}`),
        ALL_LAPS,
    );
});

test("steps end at their own second when fixes come in one late batch, or after a kill", async () => {
    const run = await guided(STEPS);
    await run.deliver(steadyFixes(0, 100, 4));
    await run.kill();
    await run.deliver(steadyFixes(101, 350, 4));
    assert.deepEqual(run.laps(), ALL_LAPS);
});

test("standing still stops a warm-up's countdown but not a recovery's, which only a pause does", async () => {
    const run = await guided([
        step("warmup", { durationSec: 60 }),
        step("recovery", { durationSec: 60 }),
        step("cooldown"),
    ]);
    await run.move(0, 30, 4);
    await run.move(31, 50, 0, { fromM: 120 });
    assert.equal(run.progress().leftSec, 30);
    await run.move(51, 85, 4, { fromM: 124 });
    await run.move(86, 110, 0, { fromM: 260 });
    await run.press("pause", 110);
    await run.press("resume", 200);
    await run.tick(240);
    assert.deepEqual(run.laps(), ["0 warmup 0", "80 recovery 1", "230 cooldown 2"]);
});

test("an effort that stays off target is nudged, but not at once and not all the time", async () => {
    const run = await guided([INTERVAL]);
    await run.move(0, 90, 3);
    assert.deepEqual(run.said.slice(1), ["20 Pick it up.", "65 Pick it up."]);
});

test("indoors, timed steps catch up after a sleep, a distance waits for Next, and no position is kept", async () => {
    const run = await guided(STEPS, { indoor: true, autoPause: false });
    await run.deliver(steadyFixes(490, 500, 4));
    assert.deepEqual([run.progress().doneSec, run.progress().leftM], [440, null]);
    await run.press("lap", 510);
    await run.tick(600);
    assert.deepEqual(run.laps(), ["0 warmup 0", "60 interval 1", "510 recovery 2", "540 interval 1"]);
    assert.equal(run.recording().gps.track.timeSec.length, 0);
});
