import { activityPath } from "../../../shared/activities/paths.js";
import { AUDIENCES } from "../../../shared/privacy/audiences.js";
import { narrowestPrivacy, privacyUpdate } from "../../../shared/privacy/inheritedPrivacy.js";
import readDocument from "../common/readDocument.js";

/** Whoever hides a record that does not count means the workout, of which others see the copy that does. */
export default async function hideCountedCopy({ db }, { activityId, before, after }) {
    if (!before || !after?.duplicateOf) return;
    const narrowed = AUDIENCES.indexOf(after.visibility) < AUDIENCES.indexOf(before.visibility);
    const hidMap = after.hideMap && !before.hideMap;
    if (!narrowed && !hidMap) return;

    await db.runTransaction(async (transaction) => {
        const copy = await readDocument(db, activityPath(activityId), transaction);
        const counted = copy?.duplicateOf && (await readDocument(db, activityPath(copy.duplicateOf), transaction));
        if (!counted) return;
        const chosen = { visibility: narrowed && copy.visibility, hideMap: hidMap && copy.hideMap };
        transaction.update(
            db.doc(activityPath(counted.id)),
            privacyUpdate(counted, narrowestPrivacy([counted, chosen])),
        );
    });
}
