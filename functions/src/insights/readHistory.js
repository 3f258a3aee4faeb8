import { FOOD_DAYS, WORKOUT_DAYS } from "../../../shared/insights/detectors/habits.js";
import { workoutOf } from "../../../shared/insights/history.js";
import { firstRecentDay } from "../../../shared/progress/periods.js";
import { ownRoutines } from "../../../shared/queries/progress.js";
import { addDays } from "../../../shared/time/days.js";
import readPlans from "../coaching/readPlans.js";
import readRows from "../common/readRows.js";
import readRecentHealth from "../health/readRecentHealth.js";
import readFoodTotals from "../nutrition/readFoodTotals.js";
import readDailyLoads from "../progress/readDailyLoads.js";
import readProgress from "../progress/readProgress.js";

const MOST_ROUTINES = 10;
const WORKOUT_DAYS_AHEAD = 3;

/** The history that the detectors work on. It comes from the server's totals, so its cost does not grow with the log. */
export default async function readHistory(db, athlete, today) {
    const { id: uid } = athlete;
    const [progress, loads, healthDays, food, routines, plans] = await Promise.all([
        readProgress(db, uid, today),
        readDailyLoads(db, uid, firstRecentDay(today), today),
        readRecentHealth(db, uid),
        readFoodTotals(db, { uid, fromDay: addDays(today, -FOOD_DAYS), toDay: today }),
        readRows(db, { ...ownRoutines({ uid }), limit: MOST_ROUTINES }),
        readPlans(db, uid, addDays(today, -WORKOUT_DAYS), addDays(today, WORKOUT_DAYS_AHEAD)),
    ]);
    const workouts = plans.map((plan) => workoutOf(plan, athlete));
    return { ...progress, today, athlete, loads, healthDays, food, routines, workouts };
}
