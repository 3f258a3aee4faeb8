import storeHealthReadings from "../../functions/src/health/storeHealthReadings.js";
import summariseHealthDays from "../../functions/src/health/summariseHealthDays.js";
import readDailyLoads from "../../functions/src/progress/readDailyLoads.js";
import { addDays, instantAt } from "../../shared/time/days.js";
import demoReadings from "./demoReadings.js";

const WAKING_MINUTE = 6 * 60 + 45;
// The demo athlete races today.
const RESTED = { sleepMin: 492, hrvMs: 71, restingHr: 48, stress: 24 };

async function seedMornings(context, { id: uid, weightKg, hrRest, timeZone }, toDay, dayCount, lastNight) {
    const fromDay = addDays(toDay, -dayCount);
    const loads = await readDailyLoads(context.db, uid, fromDay, toDay);
    const readings = demoReadings({ fromDay, toDay, weightKg, restingHr: hrRest, loads, seed: dayCount }).map(
        (reading) => ({
            ...reading,
            ...(reading.date === toDay && lastNight),
            measuredAt: Math.min(context.clock.now(), instantAt(reading.date, WAKING_MINUTE, timeZone)),
        }),
    );
    await storeHealthReadings(context, { uid, readings, isHistory: true });
    await summariseHealthDays(
        context,
        uid,
        readings.map(({ date }) => date),
    );
}

export default async function seed(context, { athlete, coach, friends, today }) {
    await Promise.all([
        seedMornings(context, athlete, today, 400, RESTED),
        ...[coach, ...friends].map((user, index) => seedMornings(context, user, today, 40 + index)),
    ]);
}
