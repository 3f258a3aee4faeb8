import { dayChanges, inTransactionSizes, mergeReadings } from "../../../shared/health/mergeReadings.js";
import { healthDayPath } from "../../../shared/health/summary.js";
import accountExists from "../common/accountExists.js";

/** Merges a watch's readings into an athlete's days, and resolves with the number of days that changed. */
export default async function storeHealthReadings({ db, clock }, { uid, readings, isHistory }) {
    let changedDays = 0;
    for (const changes of inTransactionSizes(dayChanges(readings, "watch", { now: clock.now(), isHistory }))) {
        changedDays += await db.runTransaction(async (transaction) => {
            if (!(await accountExists(db, uid, transaction))) return 0;
            const dayRef = ({ date }) => db.doc(healthDayPath(uid, date));
            const stored = await transaction.getAll(...changes.map(dayRef));
            const merged = changes.map((change, index) => mergeReadings(stored[index].data(), change)).filter(Boolean);
            merged.forEach((document) => transaction.set(dayRef(document), document));
            return merged.length;
        });
    }
    return changedDays;
}
