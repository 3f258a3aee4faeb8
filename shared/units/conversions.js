// Everything is stored in SI. A unit is { label, size (in SI), digits (decimals worth showing) }.
import { SPORTS } from "../sports.js";

export const UNITS = Object.freeze({
    km: { label: "km", size: 1000, digits: 2 },
    mi: { label: "mi", size: 1609.344, digits: 2 },
    m: { label: "m", size: 1, digits: 0 },
    yd: { label: "yd", size: 0.9144, digits: 0 },
    ft: { label: "ft", size: 0.3048, digits: 0 },
    kg: { label: "kg", size: 1, digits: 1 },
    lb: { label: "lb", size: 0.45359237, digits: 1 },
    kmh: { label: "km/h", size: 1000 / 3600, digits: 1 },
    mph: { label: "mph", size: 1609.344 / 3600, digits: 1 },
});

export const CM_PER_INCH = 2.54;

// A pace is the time taken over `size` metres.
const PACE_UNITS = {
    pace: { metric: { label: "/km", size: UNITS.km.size }, imperial: { label: "/mi", size: UNITS.mi.size } },
    swimPace: { metric: { label: "/100 m", size: 100 }, imperial: { label: "/100 yd", size: 100 * UNITS.yd.size } },
    paddlePace: { metric: { label: "/500 m", size: 500 }, imperial: { label: "/500 m", size: 500 } },
};

const pick = (units, metric, imperial) => (units === "imperial" ? imperial : metric);

export const distanceUnit = (units, sport) =>
    sport === "swimming" ? pick(units, UNITS.m, UNITS.yd) : pick(units, UNITS.km, UNITS.mi);

export const elevationUnit = (units) => pick(units, UNITS.m, UNITS.ft);

export const weightUnit = (units) => pick(units, UNITS.kg, UNITS.lb);

export const speedUnit = (units) => pick(units, UNITS.kmh, UNITS.mph);

/** The sport's own pace unit, or per kilometre or mile for a sport that has none. */
export const paceUnit = (units, sport) => (PACE_UNITS[SPORTS[sport]?.tempo] ?? PACE_UNITS.pace)[units];

export const inUnit = (value, unit) => (Number.isFinite(value) ? value / unit.size : null);

/** Seconds per pace unit, or null when standing still. */
export const paceSec = (speedMps, units, sport) => (speedMps > 0 ? paceUnit(units, sport).size / speedMps : null);

/** Whole seconds as [hours, minutes, seconds]. */
export const clockParts = (seconds) => [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];

export function roundTo(value, digits = 0) {
    const scale = 10 ** digits;
    // Adding zero turns -0 into 0.
    return Math.round(value * scale) / scale + 0;
}
