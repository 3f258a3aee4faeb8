import saveHealthReadings from "../../../backend/health/saveHealthReadings.js";
import walkFiles from "../../../shared/files/archive/walkFiles.js";
import { NOT_RUNNING, useImportStore } from "../../state/importStore.js";
import { getServices } from "../../state/services.js";
import { currentAthlete } from "../../state/sessionStore.js";
import importFile from "./importFile.js";
import { hasAdded, isCurrent, showJob, storeJob } from "./importJob.js";
import waitForTurn from "./waitForTurn.js";

const STORE_EVERY_MS = 10_000;
const FILES_GONE = "The phone has cleared its copy of these files. Choose them again; what is imported is skipped.";

async function importRest(job) {
    const { documents, clock } = getServices();
    const athlete = currentAthlete();
    const isStopped = () => !isCurrent(job) || useImportStore.getState().isStopping;
    const breathe = () => waitForTurn(isStopped);
    let storedAt = -Infinity;

    async function visit(file) {
        showJob(job, { fileName: file.name });
        await breathe();
        if (isStopped()) return;
        const hadAdded = hasAdded(job);
        await importFile(job, file, athlete);
        job.progress = file.progress;
        // The first addition is stored at once, since only an import with a record can be undone.
        if (hadAdded === hasAdded(job) && clock.now() - storedAt < STORE_EVERY_MS) return;
        storedAt = clock.now();
        await storeJob(job);
    }

    for (const { uri } of job.files) if (!(await documents.exists(uri))) throw new Error(FILES_GONE);
    await walkFiles(job.files, { documents, resumeAfter: job.progress, isStopped, breathe, visit });
    return !isStopped();
}

/** Saves the health readings gathered so far, and lets go of the picked files. */
export async function finishJob(job) {
    job.added.healthDays = await saveHealthReadings(Object.values(job.health), "file", { importId: job.id });
    job.isFinished = true;
    await storeJob(job);
    for (const { uri } of job.files) await getServices().documents.discard(uri);
}

/** Runs a job from where it stands until it is finished or stopped. A fault stops it and shows on the Import screen. */
export default async function runImport(job) {
    const { keepAwake } = getServices();
    keepAwake.set(true, "import");
    showJob(job, { ...NOT_RUNNING, isRunning: true });
    try {
        await ((await importRest(job)) ? finishJob(job) : storeJob(job));
        showJob(job, NOT_RUNNING);
    } catch (error) {
        showJob(job, { ...NOT_RUNNING, fault: error.message });
    }
    keepAwake.set(false, "import");
}
