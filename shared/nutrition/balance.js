import { sum } from "../arithmetic.js";
import { ageOn } from "../time/days.js";
import { basalKcal } from "./basalKcal.js";

const DAY_SEC = 86_400;
const PROTEIN_G_PER_KG = 1.6;
const FAT_SHARE = 0.25;

/** An activity's kcal include what the body would have burned at rest, which basal already counts. */
const netKcal = (activity, basal) => Math.max(0, (activity.kcal ?? 0) - (basal * activity.movingSec) / DAY_SEC);

/**
 * A day's { eaten, basal, activity, burned, balance } in whole kcal that add up as shown.
 * `eatenKcal` is null when no food is logged, and then so is the balance: that is no fast.
 */
export function energyBalance({ athlete, day, weightKg = athlete.weightKg, activities, eatenKcal }) {
    const basal = Math.round(basalKcal({ ...athlete, weightKg, age: ageOn(athlete.birthDate, day) }));
    const counted = activities.filter((row) => row.day === day && !row.duplicateOf);
    const activity = Math.round(sum(counted, (row) => netKcal(row, basal)));
    const burned = basal + activity;
    return { day, eaten: eatenKcal, basal, activity, burned, balance: eatenKcal === null ? null : eatenKcal - burned };
}

/** Grams that would cover what was burned: protein by weight, a quarter of the energy as fat, the rest carbohydrate. */
export function macroGuides(burnedKcal, weightKg) {
    const proteinG = PROTEIN_G_PER_KG * weightKg;
    const carbsG = Math.max(0, (burnedKcal * (1 - FAT_SHARE)) / 4 - proteinG);
    return { carbsG, proteinG, fatG: (burnedKcal * FAT_SHARE) / 9 };
}
