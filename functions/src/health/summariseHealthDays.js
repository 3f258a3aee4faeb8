import { FieldValue } from "firebase-admin/firestore";
import { resolveDay } from "../../../shared/health/resolveDay.js";
import {
    RECENT_DAYS,
    healthDayPath,
    healthYearPath,
    packDay,
    recentHealthPath,
} from "../../../shared/health/summary.js";
import { addDays, dayAtOffset } from "../../../shared/time/days.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";

const yearOf = (date) => Number(date.slice(0, 4));

function summaryEntry(snapshot) {
    const values = snapshot.exists ? packDay(resolveDay(snapshot.data())) : [];
    return [snapshot.id, values.some((value) => value !== null) ? values : FieldValue.delete()];
}

async function expiredEntries(db, uid, firstRecent) {
    const recent = await readDocument(db, recentHealthPath(uid));
    const expired = Object.keys(recent?.days ?? {}).filter((date) => date < firstRecent);
    return expired.map((date) => [date, FieldValue.delete()]);
}

/** Copies the current values of some days into their year's summary, and into the summary of the latest weeks. */
export default async function summariseHealthDays({ db, clock }, uid, dates) {
    const firstRecent = addDays(dayAtOffset(clock.now(), 0), -RECENT_DAYS);
    const isRecent = (date) => date >= firstRecent;
    const expired = dates.some(isRecent) ? await expiredEntries(db, uid, firstRecent) : [];

    // The transaction reads no summary, so the many triggers of one import do not wait for each other's locks.
    await db.runTransaction(async (transaction) => {
        if (!(await accountExists(db, uid, transaction))) return;
        const snapshots = await transaction.getAll(...dates.map((date) => db.doc(healthDayPath(uid, date))));
        const entries = snapshots.map(summaryEntry);
        for (const year of new Set(dates.map(yearOf))) {
            const days = Object.fromEntries(entries.filter(([date]) => yearOf(date) === year));
            transaction.set(db.doc(healthYearPath(uid, year)), { year, days }, { merge: true });
        }
        if (dates.some(isRecent)) {
            const days = Object.fromEntries([...expired, ...entries.filter(([date]) => isRecent(date))]);
            transaction.set(db.doc(recentHealthPath(uid)), { days }, { merge: true });
        }
    });
}
