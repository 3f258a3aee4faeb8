import { checkClaim, claimPath } from "../../../shared/files/claims.js";
import importedFields from "../../../shared/files/importedFields.js";
import storeActivity from "../activities/storeActivity.js";
import readDocument from "../common/readDocument.js";

/**
 * Stores a synced draft under its externalId, and returns the new activity's id. Returns null if that externalId
 * was imported before, even if the athlete has since deleted it, or if the account is gone.
 */
export default function storeImportedActivity(context, { draft, athlete, fields }) {
    const { db } = context;
    const claim = { uid: athlete.id, externalId: draft.externalId, isAutomatic: true };
    return db.runTransaction(async (transaction) => {
        const { isFree } = await checkClaim((path) => readDocument(db, path, transaction), claim);
        if (!isFree) return null;
        const chosen = importedFields(fields, draft, athlete);
        const activityId = await storeActivity(context, { draft, athlete, fields: chosen }, transaction);
        if (activityId) transaction.set(db.doc(claimPath(claim.uid, claim.externalId)), { activityId });
        return activityId;
    });
}
