import demoFood from "../../dev/seed/demoFood.js";
import demoReadings from "../../dev/seed/demoReadings.js";
import storeHealthReadings from "../../functions/src/health/storeHealthReadings.js";
import summariseHealthDays from "../../functions/src/health/summariseHealthDays.js";
import writeAll from "./writeAll.js";

const USUAL_LOAD = 70;

/** Stores a morning's readings and a day's meals for each of `days`. */
export default async function addHealthHistory(context, uid, days) {
    await storeHealthReadings(context, { uid, readings: demoReadings({ fromDay: days[0], toDay: days.at(-1) }) });
    for (let start = 0; start < days.length; start += 365) {
        await summariseHealthDays(context, uid, days.slice(start, start + 365));
    }
    const meals = days.flatMap((day) =>
        demoFood(day, Date.parse(day), USUAL_LOAD).map((entry, index) => [
            `users/${uid}/foodEntries/${day}-${index}`,
            { ...entry, editedAt: 1 },
        ]),
    );
    await writeAll(context.db, meals);
}
