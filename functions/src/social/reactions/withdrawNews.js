// An inbox item quotes the activity's title and a comment, so it goes when its reader loses sight of the activity.
import { activityPath } from "../../../../shared/activities/paths.js";
import { inboxItemsOnActivitiesOf, inboxItemsOnActivity } from "../../../../shared/queries/social.js";
import readDocument from "../../common/readDocument.js";
import readRows from "../../common/readRows.js";
import maySeeActivity from "../maySeeActivity.js";

async function withdrawUnlessSeen(db, itemPath, activity) {
    const [, uid] = itemPath.split("/");
    if (activity && !(await maySeeActivity(db, uid, activity))) await db.doc(itemPath).delete();
}

/** For when an activity's audience may have narrowed. */
export async function withdrawNewsOfActivity({ db }, { activityId, before, after }) {
    if (!before?.listed || !after || (after.listed && after.visibility === before.visibility)) return;
    const activity = await readDocument(db, activityPath(activityId));
    const items = await readRows(db, inboxItemsOnActivity({ activityId }));
    await Promise.all(items.map(({ path }) => withdrawUnlessSeen(db, path, activity)));
}

/** For when `uid` no longer follows or coaches `ownerId`. */
export async function withdrawNewsOfAthlete({ db }, uid, ownerId) {
    const spec = inboxItemsOnActivitiesOf({ uid, ownerId });
    async function withdraw({ id, subject }) {
        const [, activityId] = subject.split("/");
        await withdrawUnlessSeen(db, `${spec.from}/${id}`, await readDocument(db, activityPath(activityId)));
    }
    await Promise.all((await readRows(db, spec)).map(withdraw));
}
