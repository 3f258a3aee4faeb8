import editWrites from "../../shared/activities/editWrites.js";
import { activityPath } from "../../shared/activities/paths.js";
import { AUDIENCES } from "../../shared/privacy/audiences.js";
import { connection } from "../connection.js";
import { nextEditedAt } from "../outbox/logEntryWrites.js";
import { enqueue } from "../outbox/outbox.js";
import { keepRecorded } from "./loadRecorded.js";

const showsMore = (before, after) =>
    AUDIENCES.indexOf(after.visibility) > AUDIENCES.indexOf(before.visibility) || (before.hideMap && !after.hideMap);

async function queueEdit(activity, edit) {
    const writes = editWrites({ activity, ...edit, editedAt: nextEditedAt(activity, connection.clock.now()) });
    const edited = { ...activity, ...writes[0].update };
    await enqueue({
        label: `Changes to ${activity.title}`,
        subject: activityPath(activity.id),
        // Hiding something never waits for a privacy zone.
        waitsFor: showsMore(activity, edited) ? ["privacyZones"] : [],
        writes,
    });
    keepRecorded(edited, writes);
    return edited;
}

/** Changes what the owner chose. A `draft` (from loadDraft, with another sport or other totals) is analysed again. */
export default async function editActivity(activity, changes, { athlete, draft } = {}) {
    // Choices merge field by field with another phone's edits. New figures stand or fall with the documents below them.
    const chosen = Object.keys(changes).length > 0 ? await queueEdit(activity, { changes }) : activity;
    if (draft) await queueEdit(chosen, { changes: {}, draft, athlete });
}
