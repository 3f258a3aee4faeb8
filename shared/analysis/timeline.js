// A timeline is an activity's samples made ready for analysis. Its distance has no gaps, and it has two more columns:
// `movingSec`, the timer at each sample, and `weightSec`, the moving time that each sample's readings stand for.
import { indexAtLeast, sliceSamples, valueAt } from "../samples/columns.js";
import { findPauses } from "./findPauses.js";
import runningDistance from "./runningDistance.js";

function timerAt(timeSec, pauses) {
    if (pauses.length === 0) return timeSec;
    const movingSec = new Float64Array(timeSec.length);
    let pausedSec = 0;
    let index = 0;
    for (const { startSec, endSec } of [...pauses, { startSec: Infinity, endSec: Infinity }]) {
        const pausedFrom = indexAtLeast(timeSec, startSec);
        for (; index < pausedFrom; index++) movingSec[index] = timeSec[index] - pausedSec;
        index = indexAtLeast(timeSec, endSec);
        movingSec.fill(startSec - pausedSec, pausedFrom, index);
        pausedSec += endSec - startSec;
    }
    return movingSec;
}

/** A reading stands until the next sample; the last one stands as long as the one before it. */
function weightsOf(movingSec) {
    const last = movingSec.length - 1;
    const weightSec = new Float64Array(last + 1);
    for (let index = 0; index < last; index++) weightSec[index] = movingSec[index + 1] - movingSec[index];
    weightSec[last] = last > 0 ? weightSec[last - 1] : 1;
    return weightSec;
}

/** The draft's pauses, and its timeline (null without samples). */
export function timelineOf(draft) {
    const { samples } = draft;
    const distanceM = samples ? runningDistance(samples, draft.pauses ?? []) : null;
    const pauses = findPauses(draft, distanceM);
    if (!samples) return { pauses, timeline: null };
    const movingSec = timerAt(samples.timeSec, pauses);
    const timeline = { ...samples, distanceM, movingSec, weightSec: weightsOf(movingSec) };
    if (!(distanceM?.at(-1) > 0)) delete timeline.distanceM;
    return { pauses, timeline };
}

/**
 * One leg of a timeline without the sensors that it lacks, or null when it has no samples. Devices write zeros for a
 * sensor that is not there, and a reading on the leg's very edge is its neighbour's.
 */
export function legTimeline(whole, { startSec, durationSec }) {
    const leg = whole && sliceSamples(whole, startSec, startSec + durationSec);
    if (!(leg?.timeSec.length > 0)) return null;
    const hasNeighbours = leg.timeSec.length < whole.timeSec.length;
    for (const name of ["hr", "powerW", "cadence"]) {
        const inner = hasNeighbours ? leg[name]?.subarray(1, -1) : leg[name];
        if (!inner?.some((value) => value > 0)) delete leg[name];
    }
    return leg;
}

// Coasting at 0 W is part of a ride's power; a heart rate or a cadence of 0 is not part of their averages.
const LOWEST_READING = { hr: 1, cadence: 1, powerW: 0, altitudeM: -Infinity };

/** The time-weighted mean of a column's readings from one index up to another, or null when there are none. */
export function meanOf(timeline, name, from = 0, to = timeline.timeSec.length) {
    const column = timeline[name];
    if (!column) return null;
    const { weightSec } = timeline;
    const lowest = LOWEST_READING[name];
    let sum = 0;
    let seconds = 0;
    for (let index = from; index < to; index++) {
        const value = column[index];
        if (value >= lowest) {
            const weight = weightSec[index];
            sum += value * weight;
            seconds += weight;
        }
    }
    return seconds > 0 ? sum / seconds : null;
}

/** Metres covered from one time to another, or null without distances. Ground covered before the first sample counts. */
export function distanceBetween({ timeSec, distanceM }, fromSec, toSec) {
    if (!distanceM) return null;
    return valueAt(distanceM, timeSec, toSec) - (fromSec > 0 ? valueAt(distanceM, timeSec, fromSec) : 0);
}
