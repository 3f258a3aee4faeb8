import { clamp } from "../arithmetic.js";
import { indexAtLeast } from "../samples/columns.js";
import detectLapZones from "./detectLapZones.js";
import { rounded, speedOf, sumOf, weightedMeanOf } from "./numbers.js";
import { pausedSecBetween } from "./pauses.js";
import { statedFigures } from "./statedFigures.js";
import { distanceBetween, meanOf } from "./timeline.js";

export const LAP_ZONES = Object.freeze({
    warmup: "Warm-up",
    interval: "Interval",
    recovery: "Recovery",
    cooldown: "Cool-down",
});

// An activity is saved in one batch, which stays under 500 writes.
const MOST_LAPS = 400;

function measuredFigures(timeline, startSec, endSec, stated) {
    const from = indexAtLeast(timeline.timeSec, startSec);
    const to = indexAtLeast(timeline.timeSec, endSec);
    return statedFigures({
        distanceM: distanceBetween(timeline, startSec, endSec),
        avgHr: stated.avgHr ?? meanOf(timeline, "hr", from, to),
        avgPowerW: stated.avgPowerW ?? meanOf(timeline, "powerW", from, to),
    });
}

function lapFigures(lap, { timeline, pauses }, elapsedSec) {
    const within = (seconds) => clamp(seconds || 0, 0, elapsedSec);
    const startSec = within(lap.startSec);
    const durationSec = within(lap.durationSec);
    const stated = statedFigures(lap);
    return {
        startSec,
        durationSec,
        movingSec: durationSec - pausedSecBetween(pauses, startSec, startSec + durationSec),
        zone: lap.zone ?? null,
        stepIndex: lap.stepIndex ?? null,
        ...(timeline && measuredFigures(timeline, startSec, startSec + durationSec, stated)),
        ...stated,
    };
}

/** Several laps taken together: their sums, their speed and their time-weighted averages. */
export function combineLaps(laps) {
    const movingSec = sumOf(laps, "movingSec");
    const distanceM = sumOf(laps, "distanceM");
    return {
        durationSec: sumOf(laps, "durationSec"),
        movingSec,
        distanceM,
        speedMps: speedOf(distanceM, movingSec),
        avgHr: weightedMeanOf(laps, "avgHr", "movingSec"),
        avgPowerW: weightedMeanOf(laps, "avgPowerW", "movingSec"),
    };
}

function withinLimit(laps) {
    const size = Math.ceil(laps.length / MOST_LAPS);
    if (size <= 1) return laps;
    return Array.from({ length: Math.ceil(laps.length / size) }, (_, index) => {
        const group = laps.slice(index * size, (index + 1) * size);
        const zone = group.every((lap) => lap.zone === group[0].zone) ? group[0].zone : null;
        return { ...group[0], ...combineLaps(group), zone };
    });
}

function zonesOf(laps, { source, sport, segments }) {
    // Some watches call every lap of an ordinary run an interval.
    const isBlanket = source !== "gps" && laps.every((lap) => lap.zone === "interval");
    if (!isBlanket && laps.some((lap) => lap.zone)) return laps.map((lap) => lap.zone);
    return segments?.length > 0 ? laps.map(() => null) : detectLapZones(laps, sport);
}

/** The draft's laps as they are stored, with the figures and zones that the source left out. */
export function analyseLaps(draft, timed) {
    const given = draft.laps ?? [];
    // In a pool, a lap without a distance among laps that have one is a rest, whatever the samples smear into it.
    const hasRests = draft.sport === "swimming" && given.some((lap) => lap.distanceM > 0);
    function figuresOf(lap) {
        const figures = lapFigures(lap, timed, draft.totals.elapsedSec);
        return hasRests && !lap.distanceM ? { ...figures, distanceM: null, movingSec: figures.durationSec } : figures;
    }
    const laps = withinLimit(given.map(figuresOf));
    const zones = zonesOf(laps, draft);
    return laps.map((lap, index) => ({
        index,
        startSec: rounded(lap.startSec, 3),
        durationSec: rounded(lap.durationSec, 3),
        movingSec: rounded(lap.movingSec, 3),
        distanceM: rounded(lap.distanceM, 1),
        avgHr: rounded(lap.avgHr),
        avgPowerW: rounded(lap.avgPowerW),
        zone: zones[index],
        stepIndex: lap.stepIndex,
    }));
}
