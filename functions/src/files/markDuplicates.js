import { isListed } from "../../../shared/activities/ownerFields.js";
import { activityPath } from "../../../shared/activities/paths.js";
import { LONGEST_ACTIVITY_SEC } from "../../../shared/analysis/statedFigures.js";
import { rowOf } from "../../../shared/data/querySpec.js";
import { endOf, settleDuplicates, tiedTo } from "../../../shared/files/overlap.js";
import inheritedPrivacy, { privacyUpdate } from "../../../shared/privacy/inheritedPrivacy.js";
import { activitiesStartedBetween } from "../../../shared/queries/files.js";
import buildQuery from "../common/buildQuery.js";

const DECIDING_FIELDS = ["startAt", "elapsedSec", "movingSec", "sport", "preferredAt", "standsAlone"];

const byArrival = (a, b) =>
    a.createTime.seconds - b.createTime.seconds || a.createTime.nanoseconds - b.createTime.nanoseconds;

/** The stored activities that overlap the seed, directly or through one another, in the order they arrived. */
async function readGroup(db, get, seed, toAt = endOf(seed)) {
    const fromAt = seed.startAt - LONGEST_ACTIVITY_SEC * 1000;
    const { docs } = await get(buildQuery(db, activitiesStartedBetween({ uid: seed.ownerId, fromAt, toAt })));
    const nearby = [...docs].sort(byArrival).map((snapshot) => rowOf(snapshot));
    const group = tiedTo(seed, nearby);
    const groupEnd = Math.max(...group.map(endOf));
    return groupEnd > toAt ? readGroup(db, get, seed, groupEnd) : group;
}

/** A copy that arrived unasked must not put a workout back in others' feeds once the athlete has deleted it. */
const outlivesDeleted = ({ source, duplicateOf }, group) =>
    source === "watch" && duplicateOf && !group.some(({ id }) => id === duplicateOf);

function correctionsOf(group, seed) {
    const verdicts = settleDuplicates(group);
    return group.flatMap((activity) => {
        const duplicateOf = verdicts.get(activity.id);
        const privacy = inheritedPrivacy(activity, { group, verdicts, seed });
        if (!duplicateOf && outlivesDeleted(activity, group)) privacy.visibility = "private";
        const fields = privacyUpdate(activity, { ...privacy, duplicateOf });
        const isRight = Object.entries(fields).every(([field, value]) => activity[field] === value);
        return isRight ? [] : [{ id: activity.id, ...fields }];
    });
}

async function settleAround(db, seed) {
    // Nearly every activity overlaps nothing, and a plain read takes no locks while an import stores its neighbours.
    if (correctionsOf(await readGroup(db, (query) => query.get(), seed), seed).length === 0) return;
    await db.runTransaction(async (transaction) => {
        const group = await readGroup(db, (query) => transaction.get(query), seed);
        for (const { id, ...fields } of correctionsOf(group, seed))
            transaction.update(db.doc(activityPath(id)), fields);
    });
}

/** Keeps `duplicateOf` and `listed` true around an activity. It goes by what is stored now, so order cannot matter. */
export default async function markDuplicates({ db }, { activityId, before, after }) {
    const isUnchanged = before && after && DECIDING_FIELDS.every((field) => before[field] === after[field]);
    if (isUnchanged && after.listed === isListed(after)) return;
    for (const version of [before, after]) {
        if (version && version.source !== "manual") await settleAround(db, { ...version, id: activityId });
    }
}
