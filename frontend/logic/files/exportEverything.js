import {
    fetchActivityDraft,
    fetchActivityPage,
    fetchExportPlan,
    fetchRecords,
} from "../../../backend/files/exportData.js";
import createZipWriter from "../../../shared/files/archive/createZipWriter.js";
import { MIME_TYPES, safeFileName } from "../../../shared/files/fileNames.js";
import writeFitActivity from "../../../shared/files/fit/writeFitActivity.js";
import { getServices } from "../../state/services.js";

/** A JSON list, written a page at a time. */
async function addRecords(zip, section, isStopped) {
    const entry = zip.open(`${section}.json`);
    let separator = "";
    let after = null;
    await entry.write("[");
    do {
        const page = await fetchRecords(section, after);
        if (page.rows.length > 0)
            await entry.write(`${separator}\n${page.rows.map((row) => JSON.stringify(row)).join(",\n")}`);
        separator = ",";
        after = page.after;
    } while (after && !isStopped());
    await entry.end("\n]\n");
}

async function addActivities(zip, { isStopped, onDone }) {
    const leftOut = [];
    let page = await fetchActivityPage();
    while (page.length > 0 && !isStopped()) {
        const drafts = await Promise.all(page.map(fetchActivityDraft));
        for (const [order, activity] of page.entries()) {
            // The end of the id keeps two Morning Runs of one day apart.
            const name = safeFileName(`${activity.day} ${activity.id.slice(-6)} ${activity.title}`, "fit");
            if (drafts[order]) await zip.open(`activities/${name}`).end(writeFitActivity(activity, drafts[order]));
            else leftOut.push(activity.title);
            onDone();
        }
        page = await fetchActivityPage(page.at(-1));
    }
    return leftOut;
}

/**
 * Writes all of the athlete's data to one zip file on the phone, calling `onProgress(done, total)` as it goes.
 * Resolves with `{ name, size, activityCount, leftOut, share() }`, or with null once `isStopped()`.
 */
export default async function exportEverything({ today, onProgress, isStopped }) {
    const { sections, activityCount } = await fetchExportPlan();
    const name = `tercet-${today}.zip`;
    const { sharing, keepAwake } = getServices();
    const file = await sharing.createFile(name, MIME_TYPES.zip);
    const zip = createZipWriter(file.append);
    let done = 0;
    const onDone = () => onProgress((done += 1), sections.length + activityCount);
    let archive = null;
    keepAwake.set(true, "export");
    try {
        const leftOut = await addActivities(zip, { isStopped, onDone });
        for (const section of sections) if (!isStopped()) await addRecords(zip, section, isStopped).then(onDone);
        if (!isStopped()) archive = { name, size: await zip.close(), activityCount, leftOut, share: file.share };
    } finally {
        keepAwake.set(false, "export");
        if (!archive) await file.discard();
    }
    return archive;
}
