// A pause is `{ startSec, endSec }`.
import { sum } from "../arithmetic.js";

/** In order, without overlaps and without empty ones. */
export function joinPauses(pauses) {
    const result = [];
    for (const { startSec, endSec } of [...pauses].sort((a, b) => a.startSec - b.startSec)) {
        const last = result.at(-1);
        if (last && startSec <= last.endSec) last.endSec = Math.max(last.endSec, endSec);
        else if (endSec > startSec) result.push({ startSec, endSec });
    }
    return result;
}

export const pausedSecBetween = (pauses, fromSec, toSec) =>
    sum(pauses, (pause) => Math.max(0, Math.min(pause.endSec, toSec) - Math.max(pause.startSec, fromSec)));
