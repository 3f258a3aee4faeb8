// A history is all that the coach knows: { today, athlete, loads, entries, weeks, predictions, healthDays, food, races,
// goals, routines, workouts }. These are the readings of it that several detectors share.
import { sum } from "../arithmetic.js";
import { mainSetText } from "../coaching/describe.js";
import { plannedTotals } from "../coaching/profile.js";
import { firstTrainingDay } from "../progress/trainingLoad.js";
import { addDays, dayRange, daysBetween } from "../time/days.js";

const USUAL = { mostDays: 35, fewestDays: 14, fewestSessions: 4 };
// About an hour's walk. A day with less still counts as rest.
export const LEAST_TRAINING_LOAD = 30;

/** A day on which nothing is done yet is not a rest day so far. */
export const lastCountedDay = ({ loads, today }) => (loads[today] ? today : addDays(today, -1));

/** `{ x: day, value: load }` for the `count` days up to `lastDay`. */
export const dailyLoads = (loads, lastDay, count) =>
    dayRange(addDays(lastDay, 1 - count), lastDay).map((x) => ({ x, value: loads[x] ?? 0 }));

export const valuesOf = (rows) => rows.map(({ value }) => value);

/**
 * The weekly load of the last `dayCount` days (`recent`) against that of up to five weeks before them (`usual`), or
 * null with too little training to call anything usual.
 */
export function loadChange(history, dayCount = 7) {
    const { loads } = history;
    const lastDay = lastCountedDay(history);
    const firstDay = firstTrainingDay(loads);
    const earlier = dailyLoads(loads, addDays(lastDay, -dayCount), USUAL.mostDays);
    const before = valuesOf(earlier.filter(({ x }) => firstDay && x >= firstDay));
    if (before.length < USUAL.fewestDays || before.filter(Boolean).length < USUAL.fewestSessions) return null;
    const usual = (7 * sum(before)) / before.length;
    const recent = (7 * sum(valuesOf(dailyLoads(loads, lastDay, dayCount)))) / dayCount;
    return { recent, usual, change: recent / usual - 1 };
}

/** How many days in a row, up to `lastDay`, had training. */
export function daysWithoutRest(loads, lastDay) {
    let count = 0;
    while (loads[addDays(lastDay, -count)] >= LEAST_TRAINING_LOAD) count++;
    return count;
}

/** The legs of a sport in the last `dayCount` days, each with its `day`, oldest first. */
export const legsOf = ({ entries, today }, sport, dayCount) =>
    entries
        .filter(({ day }) => daysBetween(day, today) < dayCount)
        .flatMap(({ day, legs }) => legs.filter((leg) => leg.sport === sport).map((leg) => ({ ...leg, day })));

/** What the coach needs to know of a planned workout. */
export function workoutOf(plan, athlete) {
    const { id, date, name, sport, coachId, result } = plan;
    const { intensity, durationSec } = plannedTotals(plan, athlete);
    const summary = mainSetText(plan, athlete.units);
    const status = { isAssigned: Boolean(coachId), isDone: Boolean(result) };
    return { id, date, name, sport, summary, intensity, durationSec, ...status };
}
