import { zoneEdges } from "../analysis/heartRate.js";
import { mapSteps } from "./steps.js";

// Nobody holds a figure exactly, least of all a target that is one number.
const LEEWAY = 0.02;

export const NO_TARGET = { targetType: "none", targetLow: null, targetHigh: null };

/** The step with a zone or a share of FTP turned into this athlete's beats or watts. */
export function withOwnTarget(step, limits) {
    const { targetType, targetLow, targetHigh } = step;
    if (targetType === "heartRateZone") {
        const edges = zoneEdges(limits);
        return { ...step, targetType: "heartRate", targetLow: edges[targetLow - 1], targetHigh: edges[targetHigh] };
    }
    if (targetType !== "powerPctFtp") return step;
    const watts = (percent) => Math.round((percent * limits.ftpW) / 100);
    return { ...step, targetType: "power", targetLow: watts(targetLow), targetHigh: watts(targetHigh) };
}

export const withOwnTargets = (workout, limits) => ({
    ...workout,
    steps: mapSteps(workout.steps, (step) => withOwnTarget(step, limits)),
});

/** Whether an effort was "easier" than an absolute target, "on" it or "harder"; null with nothing to compare. */
export function verdictOf({ targetType, targetLow, targetHigh }, { speedMps, hr, powerW }) {
    const value = { pace: speedMps > 0 ? 1000 / speedMps : null, heartRate: hr, power: powerW }[targetType];
    if (!Number.isFinite(value)) return null;
    const [below, above] = targetType === "pace" ? ["harder", "easier"] : ["easier", "harder"];
    if (value < targetLow * (1 - LEEWAY)) return below;
    return value > targetHigh * (1 + LEEWAY) ? above : "on";
}
