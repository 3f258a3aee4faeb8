// Holds the one open recording, outside any view. Every change is an event that is logged and then applied.
import fixEvents from "../../../shared/recording/fixEvents.js";
import { dueStepSec } from "../../../shared/recording/guidedSteps.js";
import { applyEvent, createRecording, isHeld, replayLog } from "../../../shared/recording/recording.js";
import recoveryEvents from "../../../shared/recording/recoveryEvents.js";
import { NO_RECORDING, useRecordingStore } from "../../state/recordingStore.js";
import { getServices } from "../../state/services.js";
import { takeClockJumpMs } from "./clockJumps.js";
import createLogWriter from "./createLogWriter.js";
import { forgetOwner, logAppender, readLog, readOwner, removeLog } from "./logFiles.js";

const CLOCK_SLACK_MS = 10_000;

let open = null;
let turns = Promise.resolve();

const now = () => getServices().clock.now();

/** Opening and closing wait for each other, since the location task and the screens can both ask at once. */
function inTurn(work) {
    const result = turns.then(work);
    turns = Promise.allSettled([result]);
    return result;
}

function noteWrite(written) {
    if (useRecordingStore.getState().writeFailed === written) useRecordingStore.setState({ writeFailed: !written });
}

function hold(recording, nextNumber) {
    const append = logAppender(recording.setup.ownerId);
    open = { recording, writer: createLogWriter({ append, nextNumber, onOutcome: noteWrite }) };
}

const publish = () => useRecordingStore.setState({ recording: { ...open.recording } });

function add(events) {
    const written = open.writer.add(events);
    for (const event of events) applyEvent(open.recording, event);
    return written;
}

// A clock set forward would add time. After one set back, all would seem older than what is logged, and be dropped.
function noticeClockSet() {
    const byMs = takeClockJumpMs();
    if (byMs > CLOCK_SLACK_MS) add([{ type: "clockSetForward", byMs }]);
    if (now() < open.recording.lastEventAt - CLOCK_SLACK_MS) add([{ type: "clockSetBack", at: now() }]);
}

function addDueSteps() {
    const dueSec = () => dueStepSec(open.recording, now());
    for (let startSec = dueSec(); startSec !== null; startSec = dueSec()) {
        add([{ type: "step", at: open.recording.startAt + startSec * 1000, startSec }]);
    }
}

function record(events) {
    const written = add(events);
    addDueSteps();
    publish();
    return written;
}

/** Lets a workout's steps move on when time alone has passed. */
export function tickRecording() {
    if (!open) return;
    noticeClockSet();
    addDueSteps();
    publish();
}

/** Notices that the phone's clock was set, where no fix or reading comes to do so. */
export function checkClock() {
    if (!open) return;
    const { startAt } = open.recording;
    noticeClockSet();
    if (open.recording.startAt !== startAt) publish();
}

/** Logs a press, a reading or an edit as of now. The types are those of shared/recording/recording.js. */
export function logEvent(type, fields = {}) {
    if (!open) return;
    noticeClockSet();
    record([{ type, at: now(), ...fields }]);
}

async function release() {
    const { writer } = open;
    open = null;
    await writer.close();
    useRecordingStore.setState(NO_RECORDING);
}

async function putAway() {
    if (!open) return;
    logEvent("pause");
    await release();
    await forgetOwner();
}

async function load(uid, firstFix) {
    if (open?.recording.setup.ownerId === uid) return;
    await putAway();
    const { recording, nextNumber } = replayLog((await readLog(uid)) ?? "");
    if (!recording) return;
    hold(recording, nextNumber);
    const wasRunning = !isHeld(recording);
    // The silence ended just before the fix that woke the app, however late that was delivered.
    const wokenAt = firstFix && recording.skewMs !== null ? firstFix.at + recording.skewMs - 1 : Infinity;
    record(recoveryEvents(recording, Math.min(now(), wokenAt)));
    if (wasRunning) useRecordingStore.setState({ recovery: isHeld(recording) ? "paused" : "continued" });
}

/** Picks up this user's unsaved recording, if there is one. */
export const restoreRecording = (uid) =>
    inTurn(() => load(uid)).then(
        () => useRecordingStore.setState({ lookup: "done" }),
        () => useRecordingStore.setState({ lookup: "failed" }),
    );

/** Resolves to false, and brings that one up instead, if there is an unsaved recording already. */
export const openRecording = (start) =>
    inTurn(async () => {
        await load(start.setup.ownerId);
        if (open) return false;
        hold(createRecording(start), 0);
        open.writer.add([start]);
        publish();
        return true;
    });

/** Pauses the recording and leaves it on the phone until its owner signs in again. */
export const shelveRecording = () => inTurn(putAway);

export const discardRecording = () =>
    inTurn(async () => {
        if (!open) return;
        const { ownerId } = open.recording.setup;
        await release();
        await removeLog(ownerId);
        await forgetOwner();
    });

/** Resolves once the fixes are written, with whether a running recording took them. */
export async function recordFixes(fixes) {
    if (!open) {
        await inTurn(async () => {
            const uid = await readOwner();
            if (uid && !open) await load(uid, fixes[0]);
        });
    }
    if (!open || open.recording.finished) return false;
    noticeClockSet();
    // Indoors, fixes only keep the app awake, and no position is kept.
    if (open.recording.setup.indoor) tickRecording();
    else await record(fixEvents(open.recording, fixes, now()));
    return true;
}
