// Calories, load and VO₂ max can be worked back to a weight, an age, a sex, heart-rate limits and an FTP. So they are
// not on the activity, which others read, but in the `body` of its own/analysis.
import { loadOf, mainLoadSource } from "../analysis/load.js";
import { rounded, sumOf } from "../analysis/numbers.js";
import { HIGHEST } from "../analysis/statedFigures.js";

const GUESSED_SOURCES = ["effort", "sport"];
// A little over a half, since the stored load was rounded from a time that had not been.
const ROUNDING = 0.55;

/** The `body` that stores the figures of an analysis. */
export const bodyOf = ({ kcal, legs }, { sex }) => ({
    sex,
    kcal: rounded(Math.min(kcal, HIGHEST.kcal)),
    legs: legs.map((leg) => ({
        kcal: rounded(leg.kcal),
        load: rounded(leg.load),
        loadSource: leg.loadSource,
        vo2max: rounded(leg.vo2max, 1),
    })),
});

/** A load that no sensor measured follows the effort, which the athlete can therefore change without the samples. */
function atEffort(leg, { effort, assisted }, { sex }) {
    if (!GUESSED_SOURCES.includes(leg.loadSource)) return leg;
    const { sport, movingSec } = leg;
    const guessed = { sport, movingSec, effort, assisted: assisted && sport === "cycling" };
    const { load, loadSource } = loadOf(guessed, [], { sex });
    return { ...leg, loadSource, load: Math.abs(load - leg.load) < ROUNDING ? leg.load : Math.round(load) };
}

/** An activity as its owner sees it, given its own/analysis. Never store the result where others can read it. */
export function withBodyFigures(activity, own) {
    const body = own?.body;
    if (!body) return activity;
    const legs = activity.legs.map((leg, order) => atEffort({ ...leg, ...body.legs[order] }, activity, body));
    return { ...activity, legs, kcal: body.kcal, load: sumOf(legs, "load"), loadSource: mainLoadSource(legs) };
}
