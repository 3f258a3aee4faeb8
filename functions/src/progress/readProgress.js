import { firstRecentDay, recentEntries } from "../../../shared/progress/periods.js";
import { predictRaces } from "../../../shared/progress/predictions.js";
import { doneToward, firstDayOfWeeks, weeklyVolume } from "../../../shared/progress/volume.js";
import { ledgerMonthsFrom, racesFrom, volumeYears, weeklyGoals } from "../../../shared/queries/progress.js";
import { addDays } from "../../../shared/time/days.js";
import { monthOf } from "../../../shared/time/months.js";
import readRows from "../common/readRows.js";
import readDayTotals from "./readDayTotals.js";

const WEEKS = 12;
const RACES = { daysBack: 14, most: 10 };

/**
 * Where an athlete stands today: the ledger `entries` of the last 90 days, the `predictions`, 12 `weeks` of volume,
 * the `races` from two weeks back on, and the weekly `goals` with what is `done`.
 */
export default async function readProgress(db, uid, today) {
    const [months, days, races, goals] = await Promise.all([
        readRows(db, ledgerMonthsFrom({ uid, fromMonth: monthOf(firstRecentDay(today)) })),
        readDayTotals(db, volumeYears, { uid, fromDay: firstDayOfWeeks(today, WEEKS), toDay: today }),
        readRows(db, racesFrom({ uid, fromDay: addDays(today, -RACES.daysBack), limit: RACES.most })),
        readRows(db, weeklyGoals({ uid })),
    ]);
    const entries = recentEntries(months, today);
    const weeks = weeklyVolume(days, today, WEEKS);
    return {
        entries,
        predictions: predictRaces(entries),
        weeks,
        races,
        goals: goals.map((goal) => ({ ...goal, done: doneToward(goal, weeks.at(-1)) })),
    };
}
