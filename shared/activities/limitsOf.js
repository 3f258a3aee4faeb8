import { roundToStep } from "../arithmetic.js";
import { yearOf } from "../time/months.js";

const WEIGHT_STEP_KG = 2.5;
const AGE_STEP_YEARS = 5;

/**
 * What the analysis knows of the athlete. Weight and age are coarse on purpose: others can read an activity's calories
 * and VO₂ max, and could work the formulas backwards.
 */
export default function limitsOf({ sex, birthDate, weightKg, hrRest, hrMax, ftpW }, startAt) {
    const years = new Date(startAt).getUTCFullYear() - Number(yearOf(birthDate));
    return {
        sex,
        ageYears: Math.max(0, roundToStep(years, AGE_STEP_YEARS)),
        weightKg: roundToStep(weightKg, WEIGHT_STEP_KG),
        hrRest,
        hrMax,
        ftpW: ftpW ?? null,
    };
}
