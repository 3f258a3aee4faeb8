import { DAY_TOTALS } from "../../../shared/progress/dayTotals.js";
import { ledgerMonthPath } from "../../../shared/progress/paths.js";
import { entriesOf } from "../../../shared/progress/periods.js";
import { monthOf, yearOf } from "../../../shared/time/months.js";

/** The one or two months that the change touches, as `{ month, entries }` after it. */
export async function changedMonths(store, { activityId, entry }, heldIn) {
    const entriesByMonth = {};
    if (heldIn) {
        entriesByMonth[heldIn.month] = { ...heldIn.entries };
        delete entriesByMonth[heldIn.month][activityId];
    }
    if (entry) {
        const month = monthOf(entry.day);
        const others = entriesByMonth[month] ?? (await store.document(ledgerMonthPath(store.uid, month)))?.entries;
        entriesByMonth[month] = { ...others, [activityId]: entry };
    }
    return Object.entries(entriesByMonth).map(([month, entries]) => ({ month, entries }));
}

/** Stores a month, and its totals by day in the documents of its year. They are summed afresh, so they cannot drift. */
export function monthWrites(uid, { month, entries }) {
    const year = yearOf(month);
    return [
        { path: ledgerMonthPath(uid, month), fields: { year, month, entries, activityIds: Object.keys(entries) } },
        ...Object.entries(DAY_TOTALS).map(([collection, totalsOf]) => ({
            path: `users/${uid}/${collection}/${year}`,
            fields: { year, months: { [month]: totalsOf(entriesOf({ entries })) } },
            mergeFields: ["year", `months.${month}`],
        })),
    ];
}
