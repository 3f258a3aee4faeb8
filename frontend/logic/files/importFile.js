import importTemplate from "../../../backend/coaching/importTemplate.js";
import newId from "../../../backend/data/newId.js";
import { isImported } from "../../../backend/files/importActivity.js";
import importRoute from "../../../backend/files/importRoute.js";
import FileError from "../../../shared/files/FileError.js";
import combineReadings from "../../../shared/files/combineReadings.js";
import withListing from "../../../shared/files/lists/withListing.js";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import { DAY_MS } from "../../../shared/time/days.js";
import { getServices } from "../../state/services.js";
import addActivity from "./addActivity.js";
import { count } from "./importJob.js";

/** GPX need not name a sport and TCX knows only two, so the file's own name may have to tell. */
function described(draft, name, row) {
    if (row) return withListing(draft, row);
    return draft.sport === "other" && /\.(gpx|tcx)/i.test(name) ? withListing(draft, { type: name }) : draft;
}

/** A date in the future is no better than none. */
const hasDate = ({ startAt }) => startAt !== null && startAt < getServices().clock.now() + DAY_MS;

async function setAside(job, { externalId, sport, totals }, { name, bytes }) {
    const isWaiting = job.undated.some((other) => other.externalId === externalId);
    if (isWaiting || (await isImported({ uid: job.uid, externalId }))) return count(job, "activities", false);
    const { uri, append } = await getServices().documents.createScratch(`undated-${newId()}`);
    await append(bytes);
    job.undated.push({ name, uri, size: bytes.length, externalId, sport, elapsedSec: totals.elapsedSec });
}

async function addContents(job, { name, listed, media, bytes }, contents, athlete) {
    const { activities, routes, workouts, health, isWhole } = contents;
    const duplicatesBefore = job.duplicates;
    for (const draft of activities) {
        const row = listed?.(draft);
        if (row?.toDraft) job.startsWithFile.push(row.startAt);
        const attached = draft === activities[0] ? media : [];
        if (hasDate(draft)) await addActivity(job, described(draft, name, row), athlete, attached);
        else await setAside(job, draft, { name, bytes });
    }
    for (const route of routes) {
        const named = { ...route, name: route.name ?? name.replace(/(\.\w+)+$/, "") };
        count(job, "routes", await importRoute(named, { uid: job.uid, importId: job.id }));
    }
    for (const workout of workouts) {
        count(job, "workouts", await importTemplate(workout, { uid: job.uid, importId: job.id }));
    }
    for (const reading of health) job.health[reading.date] = combineReadings(job.health[reading.date], reading);
    if (!isWhole && job.duplicates === duplicatesBefore) {
        job.partial.push({ name, reason: "The file is cut short or damaged. All that it holds was read." });
    }
}

async function readContents({ read, inArchive }, { timeZone }) {
    try {
        const bytes = await read();
        const contents = readWorkoutFile(bytes, { timeZone });
        // A watch's archive has thousands of files of settings and step counts, which are no failures.
        if (inArchive || Object.values(contents).some((list) => list.length > 0)) return { bytes, contents };
    } catch (cause) {
        throw cause instanceof FileError ? cause : new FileError("This file could not be read.", { cause });
    }
    throw new FileError("This file holds no activity, route, workout or health readings.");
}

async function addTyped(job, { name, typed: { startAt, toDraft, unknownSport }, media }, athlete) {
    if (job.startsWithFile.includes(startAt)) return;
    const draft = toDraft();
    if (!hasDate(draft)) throw new FileError("Its date is in the future.");
    if ((await addActivity(job, draft, athlete, media)) && unknownSport && draft.sport === "other") {
        job.partial.push({ name, reason: `Tercet does not know the sport "${unknownSport}", so it is under Other.` });
    }
}

/** Imports what one file or typed row holds and notes the outcome in the job. Rejects only if the phone cannot save. */
export default async function importFile(job, file, athlete) {
    try {
        if (file.typed) return await addTyped(job, file, athlete);
        const { bytes, contents } = await readContents(file, athlete);
        await addContents(job, { ...file, bytes }, contents, athlete);
    } catch (error) {
        // Analysis refuses what is past its limits with a RangeError.
        if (!(error instanceof FileError || error instanceof RangeError)) throw error;
        job.failures.push({ name: file.name, reason: error.message });
    }
}
