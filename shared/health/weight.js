import { addDays, daysBetween } from "../time/days.js";
import { byDate } from "./summary.js";

/** How long a weighing stands for the athlete's weight. */
export const WEIGHING_DAYS = 30;

const weighings = (days) => days.filter((day) => Number.isFinite(day.weightKg));

/** The latest day weighed in the month up to `date`, or null. An older weighing is history, not a new weight. */
export function latestWeighing(days, date) {
    const first = addDays(date, -WEIGHING_DAYS);
    const current = weighings(days).filter((day) => day.date >= first && day.date <= date);
    return current.sort(byDate).at(-1) ?? null;
}

/** The weight on a day: the weighing that still stands, or else the nearest, where the profile's counts as today's. */
export function weightOn({ days, day: date, today, profileWeightKg }) {
    const known = weighings(days);
    if (!known.some((day) => day.date === today)) known.push({ date: today, weightKg: profileWeightKg });
    const apart = (day) => Math.abs(daysBetween(day.date, date));
    const chosen = latestWeighing(known, date) ?? known.reduce((best, day) => (apart(day) < apart(best) ? day : best));
    return chosen.weightKg;
}
