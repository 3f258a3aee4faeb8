// Decides which fixes to keep.
import { metresApart, moveTo, SIGNAL_GAP_SEC, startLine } from "./motion.js";

const WORST_ACCURACY_M = 30;
const LEAST_RIVALS = 3;
const TRUSTED_RUN = 10;

export const isAccurate = (fix) => fix.accuracyM !== null && fix.accuracyM <= WORST_ACCURACY_M;

export const createGps = () => ({
    track: { timeSec: [], lat: [], lng: [], altitudeM: [], distanceM: [] },
    lineStarts: [],
    stops: [],
    motion: null,
    // How things stood before the current unbroken run of fixes.
    beforeRun: null,
    // Dropped fixes in a row that agree with each other.
    rivals: [],
});

function markRun(gps) {
    gps.beforeRun = {
        points: gps.track.timeSec.length,
        lines: gps.lineStarts.length,
        stops: gps.stops.length,
        motion: gps.motion && { ...gps.motion },
    };
}

function takeBackRun(gps) {
    const { points, lines, stops, motion } = gps.beforeRun;
    for (const column of Object.values(gps.track)) column.length = points;
    gps.lineStarts.length = lines;
    gps.stops.length = stops;
    gps.motion = motion && { ...motion };
}

const reaches = (from, to, stepM) => stepM <= to.maxSpeedMps * (to.timeSec - from.timeSec);

function keep(gps, fix) {
    const last = gps.motion?.last;
    if (!last || last.timeSec < fix.resumedSec) {
        markRun(gps);
        startLine(gps, fix);
        return true;
    }
    const stepM = metresApart(last, fix);
    if (!reaches(last, fix, stepM)) return false;
    if (fix.timeSec - last.timeSec > SIGNAL_GAP_SEC) markRun(gps);
    moveTo(gps, fix, stepM);
    return true;
}

/** The speed limit cannot tell which of two fixes is wrong, so the side with more fixes behind it wins. */
function challenge(gps, fix) {
    const previous = gps.rivals[gps.rivals.length - 1];
    if (previous && fix.timeSec <= previous.timeSec) return;
    if (previous && !reaches(previous, fix, metresApart(previous, fix))) gps.rivals = [];
    gps.rivals.push(fix);

    const run = gps.track.timeSec.length - gps.beforeRun.points;
    if (gps.rivals.length < LEAST_RIVALS || gps.rivals.length <= Math.min(run, TRUSTED_RUN)) return;
    if (run <= TRUSTED_RUN) takeBackRun(gps);
    for (const rival of gps.rivals) {
        if (!keep(gps, rival)) startLine(gps, rival);
    }
    gps.rivals = [];
}

/** `fix` also carries its `timeSec`, the `maxSpeedMps` then in force, and `resumedSec`, the end of the last pause. */
export function offerFix(gps, fix) {
    if (!isAccurate(fix)) return;
    if (gps.motion && fix.timeSec <= gps.motion.last.timeSec) return;
    if (!keep(gps, fix)) challenge(gps, fix);
    else if (gps.rivals.length > 0) gps.rivals = [];
}
