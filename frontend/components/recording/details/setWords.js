import { inUnit, roundTo, weightUnit } from "../../../../shared/units/conversions.js";

/** "8 × 62.5 kg", or "12 reps" with body weight. */
export default function setWords({ reps, weightKg }, units) {
    const unit = weightUnit(units);
    if (!weightKg) return reps === 1 ? "1 rep" : `${reps} reps`;
    return `${reps} × ${roundTo(inUnit(weightKg, unit), units === "imperial" ? 1 : 2)} ${unit.label}`;
}
