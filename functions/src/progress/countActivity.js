import { isDeepStrictEqual } from "node:util";
import { activityPath, ownAnalysisPath } from "../../../shared/activities/paths.js";
import ledgerEntry from "../../../shared/progress/ledgerEntry.js";
import { ledgerMonthHolding } from "../../../shared/queries/progress.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";
import { gearWrites, missingDefaultGear } from "./gear.js";
import { changedMonths, monthWrites } from "./ledger.js";
import recordWrites from "./recordWrites.js";

// An import sends many activities of one athlete at once, and they all queue for the same few documents.
const PATIENT = { maxAttempts: 15 };

async function plannedWrites(store, activityId) {
    const [activity, own, [heldIn]] = await Promise.all([
        store.document(activityPath(activityId)),
        store.document(ownAnalysisPath(activityId)),
        store.rows(ledgerMonthHolding({ uid: store.uid, activityId })),
    ]);
    const counted = heldIn?.entries[activityId] ?? null;
    const gear = counted ? null : await missingDefaultGear(store, activity);
    const entry = ledgerEntry(activity && { ...activity, ...gear }, own);
    if (isDeepStrictEqual(entry, counted)) return [];

    const change = { activityId, counted, entry };
    const months = await changedMonths(store, change, heldIn);
    const totals = await Promise.all([recordWrites(store, change, months), gearWrites(store, change)]);
    return [
        ...(gear ? [{ path: activityPath(activityId), fields: gear }] : []),
        ...months.flatMap((month) => monthWrites(store.uid, month)),
        ...totals.flat(),
    ];
}

/**
 * Brings records, medals, load, volume and gear totals in line with an activity as it is now. One transaction compares
 * it with what the ledger counted for it, so repeated, concurrent and late events all end in the same state.
 */
export default function countActivity({ db }, { activityId, ownerId: uid }) {
    return db.runTransaction(async (transaction) => {
        if (!(await accountExists(db, uid, transaction))) return;
        const store = {
            uid,
            document: (path) => readDocument(db, path, transaction),
            rows: (spec) => readRows(db, spec, transaction),
        };
        // A write replaces the fields that it names, and leaves the others.
        for (const { path, fields, mergeFields = Object.keys(fields) } of await plannedWrites(store, activityId)) {
            transaction.set(db.doc(path), fields, { mergeFields });
        }
    }, PATIENT);
}
