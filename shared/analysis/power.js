const POWER_DURATIONS_SEC = [1, 5, 10, 15, 30, 60, 120, 180, 300, 600, 1200, 1800, 3600, 7200, 14400];
export const HEADLINE_POWER_SEC = [5, 60, 300, 1200];

const HIGHEST_POWER_W = 3000;
const ROLLING_SEC = 30;

/**
 * How long a reading may stand in for the seconds after it. At one reading a second it never does (beyond the jitter
 * of a phone's clock), but a device that records every few seconds must not seem to coast in between.
 */
function longestHoldSec(timeSec, powerW) {
    const waits = [];
    for (let index = 0, last = -1; index < timeSec.length && waits.length < 100; index++) {
        if (!(powerW[index] >= 0)) continue;
        if (last >= 0) waits.push(timeSec[index] - timeSec[last]);
        last = index;
    }
    const usualSec = Float64Array.from(waits).sort()[waits.length >> 1];
    return usualSec > 1.5 ? Math.min(3 * usualSec, 30) : 1.5;
}

/**
 * Running totals of joules, a slot a second. `byClock` has every second, with 0 W where nothing was read;
 * `measured` leaves those seconds out.
 */
export function workDone({ timeSec, powerW }) {
    const count = timeSec.length;
    const firstSec = timeSec[0] | 0;
    const byClock = new Int32Array((timeSec[count - 1] | 0) - firstSec + 2);
    const measured = new Int32Array(byClock.length);
    const holdSec = longestHoldSec(timeSec, powerW);
    let slots = 0;
    let measuredSlots = 0;
    let joules = 0;
    let lastW = 0;
    let lastSec = -Infinity;
    let peakW = 0;
    for (let index = 0; index < count; index++) {
        const watts = powerW[index];
        if (!(watts >= 0 && watts <= HIGHEST_POWER_W)) continue;
        const atSec = timeSec[index];
        const slot = (atSec | 0) - firstSec;
        while (slots < slot) {
            if (atSec - lastSec <= holdSec) measured[++measuredSlots] = joules += lastW;
            byClock[++slots] = joules;
        }
        lastW = (watts + 0.5) | 0;
        lastSec = atSec;
        if (lastW > peakW) peakW = lastW;
        if (slots === slot) byClock[++slots] = measured[++measuredSlots] = joules += lastW;
    }
    return { byClock: byClock.fill(joules, slots), measured: measured.subarray(0, measuredSlots + 1), peakW };
}

function mostWorkIn(seconds, { byClock, peakW }) {
    const starts = byClock.length - seconds;
    let most = 0;
    for (let start = 0; start < starts; start++) {
        const shortfall = most - byClock[start + seconds] + byClock[start];
        if (shortfall < 0) most -= shortfall;
        // Moving a window on by a second adds at most the peak, so the next ones cannot make up a large shortfall.
        else if (shortfall > peakW) start += (shortfall / peakW) | 0;
    }
    return most;
}

/** The best mean power for each standard duration that fits, as `{ [seconds]: watts }`. */
export function powerCurve(work) {
    const fitting = POWER_DURATIONS_SEC.filter((seconds) => seconds < work.byClock.length && work.peakW > 0);
    return Object.fromEntries(fitting.map((seconds) => [seconds, mostWorkIn(seconds, work) / seconds]));
}

/** The fourth root of the mean fourth power of the 30-second rolling mean, or null under 30 seconds. */
export function weightedPower({ measured }) {
    const windows = measured.length - ROLLING_SEC;
    if (windows < 1) return null;
    let sum = 0;
    for (let start = 0, end = ROLLING_SEC; start < windows; start++, end++) {
        const joules = measured[end] - measured[start];
        const squared = joules * joules;
        sum += squared * squared;
    }
    return (sum / windows) ** 0.25 / ROLLING_SEC;
}
