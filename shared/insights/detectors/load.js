import { mean, spreadOf, sum } from "../../arithmetic.js";
import { readinessOn } from "../../health/readiness.js";
import { loadSeries } from "../../progress/trainingLoad.js";
import { addDays } from "../../time/days.js";
import { formatNumber } from "../../units/format.js";
import { figure, percent } from "../figures.js";
import { dailyLoads, daysWithoutRest, lastCountedDay, LEAST_TRAINING_LOAD, loadChange, valuesOf } from "../history.js";
import { inViewOfRace, isEasingOff } from "../raceCalendar.js";

const SPIKE = { change: 0.65, load: 120 };
const HEAVY_FOR_ANYONE = { days: 4, weekLoad: 700, dayLoad: 150 };
const LONGEST_STREAK_DAYS = 7;
const MONOTONY = { high: 3, cap: 10 };
const FRESH = { change: -0.3, readiness: 75 };
const FADING = { days: 18, change: -0.4, leastUsual: 100 };

const link = { to: "progress" };

export const loadBars = (history, dayCount = 14) => ({
    type: "bars",
    label: "Daily load",
    format: "count",
    rows: dailyLoads(history.loads, lastCountedDay(history), dayCount),
});

export const weekFigures = ({ recent, usual, change }, label = "Last 7 days") => [
    figure(label, recent, "count", "weeklyLoad"),
    figure("Usual week", usual, "count", "usualWeek"),
    figure("Change", change, "change", "usualWeek"),
];

/** Until there is a usual week to compare with, only what is heavy for nearly anyone counts. */
function heavyStart(history) {
    const loads = valuesOf(dailyLoads(history.loads, lastCountedDay(history), 7));
    const { days, weekLoad, dayLoad } = HEAVY_FOR_ANYONE;
    if (loads.filter(Boolean).length < days || sum(loads) < weekLoad || loads.at(-1) < dayLoad) return null;
    return {
        title: "A hard day on top of a heavy week",
        body: `Its load of ${formatNumber(loads.at(-1))} brought the last 7 days to ${formatNumber(sum(loads))}. Your log is too short to show whether you are used to that.`,
        next: inViewOfRace(history, "Take a rest day before the next hard one.", "That keeps you in one piece for"),
        figures: [
            figure("Hard day", loads.at(-1), "count", "load"),
            figure("Last 7 days", sum(loads), "count", "weeklyLoad"),
        ],
        chart: loadBars(history, 7),
        link,
    };
}

export function loadSpike(history) {
    const week = loadChange(history);
    if (!week) return heavyStart(history);
    if (week.change < SPIKE.change || week.recent - week.usual < SPIKE.load) return null;
    return {
        title: "Your load has jumped",
        body: `The last 7 days were ${percent(week.change)} above your usual week. Legs adapt more slowly than that.`,
        next: inViewOfRace(history, "Take a rest day, then keep two days easy.", "That keeps you in one piece for"),
        figures: weekFigures(week),
        chart: loadBars(history, 21),
        link,
    };
}

export function noRestDay(history) {
    const lastDay = lastCountedDay(history);
    const streak = daysWithoutRest(history.loads, lastDay);
    if (streak <= LONGEST_STREAK_DAYS) return null;
    const lightest = Math.min(...valuesOf(dailyLoads(history.loads, lastDay, streak)));
    return {
        title: `${streak} days without a rest`,
        body: `Even the lightest of them had a load of ${formatNumber(lightest)}. Your body needs pauses to grow stronger.`,
        next: inViewOfRace(
            history,
            "Take a full day off before your next hard session.",
            "You will lose no fitness for",
        ),
        figures: [
            figure("Days in a row", streak, "count", "trainingStreak"),
            figure("Lightest day", lightest, "count", "load"),
        ],
        chart: loadBars(history),
        link,
    };
}

/** Foster's monotony: the mean of seven daily loads over their standard deviation. */
export function monotonyOf(loads) {
    const average = mean(loads);
    const spread = spreadOf(loads);
    return Math.min(MONOTONY.cap, average / spread);
}

export function monotony(history) {
    const loads = valuesOf(dailyLoads(history.loads, lastCountedDay(history), 7));
    if (Math.min(...loads) < LEAST_TRAINING_LOAD || monotonyOf(loads) < MONOTONY.high) return null;
    return {
        title: "Every day looks the same",
        body: `Each of the last 7 days had a load near ${formatNumber(mean(loads))}. Tiredness never clears that way.`,
        next: inViewOfRace(
            history,
            "Take a day off, then alternate hard and easy sessions.",
            "You will gain more before",
        ),
        figures: [
            figure("Monotony", monotonyOf(loads), "ratio", "monotony"),
            figure("Last 7 days", sum(loads), "count", "weeklyLoad"),
        ],
        chart: loadBars(history),
        link,
    };
}

export function fadingFitness(history) {
    const weeks = loadChange(history, FADING.days);
    if (!weeks || weeks.change > FADING.change || weeks.usual < FADING.leastUsual || isEasingOff(history)) return null;
    const lastDay = lastCountedDay(history);
    // Someone who is already back at their usual week needs no push.
    if (sum(valuesOf(dailyLoads(history.loads, lastDay, 7))) > 0.8 * weeks.usual) return null;
    const days = loadSeries(history.loads, addDays(lastDay, -27), lastDay);
    return {
        title: "Your fitness is fading",
        body: `For the last ${FADING.days} days you have trained ${percent(weeks.change)} less than in the weeks before.`,
        next: inViewOfRace(
            history,
            "If you are well, add one easy session a week until you are back. Don't catch up all at once.",
            "Regular weeks count most for",
        ),
        figures: weekFigures(weeks, "Recent week"),
        chart: {
            type: "line",
            label: "Chronic load",
            format: "count",
            rows: days.map(({ day, chronic }) => ({ x: day, value: chronic })),
        },
        link,
    };
}

export function fresh(history) {
    const { healthDays, loads, today } = history;
    const week = loadChange(history);
    const { score } = readinessOn({ days: healthDays, loads, day: today });
    if (!week || week.change > FRESH.change || score < FRESH.readiness) return null;
    // After a long break the way back is gentle, however rested the body is.
    if (isEasingOff(history) || loadChange(history, FADING.days)?.change <= FADING.change) return null;
    const hasCoachedPlan = history.workouts.some(({ isAssigned, date }) => isAssigned && date >= today);
    return {
        title: "Fresh and ready to push",
        body: `Your readiness is ${score} after a week ${percent(week.change)} lighter than usual. The rest has done its work.`,
        next: inViewOfRace(
            history,
            hasCoachedPlan
                ? "Give your coach's next hard workout your best, and tell them that you could take more."
                : "Make your next session a hard one: intervals or a tempo effort.",
            "It will pay off at",
        ),
        figures: [figure("Readiness", score, "count", "readiness"), ...weekFigures(week).slice(0, 2)],
        chart: loadBars(history, 21),
        link: { to: "recovery" },
    };
}
