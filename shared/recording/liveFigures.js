import { SIGNAL_GAP_SEC } from "./motion.js";
import { canUndoStage, currentSport, isHeld, lastOf, secondAt } from "./recording.js";
import { distanceAt, elapsedSecAt, measureSpan } from "./timeline.js";

const TEMPO_WINDOW_SEC = 10;

function statusOf(recording) {
    if (recording.finished) return "finished";
    if (isHeld(recording)) return "paused";
    return recording.options.autoPause && recording.gps.motion?.stopped ? "autoPaused" : "recording";
}

function signalOf({ setup, gps, holds }, second) {
    if (setup.indoor) return null;
    if (!gps.motion) return "searching";
    const heardSec = Math.max(gps.motion.last.timeSec, lastOf(holds)?.endSec ?? 0);
    return second - heardSec > SIGNAL_GAP_SEC ? "lost" : "good";
}

function recentSpeedMps(recording) {
    const { motion, track, lineStarts } = recording.gps;
    const toSec = motion.last.timeSec;
    const fromSec = Math.max(
        toSec - TEMPO_WINDOW_SEC,
        track.timeSec[lastOf(lineStarts)],
        lastOf(recording.gps.stops)?.endSec ?? 0,
    );
    if (motion.stopped || toSec <= fromSec) return null;
    return (motion.distanceM - distanceAt(recording, fromSec)) / (toSec - fromSec);
}

/** What the live view shows at the instant `now`: the whole recording, the lap and the stage under way. */
export default function liveFigures(recording, now) {
    const { laps, stages, stageStarts } = recording;
    const elapsedSec = elapsedSecAt(recording, now);
    const status = statusOf(recording);
    const signal = signalOf(recording, secondAt(recording, now));
    const stageIndex = stageStarts.length - 1;
    return {
        status,
        signal,
        sport: currentSport(recording),
        speedMps: status === "recording" && signal === "good" ? recentSpeedMps(recording) : null,
        whole: measureSpan(recording, 0, elapsedSec),
        lap: { ...lastOf(laps), ...measureSpan(recording, lastOf(laps).startSec, elapsedSec), index: laps.length - 1 },
        stage: stages && {
            ...measureSpan(recording, lastOf(stageStarts), elapsedSec),
            index: stageIndex,
            canUndo: canUndoStage(recording, elapsedSec),
        },
    };
}
