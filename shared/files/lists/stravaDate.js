import moment from "moment";
import { tidy } from "../../input/readNumber.js";
import FileError from "../FileError.js";

// How each month's name begins, in the languages of stravaColumns.js.
const MONTHS = [
    ...["jan|ene|gen|янв", "f[eé][bv]|фев", "m[aä]a?r|mrt|мар", "a[pvb]r|апр", "ma[yig]|mei|ма[йя]", "jui?n|giu|июн"],
    ...["jui?l|lug|июл", "aug|ao[uû]|ago|авг", "se[pt]|сен", "o[cktu]t|окт", "nov|ноя", "d[eéi][cz]|дек"],
].map((beginnings) => new RegExp(`(^|[\\d ./-])(${beginnings})`));
const TIME = /t?(上午|下午)?(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?([ap](?=\.? ?m))?/;

/** Each `[year, month, day]` that the text could mean. */
function daysOf(text) {
    const numbers = (text.match(/\d+/g) ?? []).map(Number);
    const year = numbers.find((number) => number >= 1970);
    const [first, second, ...more] = numbers.filter((number) => number !== year);
    if (!year || !first || more.length > 0) return [];
    if (second === undefined)
        return MONTHS.flatMap((name, index) => (name.test(text) ? [[year, index + 1, first]] : []));
    const [dayFirst, monthFirst] = [
        [year, second, first],
        [year, first, second],
    ];
    if (year === numbers[0]) return [monthFirst];
    return /\d\./.test(text) ? [dayFirst] : [dayFirst, monthFirst];
}

/** The instant of a date such as "May 4, 2024, 8:00:00 PM" or "04.05.2024, 20:00:00". Strava's dates are in UTC. */
export default function stravaDate(written) {
    const text = tidy(written);
    const [time, before, hours, minutes, seconds = 0, half = before] = TIME.exec(text) ?? [];
    const hour = half ? (hours % 12) + (/p|下/.test(half) ? 12 : 0) : hours;
    const instants = (time ? daysOf(text.replace(time, " ")) : [])
        .map(([year, month, day]) => moment.utc([year, month - 1, day, hour, minutes, seconds]).valueOf())
        .filter((instant) => instant > 0);
    if (new Set(instants).size === 1) return instants[0];
    const fault = instants.length > 0 ? "could be either of two days" : "is not a day and a time that Tercet can read";
    throw new FileError(`Its date, "${written}", ${fault}.`);
}
