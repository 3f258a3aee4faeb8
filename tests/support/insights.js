import { USUAL_ATHLETE } from "../../dev/logins.js";
import addActivity from "../../dev/seed/addActivity.js";
import { DAY_TOTALS } from "../../shared/progress/dayTotals.js";
import { predictRaces } from "../../shared/progress/predictions.js";
import { weeklyVolume } from "../../shared/progress/volume.js";
import { addDays, instantAt, utcOffsetMin } from "../../shared/time/days.js";
import { typedRun } from "./progress.js";

// A Friday.
export const TODAY = "2026-06-12";

export const dayAgo = (daysAgo) => addDays(TODAY, -daysAgo);

const oldestFirst = (count) => Array.from({ length: count }, (_, index) => count - 1 - index);

/**
 * A noiseless history of 90 days. `runOn(daysAgo)` gives a day's run as changes to an easy 10 km with a load of 70, or
 * nothing; `morningOn(daysAgo)` gives changes to an ordinary morning, or nothing for no readings.
 */
export function plainHistory({
    runOn = (daysAgo) => daysAgo % 2 === 0 && daysAgo > 0 && {},
    morningOn = () => ({}),
    ...rest
} = {}) {
    const entries = oldestFirst(90)
        .filter((daysAgo) => runOn(daysAgo))
        .map((daysAgo) => {
            const run = {
                sport: "running",
                movingSec: 3300,
                distanceM: 10_000,
                avgHr: 138,
                load: 70,
                kcal: 700,
                ...runOn(daysAgo),
            };
            return { ...run, day: dayAgo(daysAgo), legs: [run], runEffort: { ...run, timeSec: run.movingSec } };
        });
    const ordinary = { hrvMs: 60, hrvMethod: "rmssd", restingHr: 50, sleepMin: 460 };
    return {
        today: TODAY,
        athlete: { ...USUAL_ATHLETE, displayName: "Zoë Okafor" },
        entries,
        loads: DAY_TOTALS.loadYears(entries),
        weeks: weeklyVolume(DAY_TOTALS.volumeYears(entries), TODAY, 12),
        predictions: predictRaces(entries),
        healthDays: oldestFirst(60)
            .filter((daysAgo) => morningOn(daysAgo))
            .map((daysAgo) => ({ date: dayAgo(daysAgo), ...ordinary, ...morningOn(daysAgo) })),
        food: {},
        races: [],
        goals: [],
        routines: [],
        workouts: [],
        ...rest,
    };
}

/** Stores imported runs, `[daysAgo, minutes]`, at 150 bpm: an hour is a load of 108. */
export async function importRuns(context, athlete, today, runs) {
    for (const [daysAgo, minutes] of runs) {
        const startAt = instantAt(addDays(today, -daysAgo), 8 * 60, athlete.timeZone);
        const totals = { distanceM: minutes * 180, elapsedSec: minutes * 60, avgHr: 150 };
        const draft = typedRun(null, null, { startAt, utcOffsetMin: utcOffsetMin(startAt, athlete.timeZone), totals });
        await addActivity(context, { draft, athlete, fields: { isHistory: true } });
    }
}

/** Two hours a week for three weeks. */
export const USUAL_RUNS = [27, 24, 20, 17, 13, 10].map((daysAgo) => [daysAgo, 60]);
