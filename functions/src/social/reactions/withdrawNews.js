import { activityPath } from "../../../../shared/activities/paths.js";
import { inboxItemsOnActivity } from "../../../../shared/queries/social.js";
import readDocument from "../../common/readDocument.js";
import readRows from "../../common/readRows.js";
import maySeeActivity from "../maySeeActivity.js";

/** An inbox item quotes the activity's title and a comment, so it goes when its reader loses sight of the activity. */
export default async function withdrawNews({ db }, { activityId, before, after }) {
    if (!before?.listed || !after || (after.listed && after.visibility === before.visibility)) return;
    const activity = await readDocument(db, activityPath(activityId));
    if (!activity) return;

    async function withdrawUnlessSeen({ path }) {
        const [, uid] = path.split("/");
        if (!(await maySeeActivity(db, uid, activity))) await db.doc(path).delete();
    }

    await Promise.all((await readRows(db, inboxItemsOnActivity({ activityId }))).map(withdrawUnlessSeen));
}
