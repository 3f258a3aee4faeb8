// In a guided recording each step is one lap, so the number of laps says where the workout stands.
import { sum } from "../arithmetic.js";
import { verdictOf } from "../coaching/targets.js";
import { READING_LIFE_SEC } from "../sensors/profiles.js";
import liveFigures from "./liveFigures.js";
import { lastOf } from "./recording.js";
import { distanceAt, elapsedSecAt, pausesUntil, timeAtDistance } from "./timeline.js";

/** The pauses that stop a step's clock. Standing still is part of a recovery, so there only those made by hand do. */
function pausesIn(recording, step, untilSec) {
    const { startSec } = lastOf(recording.laps);
    return (step.kind === "recovery" ? recording.holds : pausesUntil(recording, untilSec))
        .map((pause) => ({ startSec: Math.max(pause.startSec, startSec), endSec: Math.min(pause.endSec, untilSec) }))
        .filter((pause) => pause.endSec > pause.startSec);
}

function endOfStep(recording, step, nowSec) {
    const { startSec } = lastOf(recording.laps);
    if (step.durationSec) {
        const pushedBack = (endSec, pause) =>
            pause.startSec < endSec ? endSec + pause.endSec - pause.startSec : endSec;
        return pausesIn(recording, step, nowSec).reduce(pushedBack, startSec + step.durationSec);
    }
    const goalM = distanceAt(recording, startSec) + step.distanceM;
    return step.distanceM && distanceAt(recording, nowSec) >= goalM ? timeAtDistance(recording, goalM) : Infinity;
}

/** The second at which the step under way ran out, which after a sleep lies well before `now`; null while it goes on. */
export function dueStepSec(recording, now) {
    const step = recording.steps[recording.laps.length - 1];
    if (!step) return null;
    const nowSec = elapsedSecAt(recording, now);
    const endSec = Math.max(Math.round(endOfStep(recording, step, nowSec)), lastOf(recording.laps).startSec + 1);
    return endSec <= nowSec ? endSec : null;
}

function readingAt({ readings }, channel, second) {
    const last = lastOf(readings[channel]);
    return last && second - last.timeSec <= READING_LIFE_SEC ? last.value : null;
}

/** The step under way at `now`, what is left of it and how the effort compares with its target; null after the last. */
export function stepProgress(recording, now) {
    const position = recording.laps.length - 1;
    const step = recording.steps[position];
    if (!step) return null;
    const { lap, speedMps, status } = liveFigures(recording, now);
    const nowSec = elapsedSecAt(recording, now);
    const pausedSec = sum(pausesIn(recording, step, nowSec), (pause) => pause.endSec - pause.startSec);
    const doneSec = Math.max(0, lap.durationSec - pausedSec);
    const effort = { speedMps, hr: readingAt(recording, "hr", nowSec), powerW: readingAt(recording, "powerW", nowSec) };
    return {
        position,
        step,
        next: recording.steps[position + 1] ?? null,
        doneSec,
        leftSec: step.durationSec && Math.max(0, step.durationSec - doneSec),
        leftM: step.distanceM && !recording.setup.indoor ? Math.max(0, step.distanceM - lap.distanceM) : null,
        effort,
        verdict: status === "recording" ? verdictOf(step, effort) : null,
    };
}
