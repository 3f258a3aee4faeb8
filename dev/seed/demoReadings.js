import { addDays, dayRange, daysBetween } from "../../shared/time/days.js";
import seededRandom from "./drafts/random.js";

/** Believable mornings, with gaps. Hard days lower the next HRV, and weight drifts down to `weightKg`. */
export default function demoReadings({ fromDay, toDay, weightKg = 72, restingHr = 50, loads = {}, seed = 6 }) {
    const { between, chance } = seededRandom(seed);
    const noise = (size) => between(-size, size) + between(-size, size);

    return dayRange(fromDay, toDay).flatMap((date) => {
        const daysAgo = daysBetween(date, toDay);
        const isAway = daysAgo % 200 > 52 && daysAgo % 200 < 64;
        if (isAway || (daysAgo > 3 && chance(0.05))) return [];
        const fatigue = Math.min(2, (loads[addDays(date, -1)] ?? 0) / 100);
        const unfitness = 1 - Math.exp(-daysAgo / 160);
        const night = {
            sleepMin: 452 + noise(42),
            hrvMs: 70 - 8 * unfitness - 5 * fatigue + noise(6),
            restingHr: restingHr - 1 + 4 * unfitness + 1.5 * fatigue + noise(1.6),
            stress: 25 + 4 * fatigue + noise(7),
        };
        const weighing = {
            weightKg: weightKg + 3.5 * unfitness + (daysAgo && noise(0.35)),
            bodyFatPct: 14 + 3 * unfitness + noise(0.35),
        };
        return { date, ...night, ...((daysAgo === 0 || chance(0.6)) && weighing) };
    });
}
