import { sum } from "../arithmetic.js";

// The shape of a workout and its steps is described in shared/files/fit/workoutTargets.js.
export const isBlock = (step) => step.kind === "repeat";

/** How many entries the steps take in a FIT file, where a repeat is one too. */
export const countWritten = (steps) => sum(steps, (step) => 1 + (isBlock(step) ? countWritten(step.steps) : 0));

/** How many steps the athlete goes through. */
export const countPerformed = (steps) =>
    sum(steps, (step) => (isBlock(step) ? step.times * countPerformed(step.steps) : 1));

/**
 * The steps in the order in which they are done. Each has the `stepIndex` that a watch gives its lap, and its `round`
 * out of the `rounds` of the nearest repeat.
 */
export function unroll(steps, firstIndex = 0, place = { round: 1, rounds: 1 }) {
    let nextIndex = firstIndex;
    return steps.flatMap((step) => {
        const stepIndex = nextIndex;
        nextIndex += countWritten([step]);
        if (!isBlock(step)) return { ...step, ...place, stepIndex };
        const roundOf = (_, index) => unroll(step.steps, stepIndex, { round: index + 1, rounds: step.times });
        return Array.from({ length: step.times }, roundOf).flat();
    });
}

export const mapSteps = (steps, change) =>
    steps.map((step) => (isBlock(step) ? { ...step, steps: mapSteps(step.steps, change) } : change(step)));
