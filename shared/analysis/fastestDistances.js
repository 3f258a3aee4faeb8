import { indexAtLeast } from "../samples/columns.js";
import { SPORTS } from "../sports.js";

// Found in every sport, beside the sport's own record distances.
const COMMON_DISTANCES_M = [1000, 5000, 10000];
const ROUNDING_M = 0.001;
// People type a half marathon as 13.1 miles, and courses run a little long.
const WHOLE_EFFORT = { shortest: 0.997, longest: 1.05 };

/** The least wall-clock time from any sample to the point `metres` further on, or Infinity. */
function fastestOver(metres, { timeSec, distanceM }) {
    const reachM = metres - ROUNDING_M;
    const starts = indexAtLeast(distanceM, distanceM.at(-1) - reachM);
    let fastestSec = Infinity;
    let end = indexAtLeast(distanceM, distanceM[0] + reachM);
    for (let start = 0; start < starts; start++) {
        const fromM = distanceM[start];
        // A pool watch repeats one distance for a whole length, which must not count as a length swum in no time.
        if (start > 0 && fromM === distanceM[start - 1]) continue;
        const goalM = fromM + reachM;
        while (distanceM[end] < goalM) end++;
        const endM = distanceM[end];
        const endSec = timeSec[end];
        const goalSec = endSec - ((endM - goalM) / (endM - distanceM[end - 1])) * (endSec - timeSec[end - 1]);
        // A later start never finishes earlier, so only those after this time can be faster.
        const tooEarlySec = goalSec - fastestSec;
        if (timeSec[start] > tooEarlySec) fastestSec = goalSec - timeSec[start];
        else while (timeSec[start + 1] <= tooEarlySec) start++;
    }
    return fastestSec;
}

function asWholeEffort(metres, { distanceM, durationSec }) {
    const ratio = distanceM / metres;
    return ratio >= WHOLE_EFFORT.shortest && ratio <= WHOLE_EFFORT.longest ? durationSec / ratio : Infinity;
}

/** The fastest time over each standard distance, as `{ [metres]: seconds }`. Without samples a leg is one effort. */
export default function fastestDistances(leg, timeline) {
    const { recordDistancesM, maxSpeedMps } = SPORTS[leg.sport];
    const isSampled = timeline?.distanceM?.at(-1) > timeline?.distanceM?.[0];
    const timeOver = (metres) => (isSampled ? fastestOver(metres, timeline) : asWholeEffort(metres, leg));
    const efforts = [...new Set([...recordDistancesM, ...COMMON_DISTANCES_M])]
        .map((metres) => [metres, timeOver(metres)])
        .filter(([metres, seconds]) => seconds < Infinity && metres / seconds <= maxSpeedMps);
    return Object.fromEntries(efforts);
}
