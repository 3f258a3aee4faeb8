import activityDocuments from "../../shared/activities/activityDocuments.js";
import { ownAnalysisPath } from "../../shared/activities/paths.js";
import { connection } from "../connection.js";
import { storeCopy } from "../data/storedCopies.js";
import { uploadEntries } from "../media/uploads.js";
import { enqueue } from "../outbox/outbox.js";
import activityEntry from "./activityEntry.js";
import newActivityId from "./newActivityId.js";

/** Resolves with the activity's id once it is safe on the phone. Saving twice under one `id` makes one activity. */
export default async function saveActivity({ draft, athlete, fields, id = newActivityId() }) {
    const documents = activityDocuments({ id, draft, athlete, fields, now: connection.clock.now() });
    const { title, media } = documents[0].data;
    await enqueue({ ...activityEntry(documents), followedBy: uploadEntries({ id, title }, media) });
    // Its calories and load must still count if the signal goes between the upload and the server's totals.
    const own = documents.find(({ path }) => path === ownAnalysisPath(id));
    storeCopy(own.path, own.data);
    return id;
}
