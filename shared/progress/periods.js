// The server keeps a ledger document for each month, and totals by day in a document for each year.
import { addDays } from "../time/days.js";
import { yearOf } from "../time/months.js";

const RECENT_DAYS = 90;

export const yearsBetween = (fromDay, toDay) => ({ fromYear: yearOf(fromDay), toYear: yearOf(toDay) });

export const firstRecentDay = (today) => addDays(today, 1 - RECENT_DAYS);

/** A month's ledger entries as a list, each with its `activityId`, oldest first. */
export const entriesOf = (month) =>
    Object.entries(month.entries)
        .map(([activityId, entry]) => ({ ...entry, activityId }))
        .sort((a, b) => a.startAt - b.startAt || (a.activityId < b.activityId ? -1 : 1));

/** The entries of the last 90 days. One dated tomorrow, by a clock further east, counts too. */
export function recentEntries(months, today) {
    const [fromDay, toDay] = [firstRecentDay(today), addDays(today, 1)];
    return months.flatMap(entriesOf).filter(({ day }) => day >= fromDay && day <= toDay);
}

/** `{ [day]: total }` out of year documents. */
export const totalsByDay = (years, fromDay, toDay) =>
    Object.fromEntries(
        years
            .flatMap(({ months }) => Object.values(months))
            .flatMap(Object.entries)
            .filter(([day]) => day >= fromDay && day <= toDay),
    );
