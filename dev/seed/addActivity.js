import storeActivity from "../../functions/src/activities/storeActivity.js";
import runHooks from "../../functions/src/runHooks.js";
import withSecondTry from "../functions/withSecondTry.js";
import { activityPath } from "../../shared/activities/paths.js";

/** Stores a draft and does what the activity trigger would do. Returns the activity with its `id`. */
export default async function addActivity(context, { draft, athlete, fields, id }) {
    const activityId = await storeActivity(context, { draft, athlete, fields, id });
    const after = (await context.db.doc(activityPath(activityId)).get()).data();
    await withSecondTry(runHooks)("onActivity", context, { activityId, ownerId: athlete.id, before: null, after });
    return { ...after, id: activityId };
}
