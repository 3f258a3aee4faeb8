import caloriesOf from "../../../shared/analysis/caloriesOf.js";
import { loadOf } from "../../../shared/analysis/load.js";
import { RECENT_DAYS } from "../../../shared/health/summary.js";
import { energyBalance } from "../../../shared/nutrition/balance.js";
import { DAY_TOTALS } from "../../../shared/progress/dayTotals.js";
import { firstRecentDay } from "../../../shared/progress/periods.js";
import { predictRaces } from "../../../shared/progress/predictions.js";
import { doneToward, weeklyVolume } from "../../../shared/progress/volume.js";
import { addDays } from "../../../shared/time/days.js";

const SPEED_BESIDE_RUNNING = { running: 1, cycling: 2.5, swimming: 0.26, strength: 0 };

export const speedOf = ({ easyRunMps }, { sport, share, paceLuck }) =>
    (SPEED_BESIDE_RUNNING[sport] * easyRunMps * paceLuck * (share + 0.2)) / 0.85;

function entryOf(life, session) {
    const { athlete } = life;
    const { sport, day, share, hasHr } = session;
    const movingSec = Math.round(session.minutes * 60);
    const distanceM = Math.round(movingSec * speedOf(life, session));
    const avgHr = hasHr ? Math.round(athlete.hrRest + share * (athlete.hrMax - athlete.hrRest)) : null;
    const leg = { sport, movingSec, distanceM, avgHr };
    return {
        sport,
        day,
        movingSec,
        load: Math.round(loadOf(leg, hasHr ? [{ hr: avgHr, share: 1 }] : [], athlete).load),
        kcal: Math.round(caloriesOf(leg, { ...athlete, ageYears: 40 })),
        legs: [leg],
        runEffort: sport === "running" ? { distanceM, timeSec: movingSec } : null,
    };
}

function foodOf({ athlete, diet }, entries, today) {
    const logged = diet.filter(({ day, mealsLogged }) => mealsLogged > 0 && day <= today && day >= addDays(today, -28));
    return Object.fromEntries(
        logged.map(({ day, eatenShare, mealsLogged }) => {
            const { burned } = energyBalance({ athlete, day, activities: entries, eatenKcal: null });
            return [day, { kcal: Math.round((burned * eatenShare * mealsLogged) / 4), mealCount: mealsLogged }];
        }),
    );
}

/** What the server would read about a life on a day, in the evening or, `isMorning`, before that day's training. */
export default function historyOn(life, today = life.today, { isMorning = false } = {}) {
    const [firstDay, lastDay] = [firstRecentDay(today), addDays(today, isMorning ? -1 : 0)];
    const entries = life.sessions
        .filter(({ day }) => day >= firstDay && day <= lastDay)
        .sort((a, b) => a.day.localeCompare(b.day))
        .map((session) => entryOf(life, session));
    const weeks = weeklyVolume(DAY_TOTALS.volumeYears(entries), today, 12);
    const firstMorning = addDays(today, -RECENT_DAYS);
    return {
        today,
        athlete: life.athlete,
        entries,
        weeks,
        loads: DAY_TOTALS.loadYears(entries),
        predictions: predictRaces(entries),
        healthDays: life.mornings
            .filter(({ date, isWorn }) => isWorn && date >= firstMorning && date <= today)
            .map(({ date, hrvMs, restingHr, sleepMin }) => ({
                date,
                hrvMs: Math.round(hrvMs),
                hrvMethod: "rmssd",
                restingHr: Math.round(restingHr),
                sleepMin: Math.round(sleepMin),
            })),
        food: foodOf(life, entries, today),
        races: life.races,
        goals: life.goals.map((goal) => ({ ...goal, done: doneToward(goal, weeks.at(-1)) })),
        routines: life.routines,
        workouts: life.workouts,
    };
}
