import { clamp } from "../arithmetic.js";
import { addDays, weekStart } from "../time/days.js";
import { BASELINE_DAYS, normalRange } from "./baseline.js";

const NEED_MIN = { least: 420, assumed: 450, most: 540, step: 5 };

/** How far back from a day its need can look. */
export const SLEEP_NEED_DAYS = BASELINE_DAYS + 13;

/**
 * The usual night of the four weeks before last week. Short nights therefore do not lower the need that they are held
 * against, and a card that was written earlier in the week still agrees with today's readiness.
 */
export function sleepNeedMin(days, date) {
    const { least, assumed, most, step } = NEED_MIN;
    const usual = normalRange(days, "sleepMin", { date: addDays(weekStart(date), -7) })?.usual ?? assumed;
    return clamp(step * Math.round(usual / step), least, most);
}
