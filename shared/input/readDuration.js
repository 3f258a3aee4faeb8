import { formatDurationWords } from "../units/format.js";

const SECONDS_IN = { hours: 3600, minutes: 60, seconds: 1 };
const AMOUNT = "(\\d+(?:[.,]\\d+)?)";
const IN_WORDS = new RegExp(
    `^(?:${AMOUNT} ?(?:hours?|hrs?|h),? ?)?(?:${AMOUNT} ?(?:minutes?|mins?|m|'),? ?)?` +
        `(?:${AMOUNT} ?(?:seconds?|secs?|s|")|(\\d{1,2}))?$`,
);

const amountOf = (text = "0") => Number(text.replace(",", "."));

function readBare(text, unitSec) {
    const [whole, fraction = ""] = text.split(/[.,]/);
    const value = amountOf(text) * unitSec;
    // "7.30" is as often 7:30 on a keypad without a colon as it is 7.3.
    if (unitSec === 1 || !/^[0-5]\d$/.test(fraction) || fraction === "00") return { value };
    const asClock = formatDurationWords((Number(whole) + Number(fraction) / 60) * unitSec);
    return {
        error: `“${text}” could mean ${asClock} or a decimal. Write it with a colon, like ${whole}:${fraction}.`,
    };
}

function readClock(text, leadsWithHours) {
    const parts = text.split(":").map((part) => amountOf(part.trim()));
    if (parts.slice(1).some((part) => part >= 60)) return { error: "Minutes and seconds go up to 59." };
    const value = parts.reduce((sum, part) => sum * 60 + part);
    return { value: parts.length === 2 && leadsWithHours(value) ? value * 60 : value };
}

function readWords(text) {
    const [, hours, minutes, seconds, rest] = text.match(IN_WORDS) ?? [];
    if (!hours && !minutes && !seconds) return null;
    // The 20 of "1h 20" is in the next smaller unit.
    const restSec = amountOf(rest) * (minutes ? 1 : 60);
    return { value: amountOf(hours) * 3600 + amountOf(minutes) * 60 + amountOf(seconds) + restSec };
}

/**
 * Tidied text as { value } in seconds, { error }, or null when it is no duration. `reads` is the unit of a bare number.
 * "7:30" is hours and minutes where `reads` is "hours", or where 7 min 30 s would be under `shortestSec`.
 */
export function readDuration(text, reads, shortestSec = 0) {
    if (new RegExp(`^${AMOUNT}$`).test(text)) return readBare(text, SECONDS_IN[reads]);
    const [, clock, word] =
        text.match(/^(\d+(?: ?: ?\d{1,2}){1,2}(?:[.,]\d+)?) ?(hours?|hrs?|h|minutes?|mins?)?$/) ?? [];
    if (!clock) return readWords(text);
    return readClock(clock, (asMinutes) => (word ? word[0] === "h" : reads === "hours" || asMinutes < shortestSec));
}
