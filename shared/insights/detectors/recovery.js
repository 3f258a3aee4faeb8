import { mean, median } from "../../arithmetic.js";
import { BASELINE_DAYS, daysBefore, normalRange } from "../../health/baseline.js";
import { sleepNeedMin } from "../../health/sleepNeed.js";
import { addDays, dayRange } from "../../time/days.js";
import { formatDurationWords, formatNumber } from "../../units/format.js";
import { figure, percent } from "../figures.js";
import { inViewOfRace } from "../raceCalendar.js";

const FEWEST_BASELINE_READINGS = 14;
const CHART_DAYS = 21;
const HRV = { days: 5, fewest: 3, deviations: 1.25, change: -0.15 };
const RESTING_HR = { days: 3, fewest: 2, deviations: 1.75, beats: 4.5 };
const SLEEP = { days: 5, fewest: 3, shortMin: 60 };

const link = { to: "recovery" };

/** The last `count` days that have the measure. HRV keeps to the method of its latest reading. */
function lastReadings({ healthDays, today }, measure, count) {
    const { hrvMethod } = healthDays.findLast((day) => day.date <= today && Number.isFinite(day[measure])) ?? {};
    return daysBefore(healthDays, measure, { date: addDays(today, 1), hrvMethod }, count);
}

/** The mean and the `latest` of the last days, with the normal range from before this week; null with too few readings. */
function againstNormal(history, measure, { days, fewest, deviations }) {
    const readings = lastReadings(history, measure, days);
    if (readings.length < fewest) return null;
    const before = { date: addDays(history.today, -6), hrvMethod: readings[0].hrvMethod };
    if (daysBefore(history.healthDays, measure, before, BASELINE_DAYS).length < FEWEST_BASELINE_READINGS) return null;
    const values = readings.map((day) => day[measure]);
    const range = normalRange(history.healthDays, measure, before, deviations);
    return { ...range, recent: mean(values), latest: values.at(-1) };
}

function rowsOf(history, measure, dayCount, scale = 1) {
    const values = new Map(lastReadings(history, measure, dayCount).map((day) => [day.date, day[measure] * scale]));
    const days = dayRange(addDays(history.today, 1 - dayCount), history.today);
    return days.map((x) => ({ x, value: values.get(x) ?? null }));
}

export function lowHrv(history) {
    const hrv = againstNormal(history, "hrvMs", HRV);
    if (!hrv) return null;
    const { recent, latest, usual, low, high } = hrv;
    const change = recent / usual - 1;
    if (recent >= low || change > HRV.change || latest >= usual) return null;
    return {
        title: "Your HRV is staying low",
        body: `Over the last ${HRV.days} days it has been ${percent(change)} under your normal. Hard training, stress and poor sleep can each do that.`,
        next: inViewOfRace(history, "Keep to easy sessions until it comes back.", "Hard work now would add little for"),
        figures: [
            figure(`Last ${HRV.days} days`, recent, "ms", "hrvMs"),
            figure("Your normal", usual, "ms", "ownNormal"),
            figure("Change", change, "change", "ownNormal"),
        ],
        chart: {
            type: "line",
            label: "HRV",
            format: "ms",
            rows: rowsOf(history, "hrvMs", CHART_DAYS),
            band: { low, high },
        },
        link,
    };
}

export function raisedRestingHr(history) {
    const pulse = againstNormal(history, "restingHr", RESTING_HR);
    if (!pulse) return null;
    const { recent, latest, usual, low, high } = pulse;
    if (recent <= high || recent - usual < RESTING_HR.beats || latest <= usual) return null;
    const rows = rowsOf(history, "restingHr", CHART_DAYS);
    return {
        title: "Your resting heart rate is up",
        body: `It has averaged ${formatNumber(recent)} bpm over the last ${RESTING_HR.days} days, against your normal ${formatNumber(usual)} bpm.`,
        next: inViewOfRace(
            history,
            "Rest or move gently until it settles, and see a doctor if you feel unwell.",
            "A short pause is the quickest way to",
        ),
        figures: [
            figure(`Last ${RESTING_HR.days} days`, recent, "bpm", "restingHr"),
            figure("Your normal", usual, "bpm", "ownNormal"),
        ],
        chart: { type: "line", label: "Resting heart rate", format: "bpm", rows, band: { low, high } },
        link,
    };
}

export function sleepDebt(history) {
    const nights = lastReadings(history, "sleepMin", SLEEP.days).map(({ sleepMin }) => sleepMin);
    if (nights.length < SLEEP.fewest) return null;
    const needMin = sleepNeedMin(history.healthDays, history.today);
    const sleptMin = Math.round(mean(nights));
    // The median keeps one lost night from counting as a pattern.
    if (needMin - sleptMin < SLEEP.shortMin || needMin - median(nights) < SLEEP.shortMin / 2) return null;
    const debtSec = 60 * nights.length * (needMin - sleptMin);
    return {
        title: "You are short of sleep",
        body: `Your last ${nights.length} recorded nights add up to ${formatDurationWords(debtSec)} less than you need.`,
        next: inViewOfRace(
            history,
            "Go to bed earlier this week, and leave hard sessions until after a full night.",
            "Sleep is what turns training into fitness for",
        ),
        figures: [
            figure("A night", 60 * sleptMin, "time", "sleepMin"),
            figure("You need", 60 * needMin, "time", "sleepDebt"),
            figure("Sleep debt", debtSec, "time", "sleepDebt"),
        ],
        chart: { type: "bars", label: "Sleep", format: "time", rows: rowsOf(history, "sleepMin", 14, 60) },
        link,
    };
}
