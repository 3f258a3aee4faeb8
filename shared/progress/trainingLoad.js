// `loads` is { [day]: load }; a day that it lacks is a rest day.
import { addDays, dayRange, daysBetween } from "../time/days.js";

const ACUTE_DAYS = 7;
export const CHRONIC_DAYS = 42;

// With less history the chronic average is mostly empty days, and any training would look like a spike.
const BASELINE_DAYS = 35;

const BALANCES = [
    { below: 0.8, balance: "fresh" },
    { below: 1.1, balance: "steady" },
    { below: 1.3, balance: "building" },
    { below: 1.5, balance: "high" },
    { below: Infinity, balance: "spike" },
];

/** `{ day, load, acute, chronic }` for each day. `loads` should reach 41 days further back than `fromDay`. */
export function loadSeries(loads, fromDay, toDay) {
    const days = dayRange(addDays(fromDay, 1 - CHRONIC_DAYS), toDay);
    const sums = [0];
    days.forEach((day, index) => sums.push(sums[index] + (loads[day] ?? 0)));
    const meanUpTo = (end, count) => (sums[end] - sums[end - count]) / count;

    return days.slice(CHRONIC_DAYS - 1).map((day, index) => ({
        day,
        load: loads[day] ?? 0,
        acute: meanUpTo(index + CHRONIC_DAYS, ACUTE_DAYS),
        chronic: meanUpTo(index + CHRONIC_DAYS, CHRONIC_DAYS),
    }));
}

/** Whether training began only lately: for the first time, or after a break that emptied the chronic average. */
function isStartingOut(loads, day) {
    const baselineStart = addDays(day, 1 - BASELINE_DAYS);
    const trained = dayRange(addDays(baselineStart, -CHRONIC_DAYS), day).filter((one) => one in loads);
    const followsBreak = (one, index) => index === 0 || daysBetween(trained[index - 1], one) > CHRONIC_DAYS;
    return trained.findLast(followsBreak) > baselineStart;
}

/**
 * One day of the series, with the `ratio` of acute to chronic load and its `balance`: "none" (no recent training),
 * "starting" (too little history), "fresh", "steady", "building", "high" or "spike". The first two have no ratio.
 */
export function loadOn(loads, day) {
    const [point] = loadSeries(loads, day, day);
    if (point.chronic === 0) return { ...point, ratio: null, balance: "none" };
    if (isStartingOut(loads, day)) return { ...point, ratio: null, balance: "starting" };
    const ratio = point.acute / point.chronic;
    return { ...point, ratio, balance: BALANCES.find(({ below }) => ratio < below).balance };
}

export const firstTrainingDay = (loads) =>
    Object.keys(loads).reduce((first, day) => (first === null || day < first ? day : first), null);
