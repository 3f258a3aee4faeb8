import { activityPath } from "../../shared/activities/paths.js";
import { connection } from "../connection.js";
import { forgetCopies } from "../data/storedCopies.js";
import forgetMedia from "../media/forgetMedia.js";
import { tombstoneWrite } from "../outbox/logEntryWrites.js";
import { discardEntry, enqueue, outbox } from "../outbox/outbox.js";

/** The server removes what lies below the activity. */
export default async function deleteActivity({ id, title, media }) {
    const subject = activityPath(id);
    const unsent = outbox.getState().entries.filter((entry) => entry.subject.startsWith(subject));
    await enqueue({
        label: `Deleting ${title}`,
        subject,
        writes: [{ path: subject, remove: true }, tombstoneWrite(connection.uid, id, connection.clock.now())],
    });
    // What was never sent need not be published first, and a refused save must not hold up the deletion.
    for (const entry of unsent) await discardEntry(entry.id);
    await forgetMedia(id, media);
    await forgetCopies((key) => key.includes(`${subject}/`));
}
