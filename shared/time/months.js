// A month is "YYYY-MM".
import moment from "moment";
import { addDays, dayRange, weekStart } from "./days.js";

export const monthOf = (day) => day.slice(0, 7);

export const yearOf = (dayOrMonth) => dayOrMonth.slice(0, 4);

export const addMonths = (month, count) => moment.utc(month).add(count, "months").format("YYYY-MM");

/** The days of every week, Monday to Sunday, that the month touches. */
export function calendarDays(month) {
    const lastDay = addDays(`${addMonths(month, 1)}-01`, -1);
    return dayRange(weekStart(`${month}-01`), addDays(weekStart(lastDay), 6));
}
