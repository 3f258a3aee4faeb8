import { mean, median, sum } from "../../arithmetic.js";
import { energyBalance } from "../../nutrition/balance.js";
import { GOAL_FIELDS } from "../../progress/volume.js";
import { SPORTS } from "../../sports.js";
import { addDays, daysBetween, weekStart } from "../../time/days.js";
import { formatQuantity } from "../../units/format.js";
import { figure, percent } from "../figures.js";
import { dailyLoads, lastCountedDay, legsOf, valuesOf } from "../history.js";
import { inViewOfRace, isEasingOff } from "../raceCalendar.js";

export const FOOD_DAYS = 21;
export const WORKOUT_DAYS = 10;

const FUEL = { fewestMeals: 3, fewestDays: 3, leastLoad: 60, eatenShare: 0.8 };
const GOAL = { fromWeekday: 3, pastWeeks: 6, fewestWeeks: 2, reachedShare: 0.7 };
const MISSED = { fewest: 3, share: 0.4 };

/** Heavy days before today on which the whole day's food was logged. One with a meal or two says nothing. */
function heavyLoggedDays({ athlete, entries, food, loads, today }) {
    const trained = dailyLoads(loads, addDays(today, -1), FOOD_DAYS).filter(({ value }) => value > 0);
    const heavyLoad = Math.max(FUEL.leastLoad, median(valuesOf(trained)));
    return trained
        .filter(({ x, value }) => value >= heavyLoad && food[x]?.mealCount >= FUEL.fewestMeals)
        .map(({ x }) => energyBalance({ athlete, day: x, activities: entries, eatenKcal: food[x].kcal }));
}

export function underFuelling(history) {
    const days = heavyLoggedDays(history);
    const short = days.filter(({ eaten, burned }) => eaten < FUEL.eatenShare * burned);
    if (short.length < FUEL.fewestDays || short.length <= days.length / 2) return null;
    const [eaten, burned] = ["eaten", "burned"].map((field) => Math.round(mean(short.map((day) => day[field]))));
    return {
        title: "You eat too little on heavy days",
        body: `On ${short.length === days.length ? "each" : short.length} of your last ${days.length} heavy days with food logged, you ate about ${formatQuantity(burned - eaten, "kcal")} less than you burned.`,
        next: inViewOfRace(
            history,
            "Add carbohydrate before and during long sessions, and a meal soon after.",
            "It is also your fuelling practice for",
        ),
        figures: [figure("Eaten", eaten, "kcal", "eatenKcal"), figure("Burned", burned, "kcal", "energyBalance")],
        chart: {
            type: "bars",
            label: "Balance on heavy days",
            format: "kcal",
            rows: days.map(({ day, balance }) => ({ x: day, value: balance })),
        },
        link: { to: "nutrition" },
    };
}

/** How much toward a goal the athlete usually does in the days that this week has left; null for a newcomer. */
function usuallyStillDone(history, { sport, metric }) {
    const daysGone = daysBetween(weekStart(history.today), lastCountedDay(history)) + 1;
    const legs = legsOf(history, sport, Infinity);
    const amounts = history.weeks
        .slice(-1 - GOAL.pastWeeks, -1)
        .filter(({ sports }) => Object.keys(sports).length > 0)
        .map(({ start }) => legs.filter(({ day }) => day >= addDays(start, daysGone) && day <= addDays(start, 6)))
        .map((late) => sum(late, (leg) => leg[GOAL_FIELDS[metric]]));
    return amounts.length < GOAL.fewestWeeks ? null : median(amounts);
}

/** Many do most of their week at its end, so the rest of this one is forecast from the weeks before. */
export function goalAtRisk(history) {
    const monday = weekStart(history.today);
    if (daysBetween(monday, history.today) < GOAL.fromWeekday || isEasingOff(history)) return null;
    const goal = history.goals
        .map((candidate) => ({ ...candidate, toCome: usuallyStillDone(history, candidate) }))
        .find(({ done, toCome, target }) => toCome !== null && done + toCome < GOAL.reachedShare * target);
    if (!goal || lastCountedDay(history) === addDays(monday, 6)) return null;
    const { sport, metric, done, toCome, target } = goal;
    const likely = done + toCome;
    return {
        subject: `${goal.id}/${monday}`,
        lastDay: addDays(monday, 6),
        title: `Your ${SPORTS[sport].label.toLowerCase()} goal is at risk`,
        body: `You have done ${percent(done / target)} of this week's goal. With your usual end of the week you would reach ${percent(likely / target)}.`,
        next: inViewOfRace(
            history,
            "Fit in one more easy session if you can, but don't cram the rest into a day.",
            "One short week won't decide",
        ),
        figures: [
            figure("Done", done, metric, "weeklyVolume", sport),
            figure("Heading for", likely, metric, "goalForecast", sport),
            figure("Goal", target, metric, "weeklyGoals", sport),
        ],
        link: { to: "goals" },
    };
}

export function missedWorkouts(history) {
    const { today, workouts } = history;
    const due = workouts.filter(({ date }) => date < today && daysBetween(date, today) <= WORKOUT_DAYS);
    const missed = due.filter(({ isDone }) => !isDone);
    if (missed.length < MISSED.fewest || missed.length < MISSED.share * due.length) return null;
    const advice = missed.some(({ isAssigned }) => isAssigned)
        ? "Don't make them up. Tell your coach which days really are free."
        : "Don't make them up. Plan fewer sessions, on the days that really are free.";
    return {
        title: "Your plan and your week have drifted apart",
        body: `You missed ${missed.length === due.length ? "all" : missed.length} of the ${due.length} workouts of the last ${WORKOUT_DAYS} days.`,
        next: inViewOfRace(history, advice, "Steady training is the surest way to"),
        figures: [
            figure("Planned", due.length, "count", "missedWorkouts"),
            figure("Missed", missed.length, "count", "missedWorkouts"),
        ],
        link: { to: "workouts" },
    };
}
