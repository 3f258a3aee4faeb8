// An axis is { ticks: [{ share, text }], shareOf(value) }, where a share runs from 0 (left, bottom) to 1.
import moment from "moment";
import { addDays, daysBetween } from "../../../shared/time/days.js";
import { formatShortDay } from "../../utils/formatDates.js";

const MOST_STEPS = 4;
const CLOCK_STEPS_SEC = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1200, 1800, 3600];
const LONGEST_SPAN_IN_DAYS = 300;

function roundStep(least) {
    const magnitude = 10 ** Math.floor(Math.log10(least));
    return magnitude * [1, 2, 5, 10].find((factor) => factor * magnitude >= least);
}

const clockStep = (leastSec) => CLOCK_STEPS_SEC.find((step) => step >= leastSec) ?? 3600 * roundStep(leastSec / 3600);

const stepOver = (span, isClock) => (isClock ? clockStep : roundStep)(span / MOST_STEPS);

const multiples = (step, first, last) => Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);

function axisOf(values, format, shareOf) {
    const ticks = values.map((value) => ({ share: shareOf(value), text: String(format(value)) }));
    return { shareOf, ticks: ticks.filter((tick, index) => tick.text !== ticks[index - 1]?.text) };
}

/** Spans the values in round steps, but never in finer ones than `format` can tell apart. */
export function valueAxis(values, { format, isClock, inverted }) {
    const least = values.reduce((low, value) => Math.min(low, value), values[0] ?? 0);
    const most = values.reduce((high, value) => Math.max(high, value), least);
    let step = stepOver(most - least || Math.abs(most) / 10 || 1, isClock);
    if (step < 1 && new Set(multiples(step, 0, 2).map((extra) => format(least + extra))).size < 3) step = 1;

    const margin = least === most ? 1 : 0;
    const first = Math.floor(least / step) - (least === 0 ? 0 : margin);
    const ticks = multiples(step, first, Math.ceil(most / step) + margin);
    const [low, high] = [ticks[0], ticks.at(-1)];
    const shareOf = (value) => (inverted ? high - value : value - low) / (high - low);
    return { ...axisOf(ticks, format, shareOf), low, high };
}

export function numberAxis(first, last, { format, isClock, ticks }) {
    if (first === last) return axisOf([first], format, () => 0.5);
    const step = stepOver((last - first) * 0.8, isClock);
    const values = ticks ?? multiples(step, Math.ceil(first / step), Math.floor(last / step));
    const inside = values.filter((value) => value >= first && value <= last);
    return axisOf(inside, format, (value) => (value - first) / (last - first));
}

const dayFormatOver = (spanDays) =>
    spanDays > LONGEST_SPAN_IN_DAYS ? (day) => moment.utc(day).format("MMM YYYY") : formatShortDay;

export function dayAxis(firstDay, lastDay, { format }) {
    const span = daysBetween(firstDay, lastDay);
    const days = multiples(span / 3, 0, 3).map((offset) => addDays(firstDay, Math.round(offset)));
    return axisOf(days, format ?? dayFormatOver(span), (day) => (span === 0 ? 0.5 : daysBetween(firstDay, day) / span));
}

/** A slot of equal width for each value. The last is always labelled, since it is usually the present. */
export function slotAxis(values, { format }) {
    const longest = values.reduce((most, value) => Math.max(most, String(format(value)).length), 0);
    const every = Math.ceil((values.length * (longest + 2)) / 38);
    const labelled = values.filter((_, index) => (values.length - 1 - index) % every === 0);
    const slots = new Map(values.map((value, index) => [value, index]));
    return axisOf(labelled, format, (value) => (slots.get(value) + 0.5) / values.length);
}
