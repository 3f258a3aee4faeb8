import { addDays, weekStart } from "../time/days.js";
import { monthOf } from "../time/months.js";

const monthStart = (day) => `${monthOf(day)}-01`;

/** The "week" (Monday to Sunday) or "month" that holds the day. */
export function periodOf(length, day) {
    const fromDay = length === "week" ? weekStart(day) : monthStart(day);
    const nextStart = length === "week" ? addDays(fromDay, 7) : monthStart(addDays(fromDay, 31));
    return { id: `${length}-${fromDay}`, fromDay, toDay: addDays(nextStart, -1) };
}

const periodBefore = (length, day) => periodOf(length, addDays(periodOf(length, day).fromDay, -1));

/** The periods that a club's leaderboard offers on a day. */
export const leaderboardPeriods = (today) => [
    { label: "This week", ...periodOf("week", today) },
    { label: "Last week", ...periodBefore("week", today) },
    { label: "This month", ...periodOf("month", today) },
    { label: "Last month", ...periodBefore("month", today) },
];

export const distinctPeriods = (periods) => [...new Map(periods.map((period) => [period.id, period])).values()];
