import { SPORTS } from "../sports.js";
import { joinPauses, pausedSecBetween } from "./pauses.js";

const STILL_MPS = 1 / 3.6;
const SHORTEST_STOP_SEC = 5;
const SHORTEST_HOLE_SEC = 30;

/** Long waits between samples in which no ground was covered. A tunnel is a hole too, but not a pause. */
function holesIn(timeSec, distanceM) {
    const count = timeSec.length;
    const longestWaitSec = Math.max(SHORTEST_HOLE_SEC, (4 * (timeSec[count - 1] - timeSec[0])) / count);
    const holes = [];
    let startSec = timeSec[0];
    for (let index = 1; index < count; index++) {
        const endSec = timeSec[index];
        if (endSec - startSec > longestWaitSec) {
            const coveredM = distanceM ? distanceM[index] - distanceM[index - 1] : 0;
            if (coveredM < STILL_MPS * (endSec - startSec)) holes.push({ startSec, endSec });
        }
        startSec = endSec;
    }
    return holes;
}

function stopsIn(timeSec, distanceM) {
    const count = timeSec.length;
    const stops = [];
    let startSec = timeSec[0];
    for (let index = 1; index <= count; index++) {
        const endSec = timeSec[index - 1];
        if (index < count && distanceM[index] - distanceM[index - 1] < STILL_MPS * (timeSec[index] - endSec)) continue;
        if (endSec - startSec >= SHORTEST_STOP_SEC) stops.push({ startSec, endSec });
        startSec = timeSec[index];
    }
    return stops;
}

/** The pauses that the source lists, and those that the samples show where the source's timer leaves room for more. */
export function findPauses({ sport, samples, pauses, totals }, distanceM) {
    const listed = joinPauses(pauses ?? []);
    if (!samples) return listed;
    const hasTimer = totals.movingSec > 0;
    const unexplainedSec = totals.elapsedSec - pausedSecBetween(listed, 0, totals.elapsedSec) - totals.movingSec;
    if (hasTimer && unexplainedSec < SHORTEST_HOLE_SEC) return listed;
    const showsStops = !hasTimer && SPORTS[sport].autoPause && samples.lat && distanceM.at(-1) > distanceM[0];
    const found = showsStops ? stopsIn(samples.timeSec, distanceM) : holesIn(samples.timeSec, distanceM);
    return joinPauses([...listed, ...found]);
}
