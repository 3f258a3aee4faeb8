import { clamp } from "../../arithmetic.js";
import { indexAtLeast, mapColumns } from "../../samples/columns.js";
import { TRIATHLON_SEGMENTS } from "../../sports.js";
import { legEnd } from "./groupLegs.js";

// Watches lose or gain a few seconds at each change of sport. A longer gap was a real wait, and stays as a pause.
const LONGEST_LOST_SEC = 20;

/** Lays the legs end to end in whole seconds. Each gains `startSec`, `endSec` and the `waitSec` at its end. */
export function tileLegs(legs) {
    let total = 0;
    return legs.map((leg, index) => {
        const gapSec = (legs[index + 1]?.start ?? 0) - legEnd(leg);
        const waitSec = gapSec > LONGEST_LOST_SEC ? Math.round(gapSec) : 0;
        const startSec = Math.round(total);
        total += leg.durationSec + waitSec;
        return { ...leg, startSec, endSec: Math.round(total), waitSec };
    });
}

/** Where a time of the file falls among the tiled legs. */
export function tiledSecond(tiles, time) {
    const tile = tiles.filter(({ start }) => start <= time).at(-1) ?? tiles[0];
    return clamp(tile.startSec + time - tile.start, 0, tile.endSec);
}

/** Moves each leg's readings with it, so that no second of a bike leg ends up in the run. */
export function tiledReadings(tiles, readings) {
    const { timeSec } = readings;
    let count = 0;
    const spans = tiles.map(({ start, startSec, endSec }, index) => {
        const end = start + endSec - startSec;
        const from = indexAtLeast(timeSec, start);
        const to = indexAtLeast(timeSec, index + 1 < tiles.length ? Math.min(end, tiles[index + 1].start) : end + 1);
        count += to - from;
        return { from, to, at: count - (to - from), shiftSec: tiles[0].start + startSec - start };
    });
    const tiled = mapColumns(readings, (column) => {
        const joined = new Float64Array(count);
        for (const { from, to, at } of spans) joined.set(column.subarray(from, to), at);
        return joined;
    });
    for (const { from, to, at, shiftSec } of spans) {
        for (let index = at; index < at + to - from; index++) tiled.timeSec[index] += shiftSec;
    }
    return tiled;
}

function triathlonKinds(sports) {
    let next = 0;
    const kinds = sports.map((sport) => {
        if (sport !== "transition" && TRIATHLON_SEGMENTS[next]?.sport === "transition") next += 1;
        const segment = TRIATHLON_SEGMENTS[next++];
        return segment?.sport === sport ? segment.kind : null;
    });
    return next === TRIATHLON_SEGMENTS.length && kinds.every(Boolean) ? kinds : null;
}

/** Swim, bike and run, with or without transitions, are a triathlon; any other order is a multisport activity. */
export function multisportOf(tiles) {
    const kinds = triathlonKinds(tiles.map((tile) => tile.sport));
    return {
        sport: kinds ? "triathlon" : "multisport",
        segments: tiles.map(({ sport, startSec, endSec, totals }, index) => ({
            kind: kinds?.[index] ?? (sport === "transition" ? "transition" : "leg"),
            sport,
            startSec,
            durationSec: endSec - startSec,
            totals,
        })),
    };
}
