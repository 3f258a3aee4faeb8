import { activityPath, ownAnalysisPath, samplesPath } from "../../shared/activities/paths.js";
import { samplePartsOf } from "../../shared/queries/activities.js";
import fetchDocument from "../data/fetchDocument.js";
import fetchRows from "../data/fetchRows.js";
import { readCopy, storeCopy } from "../data/storedCopies.js";
import { readQueuedDocument } from "../outbox/outbox.js";

const samplesKey = ({ id }) => `${activityPath(id)}/samples`;
const ownKey = ({ id, trackRevision }) => `${ownAnalysisPath(id)}@${trackRevision}`;

/** Under one key the content never changes, so a stored copy needs no second look at the server. */
async function loadOnce(key, readQueued, fetch) {
    const queued = await readQueued();
    const stored = queued ? null : await readCopy(key);
    if (stored) return stored;
    const loaded = queued ?? (await fetch());
    if (!loaded || loaded.length === 0) throw new Error("This activity's recorded data could not be found.");
    storeCopy(key, loaded);
    return loaded;
}

async function queuedSampleParts(activityId) {
    const first = await readQueuedDocument(samplesPath(activityId, 0));
    if (!first) return null;
    const laterPaths = Array.from({ length: first.parts - 1 }, (_, index) => samplesPath(activityId, index + 1));
    const parts = [first, ...(await Promise.all(laterPaths.map(readQueuedDocument)))];
    return parts.includes(null) ? null : parts;
}

function loadSampleParts({ id }) {
    const fetch = () => fetchRows(samplePartsOf({ activityId: id }));
    return loadOnce(samplesKey({ id }), () => queuedSampleParts(id), fetch);
}

function loadOwn(activity) {
    const path = ownAnalysisPath(activity.id);
    const fetch = () => fetchDocument(path);
    return loadOnce(ownKey(activity), () => readQueuedDocument(path), fetch);
}

/** Keeps the owner-only documents among an outbox entry's `writes`, which would leave the phone once it is sent. */
export function keepRecorded(activity, writes) {
    const setBelow = (start) => writes.filter(({ path }) => path.startsWith(start)).map(({ set }) => set);
    const [own] = setBelow(ownAnalysisPath(activity.id));
    const sampleParts = setBelow(samplesKey(activity));
    // Under its plain path, it gives the calories and load until the server's totals arrive.
    if (own) for (const key of [ownKey(activity), ownAnalysisPath(activity.id)]) storeCopy(key, own);
    if (sampleParts.length > 0) storeCopy(samplesKey(activity), sampleParts);
}

/** The owner-only documents, `{ own, sampleParts }`: from the outbox, or a stored copy, or else the server. */
export default async function loadRecorded(activity) {
    const [own, sampleParts] = await Promise.all([
        loadOwn(activity),
        activity.hasSamples ? loadSampleParts(activity) : [],
    ]);
    return { own, sampleParts };
}
