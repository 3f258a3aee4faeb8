import { indexAtLeast } from "../samples/columns.js";
import { speedOf } from "./numbers.js";
import { meanOf } from "./timeline.js";

const SHORTEST_SEC = 20 * 60;

function efficiency(timeline, from, to, byPower) {
    const { distanceM, movingSec } = timeline;
    const output = byPower
        ? meanOf(timeline, "powerW", from, to)
        : distanceM && speedOf(distanceM[to] - distanceM[from], movingSec[to] - movingSec[from]);
    const hr = meanOf(timeline, "hr", from, to);
    return output && hr ? output / hr : null;
}

/** By how many percent power or speed per heartbeat fell from the first half to the second, or null. */
export default function decouplingOf(timeline, byPower) {
    const { movingSec } = timeline;
    const last = movingSec.length - 1;
    if (!timeline.hr || movingSec[last] - movingSec[0] < SHORTEST_SEC) return null;
    const middle = indexAtLeast(movingSec, (movingSec[0] + movingSec[last]) / 2);
    const first = efficiency(timeline, 0, middle, byPower);
    const second = efficiency(timeline, middle, last, byPower);
    return first && second ? (100 * (first - second)) / first : null;
}
