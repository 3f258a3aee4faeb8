import { athletePath } from "../../../shared/account/paths.js";
import { resolveDay } from "../../../shared/health/resolveDay.js";
import { WEIGHING_DAYS } from "../../../shared/health/weight.js";
import { healthDaysSince } from "../../../shared/queries/health.js";
import { addDays, dayAtOffset } from "../../../shared/time/days.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";

function importedWeight(document) {
    const day = resolveDay(document ?? {});
    return day.sources.weightKg?.source === "manual" ? null : day.weightKg;
}

/**
 * A scale's new weight becomes the profile's, and gives way to the weighing before it if its import is undone.
 * The app does the same for a typed weight, so that it works offline.
 */
export default async function adoptImportedWeight({ db, clock }, { uid, day, before, after }) {
    const [oldKg, newKg] = [before, after].map(importedWeight);
    const firstCurrent = addDays(dayAtOffset(clock.now(), 0), -WEIGHING_DAYS);
    if (oldKg === newKg || day < firstCurrent) return;

    await db.runTransaction(async (transaction) => {
        if (!(await accountExists(db, uid, transaction))) return;
        const documents = await readRows(
            db,
            healthDaysSince({ uid, fromDay: newKg ? day : firstCurrent }),
            transaction,
        );
        const latest = documents.map(resolveDay).findLast(({ weightKg }) => weightKg !== null);
        if (!latest || latest.date > day) return;
        const isDue = newKg
            ? latest.date === day && latest.weightKg === newKg
            : (await readDocument(db, athletePath(uid), transaction)).weightKg === oldKg;
        // `editedAt` stays, or the rules would refuse settings that still wait on a phone.
        if (isDue) transaction.update(db.doc(athletePath(uid)), { weightKg: latest.weightKg });
    });
}
