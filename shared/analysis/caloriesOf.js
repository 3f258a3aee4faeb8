import bySex from "./bySex.js";
import { typicalMet } from "./load.js";
import { speedOf } from "./numbers.js";
import { oxygenCost, RESTING_VO2 } from "./vo2max.js";

const KJ_PER_KCAL = 4.184;
const PEDALLING_EFFICIENCY = 0.24;
// Keytel's formula falls below zero at low heart rates, and a mistyped distance makes any speed.
const LOWEST_MET = 1.5;
const HIGHEST_MET = 23;

function keytelKcal(avgHr, minutes, { sex, weightKg, ageYears }) {
    const kjPerMinute = bySex(sex, {
        male: -55.0969 + 0.6309 * avgHr + 0.1988 * weightKg + 0.2017 * ageYears,
        female: -20.4022 + 0.4472 * avgHr - 0.1263 * weightKg + 0.074 * ageYears,
    });
    return (kjPerMinute * minutes) / KJ_PER_KCAL;
}

function metOf(leg) {
    const speedMps = leg.sport === "running" ? speedOf(leg.distanceM, leg.movingSec) : null;
    return speedMps ? Math.min(HIGHEST_MET, oxygenCost(speedMps) / RESTING_VO2) : typicalMet(leg);
}

/** Gross kilocalories: from cycling power, or else heart rate, or else a run's speed or the sport's usual effort. */
export default function caloriesOf(leg, limits) {
    const { sport, movingSec, avgHr, avgPowerW } = leg;
    if (sport === "cycling" && avgPowerW > 0)
        return (avgPowerW * movingSec) / 1000 / KJ_PER_KCAL / PEDALLING_EFFICIENCY;
    const kcalPerMet = (limits.weightKg * movingSec) / 3600;
    const kcal = avgHr ? keytelKcal(avgHr, movingSec / 60, limits) : metOf(leg) * kcalPerMet;
    return Math.max(LOWEST_MET * kcalPerMet, kcal);
}
