import { SPORTS } from "../../../../shared/sports.js";
import { elevationUnit, inUnit, paceSec, speedUnit } from "../../../../shared/units/conversions.js";
import { formatDuration, formatNumber, tempoParts } from "../../../../shared/units/format.js";
import { cadenceUnit } from "../activityStats.js";

// Pace grows without limit towards a standstill, and one such point would flatten the rest of the line.
const SLOWEST_OF_USUAL = 0.4;

function tempoMetric(sport, speeds, units) {
    const { label, term, unit } = tempoParts(sport, null, units);
    const named = { key: "speedMps", label, term, unit, color: "blue" };
    if (term === "speed") {
        return {
            ...named,
            convert: (speed) => inUnit(speed, speedUnit(units)),
            format: (shown) => formatNumber(shown, 1),
        };
    }
    const usualMps = Float64Array.from(speeds).sort()[speeds.length >> 1];
    const convert = (speed) => (speed < SLOWEST_OF_USUAL * usualMps ? null : paceSec(speed, units, sport));
    return { ...named, convert, format: formatDuration, inverted: true };
}

/** The columns of a series that can be drawn, each with how it is named, coloured and put in the athlete's units. */
export default function chartMetrics(sport, series, units) {
    const height = elevationUnit(units);
    return [
        {
            key: "altitudeM",
            label: "Elevation",
            term: "elevation",
            unit: height.label,
            color: "success",
            convert: (metres) => inUnit(metres, height),
        },
        series.speedMps && SPORTS[sport].tempo && tempoMetric(sport, series.speedMps, units),
        { key: "hr", label: "Heart rate", term: "heartRate", unit: "bpm", color: "pink" },
        { key: "powerW", label: "Power", term: "power", unit: "W", color: "amber" },
        { key: "cadence", label: "Cadence", term: "cadence", unit: cadenceUnit(sport), color: "silver" },
    ]
        .filter((metric) => metric && series[metric.key])
        .map((metric) => ({ convert: (value) => value, format: formatNumber, ...metric }));
}
