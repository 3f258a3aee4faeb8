import demoFood from "../../dev/seed/demoFood.js";
import demoReadings from "../../dev/seed/demoReadings.js";
import storeHealthReadings from "../../functions/src/health/storeHealthReadings.js";
import summariseHealthDays from "../../functions/src/health/summariseHealthDays.js";

const USUAL_LOAD = 70;

/** Stores a morning's readings and a day's meals for each of `days`. */
export default async function addHealthHistory(context, uid, days) {
    await storeHealthReadings(context, { uid, readings: demoReadings({ fromDay: days[0], toDay: days.at(-1) }) });
    for (let start = 0; start < days.length; start += 365) {
        await summariseHealthDays(context, uid, days.slice(start, start + 365));
    }
    const writer = context.db.bulkWriter({ throttling: false });
    for (const day of days) {
        demoFood(day, Date.parse(day), USUAL_LOAD).forEach((entry, index) =>
            writer.set(context.db.doc(`users/${uid}/foodEntries/${day}-${index}`), { ...entry, editedAt: 1 }),
        );
    }
    await writer.close();
}
