import figuresIn from "./figuresIn.js";

// Otherwise half an hour would pass for "1 hour".
const MOST_ROUNDING = 0.1;

const CONDITIONS =
    "overtraining syndrome|red-s|infection|virus|flu|covid|an(?:a)?emia|iron deficiency|fracture|arrhythmia|fibrillation|insomnia|apn(?:o)?ea|depression|eating disorder|diabetes|asthma|shin splints|\\w+itis|\\w+opathy|syndrome|disease";
const NAMES_CONDITION = new RegExp(`\\b(?:${CONDITIONS})\\b`, "i");
const VERDICT =
    "(?<!\\b(?:if|whether|when|that) )you(?:'ve| (?:\\w+ ){0,2}(?:have|suffer\\w* from))|(?:sounds?|looks?) like|(?:this|that|it)(?:'s| is| may be| could be)|signs? of";
const DIAGNOSIS = new RegExp(`\\b(?:${VERDICT}) (?:[\\w-]+ ){0,4}(?:${CONDITIONS})\\b`, "i");

/** Whether a figure is among the `known` ones, and there with the same unit. */
export function holdsFigure(known, { value, unit, step }, { mayRound = false } = {}) {
    const roundsTo = (exact) => Math.abs(exact - value) <= Math.min(step / 2, MOST_ROUNDING * exact);
    return known.some(
        (figure) => (!unit || figure.unit === unit) && (figure.value === value || (mayRound && roundsTo(figure.value))),
    );
}

/** Whether each figure in a text stands in the evidence. */
export function keepsToEvidence(text, evidence) {
    const known = figuresIn(evidence);
    return figuresIn(text).every((figure) => holdsFigure(known, figure));
}

export const namesCondition = (text) => NAMES_CONDITION.test(text);

/** Whether a reply tells the athlete that they have a medical condition. */
export const diagnoses = (text) => DIAGNOSIS.test(text.replaceAll("’", "'"));
