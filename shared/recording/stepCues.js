import { lengthText, stepTitle } from "../coaching/describe.js";
import { paceSec, paceUnit } from "../units/conversions.js";
import { tempoParts } from "../units/format.js";
import { counted, PACE_WORDS, spokenTime } from "./spokenUnits.js";

const LENGTH_NOUNS = { m: "metre", km: "kilometre", yd: "yard", mi: "mile" };
const NUDGES = { easier: "Pick it up.", harder: "Ease off." };
const WARNING = { seconds: 10, metres: 100, leastSec: 30, leastM: 300 };
// Pace takes a while to show a change of effort, and the heart takes longer.
const SETTLING_SEC = { pace: 20, power: 10, heartRate: 60 };
const OFF_TARGET_SEC = 10;
const BETWEEN_NUDGES_SEC = 45;

const spanOf = (from, to) => (from === to ? from : `${from} to ${to}`);

function spokenLength(step, { sport, units }) {
    if (step.durationSec) return spokenTime(step.durationSec);
    if (!step.distanceM) return "Until you press Next";
    const [amount, unit] = lengthText(step, sport, units).split(" ");
    return counted(Number(amount.replace(",", "")), LENGTH_NOUNS[unit]);
}

function spokenTarget({ targetType, targetLow, targetHigh }, { sport, units }) {
    if (targetType === "none") return null;
    if (targetType === "heartRate") return `Heart rate ${spanOf(targetLow, targetHigh)}`;
    if (targetType === "power") return `${spanOf(targetLow, targetHigh)} watts`;
    const [count, noun] = PACE_WORDS[paceUnit(units, sport).label];
    const speeds = [1000 / targetLow, 1000 / targetHigh];
    const [fast, slow] = speeds.map((speedMps) => tempoParts(sport, speedMps, units));
    if (fast.term === "speed") return `${spanOf(slow.value, fast.value)} ${noun}s an hour`;
    const paces = speeds.map((speedMps) => spokenTime(paceSec(speedMps, units, sport)));
    return `${spanOf(...paces)} per ${count === 1 ? noun : counted(count, noun)}`;
}

const introduction = (step, setup) =>
    `${[stepTitle(step), spokenLength(step, setup), spokenTarget(step, setup)].filter(Boolean).join(". ")}.`;

function warningOf({ step, leftSec, leftM }) {
    // A warning that comes late, after the app has slept, would be untrue.
    const isAt = (left, mark) => left <= mark && left > 0.7 * mark;
    if (step.durationSec >= WARNING.leastSec && isAt(leftSec, WARNING.seconds)) return `${WARNING.seconds} seconds.`;
    return step.distanceM >= WARNING.leastM && isAt(leftM, WARNING.metres) ? `${WARNING.metres} metres to go.` : null;
}

/**
 * What to say now, if anything, given stepProgress and what the previous call returned (null at first).
 * `isNewStep` marks the start of a step, or the end of the last.
 */
export default function nextCue(before, progress, setup) {
    if (!progress)
        return {
            position: null,
            isNewStep: true,
            words: Number.isInteger(before?.position) ? "Workout complete." : null,
        };
    const { position, step, doneSec, verdict } = progress;
    if (before?.position !== position) {
        const quietUntilSec = SETTLING_SEC[step.targetType];
        return {
            position,
            isNewStep: true,
            words: introduction(step, setup),
            verdict,
            sinceSec: doneSec,
            quietUntilSec,
        };
    }
    const cue = {
        ...before,
        isNewStep: false,
        words: null,
        verdict,
        sinceSec: verdict === before.verdict ? before.sinceSec : doneSec,
    };
    if (cue.hasWarned) return cue;
    const warning = warningOf(progress);
    if (warning) return { ...cue, words: warning, hasWarned: true };
    const isAstray = NUDGES[verdict] && doneSec - cue.sinceSec >= OFF_TARGET_SEC && doneSec >= cue.quietUntilSec;
    return isAstray ? { ...cue, words: NUDGES[verdict], quietUntilSec: doneSec + BETWEEN_NUDGES_SEC } : cue;
}
