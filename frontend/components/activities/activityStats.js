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
    hr: "TRIMP",
    power: "From power",
    effort: "From effort",
    sport: "From the sport",
};

export const cadenceUnit = (sport) => (sport === "cycling" ? "rpm" : "spm");

const counted = (label, term, value, unit, digits) =>
    Number.isFinite(value) && { label, term, value: formatNumber(value, digits), unit };

const timed = (label, term, seconds) => ({ label, term, value: formatDuration(seconds) });

/** Every stat, the most telling first. */
export function statsOf(figures, units) {
    const { sport, isMultisport, distanceM, movingSec, elevGainM, gradeAdjustedMps, loadSource } = figures;
    const elapsedSec = figures.elapsedSec ?? figures.durationSec;
    const speedMps = SPORTS[sport].tempo && speedOf(distanceM, movingSec);
    const moving = timed("Moving time", "movingTime", movingSec);
    const elapsed = timed(isMultisport ? "Total time" : "Elapsed time", "elapsedTime", elapsedSec);
    const [mainTime, otherTime] = isMultisport ? [elapsed, moving] : [moving, elapsed];
    const load = counted(loadSource === "hr" ? "Load" : "Estimated load", "load", figures.load);
    return [
        distanceM > 0 && { label: "Distance", term: "distance", ...distanceParts(distanceM, units, sport) },
        distanceM > 0 || isMultisport ? mainTime : { ...mainTime, label: "Time" },
        speedMps && tempoParts(sport, speedMps, units),
        elevGainM >= 1 && { label: "Elevation gain", term: "elevationGain", ...elevationParts(elevGainM, units) },
        counted("Heart rate", "heartRate", figures.avgHr, "bpm"),
        counted("Power", "power", figures.avgPowerW, "W"),
        counted("Calories", "calories", figures.kcal, "kcal"),
        { ...load, note: LOAD_NOTES[loadSource] },
        elapsedSec !== movingSec && otherTime,
        gradeAdjustedMps && {
            label: "Grade-adjusted pace",
            term: "gradeAdjustedPace",
            ...paceParts(gradeAdjustedMps, units, sport),
        },
        counted("Weighted power", "weightedPower", figures.weightedPowerW, "W"),
        counted("Max heart rate", "heartRate", figures.maxHr, "bpm"),
        counted("Cadence", "cadence", figures.avgCadence, cadenceUnit(sport)),
        counted("Decoupling", "decoupling", figures.decouplingPct, "%", 1),
        counted("Perceived effort", "effort", figures.effort, "of 10"),
    ].filter(Boolean);
}
