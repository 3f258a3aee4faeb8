// An import's state is kept in a file as it runs, so that it can be resumed after the app was closed.
import { connection } from "../../../backend/connection.js";
import newId from "../../../backend/data/newId.js";
import saveImportRecord from "../../../backend/files/saveImportRecord.js";
import { useImportStore } from "../../state/importStore.js";
import { getServices } from "../../state/services.js";

const jobFile = (uid) => `users/${uid}/import.json`;

export const newJob = (files, visibility) => ({
    id: newId(),
    uid: connection.uid,
    name: files.length === 1 ? files[0].name : `${files.length} files`,
    startedAt: getServices().clock.now(),
    files,
    visibility,
    progress: 0,
    isFinished: false,
    added: { activities: 0, routes: 0, workouts: 0, healthDays: 0 },
    mediaCount: 0,
    duplicates: 0,
    lastActivityId: null,
    // Of the rows in Garmin's list that look typed in, but whose file has been met.
    startsWithFile: [],
    // By day. They are saved at the end, when every file of a day has been seen.
    health: {},
    // Each `{ name, reason }`.
    failures: [],
    partial: [],
    // Each `{ name, uri, size, externalId, sport, elapsedSec }`, set aside until the athlete gives a date.
    undated: [],
});

/** False once its athlete has signed out, after which nothing of it may be shown or saved. */
export const isCurrent = (job) => connection.uid === job.uid;

export const hasAdded = (job) => Object.values(job.added).some(Boolean);

export function count(job, kind, isNew) {
    if (isNew) job.added[kind] += 1;
    else job.duplicates += 1;
}

export function showJob(job, state) {
    if (isCurrent(job)) useImportStore.setState({ job: { ...job }, ...state });
}

export async function storeJob(job) {
    await getServices().files.write(jobFile(job.uid), JSON.stringify(job));
    if (isCurrent(job) && hasAdded(job)) await saveImportRecord(job);
}

export const loadJob = (uid) =>
    getServices()
        .files.read(jobFile(uid))
        .then(JSON.parse)
        // One that was stored before an update may lack a field.
        .then((job) => job && { ...newJob(job.files), ...job })
        .catch(() => null);

export async function removeJob({ uid, files, undated }) {
    const { documents, files: storage } = getServices();
    await storage.remove(jobFile(uid));
    for (const { uri } of [...files, ...undated]) await documents.discard(uri);
}
