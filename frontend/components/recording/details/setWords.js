import { countOf } from "../../../../shared/text/plurals.js";
import { inUnit, roundTo, weightUnit } from "../../../../shared/units/conversions.js";

/** "8 × 62.5 kg", or "12 reps" with body weight. */
export default function setWords({ reps, weightKg }, units) {
    const unit = weightUnit(units);
    if (!weightKg) return countOf(reps, "rep");
    return `${reps} × ${roundTo(inUnit(weightKg, unit), units === "imperial" ? 1 : 2)} ${unit.label}`;
}
