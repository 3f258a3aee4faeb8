import { rounded } from "./numbers.js";
import { meanOf } from "./timeline.js";

const MOST_POINTS = 160;
// Over shorter stretches, speed is mostly the jitter of the positions.
const SHORTEST_BUCKET_SEC = 5;
// Indoors a watch repeats one altitude, which is no profile.
const LEAST_RELIEF_M = 1;

/** Even stretches of moving time, as sample indexes. Where distance comes in steps, as in a pool, they end on a step. */
function bucketsOf({ movingSec, distanceM }, isStepped) {
    const last = movingSec.length - 1;
    const bucketSec = Math.max(SHORTEST_BUCKET_SEC, (movingSec[last] - movingSec[0]) / MOST_POINTS);
    const buckets = [];
    for (let from = 0, to = 0; from < last; from = to) {
        const untilSec = movingSec[from] + bucketSec;
        while (to < last && movingSec[to] < untilSec) to++;
        while (isStepped && to < last && distanceM[to] === distanceM[to - 1]) to++;
        buckets.push({ from, to, middle: (from + to) >> 1 });
    }
    return buckets;
}

/**
 * The timeline thinned for charts: plain arrays of one length, with null for no reading. A column without any reading
 * is null. Time and distance count from the timeline's first sample.
 */
export default function chartSeries(timeline, { isStepped = false } = {}) {
    const { movingSec, distanceM, lat, lng } = timeline;
    const buckets = bucketsOf(timeline, isStepped && distanceM);
    const column = (source, decimals, valueOf) => {
        const values = source ? buckets.map((bucket) => rounded(valueOf(bucket), decimals)) : [];
        return values.some((value) => value !== null) ? values : null;
    };
    const means = (name, decimals) =>
        column(timeline[name], decimals, ({ from, to }) => meanOf(timeline, name, from, to));
    const position = (degrees) =>
        column(degrees, 5, ({ middle, to }) => {
            let index = middle;
            while (index < to && Number.isNaN(degrees[index])) index++;
            return degrees[index];
        });
    const altitudeM = means("altitudeM", 1) ?? [];
    return {
        movingSec: column(movingSec, 0, ({ middle }) => movingSec[middle] - movingSec[0]),
        distanceM: column(distanceM, 0, ({ middle }) => distanceM[middle] - distanceM[0]),
        lat: position(lat),
        lng: position(lng),
        speedMps: column(
            distanceM,
            3,
            ({ from, to }) => (distanceM[to] - distanceM[from]) / (movingSec[to] - movingSec[from]),
        ),
        altitudeM: Math.max(...altitudeM) - Math.min(...altitudeM) >= LEAST_RELIEF_M ? altitudeM : null,
        hr: means("hr", 0),
        powerW: means("powerW", 0),
        cadence: means("cadence", 0),
    };
}
