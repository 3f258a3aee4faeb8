import { resolveDay } from "../../../shared/health/resolveDay.js";
import { WEIGHING_DAYS } from "../../../shared/health/weight.js";
import { healthDaysSince } from "../../../shared/queries/health.js";
import { addDays, dayAtOffset } from "../../../shared/time/days.js";
import accountExists from "../common/accountExists.js";
import readRows from "../common/readRows.js";

function importedWeight(document) {
    const day = document && resolveDay(document);
    return day?.sources.weightKg?.source === "manual" ? null : day?.weightKg;
}

/** A scale's new weight becomes the profile's. The app does the same for a typed weight, so that it works offline. */
export default async function adoptImportedWeight({ db, clock }, { uid, day, before, after }) {
    const isNew = importedWeight(after) && importedWeight(after) !== importedWeight(before);
    if (!isNew || day < addDays(dayAtOffset(clock.now(), 0), -WEIGHING_DAYS)) return;

    await db.runTransaction(async (transaction) => {
        if (!(await accountExists(db, uid, transaction))) return;
        const documents = await readRows(db, healthDaysSince({ uid, fromDay: day }), transaction);
        const latest = documents.findLast((document) => resolveDay(document).weightKg !== null);
        const weightKg = latest?.date === day && importedWeight(latest);
        // `editedAt` stays, or the rules would refuse settings that still wait on a phone.
        if (weightKg) transaction.update(db.doc(`users/${uid}`), { weightKg });
    });
}
