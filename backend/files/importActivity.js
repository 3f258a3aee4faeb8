import { doc, runTransaction } from "firebase/firestore";
import { tombstonePath } from "../../shared/account/paths.js";
import activityDocuments from "../../shared/activities/activityDocuments.js";
import { activityPath } from "../../shared/activities/paths.js";
import { checkClaim, claimPath } from "../../shared/files/claims.js";
import importedFields from "../../shared/files/importedFields.js";
import activityEntry from "../activities/activityEntry.js";
import newActivityId from "../activities/newActivityId.js";
import { connection } from "../connection.js";
import { connectivity, isOnline } from "../data/connectivity.js";
import fetchDocument from "../data/fetchDocument.js";
import { uploadEntries } from "../media/uploads.js";
import { defineSender, enqueue, outbox } from "../outbox/outbox.js";
import { addToBatch } from "../outbox/sendDocuments.js";

const KIND = "importedActivity";

/** The imported activities that still wait in the outbox. */
export const unsentImports = () => outbox.getState().entries.filter((entry) => entry.kind === KIND);

/** The uploads of imported photos and videos, whether their activity is sent or not. They share its refusal. */
export const unsentImportUploads = () =>
    outbox
        .getState()
        .entries.flatMap((entry) => entry.followedBy?.map((each) => ({ ...each, refusal: entry.refusal })) ?? entry)
        .filter((entry) => entry.importId);

const isBeingDeleted = (path) => outbox.getState().writes.some((write) => write.path === path && write.remove);

defineSender(KIND, ({ payload, writes }) =>
    runTransaction(connection.db, async (transaction) => {
        const { uid, activityId, externalId, importId } = payload;
        const refOf = (path) => doc(connection.db, path);
        const read = async (path) => (await transaction.get(refOf(path))).data();
        const [{ isFree, holderId }, isUndone] = await Promise.all([
            checkClaim(read, payload),
            importId && read(tombstonePath(uid, importId)),
        ]);
        // An entry that holds the claim itself has been stored before, and only its acknowledgement was lost.
        if (isUndone || holderId === activityId) return;
        if (!isFree && isBeingDeleted(activityPath(holderId))) throw new Error("The earlier copy is not deleted yet.");
        if (!isFree) return;
        transaction.set(refOf(claimPath(uid, externalId)), { activityId });
        for (const write of writes) addToBatch(transaction, refOf(write.path), write);
    }),
);

/** A first look, which saves analysing a duplicate. Where it cannot tell, the sender's transaction decides. */
export async function isImported(claim) {
    if (unsentImports().some(({ payload }) => payload?.externalId === claim.externalId)) return true;
    if (!isOnline(connectivity.getState())) return false;
    const read = (path) => (isBeingDeleted(path) ? null : fetchDocument(path));
    return checkClaim(read, claim).then(
        ({ isFree }) => !isFree,
        () => false,
    );
}

/**
 * Saves a draft that has an externalId, and resolves with its new id, or with null if it was imported before.
 * Pass `isAutomatic` from a sync, which must not bring back what the athlete deleted.
 */
export default async function importActivity({ draft, athlete, fields = {}, isAutomatic = false }) {
    const claim = { uid: athlete.id, externalId: draft.externalId, isAutomatic };
    if (await isImported(claim)) return null;
    if (connection.uid !== athlete.id) throw new Error("Sign in again to import this.");

    const activityId = newActivityId();
    const now = connection.clock.now();
    const documents = activityDocuments({
        id: activityId,
        draft,
        athlete,
        fields: importedFields(fields, draft, athlete),
        now,
    });
    const { title, media, importId } = documents[0].data;
    const followedBy = uploadEntries({ id: activityId, title }, media).map((upload) => ({ ...upload, importId }));
    await enqueue({ ...activityEntry(documents), kind: KIND, payload: { ...claim, activityId, importId }, followedBy });
    return activityId;
}
