import activityDocuments from "../../shared/activities/activityDocuments.js";
import { connection } from "../connection.js";
import { uploadEntries } from "../media/uploads.js";
import { enqueue } from "../outbox/outbox.js";
import activityEntry from "./activityEntry.js";
import { keepRecorded } from "./loadRecorded.js";
import newActivityId from "./newActivityId.js";

/** Resolves with the activity's id once it is safe on the phone. Saving twice under one `id` makes one activity. */
export default async function saveActivity({ draft, athlete, fields, id = newActivityId() }) {
    const documents = activityDocuments({ id, draft, athlete, fields, now: connection.clock.now() });
    const { title, media, trackRevision } = documents[0].data;
    const entry = activityEntry(documents);
    await enqueue({ ...entry, followedBy: uploadEntries({ id, title }, media) });
    keepRecorded({ id, trackRevision }, entry.writes);
    return id;
}
