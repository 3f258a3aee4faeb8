// `…Parts` give { value, unit } for a big figure with a small unit; `format…` give the two as one text.
import { SPORTS } from "../sports.js";
import {
    clockParts,
    CM_PER_INCH,
    distanceUnit,
    elevationUnit,
    inUnit,
    paceSec,
    paceUnit,
    roundTo,
    speedUnit,
    weightUnit,
} from "./conversions.js";

export const DASH = "–";

const MINUS = "−";
const SLOWEST_PACE_SEC = 5999;

const twoDigits = (number) => String(number).padStart(2, "0");

const joined = ({ value, unit }) => (value === DASH || !unit ? value : `${value} ${unit}`);

const partsIn = (value, unit, digits = unit.digits) => ({
    value: formatNumber(inUnit(value, unit), digits),
    unit: unit.label,
});

/** "1,234.5" */
export function formatNumber(value, digits = 0) {
    if (!Number.isFinite(value)) return DASH;
    const size = roundTo(Math.abs(value), digits);
    const [whole, fraction] = size.toFixed(digits).split(".");
    const sign = value < 0 && size > 0 ? MINUS : "";
    return sign + whole.replace(/\B(?=(\d{3})+$)/g, ",") + (fraction ? `.${fraction}` : "");
}

/** "+1.5" or "−1.5" */
export const formatSigned = (value, digits = 0) =>
    (roundTo(value, digits) > 0 ? "+" : "") + formatNumber(value, digits);

/** For what needs no conversion: "152 bpm", "1,200 kcal". */
export const formatQuantity = (value, unit, digits = 0) => joined({ value: formatNumber(value, digits), unit });

export const distanceParts = (distanceM, units, sport, digits) =>
    partsIn(distanceM, distanceUnit(units, sport), sport === "swimming" ? 0 : digits);

/** "10.55 km"; a swim is "1,500 m" or "1,640 yd". */
export const formatDistance = (distanceM, units, sport, digits) =>
    joined(distanceParts(distanceM, units, sport, digits));

/** For a turn ahead or a radius: "250 m" or "820 ft" when near, else "1.2 km" or "0.7 mi". */
export function formatShortDistance(distanceM, units) {
    const small = elevationUnit(units);
    const isNear = Math.round(inUnit(distanceM, small)) < 1000;
    return joined(isNear ? partsIn(distanceM, small) : partsIn(distanceM, distanceUnit(units), 1));
}

/** "25:00" or "1:05:30" */
export function formatDuration(durationSec) {
    if (!Number.isFinite(durationSec)) return DASH;
    const total = Math.round(Math.abs(durationSec));
    const [hours, minutes, seconds] = clockParts(total);
    const sign = durationSec < 0 && total > 0 ? MINUS : "";
    return `${sign}${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

/** "45 s", "1 min 30 s", "45 min" or "1 h 20 min". Seconds are dropped from ten minutes up. */
export function formatDurationWords(durationSec) {
    if (!Number.isFinite(durationSec)) return DASH;
    const seconds = Math.round(Math.abs(durationSec));
    const total = seconds < 600 ? seconds : Math.round(seconds / 60) * 60;
    const [h, min, s] = clockParts(total);
    const words = Object.entries({ h, min, s })
        .filter(([, count]) => count > 0)
        .map(([unit, count]) => formatQuantity(count, unit));
    return total === 0 ? "0 min" : (durationSec < 0 ? MINUS : "") + words.join(" ");
}

export function paceParts(speedMps, units, sport) {
    const seconds = Math.round(paceSec(speedMps, units, sport));
    const isPace = seconds > 0 && seconds <= SLOWEST_PACE_SEC;
    return {
        value: isPace ? `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}` : DASH,
        unit: paceUnit(units, sport).label,
    };
}

/** "5:00 /km", "2:11 /100 m" */
export const formatPace = (speedMps, units, sport) => joined(paceParts(speedMps, units, sport));

export const speedParts = (speedMps, units) => partsIn(speedMps, speedUnit(units));

export const formatSpeed = (speedMps, units) => joined(speedParts(speedMps, units));

/** Pace or speed, whichever the sport uses, with its label and glossary term. */
export const tempoParts = (sport, speedMps, units) =>
    [null, "speed"].includes(SPORTS[sport].tempo)
        ? { ...speedParts(speedMps, units), label: "Speed", term: "speed" }
        : { ...paceParts(speedMps, units, sport), label: "Pace", term: "pace" };

export const formatTempo = (sport, speedMps, units) => joined(tempoParts(sport, speedMps, units));

export const elevationParts = (elevationM, units) => partsIn(elevationM, elevationUnit(units));

export const formatElevation = (elevationM, units) => joined(elevationParts(elevationM, units));

export const weightParts = (weightKg, units) => partsIn(weightKg, weightUnit(units));

export const formatWeight = (weightKg, units) => joined(weightParts(weightKg, units));

/** "180 cm" or `5'11"` */
export function formatHeight(heightCm, units) {
    if (units !== "imperial" || !Number.isFinite(heightCm)) return formatQuantity(heightCm, "cm");
    const inches = Math.round(heightCm / CM_PER_INCH);
    return `${Math.floor(inches / 12)}'${inches % 12}"`;
}
