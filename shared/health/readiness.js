// The method is in docs/health.md.
import { clamp, mean, sum } from "../arithmetic.js";
import { addDays } from "../time/days.js";
import { BASELINE_DAYS, daysBefore, deviationOf, FEWEST_BASELINE_READINGS } from "./baseline.js";
import { sleepNeedMin } from "./sleepNeed.js";

export const ORDINARY_SCORE = 70;
export const LOAD_DAYS = 42;

const RECENT_LOAD_WEIGHTS = [0.5, 0.3, 0.2];
// Without a floor, a beginner's first jog would be many times their usual load.
const LEAST_USUAL_LOAD = 30;
const LEVELS = [
    [80, "high"],
    [60, "good"],
    [40, "moderate"],
    [0, "low"],
];

const factor = (name, points, least, most, { value, usual }) => ({
    name,
    points: Math.round(clamp(points, least, most)) + 0,
    value,
    usual,
});

function hrvFactor(days, day) {
    const hrv = deviationOf(days, "hrvMs", day);
    return hrv && factor("hrvMs", 9 * hrv.deviations, -30, 12, hrv);
}

function restingHrFactor(days, day) {
    const restingHr = deviationOf(days, "restingHr", day);
    return restingHr && factor("restingHr", -5 * restingHr.deviations, -20, 5, restingHr);
}

function sleepFactor(days, day) {
    if (!Number.isFinite(day.sleepMin)) return null;
    const need = sleepNeedMin(days, day.date);
    return factor("sleepMin", (8 * (day.sleepMin - need)) / 60, -30, 8, { value: day.sleepMin, usual: need });
}

// The day's own training is left out: readiness describes the morning.
function loadFactor(loads, date) {
    const before = Array.from({ length: LOAD_DAYS }, (_, index) => loads[addDays(date, -1 - index)] ?? 0);
    const usual = mean(before);
    if (usual === 0) return null;
    const value = sum(RECENT_LOAD_WEIGHTS, (weight, index) => weight * before[index]);
    return factor("load", (-10 * (value - usual)) / Math.max(usual, LEAST_USUAL_LOAD), -20, 5, { value, usual });
}

/** How many more mornings like this one would give a score, or null when this one lacks the readings. */
function morningsNeeded(days, day) {
    const has = (measure) => Number.isFinite(day[measure]);
    const usable = [has("hrvMs") && "hrvMs", has("restingHr") && has("sleepMin") && "restingHr"].filter(Boolean);
    const counts = usable.map((measure) => daysBefore(days, measure, day, BASELINE_DAYS).length);
    return usable.length > 0 ? FEWEST_BASELINE_READINGS - Math.max(...counts) : null;
}

/**
 * Readiness on the morning of `day`, from resolved days and { [day]: load }. It gives
 * { score, level, factors: [{ name, points, value, usual }] }; with too little data, a null score and `morningsNeeded`.
 */
export function readinessOn({ days, loads, day: date }) {
    const day = days.find((row) => row.date === date) ?? { date };
    const [hrv, restingHr, sleep] = [hrvFactor, restingHrFactor, sleepFactor].map((factorOf) => factorOf(days, day));
    if (!hrv && !(restingHr && sleep)) {
        return { score: null, level: null, factors: [], morningsNeeded: morningsNeeded(days, day) };
    }
    const factors = [hrv, restingHr, sleep, loadFactor(loads, date)].filter(Boolean);
    const total = ORDINARY_SCORE + sum(factors, ({ points }) => points);
    const score = clamp(total, 0, 100);
    return { score, level: LEVELS.find(([least]) => score >= least)[1], factors };
}
