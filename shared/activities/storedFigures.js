// What an analysis leaves in the database. Whoever may see an activity can read its figures, segments and laps,
// so the athlete's limits, and all that is computed from them, go into the owner's own document.
import { rounded } from "../analysis/numbers.js";
import { HIGHEST, statedFigures } from "../analysis/statedFigures.js";
import { SPORTS } from "../sports.js";
import { dayAtOffset } from "../time/days.js";
import { bodyOf } from "./bodyFigures.js";

const roundedValues = (entries) => Object.fromEntries(entries.map(([key, value]) => [key, rounded(value, 1)]));
const capped = (figures, field) => figures[field] && Math.min(figures[field], HIGHEST[field]);

const basicFigures = (figures) => ({
    movingSec: rounded(figures.movingSec),
    distanceM: rounded(capped(figures, "distanceM"), 2),
    elevGainM: rounded(capped(figures, "elevGainM"), 1),
    avgHr: rounded(figures.avgHr),
    avgPowerW: rounded(figures.avgPowerW),
});

function storedLeg(leg) {
    const isRecordDistance = ([metres]) => SPORTS[leg.sport].recordDistancesM.includes(Number(metres));
    return {
        sport: leg.sport,
        ...basicFigures(leg),
        maxHr: leg.maxHr,
        avgCadence: rounded(leg.avgCadence),
        weightedPowerW: rounded(leg.weightedPowerW),
        gradeAdjustedMps: rounded(leg.gradeAdjustedMps, 3),
        decouplingPct: rounded(leg.decouplingPct, 1),
        isKcalStated: leg.isKcalStated,
        best: {
            fastestSec: roundedValues(Object.entries(leg.best.fastestSec).filter(isRecordDistance)),
            powerW: roundedValues(Object.entries(leg.best.powerW)),
        },
    };
}

/** Whole seconds that still add up to the total: each segment lasts until the next one starts. */
function storedSegments({ segments }, { legs }, elapsedSec) {
    const starts = segments.map(({ startSec }, order) => (order === 0 ? 0 : Math.min(rounded(startSec), elapsedSec)));
    return segments.map(({ kind, sport }, order) => {
        const durationSec = (starts[order + 1] ?? elapsedSec) - starts[order];
        const figures = basicFigures(legs[order]);
        const movingSec = Math.min(figures.movingSec, durationSec);
        return { order, kind, sport, startSec: starts[order], durationSec, ...figures, movingSec };
    });
}

function ownAnalysis({ totals, segments }, { limits, pauses, kcal, legs }) {
    return {
        limits,
        body: bodyOf({ kcal, legs }, limits),
        pauses,
        totals: { elapsedSec: totals.elapsedSec, ...statedFigures(totals) },
        segments: segments.map(({ kind, sport, startSec, durationSec, totals: stated }) => ({
            kind,
            sport,
            startSec,
            durationSec,
            totals: statedFigures(stated),
        })),
        legs: legs.map(({ zoneSec }) => ({ zoneSec })),
    };
}

/** `figures` go on the activity, `segments` below it, and `own` into the document that only its owner reads. */
export default function storedFigures(draft, analysis) {
    const { sport, startAt, utcOffsetMin } = draft;
    const elapsedSec = Math.max(1, rounded(analysis.elapsedSec));
    const segments = storedSegments(draft, analysis, elapsedSec);
    const legs = analysis.legs.map((leg, order) => ({
        ...storedLeg(leg),
        durationSec: segments[order]?.durationSec ?? elapsedSec,
    }));
    const figures = {
        sport,
        sports: [...new Set([sport, ...legs.map((leg) => leg.sport)])],
        indoor: Boolean(draft.indoor),
        assisted: Boolean(draft.assisted),
        isMultisport: segments.length > 0,
        startAt: Math.round(startAt),
        utcOffsetMin,
        day: dayAtOffset(startAt, utcOffsetMin),
        elapsedSec,
        ...basicFigures(analysis),
        details: draft.details ?? null,
        legs,
    };
    return { figures, segments, own: ownAnalysis(draft, analysis) };
}
