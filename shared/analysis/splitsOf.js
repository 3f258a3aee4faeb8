import { indexAtLeast, valueAt } from "../samples/columns.js";
import { rounded } from "./numbers.js";
import { meanOf } from "./timeline.js";

// A shorter rest than this share of a split joins the split before it.
const SMALLEST_REST = 0.01;
// Totals further than this share of a split from the samples' own were measured some other way.
const LARGEST_CORRECTION = 0.1;

/** Where the last split ends: at the stated totals where they are close, so that the splits add up to them. */
function finishOf({ distanceM, movingSec }, lengthM, totals) {
    const sampled = { metres: distanceM.at(-1) - distanceM[0], seconds: movingSec.at(-1) - movingSec[0] };
    const splitSec = (sampled.seconds * lengthM) / sampled.metres;
    const isClose =
        Math.abs(totals?.distanceM - sampled.metres) < LARGEST_CORRECTION * lengthM &&
        Math.abs(totals?.movingSec - sampled.seconds) < LARGEST_CORRECTION * splitSec;
    if (!isClose) return sampled;
    const lastMarkM = distanceM[0] + Math.floor(totals.distanceM / lengthM - SMALLEST_REST) * lengthM;
    const leavesTime = totals.movingSec > valueAt(movingSec, distanceM, lastMarkM) - movingSec[0];
    return lastMarkM < distanceM.at(-1) && leavesTime
        ? { metres: totals.distanceM, seconds: totals.movingSec }
        : sampled;
}

const altitudeNear = (timeline, index) =>
    meanOf(timeline, "altitudeM", Math.max(0, index - 2), Math.min(timeline.timeSec.length, index + 3)) ?? NaN;

/** A row for every `lengthM` and one for the rest: `{ distanceM, movingSec, elevChangeM, avgHr }`. */
export default function splitsOf(timeline, lengthM, totals) {
    const { distanceM, movingSec } = timeline;
    const finish = finishOf(timeline, lengthM, totals);
    const count = Math.max(1, Math.ceil(finish.metres / lengthM - SMALLEST_REST));
    const marks = Array.from({ length: count }, (_, index) => {
        const markM = distanceM[0] + index * lengthM;
        return {
            metres: index * lengthM,
            seconds: valueAt(movingSec, distanceM, markM) - movingSec[0],
            index: indexAtLeast(distanceM, markM),
        };
    });
    return marks.map((from, order) => {
        const to = marks[order + 1] ?? { ...finish, index: distanceM.length - 1 };
        return {
            distanceM: rounded(to.metres - from.metres, 2),
            movingSec: Math.round(to.seconds) - Math.round(from.seconds),
            elevChangeM: rounded(altitudeNear(timeline, to.index) - altitudeNear(timeline, from.index), 1),
            avgHr: rounded(meanOf(timeline, "hr", from.index, to.index)),
        };
    });
}
