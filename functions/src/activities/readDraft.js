import { activityPath, ownAnalysisPath } from "../../../shared/activities/paths.js";
import storedDraft from "../../../shared/activities/storedDraft.js";
import { samplePartsOf } from "../../../shared/queries/activities.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";

/** An activity's draft, or null when it is gone. The laps are left out: they would cost a read each. */
export default async function readDraft(db, activityId, transaction) {
    const [activity, own, sampleParts] = await Promise.all([
        readDocument(db, activityPath(activityId), transaction),
        readDocument(db, ownAnalysisPath(activityId), transaction),
        readRows(db, samplePartsOf({ activityId }), transaction),
    ]);
    return activity && own && storedDraft({ activity, own, sampleParts });
}
