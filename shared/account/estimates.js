import { ageOn } from "../time/days.js";
import { ATHLETE_RANGES } from "./athleteSchema.js";

const TYPICAL_RESTING_HR = 60;
const TYPICAL_WATTS_PER_KG = { male: 2.5, female: 2.1, other: 2.3 };

export const ESTIMABLE = ["hrRest", "hrMax", "ftpW"];

/** Starting figures for someone who has not measured their own. The maximum heart rate is Tanaka's formula. */
export function estimateLimits({ birthDate, sex, weightKg }, today) {
    return {
        hrRest: TYPICAL_RESTING_HR,
        hrMax: Math.round(208 - 0.7 * ageOn(birthDate, today)),
        ftpW: Math.min(Math.round(weightKg * TYPICAL_WATTS_PER_KG[sex]), ATHLETE_RANGES.ftpW.max),
    };
}

/** The athlete with an estimate for each limit that is null, and those limits named in `estimated`. */
export function withEstimates(athlete, today) {
    const estimates = estimateLimits(athlete, today);
    const estimated = ESTIMABLE.filter((name) => athlete[name] === null);
    return { ...athlete, ...Object.fromEntries(estimated.map((name) => [name, estimates[name]])), estimated };
}
