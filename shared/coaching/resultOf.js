import { combineLaps } from "../analysis/laps.js";
import { rounded, sumOf } from "../analysis/numbers.js";
import { shareDone } from "./matchPlans.js";
import { unroll } from "./steps.js";
import { verdictOf, withOwnTarget } from "./targets.js";

const COMPLETE_SHARE = 0.95;
const LOOSEST_FIT = 0.2;

// Standing still is part of a recovery.
const secondsIn = (step, lap) => (step.kind === "recovery" ? lap.durationSec : lap.movingSec);

function shareOfStep(step, laps) {
    const done = combineLaps(laps);
    if (step.durationSec) return secondsIn(step, done) / step.durationSec;
    return step.distanceM && done.distanceM ? done.distanceM / step.distanceM : 1;
}

/** Walks both lists. A step can have several laps, since a watch also takes one at each kilometre. */
function lapsInOrder(steps, laps, belongs) {
    const groups = steps.map(() => []);
    let position = -1;
    let isUnderWay = false;
    for (const lap of laps) {
        const next = steps.findIndex((step, index) => index > position && belongs(lap, step));
        const goesOn =
            isUnderWay &&
            belongs(lap, steps[position]) &&
            (next !== position + 1 || shareOfStep(steps[position], groups[position]) < COMPLETE_SHARE);
        isUnderWay = goesOn || next >= 0;
        if (!isUnderWay) continue;
        if (!goesOn) position = next;
        groups[position].push(lap);
    }
    return groups;
}

/** The laps of each step, by the best evidence: the step that a lap names, its zone, or its length. */
function lapsOfSteps(steps, laps, activity) {
    const names = (lap, step) => lap.stepIndex === step.stepIndex;
    const led = laps.filter(({ stepIndex }) => stepIndex !== null);
    // A watch that ran some other workout names steps too.
    const isOfThisPlan = (lap) => steps.some((step) => names(lap, step) && (lap.zone ?? step.kind) === step.kind);
    const isOfOneKind = steps.every(({ kind }) => kind === steps[0].kind);
    if (led.length > 0 && (isOfOneKind || led.every(isOfThisPlan))) return lapsInOrder(steps, laps, names);
    if (steps.length === 1) return [[{ ...activity, durationSec: activity.elapsedSec }]];

    const isAsLong = (step, index) => laps[index] && Math.abs(shareOfStep(step, [laps[index]]) - 1) <= LOOSEST_FIT;
    if (laps.length <= steps.length + 1 && steps.every(isAsLong)) return steps.map((_, index) => [laps[index]]);
    return lapsInOrder(steps, laps, (lap, step) => lap.zone === step.kind);
}

function stepResult(step, laps, limits) {
    if (laps.length === 0) return null;
    const done = combineLaps(laps);
    const effort = { speedMps: rounded(done.speedMps, 3), hr: rounded(done.avgHr), powerW: rounded(done.avgPowerW) };
    return {
        durationSec: rounded(secondsIn(step, done)),
        distanceM: rounded(done.distanceM),
        ...effort,
        verdict: verdictOf(withOwnTarget(step, limits), effort),
    };
}

/** What came of a plan. `steps` has an entry for each performed step, null if skipped, or none where laps tell nothing. */
export default function resultOf(plan, { activity, laps, limits }) {
    const planned = unroll(plan.steps);
    const done = lapsOfSteps(planned, laps, activity).map((group, index) => stepResult(planned[index], group, limits));
    const found = done.filter(Boolean);
    const movingSec = Math.max(activity.movingSec, sumOf(found, "durationSec"));
    const totals = { movingSec, distanceM: activity.distanceM };
    return { activityId: activity.id, ...totals, share: shareDone(plan, totals), steps: found.length > 0 ? done : [] };
}
