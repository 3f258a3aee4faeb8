import { mean } from "../arithmetic.js";
import { addDays } from "../time/days.js";

const WINDOW_DAYS = 28;
const BEST_OF = 3;

/**
 * `{ day, estimate, trend }` for each day with an estimate in the sport. Heat, hills and holding back all push an
 * estimate down, so the trend is the mean of the best three in four weeks.
 */
export default function vo2maxTrend(days, sport) {
    const points = Object.keys(days)
        .filter((day) => days[day][sport]?.vo2max)
        .sort()
        .map((day) => ({ day, estimate: days[day][sport].vo2max }));

    return points.map((point, index) => {
        const firstDay = addDays(point.day, 1 - WINDOW_DAYS);
        const recent = points.slice(Math.max(0, index - WINDOW_DAYS), index + 1).filter(({ day }) => day >= firstDay);
        const best = recent.sort((a, b) => b.estimate - a.estimate).slice(0, BEST_OF);
        return { ...point, trend: mean(best, ({ estimate }) => estimate) };
    });
}
