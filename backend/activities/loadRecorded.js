import { activityPath, ownAnalysisPath, samplesPath } from "../../shared/activities/paths.js";
import { samplePartsOf } from "../../shared/queries/activities.js";
import fetchDocument from "../data/fetchDocument.js";
import fetchRows from "../data/fetchRows.js";
import { readCopy, storeCopy } from "../data/storedCopies.js";
import { readQueuedDocument } from "../outbox/outbox.js";

async function fetchOnce(key, fetch) {
    const stored = await readCopy(key);
    if (stored) return stored;
    const fetched = await fetch();
    if (!fetched || fetched.length === 0) throw new Error("This activity's recorded data could not be found.");
    storeCopy(key, fetched);
    return fetched;
}

async function queuedSampleParts(activityId) {
    const first = await readQueuedDocument(samplesPath(activityId, 0));
    if (!first) return null;
    const laterPaths = Array.from({ length: first.parts - 1 }, (_, index) => samplesPath(activityId, index + 1));
    const parts = [first, ...(await Promise.all(laterPaths.map(readQueuedDocument)))];
    return parts.includes(null) ? null : parts;
}

async function loadSampleParts({ id, hasSamples }) {
    if (!hasSamples) return [];
    const fetch = () => fetchRows(samplePartsOf({ activityId: id }));
    return (await queuedSampleParts(id)) ?? fetchOnce(`${activityPath(id)}/samples`, fetch);
}

async function loadOwn({ id, trackRevision }) {
    const path = ownAnalysisPath(id);
    return (await readQueuedDocument(path)) ?? fetchOnce(`${path}@${trackRevision}`, () => fetchDocument(path));
}

/** The owner-only documents, `{ own, sampleParts }`: from the outbox, or a stored copy, or else the server. */
export default async function loadRecorded(activity) {
    const [own, sampleParts] = await Promise.all([loadOwn(activity), loadSampleParts(activity)]);
    return { own, sampleParts };
}
