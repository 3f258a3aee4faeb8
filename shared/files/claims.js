// Each imported activity claims its externalId in the transaction that stores it, so no race stores one twice.
// A claim outlives its activity: that is how automatic sync knows what the athlete deleted.
import { activityPath } from "../activities/paths.js";

const OWN_EXPORT = /^tercet-([\w-]+)$/;

export const claimPath = (uid, externalId) => `users/${uid}/importClaims/id-${encodeURIComponent(externalId)}`;

/** The externalId in an activity's export. One made in Tercet has none, so its own id stands in. */
export const exportedExternalId = ({ id, ownerId, externalId }) =>
    externalId ?? `tercet-${id.slice(ownerId.length + 1)}`;

/**
 * Whether an activity with this externalId may be stored, and the id of the one that holds or held it.
 * The athlete's own import may bring back what they deleted; one that `isAutomatic` may not.
 * `read(path)` resolves with a document's data, or nothing.
 */
export async function checkClaim(read, { uid, externalId, isAutomatic }) {
    const claim = await read(claimPath(uid, externalId));
    const exportedFrom = OWN_EXPORT.exec(externalId)?.[1];
    const holderId = claim?.activityId ?? (exportedFrom ? `${uid}_${exportedFrom}` : null);
    if (!holderId) return { isFree: true, holderId };
    return { isFree: !(claim && isAutomatic) && !(await read(activityPath(holderId))), holderId };
}
