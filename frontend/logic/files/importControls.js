import takeBackImport from "../../../backend/files/takeBackImport.js";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import { NO_IMPORT, useImportStore } from "../../state/importStore.js";
import { getServices } from "../../state/services.js";
import { currentAthlete } from "../../state/sessionStore.js";
import addActivity from "./addActivity.js";
import { loadJob, newJob, removeJob, showJob, storeJob } from "./importJob.js";
import runImport, { finishJob } from "./runImport.js";

const shownJob = () => useImportStore.getState().job;

/** Brings back an import that was left unfinished or waits for a date, and drops it from memory at sign-out. */
export function keepImport() {
    loadJob(currentAthlete().id).then((job) => {
        if (job && !shownJob() && (!job.isFinished || job.undated.length > 0)) showJob(job);
    });
    return () => useImportStore.setState(NO_IMPORT);
}

export async function pickAndImport(visibility) {
    const files = await getServices().documents.pick({ multiple: true });
    if (files.length > 0) runImport(newJob(files, visibility));
}

export const stopImport = () => useImportStore.setState({ isStopping: true });

export function resumeImport() {
    if (!useImportStore.getState().isRunning) runImport(shownJob());
}

async function forgetJob(job) {
    await removeJob(job);
    useImportStore.setState(NO_IMPORT);
}

/** Keeps what has been imported, and gives up the rest. */
export async function closeImport() {
    const job = shownJob();
    if (!job.isFinished) await finishJob(job);
    await forgetJob(job);
}

export async function undoImport(record) {
    await takeBackImport(record);
    if (shownJob()?.id === record.id) await forgetJob(shownJob());
}

/** Imports one of the job's `undated` activities at the time that the athlete gave. */
export async function importWithDate({ uri, size, externalId }, startAt) {
    const { documents } = getServices();
    const [job, athlete] = [shownJob(), currentAthlete()];
    if (!(await documents.exists(uri)))
        throw new Error("The phone has cleared its copy of this file. Import it again.");
    const { activities } = readWorkoutFile(await documents.read(uri, 0, size));
    const draft = activities.find((each) => each.externalId === externalId);
    await addActivity(job, { ...draft, startAt, utcOffsetMin: null }, athlete);
    job.undated = job.undated.filter((each) => each.uri !== uri);
    await storeJob(job);
    await documents.discard(uri);
    showJob(job);
}
