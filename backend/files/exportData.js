import { ownAnalysisPath } from "../../shared/activities/paths.js";
import storedDraft from "../../shared/activities/storedDraft.js";
import { cursorOf } from "../../shared/data/querySpec.js";
import { lapsOf, samplePartsOf } from "../../shared/queries/activities.js";
import { activitiesToExport } from "../../shared/queries/files.js";
import { connection } from "../connection.js";
import callFunction from "../data/callFunction.js";
import fetchDocument from "../data/fetchDocument.js";
import fetchRows from "../data/fetchRows.js";

export const fetchExportPlan = () => callFunction("planExport", {});

export const fetchRecords = (section, after) => callFunction("exportRecords", { section, after });

export function fetchActivityPage(lastRow) {
    const { uid } = connection;
    return fetchRows(activitiesToExport({ uid, after: lastRow && cursorOf(activitiesToExport({ uid }), lastRow) }));
}

/**
 * Straight from the server, because a whole history would push everything else out of the stored copies.
 * Null if the recorded data is damaged, or was deleted a moment ago.
 */
export async function fetchActivityDraft(activity) {
    const activityId = activity.id;
    const [own, sampleParts, laps] = await Promise.all([
        fetchDocument(ownAnalysisPath(activityId)),
        activity.hasSamples ? fetchRows(samplePartsOf({ activityId })) : [],
        activity.lapCount > 0 ? fetchRows(lapsOf({ activityId })) : [],
    ]);
    try {
        return storedDraft({ activity, own, sampleParts, laps });
    } catch {
        return null;
    }
}
