// A day is "YYYY-MM-DD" on the athlete's own calendar; an instant is milliseconds since 1970 in UTC.
import moment from "moment";

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const FURTHEST_OFFSET_MIN = 14 * 60;

const wallClocks = new Map();

function wallClockIn(timeZone) {
    if (!wallClocks.has(timeZone)) {
        const fields = ["year", "month", "day", "hour", "minute"].map((field) => [field, "numeric"]);
        const options = { timeZone, hourCycle: "h23", ...Object.fromEntries(fields) };
        wallClocks.set(timeZone, new Intl.DateTimeFormat("en-US", options));
    }
    return wallClocks.get(timeZone);
}

export function utcOffsetMin(instant, timeZone) {
    const [month, day, year, hour, minute] = wallClockIn(timeZone).format(instant).match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, day, hour, minute) / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}

export const dayAtOffset = (instant, offsetMin) => new Date(instant + offsetMin * MINUTE_MS).toISOString().slice(0, 10);

export const localDay = (instant, timeZone) => dayAtOffset(instant, utcOffsetMin(instant, timeZone));

export const localMinuteOfDay = (instant, timeZone) =>
    (Math.floor(instant / MINUTE_MS) + utcOffsetMin(instant, timeZone)) % 1440;

export function instantAt(day, minuteOfDay, timeZone) {
    const wallTime = Date.parse(day) + minuteOfDay * MINUTE_MS;
    // The second pass settles the offset on the day of a clock change.
    const guess = wallTime - utcOffsetMin(wallTime, timeZone) * MINUTE_MS;
    return wallTime - utcOffsetMin(guess, timeZone) * MINUTE_MS;
}

export const addDays = (day, count) => dayAtOffset(Date.parse(day) + count * DAY_MS, 0);

export const daysBetween = (fromDay, toDay) => (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;

/** Every day from the first to the last, both included. */
export const dayRange = (fromDay, toDay) =>
    Array.from({ length: daysBetween(fromDay, toDay) + 1 }, (_, index) => addDays(fromDay, index));

/** The Monday of the day's week. */
export const weekStart = (day) => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));

export const ageOn = (birthDate, day) => moment.utc(day).diff(moment.utc(birthDate), "years");
