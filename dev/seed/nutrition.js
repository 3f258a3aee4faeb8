import totalFoodDay from "../../functions/src/nutrition/totalFoodDay.js";
import readDailyLoads from "../../functions/src/progress/readDailyLoads.js";
import { addDays, dayRange, instantAt } from "../../shared/time/days.js";
import demoFood from "./demoFood.js";

export default async function seed(context, { athlete: { id: uid, timeZone }, today }, earlierDays = 20) {
    const { db, clock } = context;
    const days = dayRange(addDays(today, -earlierDays), today);
    const loads = await readDailyLoads(db, uid, days[0], today);
    const entries = days
        .flatMap((day) => demoFood(day, instantAt(day, 0, timeZone), loads[day]))
        .filter(({ date, meal }) => date < today || meal !== "dinner");

    const batch = db.batch();
    entries.forEach((entry, index) => {
        const loggedAt = Math.min(entry.loggedAt, clock.now() - entries.length + index);
        batch.set(db.doc(`users/${uid}/foodEntries/demo-food-${index}`), { ...entry, loggedAt, editedAt: loggedAt });
    });
    await batch.commit();
    for (const day of days) await totalFoodDay(context, uid, day);
}
