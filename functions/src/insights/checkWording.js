const NUMBER_WORDS = {
    ...Object.fromEntries(
        "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen"
            .split(" ")
            .map((word, value) => [word, value]),
    ),
    ...Object.fromEntries(
        "twenty thirty forty fifty sixty seventy eighty ninety hundred"
            .split(" ")
            .map((word, index) => [word, 20 + 10 * index]),
    ),
    thousand: 1000,
};

const UNITS = {
    percent: "%|per ?cent",
    ms: "ms|milliseconds?",
    bpm: "bpm|beats?",
    kcal: "kcal|calories",
    km: "/?km|kilomet(?:re|er)s?",
    mi: "/?mi|miles?",
    m: "m|met(?:re|er)s?",
    yd: "yd|yards?",
    kg: "kg|kilos?|kilograms?|lbs?|pounds?",
    g: "g|grams?",
    watts: "w|watts?",
    h: "h|hrs?|hours?",
    min: "mins?|minutes?",
    s: "s|secs?|seconds?",
    days: "days?",
    weeks: "weeks?",
    months: "months?",
    times: "x|×|times",
};

const NUMBER = `\\d+(?:[:.,]\\d+)*|\\b(?:${Object.keys(NUMBER_WORDS).join("|")})\\b`;
const UNIT = Object.entries(UNITS).map(([name, spellings]) => `(?<${name}>${spellings})`);
const FIGURE = new RegExp(`(${NUMBER})(?:[\\s-]?(?:${UNIT.join("|")})(?![a-z]))?`, "gi");
const MULTIPLE = /\b(?:twice|doubl|tripl|halv|quadrupl)|\p{No}/giu;

const CONDITIONS =
    "overtraining syndrome|red-s|infection|virus|flu|covid|an(?:a)?emia|iron deficiency|fracture|arrhythmia|fibrillation|insomnia|apn(?:o)?ea|depression|eating disorder|diabetes|asthma|shin splints|\\w+itis|\\w+opathy|syndrome|disease";
const NAMES_CONDITION = new RegExp(`\\b(?:${CONDITIONS})\\b`, "i");
const VERDICT =
    "(?<!\\b(?:if|whether|when|that) )you(?:'ve| (?:\\w+ ){0,2}(?:have|suffer\\w* from))|(?:sounds?|looks?) like|(?:this|that|it)(?:'s| is| may be| could be)|signs? of";
const DIAGNOSIS = new RegExp(`\\b(?:${VERDICT}) (?:[\\w-]+ ){0,4}(?:${CONDITIONS})\\b`, "i");

function figuresIn(text) {
    const counted = [...text.matchAll(FIGURE)].map(({ 1: number, groups }) => ({
        number: String(NUMBER_WORDS[number.toLowerCase()] ?? number.replace(/,(?=\d{3}\b)/g, "")),
        unit: Object.keys(UNITS).find((name) => groups[name]),
        // As in "a hard one".
        isPronoun: number.toLowerCase() === "one",
    }));
    const multiples = (text.match(MULTIPLE) ?? []).map((word) => ({ number: word.toLowerCase() }));
    return [...counted.filter(({ unit, isPronoun }) => unit || !isPronoun), ...multiples];
}

/** Whether each figure in a text, in digits or in words, stands in the evidence, and there with the same unit. */
export function keepsToEvidence(text, evidence) {
    const known = figuresIn(evidence);
    return figuresIn(text).every(({ number, unit }) =>
        known.some((figure) => figure.number === number && (!unit || figure.unit === unit)),
    );
}

export const namesCondition = (text) => NAMES_CONDITION.test(text);

/** Whether a reply tells the athlete that they have a medical condition. */
export const diagnoses = (text) => DIAGNOSIS.test(text.replaceAll("’", "'"));
