import { sum } from "../arithmetic.js";
import { roundTo } from "../units/conversions.js";

/** Rounds for storage, where whatever is no finite number is null. */
export const rounded = (value, digits) => (Number.isFinite(value) ? roundTo(value, digits) : null);

/** The sum of a field over the rows that have it, or null when none does. */
export function sumOf(rows, field) {
    const known = rows.filter((row) => Number.isFinite(row[field]));
    return known.length > 0 ? sum(known, (row) => row[field]) : null;
}

/** The mean of a field over the rows that have it, weighted by another field, or null. */
export function weightedMeanOf(rows, field, weightField) {
    const known = rows.filter((row) => Number.isFinite(row[field]));
    const weight = sumOf(known, weightField);
    return weight > 0 ? sum(known, (row) => row[field] * row[weightField]) / weight : null;
}

export const speedOf = (distanceM, seconds) => (distanceM > 0 && seconds > 0 ? distanceM / seconds : null);
