// A day's document has a map for each source, { [measure]: { value, at, method?, importId? } }, and a source writes only its own.
import { DAY_MS, dayAtOffset, FURTHEST_OFFSET_MIN } from "../time/days.js";
import { roundTo } from "../units/conversions.js";
import { isLoggableDay } from "./loggableDay.js";
import { MEASURES, MEASURE_NAMES } from "./measures.js";

const NEWS_MS = 2 * DAY_MS;
const DAYS_PER_TRANSACTION = 50;

function replaces(source, measure, next, kept) {
    if (!kept) return true;
    if (source !== "manual" && next.value === kept.value && next.method === kept.method) return false;
    // A nap comes in a file of its own, and must not replace the night.
    if (source === "file" && measure === "sleepMin") return next.value > kept.value;
    // Equal times are settled by value, so that every order of arrival ends the same.
    return next.at === kept.at ? (next.value ?? -1) > (kept.value ?? -1) : next.at > kept.at;
}

const newerValues = (source, values, kept) =>
    Object.fromEntries(Object.entries(values).filter(([name, next]) => replaces(source, name, next, kept?.[name])));

function stampedValues(reading, source, stamp) {
    const values = {};
    for (const name of MEASURE_NAMES) {
        const { min, max, digits } = MEASURES[name];
        const value = reading[name];
        const isPossible = Number.isFinite(value) && value >= min && value <= max;
        // A device that saw no sleep was most likely not worn.
        const isUnworn = source !== "manual" && name === "sleepMin" && value === 0;
        if (isPossible && !isUnworn) values[name] = { value: roundTo(value, digits), ...stamp };
        else if (value === null && source === "manual") values[name] = { value, ...stamp };
    }
    if (values.hrvMs) values.hrvMs.method = reading.hrvMethod === "sdnn" ? "sdnn" : "rmssd";
    return values;
}

/**
 * Turns readings, [{ date, measuredAt?, hrvMethod?, …measures }], into one change a day. Impossible values and days
 * are left out. A typed null clears what was typed before.
 */
export function dayChanges(readings, source, { now, isHistory = false, importId }) {
    const lastDay = dayAtOffset(now, FURTHEST_OFFSET_MIN);
    const byDay = new Map();
    for (const reading of readings) {
        const { date, measuredAt } = reading;
        if (!isLoggableDay(date, lastDay)) continue;
        const values = stampedValues(reading, source, {
            at: Math.round(measuredAt ?? now),
            ...(importId && { importId }),
        });
        byDay.set(date, { ...byDay.get(date), ...newerValues(source, values, byDay.get(date)) });
    }
    const firstNewsDay = dayAtOffset(now - NEWS_MS, 0);
    return [...byDay]
        .filter(([, values]) => Object.keys(values).length > 0)
        .map(([date, values]) => ({ date, source, values, isHistory: isHistory || date < firstNewsDay }));
}

export const inTransactionSizes = (changes) =>
    Array.from({ length: Math.ceil(changes.length / DAYS_PER_TRANSACTION) }, (_, index) =>
        changes.slice(index * DAYS_PER_TRANSACTION, (index + 1) * DAYS_PER_TRANSACTION),
    );

/** The day's document with a change merged in, or null when the change brings nothing new, as a replay does. */
export function mergeReadings(stored, { date, source, values, isHistory }) {
    const newer = newerValues(source, values, stored?.[source]);
    if (Object.keys(newer).length === 0) return null;
    return { ...stored, date, isHistory, [source]: { ...stored?.[source], ...newer } };
}
