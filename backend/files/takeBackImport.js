import forgetMedia from "../media/forgetMedia.js";
import { deleteLogEntry } from "../outbox/logEntries.js";
import { discardEntry, outbox } from "../outbox/outbox.js";
import { unsentImportUploads } from "./importActivity.js";

const carries = (value, importId) =>
    value?.importId === importId ||
    (value !== null && typeof value === "object" && Object.values(value).some((part) => carries(part, importId)));

/** Drops what an import has not sent yet, with any edits to it. Deleting its record has the server remove the rest. */
export default async function takeBackImport({ id, name }) {
    await deleteLogEntry("imports", id, `Undoing the import of ${name}`);
    const { entries } = outbox.getState();
    const uploads = unsentImportUploads().filter(({ importId }) => importId === id);
    const unsent = entries.filter(({ writes }) => carries(writes, id));
    const isEdit = (entry) => entry.writes[0]?.update && unsent.some(({ subject }) => subject === entry.subject);
    // Last first, or an edit would be sent as soon as the save before it is gone.
    for (const entry of entries.filter((each) => unsent.includes(each) || isEdit(each)).reverse())
        await discardEntry(entry.id);
    for (const { payload } of uploads) await forgetMedia(payload.activityId, [payload.mediaId]);
}
