import { mean } from "../arithmetic.js";
import { addDays, daysBetween } from "../time/days.js";

const SMOOTHING_DAYS = 7;
// The smoothed line bridges the days between weekly weigh-ins, and breaks over anything longer.
const LONGEST_BRIDGE_DAYS = 7;
const MOST_POINTS = 120;

/** An exponential mean in which a reading's weight falls with its age in days, however unevenly they come. */
function smoothed(readings) {
    let sum = 0;
    let weight = 0;
    return readings.map((reading, index) => {
        const fade = index === 0 ? 0 : Math.exp((readings[index - 1].offset - reading.offset) / SMOOTHING_DAYS);
        sum = sum * fade + reading.value;
        weight = weight * fade + 1;
        return { ...reading, smooth: sum / weight };
    });
}

function bridge(points, stepDays) {
    let last = null;
    points.forEach((point, index) => {
        if (point.value === null) return;
        if (last !== null && (index - last) * stepDays <= LONGEST_BRIDGE_DAYS) {
            const slope = (point.smooth - points[last].smooth) / (index - last);
            for (let gap = last + 1; gap < index; gap++) points[gap].smooth = point.smooth - slope * (index - gap);
        }
        last = index;
    });
    return points;
}

/**
 * A measure over the `spanDays` up to `toDay` (null: since its first reading), from resolved days, oldest first:
 * { points: [{ x, value, smooth }], stepDays, latest, change }, or null without a reading in that time.
 * A day without a reading is null. Over a long span each point is the mean of `stepDays` days.
 */
export function trendOf(days, measure, toDay, spanDays) {
    const measured = days.filter((day) => day.date <= toDay && Number.isFinite(day[measure]));
    const alike = measured.filter((day) => measure !== "hrvMs" || day.hrvMethod === measured.at(-1).hrvMethod);
    const all = alike.map((day) => ({ date: day.date, offset: daysBetween(toDay, day.date), value: day[measure] }));
    const readings = smoothed(all).filter(({ offset }) => spanDays === null || offset > -spanDays);
    if (readings.length === 0) return null;

    const span = spanDays ?? Math.max(SMOOTHING_DAYS, 1 - readings[0].offset);
    const stepDays = span <= MOST_POINTS ? 1 : 7 * Math.ceil(span / MOST_POINTS / 7);
    const groups = Array.from({ length: Math.ceil(span / stepDays) }, () => []);
    for (const reading of readings) groups[Math.floor(Math.abs(reading.offset) / stepDays)].push(reading);
    const points = groups.map((group, index) => ({
        x: addDays(toDay, -index * stepDays),
        value: group.length > 0 ? mean(group.map(({ value }) => value)) : null,
        smooth: group.length > 0 ? mean(group.map(({ smooth }) => smooth)) : null,
    }));
    return {
        points: bridge(points.reverse(), stepDays),
        stepDays,
        latest: readings.at(-1),
        change: readings.length > 1 ? readings.at(-1).smooth - readings[0].smooth : null,
    };
}
