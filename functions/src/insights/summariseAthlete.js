import { normalRange } from "../../../shared/health/baseline.js";
import { readinessOn } from "../../../shared/health/readiness.js";
import { sleepNeedMin } from "../../../shared/health/sleepNeed.js";
import { dayInWords, figureText } from "../../../shared/insights/figures.js";
import findPatterns from "../../../shared/insights/findPatterns.js";
import { loadChange } from "../../../shared/insights/history.js";
import { racesAhead } from "../../../shared/insights/raceCalendar.js";
import todaysAdvice from "../../../shared/insights/todaysAdvice.js";
import { energyBalance } from "../../../shared/nutrition/balance.js";
import { racePredictionSec } from "../../../shared/races/races.js";
import { clipped } from "../../../shared/text/clipped.js";
import { countOf } from "../../../shared/text/plurals.js";
import { addDays, ageOn } from "../../../shared/time/days.js";
import { formatDurationWords, formatQuantity, formatWeight } from "../../../shared/units/format.js";
import describeCard from "./describeCard.js";

const MOST = { races: 3, weeks: 4, days: 7, findings: 4, workouts: 8, noteLetters: 200 };

const whole = (value) => (Number.isFinite(value) ? Math.round(value) : null);
const counted = (value, unit) => (Number.isFinite(value) ? formatQuantity(value, unit) : null);
const slept = (minutes) => (Number.isFinite(minutes) ? formatDurationWords(60 * minutes) : null);

const morningOf = (valueOf) => ({
    sleep: slept(valueOf("sleepMin")),
    hrv: counted(valueOf("hrvMs"), "ms"),
    restingHr: counted(valueOf("restingHr"), "bpm"),
});

function recoveryOf({ healthDays, loads, today }, isRecent) {
    const days = healthDays.filter(({ date }) => isRecent(date));
    const latest = { hrvMethod: days.findLast(({ hrvMethod }) => hrvMethod)?.hrvMethod, date: today };
    return {
        readinessToday: readinessOn({ days: healthDays, loads, day: today }).score,
        sleepNeed: slept(sleepNeedMin(healthDays, today)),
        normal: morningOf((measure) => normalRange(healthDays, measure, latest)?.usual),
        days: days.map((day) => ({ date: dayInWords(day.date), ...morningOf((measure) => day[measure]) })),
    };
}

const loggedFoodOf = ({ athlete, entries, food }, isRecent) =>
    Object.keys(food)
        .filter(isRecent)
        .sort()
        .map((day) => {
            const { eaten, burned } = energyBalance({ athlete, day, activities: entries, eatenKcal: food[day].kcal });
            return {
                date: dayInWords(day),
                eaten: counted(eaten, "kcal"),
                burned: counted(burned, "kcal"),
                mealsLogged: food[day].mealCount,
            };
        });

/**
 * What the chat knows. It names each field that goes out, so no identity or place gets in with a whole document.
 * Figures are written as a reply should quote them, since replies are checked against them.
 */
export default function summariseAthlete(history, { activities, cardsOnShow, askedAbout }) {
    const { athlete, today } = history;
    const { sex, weightKg, hrRest, hrMax, ftpW, sports, units } = athlete;
    const shown = (value, format, sport) => (value ? figureText({ value, format, sport }, units) : null);
    const amounts = ({ sport, movingSec, distanceM }) => ({
        sport,
        time: shown(movingSec, "time"),
        distance: shown(distanceM, "distance", sport),
    });
    const isRecent = (day) => day > addDays(today, -MOST.days) && day <= today;
    const { level, range, reason, doneLoad } = todaysAdvice(history, cardsOnShow);
    const load = loadChange(history);

    return {
        today: `${today}, ${dayInWords(today)}`,
        athlete: {
            age: ageOn(athlete.birthDate, today),
            sex,
            weight: formatWeight(weightKg, units),
            restingHr: counted(hrRest, "bpm"),
            maxHr: counted(hrMax, "bpm"),
            ftp: counted(ftpW, "W"),
            sports,
            units,
        },
        adviceForToday: { level, loadRange: range, loadSoFar: doneLoad, reason },
        load: load && { last7Days: whole(load.recent), usualWeek: whole(load.usual) },
        [`last${MOST.weeks}Weeks`]: history.weeks.slice(-MOST.weeks).map((week) => ({
            from: dayInWords(week.start),
            sports: Object.entries(week.sports).map(([sport, done]) => amounts({ ...done, sport })),
        })),
        latestActivities: activities
            .filter(({ duplicateOf }) => !duplicateOf)
            .map(({ day, load: sessionLoad, avgHr, title, notes, ...activity }) => ({
                date: dayInWords(day),
                ...amounts(activity),
                load: sessionLoad,
                avgHr: counted(avgHr, "bpm"),
                title,
                notes: clipped(notes, MOST.noteLetters) || null,
            })),
        recovery: recoveryOf(history, isRecent),
        loggedFood: loggedFoodOf(history, isRecent),
        races: racesAhead(history, 0, Infinity)
            .slice(0, MOST.races)
            .map((race) => ({
                name: race.name,
                date: dayInWords(race.date),
                when: ["today", "tomorrow"][race.daysToGo] ?? `in ${countOf(race.daysToGo, "day")}`,
                ...amounts(race),
                target: shown(race.targetSec, "clock"),
                predicted: shown(racePredictionSec(race, history.predictions), "clock"),
            })),
        weeklyGoals: history.goals.map(({ sport, metric, done, target }) => ({
            sport,
            done: shown(done, metric, sport) ?? "nothing",
            goal: shown(target, metric, sport),
        })),
        plannedWorkouts: history.workouts.slice(-MOST.workouts).map(({ date, name, summary, isAssigned, isDone }) => ({
            date: dayInWords(date),
            name,
            summary,
            byHumanCoach: isAssigned,
            isDone,
        })),
        findings: findPatterns(history)
            .slice(0, MOST.findings)
            .map((finding) => describeCard(finding, units)),
        cardAskedAbout: askedAbout && describeCard(askedAbout, units),
    };
}
