import analyseLeg from "../analysis/analyseLeg.js";
import { analyseLaps } from "../analysis/laps.js";
import { mainLoadSource } from "../analysis/load.js";
import { sumOf, weightedMeanOf } from "../analysis/numbers.js";
import { LONGEST_ACTIVITY_SEC, statedFigures } from "../analysis/statedFigures.js";
import stretchesOf from "../analysis/stretchesOf.js";
import { timelineOf } from "../analysis/timeline.js";
import limitsOf from "./limitsOf.js";

function totalsOf(legs, totals) {
    if (legs.length === 1) return legs[0];
    return {
        movingSec: sumOf(legs, "movingSec"),
        distanceM: sumOf(legs, "distanceM"),
        elevGainM: sumOf(legs, "elevGainM"),
        avgHr: weightedMeanOf(legs, "avgHr", "movingSec"),
        // Watts on a bike and watts on foot do not average.
        avgPowerW: null,
        kcal: sumOf(legs, "kcal"),
        ...statedFigures(totals),
    };
}

/**
 * Every figure of a draft, unrounded: its totals, and its `legs`, `laps`, `pauses` and the `limits` used.
 * A draft may bring an `effort`, and the `limits` that it was first analysed with, which then stand in for the athlete.
 */
export default function analyseDraft(draft, athlete) {
    const { elapsedSec } = draft.totals;
    if (!(elapsedSec > 0)) throw new RangeError("This activity has no duration.");
    if (elapsedSec > LONGEST_ACTIVITY_SEC) throw new RangeError("An activity can last at most 100 hours.");

    const limits = draft.limits ?? limitsOf(athlete, draft.startAt);
    const timed = timelineOf(draft);
    const { assisted = false, effort = null } = draft;
    const legs = stretchesOf(draft).map((stretch) =>
        analyseLeg({ ...stretch, assisted: assisted && stretch.sport === "cycling", effort }, timed, limits),
    );
    const { movingSec, distanceM, elevGainM, avgHr, avgPowerW, kcal } = totalsOf(legs, draft.totals);
    return {
        elapsedSec,
        movingSec: Math.min(movingSec, elapsedSec),
        distanceM,
        elevGainM,
        avgHr,
        avgPowerW,
        kcal,
        load: sumOf(legs, "load"),
        loadSource: mainLoadSource(legs),
        legs,
        laps: analyseLaps(draft, timed),
        pauses: timed.pauses,
        limits,
    };
}
