import editWrites from "../../shared/activities/editWrites.js";
import { activityPath } from "../../shared/activities/paths.js";
import { connection } from "../connection.js";
import { nextEditedAt } from "../outbox/logEntryWrites.js";
import { enqueue } from "../outbox/outbox.js";

const AUDIENCES = ["private", "followers", "public"];

const showsMore = (before, after) =>
    AUDIENCES.indexOf(after.visibility) > AUDIENCES.indexOf(before.visibility) || (before.hideMap && !after.hideMap);

/**
 * Changes what the owner chose. A change of effort needs the `athlete`; a `draft` (from loadDraft, with another sport
 * or other totals) is analysed again.
 */
export default async function editActivity(activity, changes, { athlete, draft } = {}) {
    const editedAt = nextEditedAt(activity, connection.clock.now());
    await enqueue({
        label: `Changes to ${activity.title}`,
        subject: activityPath(activity.id),
        // Hiding something never waits for a privacy zone.
        waitsFor: showsMore(activity, { ...activity, ...changes }) ? ["privacyZones"] : [],
        writes: editWrites({ activity, changes, draft, athlete, editedAt }),
    });
}
