import { metresBetween } from "../geo/distance.js";

// Faster than any sport: the receiver was still at its last trip's end, or lost its place for a moment.
const LEAP_MPS = 150;

/** Ground covered between positions, but not across a pause or a leap. NaN where there is no position. */
function distanceAlong({ timeSec, lat, lng }, pauses) {
    const count = timeSec.length;
    const distanceM = new Float64Array(count).fill(NaN);
    let total = 0;
    let last = -1;
    let nextPause = 0;
    for (let index = 0; index < count; index++) {
        if (!(lat[index] + lng[index] > -Infinity)) continue;
        if (last >= 0) {
            while (nextPause < pauses.length && pauses[nextPause].endSec <= timeSec[last]) nextPause++;
            const isPaused = nextPause < pauses.length && pauses[nextPause].startSec < timeSec[index];
            const stepM = isPaused ? 0 : metresBetween(lat[last], lng[last], lat[index], lng[index]);
            if (stepM <= LEAP_MPS * Math.max(1, timeSec[index] - timeSec[last])) total += stepM;
        }
        distanceM[index] = total;
        last = index;
    }
    return distanceM;
}

/** A distance at every sample that never falls, or null when the samples tell none. Gaps are bridged evenly in time. */
export default function runningDistance(samples, pauses) {
    if (!samples.distanceM && !samples.lat) return null;
    const { timeSec } = samples;
    const distanceM = samples.distanceM ? samples.distanceM.slice() : distanceAlong(samples, pauses);
    const count = distanceM.length;
    let last = -1;
    let lastM = 0;
    for (let index = 0; index < count; index++) {
        let metres = distanceM[index];
        if (!(metres >= lastM)) {
            if (!(metres >= 0)) continue;
            metres = distanceM[index] = lastM;
        }
        for (let gap = last + 1; gap < index; gap++) {
            const share = last < 0 ? 1 : (timeSec[gap] - timeSec[last]) / (timeSec[index] - timeSec[last]);
            distanceM[gap] = lastM + share * (metres - lastM);
        }
        last = index;
        lastM = metres;
    }
    return distanceM.fill(lastM, last + 1);
}
