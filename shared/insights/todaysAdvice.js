import { loadOf } from "../analysis/load.js";
import { median, sum } from "../arithmetic.js";
import { readinessOn } from "../health/readiness.js";
import { racePredictionSec } from "../races/races.js";
import { addDays } from "../time/days.js";
import { formatNumber } from "../units/format.js";
import findPatterns from "./findPatterns.js";
import { dailyLoads, daysWithoutRest, valuesOf } from "./history.js";
import { saysRest } from "./liveCards.js";
import { isEasingOff, raceInWords, racesAhead } from "./raceCalendar.js";

const SESSION = { days: 28, fewest: 4, assumedLoad: 60, bigShare: 1.25 };
// Shares of the athlete's typical training day.
const LOAD_SHARES = { rest: [0, 0.25], easy: [0.4, 0.8], hard: [1.1, 1.6] };
// Perceived efforts from 1 to 10.
const EFFORTS = { easy: [4, 6], moderate: [5, 7], hard: [6, 8], race: [7, 10] };
const CALLS_FOR_FULL_REST = ["raceRecovery", "loadSpike", "raisedRestingHr", "noRestDay"];

const toFives = (loads) => loads.map((load) => 5 * Math.round(load / 5));

const rangeOf = (level, typicalLoad) =>
    toFives(LOAD_SHARES[level].map((share) => share * (typicalLoad ?? SESSION.assumedLoad)));

const loadsOver = (movingSec, efforts, athlete) =>
    movingSec ? toFives(efforts.map((effort) => loadOf({ movingSec, effort }, [], athlete).load)) : null;

/** What the body or the calendar has against a hard day, as `{ level, reason, inShort? }`, or null. */
function caution(history, readiness, cards) {
    const findings = findPatterns(history, "rest");
    const serious = findings.find(({ pattern }) => CALLS_FOR_FULL_REST.includes(pattern));
    const [race] = racesAhead(history, 1, 3);
    const reasonOf = ({ title, body, pattern }) =>
        `${title}. ${cards.some((card) => card.pattern === pattern) ? "The card has the details." : body}`;

    if (serious) return { level: "rest", reason: reasonOf(serious), inShort: `${serious.title}.` };
    if (readiness.level === "low") return { level: "rest", reason: `Your readiness is only ${readiness.score}.` };
    if (race)
        return { level: race.daysToGo === 1 ? "rest" : "easy", reason: `Save your legs for ${raceInWords(race)}.` };
    if (findings.length > 0) return { level: "easy", reason: reasonOf(findings[0]) };
    if (readiness.level === "moderate") {
        return { level: "easy", reason: `Your readiness is ${readiness.score}, so you are not fully recovered.` };
    }
    return saysRest(cards)
        ? { level: "easy", reason: "Your figures look better, but a recent card advised rest. Come back gently." }
        : null;
}

/** Hard and easy days take turns. */
function byRhythm(history, { score }, typicalLoad) {
    const { loads, today } = history;
    const yesterday = addDays(today, -1);
    const streak = daysWithoutRest(loads, yesterday);
    const easy = (reason) => ({ level: "easy", reason });

    if (!typicalLoad) return easy("There is little recent training to go by, so start gently.");
    if (loads[yesterday] >= SESSION.bigShare * typicalLoad) {
        return easy(
            `Yesterday's load of ${formatNumber(loads[yesterday])} was well above your typical ${formatNumber(typicalLoad)}.`,
        );
    }
    if (streak >= 3) return easy(`You have trained for ${streak} days in a row.`);
    if (isEasingOff(history)) return easy("So close to a race, fresh legs count for more than another hard day.");
    if (!valuesOf(dailyLoads(loads, yesterday, 10)).some(Boolean)) return easy("After a break, start gently.");
    const recovered = score ? `Your readiness is ${score}, and the` : "The";
    return { level: "hard", reason: `${recovered} last days have left room for a demanding session.` };
}

/** The day's rhythm, held back so that following the advice cannot itself earn a warning. */
function withinLimits(history, readiness, typicalLoad) {
    const { loads, today } = history;
    const advice = byRhythm(history, readiness, typicalLoad);
    const overloads = (level) =>
        findPatterns({ ...history, loads: { ...loads, [today]: rangeOf(level, typicalLoad)[1] } }, "rest").length > 0;
    if (!overloads(advice.level)) return advice;
    const days = valuesOf(dailyLoads(loads, addDays(today, -1), 6)).filter(Boolean);
    const week = `You trained on ${days.length} of the last 6 days, for a load of ${formatNumber(sum(days))}.`;
    return overloads("easy")
        ? { level: "rest", reason: `${week} That leaves no room for more today.` }
        : { level: "easy", reason: `${week} A hard day on top would be too much.` };
}

/** A human coach's workout stands. With cause for caution, the athlete is sent to their coach. */
function withWorkout(workout, warning, athlete) {
    const level = workout.intensity === "easy" ? "easy" : "hard";
    if (warning && warning.level !== level) {
        return {
            ...warning,
            reason: `${warning.reason} Your coach's workout still stands, so tell them before you start.`,
        };
    }
    const reason = `${warning?.reason ?? "Nothing in your data speaks against today's plan."} Do your coach's workout as it is set.`;
    return { level, reason, range: loadsOver(workout.durationSec, EFFORTS[workout.intensity], athlete) };
}

const hardestOf = (workouts) =>
    ["hard", "moderate", "easy"].flatMap((intensity) => workouts.filter((one) => one.intensity === intensity))[0];

/**
 * `{ level: "rest" | "easy" | "hard", range: [least, most] load, reason, doneLoad, workouts, isRaceDay }`, where
 * `workouts` are those that a coach assigned for today. It needs no food, goals, weeks or routines in the history.
 * It does not retell the `cards` that are on show, and a rest card among them keeps the day from being hard.
 */
export default function todaysAdvice(history, cards = []) {
    const { athlete, healthDays, loads, predictions, today } = history;
    const sessions = valuesOf(dailyLoads(loads, addDays(today, -1), SESSION.days)).filter(Boolean);
    const typicalLoad = sessions.length >= SESSION.fewest ? median(sessions) : null;
    const readiness = readinessOn({ days: healthDays, loads, day: today });
    const workouts = history.workouts.filter(({ date, isAssigned }) => date === today && isAssigned);
    const [race] = racesAhead(history, 0, 0);

    function verdict() {
        const warning = caution(history, readiness, cards);
        if (race) {
            const seconds = race.targetSec ?? racePredictionSec(race, predictions);
            const advice =
                warning?.level === "rest"
                    ? `${warning.inShort ?? warning.reason} Start carefully, and ease off if it feels wrong.`
                    : "Warm up well, and don't start too fast.";
            return {
                level: "hard",
                reason: `${race.name} is today. ${advice}`,
                range: loadsOver(seconds, EFFORTS.race, athlete),
            };
        }
        const isPlanDone = workouts.every(({ isDone }) => isDone);
        if (workouts.length === 0 || (isPlanDone && warning))
            return warning ?? withinLimits(history, readiness, typicalLoad);
        const durationSec = sum(workouts, (workout) => workout.durationSec);
        const planned = withWorkout({ ...hardestOf(workouts), durationSec }, warning, athlete);
        return isPlanDone ? { ...planned, reason: "You have done what your coach set for today." } : planned;
    }

    const { level, reason, range } = verdict();
    return {
        level,
        reason,
        range: range ?? rangeOf(level, typicalLoad),
        doneLoad: loads[today] ?? 0,
        workouts,
        isRaceDay: Boolean(race),
    };
}
