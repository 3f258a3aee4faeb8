import { ageOn, dayAtOffset } from "../time/days.js";

/** What the analysis knows of the athlete. */
export default function limitsOf({ sex, birthDate, weightKg, hrRest, hrMax, ftpW }, startAt) {
    const ageYears = Math.max(0, ageOn(birthDate, dayAtOffset(startAt, 0)));
    return { sex, ageYears, weightKg, hrRest, hrMax, ftpW: ftpW ?? null };
}
