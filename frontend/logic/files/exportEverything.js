import {
    fetchActivityDraft,
    fetchActivityPage,
    fetchExportPlan,
    fetchRecords,
} from "../../../backend/files/exportData.js";
import { exportedMediaPath } from "../../../shared/files/archive/archiveMedia.js";
import createZipWriter from "../../../shared/files/archive/createZipWriter.js";
import { MIME_TYPES, safeFileName } from "../../../shared/files/fileNames.js";
import writeFitActivity from "../../../shared/files/fit/writeFitActivity.js";
import { extensionOf } from "../../../shared/media/attachments.js";
import { getServices } from "../../state/services.js";
import exportMedia from "../media/exportMedia.js";
import breathe from "./breathe.js";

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

const attachmentsOf = ({ id, title, media }, name) =>
    media.map((mediaId, index) => ({
        activityId: id,
        mediaId,
        title,
        path: exportedMediaPath(name, index, extensionOf(mediaId)),
    }));

async function addActivities(zip, { isStopped, onDone }) {
    const leftOut = [];
    const attachments = [];
    let page = await fetchActivityPage();
    while (page.length > 0 && !isStopped()) {
        const drafts = await Promise.all(page.map(fetchActivityDraft));
        for (const [order, activity] of page.entries()) {
            // The end of the id keeps two Morning Runs of one day apart.
            const name = safeFileName(`${activity.day} ${activity.id.slice(-6)} ${activity.title}`, "fit");
            const bytes = drafts[order] && writeFitActivity(activity, drafts[order], { withLimits: true });
            if (bytes) await zip.open(`activities/${name}`).end(bytes);
            else leftOut.push(`the FIT file of ${activity.title}`);
            attachments.push(...attachmentsOf(activity, name));
            onDone();
            await breathe();
            if (isStopped()) break;
        }
        page = await fetchActivityPage(page.at(-1));
    }
    return { leftOut, attachments };
}

/** They go last, so that they are what is left out of an archive that fills up. */
async function addAttachments(zip, attachments, { isStopped, onDone }) {
    const leftOut = new Set();
    for (const { title, ...attachment } of attachments) {
        if (isStopped()) break;
        if (!(await exportMedia(zip, attachment))) leftOut.add(`photos or videos of ${title}`);
        onDone();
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
    let total = sections.length + activityCount;
    const onDone = () => onProgress((done += 1), total);
    let archive = null;
    keepAwake.set(true, "export");
    try {
        const { leftOut, attachments } = await addActivities(zip, { isStopped, onDone });
        total += attachments.length;
        for (const section of sections) if (!isStopped()) await addRecords(zip, section, isStopped).then(onDone);
        leftOut.push(...(await addAttachments(zip, attachments, { isStopped, onDone })));
        if (!isStopped()) archive = { name, size: await zip.close(), activityCount, leftOut, share: file.share };
    } finally {
        keepAwake.set(false, "export");
        if (!archive) await file.discard();
    }
    return archive;
}
