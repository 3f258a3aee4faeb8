// Days are "YYYY-MM-DD" and instants epoch milliseconds. Nothing here reads the phone's clock or time zone.
import moment from "moment";
import { DAY_MS, MINUTE_MS, dayAtOffset, daysBetween, localDay, utcOffsetMin } from "../../shared/time/days.js";

const HOUR_MS = 60 * MINUTE_MS;
const NEAR_DAYS = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

const yearUnlessCurrent = (day, today) => (day.slice(0, 4) === today?.slice(0, 4) ? "" : " YYYY");

/** "7 Jan 2027", or "7 Jan" when `today` is given and in the same year. */
export const formatDay = (day, today) => moment.utc(day).format(`D MMM${yearUnlessCurrent(day, today)}`);

/** "7 Jan", for an axis. */
export const formatShortDay = (day) => formatDay(day, day);

/** "Today", "Yesterday", "Tomorrow", or "Thu 7 Jan". */
export const formatDayTitle = (day, today) =>
    NEAR_DAYS[daysBetween(today, day)] ?? `${formatWeekday(day)} ${formatDay(day, today)}`;

/** "Thu" */
export const formatWeekday = (day) => moment.utc(day).format("ddd");

/** "January 2027" */
export const formatMonth = (day) => moment.utc(day).format("MMMM YYYY");

/** "4 Jan – 10 Jan" */
export const formatDayRange = (fromDay, toDay, today) => `${formatDay(fromDay, toDay)} – ${formatDay(toDay, today)}`;

/** "07:30" on a clock at that UTC offset. */
export const formatClockTime = (instant, offsetMin) => moment.utc(instant + offsetMin * MINUTE_MS).format("HH:mm");

/** "Today at 07:30", by the clock of the place where the activity began. */
export const formatStart = ({ startAt, utcOffsetMin: offsetMin }, today) =>
    `${formatDayTitle(dayAtOffset(startAt, offsetMin), today)} at ${formatClockTime(startAt, offsetMin)}`;

/** "Yesterday at 21:05" in a time zone. */
export const formatInstant = (instant, timeZone, today) =>
    formatStart({ startAt: instant, utcOffsetMin: utcOffsetMin(instant, timeZone) }, today);

/** "Just now", "5 min ago", "3 h ago", "2 d ago", and the date after a week. */
export function formatTimeAgo(instant, now, timeZone = "UTC") {
    const age = now - instant;
    if (age < MINUTE_MS) return "Just now";
    if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
    if (age < DAY_MS) return `${Math.floor(age / HOUR_MS)} h ago`;
    if (age < 7 * DAY_MS) return `${Math.floor(age / DAY_MS)} d ago`;
    return formatDay(localDay(instant, timeZone), localDay(now, timeZone));
}
