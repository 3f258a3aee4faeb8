const UNDER_TWENTY =
    "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
        " ",
    );
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const NUMBER_WORDS = {
    ...Object.fromEntries(UNDER_TWENTY.map((word, value) => [word, value])),
    ...Object.fromEntries(TENS.map((word, index) => [word, 20 + 10 * index])),
    hundred: 100,
    thousand: 1000,
};

const MONTHS = "January February March April May June July August September October November December".split(" ");

const UNITS = {
    percent: "%|per ?cent",
    ms: "ms|milliseconds?",
    bpm: "bpm|beats?",
    kcal: "kcal|calories",
    perKm: "(?:min)?/km",
    perMi: "(?:min)?/mi(?:le)?",
    km: "km|kilomet(?:re|er)s?",
    mi: "mi|miles?",
    m: "m|met(?:re|er)s?",
    yd: "yd|yards?",
    kg: "kg|kilos?|kilograms?",
    lb: "lbs?|pounds?",
    g: "g|grams?",
    watts: "w|watts?",
    h: "h|hrs?|hours?",
    min: "mins?|minutes?",
    s: "s|secs?|seconds?",
    days: "days?",
    weeks: "weeks?",
    months: "months?",
    times: "x|×|times",
    ...Object.fromEntries(MONTHS.map((month) => [month, `${month}|${month.slice(0, 3)}`])),
};
const CONVERSIONS = { h: [3600, "s"], min: [60, "s"], weeks: [7, "days"] };

const COMPOUND = `(?:${TENS.join("|")})-(?:${UNDER_TWENTY.slice(1, 10).join("|")})`;
const NUMBER = `(?<!vo)\\d+(?:[:.,]\\d+)*|\\b(?:${COMPOUND}|${Object.keys(NUMBER_WORDS).join("|")})\\b`;
const UNIT = Object.entries(UNITS).map(([name, spellings]) => `(?<${name}>${spellings})`);
const AND_MINUTES = `(?<=${UNITS.h})\\s(?<andMinutes>\\d+)\\s?(?:${UNITS.min}|m)\\b`;
const FIGURE = new RegExp(`(${NUMBER})(?:[\\s-]?(?:${UNIT.join("|")})(?![a-z])(?:${AND_MINUTES})?)?`, "gi");
const MULTIPLE = /\b(?:twice|doubl|tripl|halv|quadrupl)|(?<!vo)\p{No}/giu;

function inDigits(number) {
    const [first, second = 0] = number.split("-").map((word) => NUMBER_WORDS[word.toLowerCase()]);
    return first === undefined ? number.replace(/,(?=\d{3}\b)/g, "") : String(first + second);
}

function toFigure({ 1: number, groups }) {
    const written = Object.keys(UNITS).find((name) => groups[name]);
    const [size, unit] = CONVERSIONS[written] ?? [1, written];
    const digits = inDigits(number);
    if (Number.isNaN(Number(digits))) return { value: digits, unit };
    if (groups.andMinutes) return { value: size * digits + 60 * groups.andMinutes, unit, step: 60 };
    return { value: size * digits, unit, step: size / 10 ** (digits.split(".")[1]?.length ?? 0) };
}

/**
 * The figures in a text, in digits or in words, as `{ value, unit, step }`. `step` is what the last digit is worth.
 * A clock time, or a word such as "twice", stays text.
 */
export default function figuresIn(text) {
    // "One" without a unit is mostly a pronoun, as in "a hard one".
    const counted = [...text.matchAll(FIGURE)].filter(([whole]) => whole.toLowerCase() !== "one").map(toFigure);
    return [...counted, ...(text.match(MULTIPLE) ?? []).map((word) => ({ value: word.toLowerCase() }))];
}
