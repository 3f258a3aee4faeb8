import { sum } from "../../arithmetic.js";
import { racePredictionSec } from "../../races/races.js";
import { tickedCount } from "../../routines/routines.js";
import { SPORTS } from "../../sports.js";
import { addDays } from "../../time/days.js";
import { formatDuration } from "../../units/format.js";
import { dayInWords, figure, percent } from "../figures.js";
import { legsOf, loadChange } from "../history.js";
import { raceInWords, racesAhead, sizeOf } from "../raceCalendar.js";
import { loadBars, weekFigures } from "./load.js";

const DISCIPLINES = ["swimming", "cycling", "running"];
const NEGLECT = { days: 14, fewestSessions: 4, timeShare: 0.03 };
const LONG_RUN = {
    days: 28,
    fewestRuns: 4,
    shortestRaceM: 15_000,
    raceShare: 0.75,
    mostM: 30_000,
    enough: 0.8,
    step: 1.15,
};
const TAPERED_CHANGE = -0.3;
const TARGET = { days: 70, fewestRuns: 3, behindShare: 0.02, outOfReachShare: 0.08 };
const RACED_SHARE = 0.7;

const about = (race) => ({ subject: race.id, lastDay: race.date, link: { to: "race", raceId: race.id } });
const raceDay = (race) => figure("Race day", race.date, "day", "raceCalendar");
const secondsOf = (legs) => sum(legs, ({ movingSec }) => movingSec);

export function neglectedDiscipline(history) {
    const race = racesAhead(history, 10, 120).find(({ sport }) => sport === "triathlon");
    const trained = DISCIPLINES.map((sport) => ({ sport, legs: legsOf(history, sport, NEGLECT.days) }));
    const all = trained.flatMap(({ legs }) => legs);
    if (!race || all.length < NEGLECT.fewestSessions || !loadChange(history)) return null;
    const neglected = trained.filter(({ legs }) => secondsOf(legs) < NEGLECT.timeShare * secondsOf(all));
    if (neglected.length === 0) return null;
    const named = (word) => neglected.map(({ sport }) => SPORTS[sport][word].toLowerCase());
    return {
        ...about(race),
        title: `Your triathlon needs more ${named("label").join(" and ")}`,
        body: `In the last ${NEGLECT.days} days you did little or no ${named("label").join(" or ")}, and ${raceInWords(race)} asks for all three sports.`,
        next: `Swap in a ${named("noun").join(" and a ")} every week from now until the race.`,
        figures: trained.map(({ sport, legs }) => figure(SPORTS[sport].label, secondsOf(legs), "time", "movingTime")),
    };
}

export function shortLongRun(history) {
    const runs = legsOf(history, "running", LONG_RUN.days).filter(({ distanceM }) => distanceM > 0);
    if (runs.length < LONG_RUN.fewestRuns || !loadChange(history)) return null;
    const longestM = Math.max(...runs.map(({ distanceM }) => distanceM));
    const neededM = ({ distanceM }) => Math.min(LONG_RUN.mostM, LONG_RUN.raceShare * distanceM);
    const race = racesAhead(history, 18, 56)
        .filter(({ sport, distanceM }) => sport === "running" && distanceM >= LONG_RUN.shortestRaceM)
        .find((candidate) => longestM < LONG_RUN.enough * neededM(candidate));
    if (!race) return null;
    return {
        ...about(race),
        title: "Your long run is short for the race",
        body: `Your longest run in 4 weeks covers ${percent(longestM / race.distanceM)} of ${raceInWords(race)}.`,
        next: "Lengthen one run a week in small steps, at an easy pace. If the weeks run out, plan a slower start instead.",
        figures: [
            figure("Longest run", longestM, "distance", "longRun", "running"),
            figure("Next step", LONG_RUN.step * longestM, "distance", "longRun", "running"),
            figure("Build toward", neededM(race), "distance", "longRun", "running"),
        ],
    };
}

export function taper(history) {
    const race = racesAhead(history, 3, Infinity).find((ahead) => ahead.daysToGo <= sizeOf(ahead).taperDays);
    const week = loadChange(history);
    if (!race || !week || week.change <= TAPERED_CHANGE) return null;
    return {
        ...about(race),
        title: "Time to taper",
        body: `${raceInWords(race)} is close, and you are still training at ${percent(1 + week.change)} of your usual week. More work now only adds tiredness.`,
        next: "Shorten your sessions by about a third, and keep a few brief efforts at race pace.",
        figures: [...weekFigures(week).slice(0, 2), raceDay(race)],
        chart: loadBars(history),
    };
}

/** The nearest race that has both a target and a prediction, with the share by which the prediction is slower. */
function againstTarget(history) {
    const predictedFor = (race) => racePredictionSec(race, history.predictions);
    const race = racesAhead(history, 2, TARGET.days).find((ahead) => ahead.targetSec && predictedFor(ahead));
    if (!race || legsOf(history, "running", Infinity).length < TARGET.fewestRuns) return null;
    const predictedSec = predictedFor(race);
    const forecast = `Your best recent run, on ${dayInWords(history.predictions.effort.day)}, predicts ${formatDuration(predictedSec)} for ${raceInWords(race)}`;
    const figures = [
        figure("Predicted", predictedSec, "clock", "predictions"),
        figure("Target", race.targetSec, "clock", "raceCalendar"),
        figure("Target pace", race.distanceM / race.targetSec, "pace", "targetPace", "running"),
    ];
    return { race, forecast, figures, gapSec: predictedSec - race.targetSec, gap: predictedSec / race.targetSec - 1 };
}

export function behindTarget(history) {
    const { race, forecast, figures, gap, gapSec } = againstTarget(history) ?? {};
    if (!race || gap < TARGET.behindShare) return null;
    const isInReach = gap < TARGET.outOfReachShare && race.daysToGo > 21;
    return {
        ...about(race),
        title: "Your target is ahead of your form",
        body: `${forecast}, ${formatDuration(gapSec)} slower than your target.`,
        next: isInReach
            ? "Run one session a week at target pace, and test yourself in a shorter race."
            : "Unless a hard test run says otherwise, set off at the predicted pace and speed up late if you can.",
        figures,
    };
}

export function onTarget(history) {
    const { race, forecast, figures, gap } = againstTarget(history) ?? {};
    if (!race || gap >= TARGET.behindShare) return null;
    return {
        ...about(race),
        title: "Your target is within reach",
        body: `${forecast}, against a target of ${formatDuration(race.targetSec)}.`,
        next: "Hold your rhythm, and practise target pace once a week.",
        figures,
    };
}

export function raceWeek(history) {
    const [race] = racesAhead(history, 1, 6);
    if (!race) return null;
    const routines = history.routines.filter(({ kind }) => kind === "pre");
    const open = sum(routines, (routine) => routine.items.length - tickedCount(routine, race));
    const preparation =
        open > 0 ? "Go through your pre-race routine the evening before." : "Your routine is all ticked off.";
    return {
        ...about(race),
        title: "It is race week",
        body: `No training can add fitness before ${raceInWords(race)}, but sleep and preparation still help.`,
        next: `Keep sessions short and try nothing new. ${routines.length > 0 ? preparation : "Write a pre-race routine, so that nothing is forgotten."}`,
        figures: [
            raceDay(race),
            ...(race.distanceM ? [figure("Distance", race.distanceM, "distance", "raceCalendar", race.sport)] : []),
            ...(routines.length > 0 ? [figure("Left to tick", open, "count", "routineItems")] : []),
        ],
    };
}

/** A race that stands in the calendar may not have been run. */
const wasRaced = ({ entries }, { date, sport, distanceM }) =>
    entries.some(
        (entry) =>
            entry.day === date &&
            entry.sport === sport &&
            sum(entry.legs, (leg) => leg.distanceM) >= RACED_SHARE * distanceM,
    );

export function raceRecovery(history) {
    const race = racesAhead(history, -Infinity, 0).findLast(
        (past) => -past.daysToGo <= sizeOf(past).recoveryDays && wasRaced(history, past),
    );
    if (!race) return null;
    const lastDay = addDays(race.date, sizeOf(race).recoveryDays);
    const hasRoutine = history.routines.some(({ kind }) => kind === "post");
    return {
        ...about(race),
        lastDay,
        title: "Recover from your race",
        body: `${raceInWords(race)} took more out of you than a normal session, and muscles feel ready before they are.`,
        next: `Rest or move gently until ${dayInWords(lastDay)}, and ${hasRoutine ? "follow your post-race routine" : "eat and sleep well"}.`,
        figures: [
            figure("Race-day load", history.loads[race.date] ?? 0, "count", "load"),
            figure("Easy until", lastDay, "day", "raceCalendar"),
        ],
        chart: loadBars(history),
    };
}
