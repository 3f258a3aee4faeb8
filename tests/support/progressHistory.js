import { demoDraft } from "../../dev/seed/demoDrafts.js";
import { demoSeason } from "../../dev/seed/demoSeason.js";
import { monthWrites } from "../../functions/src/progress/ledger.js";
import ledgerEntry from "../../shared/progress/ledgerEntry.js";
import { recordsPath } from "../../shared/progress/paths.js";
import { entriesOf } from "../../shared/progress/periods.js";
import { bestsOf, mergeBests } from "../../shared/progress/records.js";
import { addDays } from "../../shared/time/days.js";
import { monthOf, yearOf } from "../../shared/time/months.js";
import { noonOf, storedOf } from "./progress.js";
import writeAll from "./writeAll.js";

const DAYS_BETWEEN = 365 / 500;

/** Stores `count` activities, 500 a year up to `today`, with the ledger and totals that their events would leave. */
export default async function addHistory(db, athlete, count, today) {
    const samples = demoSeason(today).map(({ kind, fitness }, seed) =>
        storedOf(demoDraft(kind, { startAt: noonOf(today), seed, fitness, stepSec: 10 }), {}, athlete),
    );
    const activities = [];
    const months = {};
    for (let index = 0; index < count; index++) {
        const day = addDays(today, -Math.floor(index * DAYS_BETWEEN));
        const { activity: sample, own } = samples[index % samples.length];
        const activity = { ...sample, day, startAt: noonOf(day) - index };
        const id = `${athlete.id}_${crypto.randomUUID()}`;
        activities.push([`activities/${id}`, activity], [`activities/${id}/own/analysis`, own]);
        (months[monthOf(day)] ??= {})[id] = ledgerEntry(activity, own);
    }
    await writeAll(db, activities);

    const byYear = {};
    for (const [month, entries] of Object.entries(months)) {
        byYear[yearOf(month)] = mergeBests([byYear[yearOf(month)] ?? {}, bestsOf(entriesOf({ entries }))]);
        const writes = monthWrites(athlete.id, { month, entries });
        await Promise.all(
            writes.map(({ path, fields, mergeFields }) => db.doc(path).set(fields, mergeFields && { mergeFields })),
        );
    }
    await db.doc(recordsPath(athlete.id)).set({ byYear });
}
