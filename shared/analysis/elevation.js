import { clamp } from "../arithmetic.js";
import { meanOf } from "./timeline.js";

const SMOOTHING_SEC = 10;
// Rises and dips smaller than this are noise.
const SMALLEST_CLIMB_M = 2.5;
// Height gained during a longer pause, as on a lift, is not the athlete's own.
const LONGEST_PAUSE_SEC = 60;
const GRADE_STRETCH_M = 50;
const STEEPEST_GRADE = 0.45;
const FLAT_COST = 3.6;

/** Smoothed altitude, as `[{ altitudeM, distanceM, pausedSec }]`: the two ends, and between them ten-second means. */
export function elevationProfile(timeline) {
    const { timeSec, movingSec, distanceM } = timeline;
    if (!timeline.altitudeM) return [];
    const last = timeSec.length - 1;
    const profile = [];
    for (let from = 0, to = 1; from <= last;) {
        const altitudeM = meanOf(timeline, "altitudeM", from, to);
        if (altitudeM !== null) {
            profile.push({
                altitudeM,
                distanceM: distanceM ? (distanceM[from] + distanceM[to - 1]) / 2 : 0,
                pausedSec: timeSec[from] - movingSec[from],
            });
        }
        from = to;
        const untilSec = timeSec[from] + SMOOTHING_SEC;
        do to++;
        while (to < last && timeSec[to] < untilSec);
    }
    return profile;
}

export function elevationGain(profile) {
    if (profile.length === 0) return null;
    let gainM = 0;
    let isClimbing = false;
    let [{ altitudeM: turnM, pausedSec }] = profile;
    for (const point of profile) {
        if (point.pausedSec - pausedSec > LONGEST_PAUSE_SEC) turnM = point.altitudeM;
        pausedSec = point.pausedSec;
        const riseM = point.altitudeM - turnM;
        if (riseM >= SMALLEST_CLIMB_M) isClimbing = true;
        else if (riseM <= -SMALLEST_CLIMB_M) isClimbing = false;
        if (isClimbing !== riseM > 0) continue;
        if (isClimbing) gainM += riseM;
        turnM = point.altitudeM;
    }
    return gainM;
}

/** The energy that running takes on a grade, against the flat (Minetti). */
function gradeCost(grade) {
    const i = clamp(grade, -STEEPEST_GRADE, STEEPEST_GRADE);
    return (((((155.4 * i - 30.4) * i - 43.3) * i + 46.3) * i + 19.5) * i + FLAT_COST) / FLAT_COST;
}

/** How many flat metres one metre of this course is worth, or null when it is too short to tell. */
export function courseCost(profile) {
    let [from] = profile;
    let flatM = 0;
    for (const point of profile) {
        const stretchM = point.distanceM - from.distanceM;
        if (stretchM < GRADE_STRETCH_M) continue;
        flatM += stretchM * gradeCost((point.altitudeM - from.altitudeM) / stretchM);
        from = point;
    }
    return flatM > 0 ? flatM / (from.distanceM - profile[0].distanceM) : null;
}
