import { activityPath, lapPath } from "../../shared/activities/paths.js";
import { connection } from "../connection.js";
import { nextEditedAt } from "../outbox/logEntryWrites.js";
import { enqueue } from "../outbox/outbox.js";

/** The activity's `editedAt` moves on in the same batch, so that a replay cannot undo a later tag. */
export default async function retagLap(activity, index, zone) {
    const subject = activityPath(activity.id);
    await enqueue({
        label: `Lap ${index + 1} of ${activity.title}`,
        subject,
        writes: [
            { path: subject, update: { editedAt: nextEditedAt(activity, connection.clock.now()) } },
            { path: lapPath(activity.id, index), update: { zone } },
        ],
    });
}
