import { mean } from "../../arithmetic.js";
import { dayAtOffset, localDay } from "../../time/days.js";
import { FIRST_REAL_SECOND } from "../drafts/fileDraft.js";
import { fieldNumbered, fitColumn } from "./fitColumns.js";
import { FIT_EPOCH_SEC, secondsOf, statedOffsetMin } from "./fitUnits.js";
import { STRESS } from "./messageNumbers.js";

const SLEEP_EVENT = 74;
const ASLEEP = ["light", "deep", "rem"];
const LONGEST_STAGE_SEC = 6 * 3600;
// The third is not in FIT's profile; newer watches keep their body energy there.
const STRESS_FIELDS = { level: 0, time: 1, bodyEnergy: 3 };

const isPercent = (value) => value >= 0 && value <= 100;
// A monitoring row sums up the time before it, so the one at midnight belongs to the day that ends.
const justBefore = (at) => at - 1;

/** Each row closes a stage. A night belongs to the day on which it ends. */
function sleep({ sleep_level: rows, event: events }) {
    let stageStart = events.find((each) => each.event === SLEEP_EVENT && each.event_type === "start")?.timestamp;
    let sleptSec = 0;
    for (const { timestamp, sleep_level: level } of rows) {
        const stageSec = secondsOf(timestamp - stageStart);
        if (ASLEEP.includes(level) && stageSec > 0 && stageSec < LONGEST_STAGE_SEC) sleptSec += stageSec;
        stageStart = timestamp;
    }
    return sleptSec > 0 ? [{ at: rows.at(-1).timestamp, sleepMin: Math.round(sleptSec / 60) }] : [];
}

function variability({ hrv_status_summary: nights, hrv_value: rows }) {
    const stated = nights.filter((night) => night.last_night_average > 0);
    const measured = rows.filter((row) => row.value > 0);
    const reading = (at, ms) => ({ at, hrvMs: Math.round(ms), hrvMethod: "rmssd" });
    if (stated.length > 0) return stated.map((night) => reading(night.timestamp, night.last_night_average));
    return measured.length > 0 ? [reading(measured.at(-1).timestamp, mean(measured.map((row) => row.value)))] : [];
}

const restingRates = ({ monitoring_hr_data: rows }) =>
    rows
        .map((row) => ({
            at: justBefore(row.timestamp),
            restingHr: row.current_day_resting_heart_rate || row.resting_heart_rate,
        }))
        .filter(({ restingHr }) => restingHr > 0);

// A scale that is still settling writes 655.34 kg.
const weighings = ({ weight_scale: rows }) =>
    rows
        .filter(({ weight }) => weight > 0 && weight < 600)
        .map((row) => ({
            at: row.timestamp,
            weightKg: row.weight,
            ...(row.percent_fat && { bodyFatPct: row.percent_fat }),
        }));

/** A day's mean stress, with the number of readings behind it, and its highest body energy. */
function stressDays(index, dayOf) {
    const [levels, times, energies] = Object.values(STRESS_FIELDS).map((n) =>
        fitColumn(index, STRESS, fieldNumbered(n)),
    );
    const days = new Map();
    times?.forEach((time, row) => {
        if (!(time >= 0 && time < 2 ** 32)) return;
        const at = justBefore((time + FIT_EPOCH_SEC) * 1000);
        const date = dayOf(at);
        if (!days.has(date)) days.set(date, { stresses: [], highestEnergy: -1 });
        const day = Object.assign(days.get(date), { at });
        if (isPercent(levels?.[row])) day.stresses.push(levels[row]);
        if (isPercent(energies?.[row])) day.highestEnergy = Math.max(day.highestEnergy, energies[row]);
    });
    return [...days.values()].flatMap(({ at, stresses, highestEnergy }) => [
        ...(stresses.length > 0 ? [{ at, stress: Math.round(mean(stresses)), stressCount: stresses.length }] : []),
        ...(highestEnergy > 0 ? [{ at, bodyEnergy: highestEnergy }] : []),
    ]);
}

/** One health reading for each day that a file speaks of. `timeZone` decides the day where the file does not. */
export default function readFitHealth(index, summary, timeZone) {
    const offsetMin = statedOffsetMin([...summary.monitoring_info, ...summary.timestamp_correlation]);
    const dayOf = (at) => (offsetMin === null ? localDay(at, timeZone) : dayAtOffset(at, offsetMin));
    const found = [sleep, variability, restingRates, weighings].flatMap((read) => read(summary));

    const days = new Map();
    for (const { at, ...values } of [...found, ...stressDays(index, dayOf)].sort((a, b) => a.at - b.at)) {
        if (!(secondsOf(at) >= FIRST_REAL_SECOND)) continue;
        const date = dayOf(Number(at));
        days.set(date, { date, ...days.get(date), ...values, measuredAt: Number(at) });
    }
    return [...days.values()];
}
