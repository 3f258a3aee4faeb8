import { activityPath } from "../../shared/activities/paths.js";
import { readCopy, storeCopy } from "../data/storedCopies.js";

/** Makes a list's row the activity's own stored copy, unless that is as new. */
export default async function keepListedActivity(activity) {
    if (activity.pending) return;
    const path = activityPath(activity.id);
    const copy = await readCopy(path);
    if (copy === undefined || copy?.editedAt < activity.editedAt) storeCopy(path, activity);
}
