import { isDeepStrictEqual } from "node:util";
import { defaultGear, withGearUse } from "../../../shared/gear/gearUse.js";
import { gearTotalsPath } from "../../../shared/progress/paths.js";
import { gearDefaultFor } from "../../../shared/queries/progress.js";

// These arrive without passing a form, where the athlete would have been offered the default.
const UNASKED_SOURCES = ["watch", "file"];

const hasGear = ({ gearId, legGear }) => Boolean(gearId) || Object.keys(legGear).length > 0;

/** The gear fields to fill in on a newly arrived activity, or null. Old history was not done in today's shoes. */
export async function missingDefaultGear(store, activity) {
    if (!UNASKED_SOURCES.includes(activity?.source) || activity.isHistory || hasGear(activity)) return null;
    const gear = defaultGear(activity, await store.rows(gearDefaultFor({ uid: store.uid, sports: activity.sports })));
    return hasGear(gear) ? gear : null;
}

export async function gearWrites(store, { counted, entry }) {
    if (isDeepStrictEqual(withGearUse({}, counted, 1), withGearUse({}, entry, 1))) return [];
    const path = gearTotalsPath(store.uid);
    const stored = (await store.document(path))?.byGear ?? {};
    return [{ path, fields: { byGear: withGearUse(withGearUse(stored, entry, 1), counted, -1) } }];
}
