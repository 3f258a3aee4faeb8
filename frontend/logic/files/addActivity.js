import importActivity, { isImported } from "../../../backend/files/importActivity.js";
import localMedia from "../../../backend/media/localMedia.js";
import { count, isCurrent } from "./importJob.js";
import importMedia from "./importMedia.js";

/** Saves a draft with its archive's `media`, and notes it in the job. Resolves with its id, or null if it is not new. */
export default async function addActivity(job, draft, athlete, media = []) {
    const isKnown = media.length > 0 && (await isImported({ uid: job.uid, externalId: draft.externalId }));
    const fields = { visibility: job.visibility, importId: job.id, isHistory: true, media: [] };
    const local = localMedia();
    const refusals = [];
    let id = null;
    try {
        for (const file of isKnown ? [] : media) {
            const reason = isCurrent(job) && (await importMedia(file, fields.media));
            if (reason) refusals.push({ name: draft.title || file.name, reason });
        }
        if (!isKnown) id = await importActivity({ draft, athlete, fields });
    } finally {
        if (!id) await Promise.all(fields.media.map(local.removeUnsent));
    }
    count(job, "activities", id);
    if (!id) return null;
    job.lastActivityId = id;
    job.mediaCount += fields.media.length;
    job.partial.push(...refusals);
    return id;
}
