// Adds up the fixes that the filter kept: distance, and the spans spent standing still.
import { metresBetween } from "../geo/distance.js";

const STOP_BELOW_MPS = 1 / 3.6;
const GO_ABOVE_MPS = 2 / 3.6;
const STOP_AFTER_SEC = 5;
const LEAST_STRAY_M = 20;

/** After this long without a fix the signal counts as lost. */
export const SIGNAL_GAP_SEC = 10;

export const metresApart = (from, to) => metresBetween(from.lat, from.lng, to.lat, to.lng);

function addPoint({ track, motion }, fix) {
    track.timeSec.push(fix.timeSec);
    track.lat.push(motion.anchor.lat);
    track.lng.push(motion.anchor.lng);
    track.altitudeM.push(fix.altitudeM);
    track.distanceM.push(motion.distanceM);
}

function endStop({ motion, stops }, endSec) {
    if (motion.stopped && endSec > motion.stillSinceSec) stops.push({ startSec: motion.stillSinceSec, endSec });
    motion.stillSinceSec = null;
    motion.stopped = false;
}

/** Carries on from a new place without counting the way there. */
export function startLine(gps, fix) {
    gps.motion = { distanceM: 0, stillSinceSec: null, stopped: false, ...gps.motion, last: fix, anchor: fix };
    gps.lineStarts.push(gps.track.timeSec.length);
    addPoint(gps, fix);
}

/** The anchor is the last place reached by moving. It stays put while the athlete stands, so jitter adds nothing. */
export function moveTo(gps, fix, stepM) {
    const { motion } = gps;
    const { last, anchor } = motion;
    const stepSec = fix.timeSec - last.timeSec;
    // A fix's own speed is the better measure, but says nothing about a gap before it.
    const speedMps = fix.speedMps === null || stepSec > SIGNAL_GAP_SEC ? stepM / stepSec : fix.speedMps;
    const fromAnchorM = anchor === last ? stepM : metresApart(anchor, fix);
    const mayBeJitter = fix.speedMps === null && fromAnchorM <= fix.accuracyM;
    const moving = motion.stopped ? speedMps > GO_ABOVE_MPS && !mayBeJitter : speedMps >= STOP_BELOW_MPS;
    // Android reports an unknown speed as 0, so a position beyond any jitter overrules it.
    const strayed = fromAnchorM > Math.max(LEAST_STRAY_M, 3 * fix.accuracyM);

    if (moving) {
        endStop(gps, last.timeSec);
    } else if (strayed && fromAnchorM / (fix.timeSec - anchor.timeSec) > GO_ABOVE_MPS) {
        endStop(gps, anchor.timeSec);
    } else {
        motion.stillSinceSec ??= last.timeSec;
        motion.stopped = fix.timeSec - motion.stillSinceSec >= STOP_AFTER_SEC;
    }
    if (moving || strayed) {
        motion.distanceM += fromAnchorM;
        motion.anchor = fix;
    }
    motion.last = fix;
    addPoint(gps, fix);
}
