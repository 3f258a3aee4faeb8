// `days` are resolved days, in any order and with gaps.
import { clamp, mean, spreadOf } from "../arithmetic.js";
import { addDays } from "../time/days.js";
import { MEASURES } from "./measures.js";

export const BASELINE_DAYS = 28;
export const FEWEST_BASELINE_READINGS = 7;

const FEWEST_WEEK_READINGS = 3;
// A very even history must not turn ordinary noise into a warning. HRV's is in ln(ms).
const LEAST_SPREAD = { sleepMin: 20, hrvMs: 0.05, restingHr: 1.5, stress: 3, bodyEnergy: 4, readiness: 4 };

// HRV is skewed, so it is compared on a logarithmic scale.
const scaled = (measure, value) => (measure === "hrvMs" ? Math.log(value) : value);
const unscaled = (measure, value) => (measure === "hrvMs" ? Math.exp(value) : value);

/** The days among the `count` before `day` that have the measure; for HRV, only those of one method. */
export function daysBefore(days, measure, { date, hrvMethod }, count) {
    const first = addDays(date, -count);
    return days.filter(
        (day) =>
            day.date >= first &&
            day.date < date &&
            Number.isFinite(day[measure]) &&
            (measure !== "hrvMs" || day.hrvMethod === hrvMethod),
    );
}

function baselineOf(days, measure, day) {
    const values = daysBefore(days, measure, day, BASELINE_DAYS).map((row) => scaled(measure, row[measure]));
    if (values.length < FEWEST_BASELINE_READINGS) return null;
    return { centre: mean(values), spread: Math.max(spreadOf(values), LEAST_SPREAD[measure]) };
}

/** The athlete's own { low, usual, high } from the four weeks before a day, or null with too few readings. */
export function normalRange(days, measure, day, deviations = 1) {
    const baseline = baselineOf(days, measure, day);
    if (!baseline) return null;
    const { min = 0, max = 100 } = MEASURES[measure] ?? {};
    const at = (offset) => clamp(unscaled(measure, baseline.centre + offset * baseline.spread), min, max);
    return { low: at(-deviations), usual: at(0), high: at(deviations) };
}

/** How many standard deviations a day's value lies above the usual one, or null without a value or a baseline. */
export function deviationOf(days, measure, day) {
    const baseline = Number.isFinite(day[measure]) && baselineOf(days, measure, day);
    if (!baseline) return null;
    const deviations = (scaled(measure, day[measure]) - baseline.centre) / baseline.spread;
    return { deviations, value: day[measure], usual: unscaled(measure, baseline.centre) };
}

/** "low", "normal" or "high", judged on the whole numbers that a screen shows. */
export function standing(value, { low, high }) {
    if (Math.round(value) < Math.round(low)) return "low";
    return Math.round(value) > Math.round(high) ? "high" : "normal";
}

/** The HRV of the week that ends on `date` against the four weeks before it: { weekMs, low, high, status } or null. */
export function hrvWeek(days, date) {
    const weekStart = addDays(date, -6);
    const measured = days.filter((day) => day.date >= weekStart && day.date <= date && Number.isFinite(day.hrvMs));
    if (measured.length === 0) return null;
    const { hrvMethod } = measured.reduce((latest, day) => (day.date > latest.date ? day : latest));
    const week = measured.filter((day) => day.hrvMethod === hrvMethod);
    const band = normalRange(days, "hrvMs", { date: weekStart, hrvMethod }, 0.5);
    if (!band || week.length < FEWEST_WEEK_READINGS) return null;
    const weekMs = Math.exp(mean(week.map((day) => Math.log(day.hrvMs))));
    return { weekMs, ...band, status: standing(weekMs, band) };
}
