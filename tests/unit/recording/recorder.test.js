import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { setImmediate as settled } from "node:timers/promises";

import { NO_RECORDING, useRecordingStore } from "../../../frontend/state/recordingStore.js";
import { provideServices } from "../../../frontend/state/services.js";
import liveFigures from "../../../shared/recording/liveFigures.js";
import memoryDevice from "../../support/memoryDevice.js";
import { instantOf, startOf, steadyFixes } from "../../support/recordingRig.js";

let device;
let second;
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

beforeEach(async () => {
    device = memoryDevice();
    second = 0;
    provideServices({ ...device, clock: { now: () => instantOf(second) } });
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
