import { addDays, dayRange } from "../time/days.js";
import { BASELINE_DAYS, hrvWeek, normalRange, standing } from "./baseline.js";
import { bodyEnergyOf } from "./bodyEnergy.js";
import { LOAD_DAYS, readinessOn } from "./readiness.js";
import { SLEEP_NEED_DAYS } from "./sleepNeed.js";

const RANGED_MEASURES = ["readiness", "sleepMin", "hrvMs", "restingHr", "bodyEnergy", "stress"];
const CARD_MEASURES = [...RANGED_MEASURES, "weightKg", "bodyFatPct"];

// How far back a report looks: its normal range needs four weeks of earlier readiness scores.
export const REPORT_HEALTH_DAYS = BASELINE_DAYS + SLEEP_NEED_DAYS;
export const REPORT_LOAD_DAYS = BASELINE_DAYS + LOAD_DAYS;

function cardOf(days, measure, day) {
    const value = day[measure] ?? null;
    const isEstimate = measure === "bodyEnergy" && day.isEstimate;
    // An estimate is held only against estimates, and a watch's figure against the watch's.
    const alike = measure === "bodyEnergy" ? days.filter((row) => row.isEstimate === isEstimate) : days;
    const range = value !== null && RANGED_MEASURES.includes(measure) ? normalRange(alike, measure, day) : null;
    const origin = day.sources?.[measure] ?? null;
    return { measure, value, isEstimate, range, standing: range && standing(value, range), origin };
}

/** All that the daily cards show for one day. */
export function dayReport({ days, loads, day: date }) {
    const firstNeeded = addDays(date, -REPORT_HEALTH_DAYS);
    const near = days.filter((row) => row.date >= firstNeeded && row.date <= date);
    const scored = dayRange(addDays(date, -BASELINE_DAYS), date).map((day) => {
        const row = near.find((candidate) => candidate.date === day) ?? { date: day };
        const { value: bodyEnergy = null, isEstimate = false } = bodyEnergyOf(row, loads[day]) ?? {};
        return { ...row, bodyEnergy, isEstimate, readiness: readinessOn({ days: near, loads, day }).score };
    });
    const day = scored.at(-1);
    return {
        readiness: readinessOn({ days: near, loads, day: date }),
        cards: Object.fromEntries(CARD_MEASURES.map((measure) => [measure, cardOf(scored, measure, day)])),
        hrvWeek: hrvWeek(near, date),
    };
}
