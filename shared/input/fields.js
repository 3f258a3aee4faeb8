// A field is { schema, parse(text) → { value } | { error }, toText(value), unit, keyboardType }.
// People type in their own units; values, `min` and `max` are SI. A field is optional unless `required`.
import {
    CM_PER_INCH,
    UNITS,
    distanceUnit,
    elevationUnit,
    paceUnit,
    roundTo,
    weightUnit,
} from "../units/conversions.js";
import { formatDuration, formatDurationWords, formatHeight, formatPace, paceParts } from "../units/format.js";
import { readDuration } from "./readDuration.js";
import { readNumber } from "./readNumber.js";
import { defineField } from "./typedForm.js";

// The number pads have no colon or quote mark.
const PUNCTUATION_KEYS = "numbers-and-punctuation";

const LENGTH_WORDS = [
    [/^(k|kms?|kilomet(re|er)s?)$/, UNITS.km],
    [/^(mi|miles?)$/, UNITS.mi],
    [/^(m|met(re|er)s?)$/, UNITS.m],
    [/^(y|yds?|yards?)$/, UNITS.yd],
    [/^(ft|feet|foot)$/, UNITS.ft],
];
const WEIGHT_WORDS = [
    [/^(kgs?|kilos?|kilograms?)$/, UNITS.kg],
    [/^(lbs?|pounds?)$/, UNITS.lb],
];
const CM_IN = { cm: 1, m: 100, in: CM_PER_INCH, inches: CM_PER_INCH };
const FEET_AND_INCHES = /^(\d)(?: ?(?:'|ft|feet|foot|-| ) ?(?:(\d{1,2}(?:\.\d+)?) ?(?:"|in|inch|inches)?)?)?$/;

const unitCalled = (word, words) => words.find(([pattern]) => pattern.test(word))?.[1];

const outOfRange = (least, most) => ({ error: `Enter a value from ${least} to ${most}.` });

function amountField(unit, words, { min, max, required, digits = unit.digits, settle = (value) => ({ value }) }) {
    const write = (value) => String(roundTo(value / unit.size, digits));
    // The limits are rounded inwards, so that the figures in the message are themselves accepted.
    const limit = (value, round) => round(roundTo((value / unit.size) * 10 ** digits, 6)) / 10 ** digits;

    function read(text) {
        const { numbers, word } = readNumber(text);
        const typedUnit = ["", unit.label.toLowerCase()].includes(word) ? unit : unitCalled(word, words);
        if (numbers.length === 0 || !typedUnit) return { error: `Enter a number${unit.label && ` in ${unit.label}`}.` };
        // Nobody gives metres or kcal to three decimals, so there "1,200" has one meaning.
        const meant = typedUnit.digits === 0 ? numbers.slice(-1) : numbers;
        const possible = meant.filter((number) => number * typedUnit.size >= min && number * typedUnit.size <= max);
        if (possible.length === 1) return settle(roundTo(possible[0] * typedUnit.size, 6));
        if (possible.length > 1) return { error: `“${text}” could mean ${possible.join(" or ")}. Type one of those.` };
        return outOfRange(limit(min, Math.ceil), `${limit(max, Math.floor)} ${unit.label}`.trim());
    }

    const keypad = digits > 0 ? "decimal-pad" : "number-pad";
    return defineField({ read, write, required, unit: unit.label, keyboardType: min < 0 ? PUNCTUATION_KEYS : keypad });
}

/** A number that needs no conversion, rounded to `digits`. With `whole`, a fraction is refused instead. */
export function numberField({ unit = "", digits = 0, whole = false, min = 0, max = 1_000_000, required } = {}) {
    const settle = (value) =>
        whole && !Number.isInteger(value) ? { error: "Enter a whole number." } : { value: roundTo(value, digits) };
    return amountField({ label: unit, size: 1, digits }, [], { min, max, required, settle });
}

/** Metres, typed in km or miles (m or yd for `sport: "swimming"`), or with any unit: "800 m", "5k". */
export function distanceField(units, { sport, min = 1, max = 1_000_000, required } = {}) {
    const unit = distanceUnit(units, sport);
    return amountField(unit, LENGTH_WORDS, { min, max, required, digits: unit.digits && 3 });
}

/** Metres, typed in metres or feet. */
export const elevationField = (units) => amountField(elevationUnit(units), LENGTH_WORDS, { min: 0, max: 30_000 });

/** Kilograms. The default range is a person's; a barbell needs its own, and `digits: 2` for its small plates. */
export const weightField = (units, { min = 20, max = 350, digits, required } = {}) =>
    amountField(weightUnit(units), WEIGHT_WORDS, { min, max, digits, required });

/** Centimetres, from "180", "1,80 m", `5'11"`, "5 ft 11" or "71 in". */
export function heightField(units, { min = 100, max = 250, required } = {}) {
    const isImperial = units === "imperial";
    const write = (value) => (isImperial ? formatHeight(value, units) : String(roundTo(value, 1)));

    function meanings(text) {
        const [, feet, inches = 0] = text.replace(",", ".").match(FEET_AND_INCHES) ?? [];
        if (feet && (isImperial || text !== feet))
            return inches < 12 ? [(feet * 12 + Number(inches)) * CM_PER_INCH] : [];
        const { numbers, word } = readNumber(text.replace(/"$/, "in").replace(/^(\d) ?m ?(\d\d)$/, "$1$2"));
        const bareSizes = isImperial ? [CM_PER_INCH] : [1, 100];
        return (word ? [CM_IN[word]] : bareSizes).map((size) => numbers[0] * size);
    }

    function read(text) {
        const value = meanings(text).find((heightCm) => heightCm >= min && heightCm <= max);
        return value ? { value: roundTo(value, 2) } : { error: `Enter a height like ${formatHeight(180, units)}.` };
    }

    const [unit, keyboardType] = isImperial ? ["ft, in", PUNCTUATION_KEYS] : ["cm", "decimal-pad"];
    return defineField({ read, write, required, unit, keyboardType });
}

/**
 * Whole seconds, from "25:00", "1:05:30", "1h 20" or "45 min". `reads` is the unit of a bare number: "minutes",
 * "seconds", or "hours", which also takes and writes "7:30" as hours and minutes.
 */
export function durationField({ reads = "minutes", min = 1, max = 100 * 3600, required } = {}) {
    const inHours = reads === "hours";

    function write(value) {
        if (!inHours) return formatDuration(value);
        const seconds = Math.round(value) % 60;
        return formatDuration(Math.floor(Math.round(value) / 60)) + (seconds ? formatDuration(seconds).slice(1) : "");
    }

    function read(text) {
        const result = readDuration(text, reads, min);
        if (!result) return { error: `Enter a time like ${inHours ? "7:30 or 7h 30" : "45:30, 1:05:30 or 1h 20"}.` };
        if (result.error) return result;
        const value = Math.round(result.value);
        return value >= min && value <= max
            ? { value }
            : outOfRange(formatDurationWords(min), formatDurationWords(max));
    }

    return defineField({ read, write, required, unit: inHours ? "h:mm" : "h:mm:ss", keyboardType: PUNCTUATION_KEYS });
}

/** Metres a second, from a pace in the sport's unit ("5:30") or a named one ("8:00/mi", "1:45 /100 m"). */
export function paceField(units, { sport, min = 0.3, max = 12, required } = {}) {
    const unit = paceUnit(units, sport);
    const write = (value) => paceParts(value, units, sport).value;

    function read(text) {
        const [, time, count, word] = text.match(/^(.*?)(?: ?(?:\/|per) ?(\d+)? ?([a-z]+))?$/);
        const distanceM = word ? (count ?? 1) * unitCalled(word, LENGTH_WORDS)?.size : unit.size;
        const result = distanceM > 0 && readDuration(time, "minutes");
        if (!result) return { error: "Enter a pace in minutes and seconds, like 5:30." };
        if (result.error) return result;
        const value = distanceM / result.value;
        return value >= min && value <= max ? { value } : outOfRange(write(max), formatPace(min, units, sport));
    }

    return defineField({ read, write, required, unit: unit.label, keyboardType: PUNCTUATION_KEYS });
}
