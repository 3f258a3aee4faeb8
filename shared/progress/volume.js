// `days` is { [day]: { [sport]: { movingSec, distanceM, vo2max } } }.
import { addDays, dayRange, weekStart } from "../time/days.js";

export const GOAL_FIELDS = { time: "movingSec", distance: "distanceM" };

export const firstDayOfWeeks = (today, weekCount) => addDays(weekStart(today), -7 * (weekCount - 1));

function weekFrom(days, start) {
    const sports = {};
    for (const [sport, done] of dayRange(start, addDays(start, 6)).flatMap((day) => Object.entries(days[day] ?? {}))) {
        const { movingSec = 0, distanceM = 0 } = sports[sport] ?? {};
        sports[sport] = { movingSec: movingSec + done.movingSec, distanceM: distanceM + done.distanceM };
    }
    return { start, sports };
}

/** `{ start, sports: { [sport]: { movingSec, distanceM } } }` for each week from Monday, ending with today's. */
export function weeklyVolume(days, today, weekCount) {
    const firstDay = firstDayOfWeeks(today, weekCount);
    return Array.from({ length: weekCount }, (_, index) => weekFrom(days, addDays(firstDay, 7 * index)));
}

/** How much of a weekly goal (`{ sport, metric, target }`) a week holds, in the goal's own seconds or metres. */
export const doneToward = (goal, week) => week.sports[goal.sport]?.[GOAL_FIELDS[goal.metric]] ?? 0;
