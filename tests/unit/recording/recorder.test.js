import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { setImmediate as settled } from "node:timers/promises";

import { setOnScreen } from "../../../frontend/logic/recording/clockJumps.js";
import { NO_RECORDING, useRecordingStore } from "../../../frontend/state/recordingStore.js";
import { provideServices } from "../../../frontend/state/services.js";
import liveFigures from "../../../shared/recording/liveFigures.js";
import toDraft from "../../../shared/recording/toDraft.js";
import memoryDevice from "../../support/memoryDevice.js";
import { instantOf, startOf, steadyFixes } from "../../support/recordingRig.js";

let device;
let second;
let unseenSec;
let app;
let launches = 0;

const store = () => useRecordingStore.getState();

function shown() {
    const { status, whole } = liveFigures(store().recording, instantOf(second));
    return [status, whole.movingSec, Math.round(whole.distanceM)];
}

/** A new process: nothing is left but the disk. */
async function relaunch() {
    useRecordingStore.setState(NO_RECORDING);
    setOnScreen(true);
    app = await import(`../../../frontend/logic/recording/recorder.js?launch=${launches++}`);
}

async function reopenAt(laterSec) {
    await relaunch();
    second = laterSec;
    await app.restoreRecording("ana");
}

function run(fromSec, toSec) {
    second = toSec;
    return app.recordFixes(steadyFixes(fromSec, toSec, 3));
}

/** The clock moves on, but not the time awake: it was set forward, or the phone slept. */
function skip(seconds) {
    second += seconds;
    unseenSec += seconds;
}

async function runFixByFix(fromSec, toSec, stampsAheadSec = 0) {
    for (const fix of steadyFixes(fromSec, toSec, 3)) {
        second += 1;
        await app.recordFixes([{ ...fix, at: fix.at + 1000 * stampsAheadSec }]);
    }
}

function savedTotals() {
    app.logEvent("finish");
    const { elapsedSec, movingSec, distanceM } = toDraft(store().recording).totals;
    return [elapsedSec, movingSec, Math.round(distanceM)];
}

beforeEach(async () => {
    device = memoryDevice();
    second = 0;
    unseenSec = 0;
    provideServices({ ...device, clock: { now: () => instantOf(second), awakeMs: () => 1000 * (second - unseenSec) } });
    await relaunch();
    await app.openRecording(startOf({ ownerId: "ana" }));
});

test("case: ten minutes survive a kill, and fixes resume", async () => {
    await run(0, 600);
    await reopenAt(620);
    assert.deepEqual([store().recovery, ...shown()], ["continued", "recording", 620, 1800]);
    await run(621, 700);
    assert.deepEqual(shown(), ["recording", 700, 2100]);
});

test("case: 12 hours at 1 Hz are all recovered, without touching AsyncStorage", async () => {
    await run(0, 43_200);
    await reopenAt(43_200);
    assert.deepEqual(shown(), ["recording", 43_200, 129_600]);
    assert.equal(store().recording.gps.track.timeSec.length, 43_201);
    assert.equal(device.disk.values.size, 0);
});

test("twenty minutes with the app dead are a pause, and the recording goes on", async () => {
    await run(0, 600);
    await relaunch();
    await run(1800, 1900);
    assert.deepEqual(shown(), ["recording", 700, 2100]);
});

test("a recording found the next day is paused where it stopped", async () => {
    await run(0, 600);
    await reopenAt(86_400);
    await run(86_400, 86_410);
    assert.deepEqual([store().recovery, ...shown()], ["paused", "paused", 600, 1800]);
});

test("a full disk is shown, and what could not be written is written later", async (context) => {
    context.mock.timers.enable({ apis: ["setTimeout"] });
    device.disk.full = true;
    await run(0, 100);
    await run(101, 200);
    assert.deepEqual([store().writeFailed, ...shown()], [true, "recording", 200, 600]);
    device.disk.full = false;
    context.mock.timers.tick(5000);
    await settled();
    assert.equal(store().writeFailed, false);
    await reopenAt(200);
    assert.deepEqual(shown(), ["recording", 200, 600]);
});

test("a failed write is tried again with a later fix, even if no timer runs", async (context) => {
    context.mock.timers.enable({ apis: ["setTimeout"] });
    device.disk.full = true;
    await run(0, 100);
    device.disk.full = false;
    await run(101, 110);
    await settled();
    await reopenAt(110);
    assert.deepEqual(shown(), ["recording", 110, 330]);
});

for (const [stamps, lagMs] of [
    ["follow it", 3_600_000],
    ["keep satellite time", 0],
]) {
    test(`nothing is lost when the phone's clock is set back an hour and fixes ${stamps}`, async () => {
        await run(0, 600);
        for (const fix of steadyFixes(601, 700, 3)) {
            second = (fix.at - instantOf(3600)) / 1000;
            await app.recordFixes([{ ...fix, at: fix.at - lagMs }]);
        }
        await reopenAt(second);
        // Only the second in which the clock jumped is unknown.
        assert.deepEqual(shown(), ["recording", 699, 2100]);
    });
}

for (const jumpSec of [30, 3600, 1024 * 7 * 86_400]) {
    for (const [stamps, aheadSec] of [
        ["follow it", jumpSec],
        ["keep satellite time", 0],
    ]) {
        test(`a clock set ${jumpSec} s forward on screen adds no time when fixes ${stamps}`, async () => {
            await runFixByFix(1, 60);
            skip(jumpSec);
            await runFixByFix(61, 100, aheadSec);
            await reopenAt(second);
            assert.deepEqual([shown()[0], ...savedTotals()], ["recording", 100, 100, 297]);
        });
    }
}

test("with no fixes, the timer and a rest carry on through a clock set forward", () => {
    app.logEvent("rest", { untilAt: instantOf(90) });
    second = 1;
    skip(3600);
    app.checkClock();
    assert.deepEqual([shown()[1], store().recording.restUntilAt], [1, instantOf(3690)]);
});

for (const [when, isOnScreen] of [
    ["in a pocket", false],
    ["between two looks at the app", true],
]) {
    test(`the time that the phone sleeps ${when} counts`, async () => {
        setOnScreen(isOnScreen);
        await runFixByFix(1, 60);
        if (isOnScreen) setOnScreen(false);
        skip(120);
        if (isOnScreen) setOnScreen(true);
        await runFixByFix(181, 200);
        assert.deepEqual(savedTotals(), [200, 200, 597]);
    });
}

test("a log of version 1 opens", async () => {
    const setup = '{"sport":"running","indoor":false,"workout":null,"stations":null,"units":"metric","ownerId":"ana"}';
    const lines = [
        `[0,{"type":"start","version":1,"at":1777618800000,"setup":${setup},"options":{"autoPause":true}}]`,
        "[1,1777618801000,47,8,5,400,3]",
        '[2,{"type":"clockSetBack","at":1777618701000}]',
        "[3,1777618702000,47.000027,8,5,400,3]",
    ];
    await device.files.write("users/ana/recording.log", lines.join("\n"));
    await reopenAt(-98);
    assert.deepEqual(shown(), ["recording", 2, 3]);
});

test("starting again never replaces an unsaved recording", async () => {
    await run(0, 60);
    await relaunch();
    assert.equal(await app.openRecording(startOf({ ownerId: "ana", sport: "walking" })), false);
    assert.deepEqual([store().recording.setup.sport, ...shown()], ["running", "recording", 60, 180]);
});

test("after a sign-out the recording waits for its owner, and nobody else sees or extends it", async () => {
    await run(0, 60);
    await app.shelveRecording();
    await app.restoreRecording("ben");
    assert.deepEqual([await run(61, 90), store().recording], [false, null]);
    await reopenAt(100);
    assert.deepEqual(shown(), ["paused", 60, 180]);
});

test("discarding leaves nothing on the phone, even with a write under way", async () => {
    run(0, 60);
    await app.discardRecording();
    assert.deepEqual([await run(61, 62), device.disk.texts.size], [false, 0]);
});
