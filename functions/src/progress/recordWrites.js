import { isDeepStrictEqual } from "node:util";
import { activityPath } from "../../../shared/activities/paths.js";
import { recordsPath } from "../../../shared/progress/paths.js";
import { entriesOf } from "../../../shared/progress/periods.js";
import { allTimeBests, bestsOf, listRecords, medalsOf, mergeBests } from "../../../shared/progress/records.js";
import { ledgerMonthsOfYear } from "../../../shared/queries/progress.js";
import { yearOf } from "../../../shared/time/months.js";

/** The rest of a year is read only when the activity held one of its bests, and the next best may be needed. */
async function bestsOfYear(store, { year, before, activityId, months }) {
    const changed = months.filter(({ month }) => yearOf(month) === year);
    const heldOne = Object.values(before).some((best) => best.activityId === activityId);
    if (!heldOne) return mergeBests([before, bestsOf(changed.flatMap(entriesOf))]);

    const stored = await store.rows(ledgerMonthsOfYear({ uid: store.uid, year }));
    const unchanged = stored.filter(({ month }) => changed.every((other) => other.month !== month));
    return bestsOf([...unchanged, ...changed].flatMap(entriesOf));
}

async function medalWrites(store, before, after) {
    const holders = new Set([...before, ...after].map((record) => record.activityId));
    const affected = [...holders].filter((id) => !isDeepStrictEqual(medalsOf(before, id), medalsOf(after, id)));
    // A holder may have been deleted a moment ago, with its own event still on the way.
    const activities = await Promise.all(affected.map((id) => store.document(activityPath(id))));
    return activities
        .filter(Boolean)
        .map(({ id }) => ({ path: activityPath(id), fields: { medals: medalsOf(after, id) } }));
}

/** The writes that update each year's bests, and move medals to the activities that now hold the records. */
export default async function recordWrites(store, { activityId }, months) {
    const path = recordsPath(store.uid);
    const stored = (await store.document(path))?.byYear ?? {};
    const byYear = { ...stored };
    for (const year of new Set(months.map(({ month }) => yearOf(month)))) {
        byYear[year] = await bestsOfYear(store, { year, before: stored[year] ?? {}, activityId, months });
        if (Object.keys(byYear[year]).length === 0) delete byYear[year];
    }
    if (isDeepStrictEqual(byYear, stored)) return [];

    const [before, after] = [stored, byYear].map(allTimeBests).map(listRecords);
    return [{ path, fields: { byYear } }, ...(await medalWrites(store, before, after))];
}
