// Stat props for an activity or one of its legs. A figure that was not measured gives no stat.
import { speedOf } from "../../../shared/analysis/numbers.js";
import { SPORTS } from "../../../shared/sports.js";
import {
    distanceParts,
    elevationParts,
    formatDuration,
    formatNumber,
    paceParts,
    tempoParts,
} from "../../../shared/units/format.js";

const LOAD_NOTES = {
    power: "From power",
    effort: "From effort",
    sport: "From the sport",
};

export const cadenceUnit = (sport) => (sport === "cycling" ? "rpm" : "spm");

const counted = (label, term, value, unit, digits) =>
    Number.isFinite(value) && { label, term, value: formatNumber(value, digits), unit };

const timed = (label, term, seconds) => ({ label, term, value: formatDuration(seconds) });

/** The totals and averages, the most telling first. */
export function statsOf(figures, units) {
    const { sport, isMultisport, distanceM, movingSec, elevGainM, loadSource } = figures;
    const elapsedSec = figures.elapsedSec ?? figures.durationSec;
    const speedMps = SPORTS[sport].tempo && speedOf(distanceM, movingSec);
    const moving = timed("Moving time", "movingTime", movingSec);
    const elapsed = timed(isMultisport ? "Total time" : "Elapsed time", "elapsedTime", elapsedSec);
    const [mainTime, otherTime] = isMultisport ? [elapsed, moving] : [moving, elapsed];
    const load =
        loadSource === "hr"
            ? counted("Load", "load", figures.load, "TRIMP")
            : counted("Est. load", "load", figures.load);
    return [
        distanceM > 0 && { label: "Distance", term: "distance", ...distanceParts(distanceM, units, sport) },
        distanceM > 0 || isMultisport ? mainTime : { ...mainTime, label: "Time" },
        speedMps && tempoParts(sport, speedMps, units),
        elevGainM >= 1 && { label: "Elevation gain", term: "elevationGain", ...elevationParts(elevGainM, units) },
        counted("Heart rate", "heartRate", figures.avgHr, "bpm"),
        counted("Power", "power", figures.avgPowerW, "W"),
        counted("Calories", "calories", figures.kcal, "kcal"),
        load && { ...load, note: LOAD_NOTES[loadSource] },
        elapsedSec !== movingSec && otherTime,
        counted("Perceived effort", "effort", figures.effort, "of 10"),
    ].filter(Boolean);
}

/** What only a closer look at a leg gives. */
export function deeperStatsOf(leg, units) {
    const { sport, gradeAdjustedMps } = leg;
    return [
        gradeAdjustedMps && {
            label: "Grade-adjusted pace",
            term: "gradeAdjustedPace",
            ...paceParts(gradeAdjustedMps, units, sport),
        },
        counted("Weighted power", "weightedPower", leg.weightedPowerW, "W"),
        counted("Max heart rate", "heartRate", leg.maxHr, "bpm"),
        counted("Cadence", "cadence", leg.avgCadence, cadenceUnit(sport)),
        counted("Decoupling", "decoupling", leg.decouplingPct, "%", 1),
        counted("Estimated VO₂ max", "vo2max", leg.vo2max, "ml/kg/min"),
    ].filter(Boolean);
}
