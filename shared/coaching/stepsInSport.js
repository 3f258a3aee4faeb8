import { profileOf } from "./profile.js";
import { hasDistanceSteps } from "./stepForm.js";
import { mapSteps } from "./steps.js";
import { NO_TARGET } from "./targets.js";

const TARGETS_OF_ONE_SPORT = ["pace", "power", "powerPctFtp"];

function asTime(step, sport) {
    const [{ durationSec }] = profileOf({ sport, steps: [step] });
    return { durationSec: Math.round(durationSec) || null, distanceM: null };
}

/**
 * A workout's steps for another sport. A running pace is no swimming pace, so only heart-rate targets carry over, and
 * in a sport without distance a step lasts as long as it would have taken.
 */
export default function stepsInSport({ sport, steps }, nextSport) {
    return mapSteps(steps, (step) => ({
        ...step,
        ...(TARGETS_OF_ONE_SPORT.includes(step.targetType) && NO_TARGET),
        ...(step.distanceM && !hasDistanceSteps(nextSport) && asTime(step, sport)),
    }));
}
