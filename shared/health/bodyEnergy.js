import { clamp } from "../arithmetic.js";

const FULL_NIGHT_MIN = 510;
const RESTFUL_STRESS = 15;

/** The measured figure, or else an estimate of what is left after the day's training: { value, isEstimate } or null. */
export function bodyEnergyOf(day, load = 0) {
    if (Number.isFinite(day.bodyEnergy)) return { value: day.bodyEnergy, isEstimate: false };
    if (!Number.isFinite(day.sleepMin)) return null;
    const charge = 20 + 80 * Math.min(1, day.sleepMin / FULL_NIGHT_MIN);
    const stressDrain = 0.6 * Math.max(0, (day.stress ?? RESTFUL_STRESS) - RESTFUL_STRESS);
    const trainingDrain = Math.min(60, 0.2 * load);
    return { value: Math.round(clamp(charge - stressDrain - trainingDrain, 5, 100)), isEstimate: true };
}
