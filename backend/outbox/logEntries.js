import changedFields from "../../shared/data/changedFields.js";
import { connection } from "../connection.js";
import newId from "../data/newId.js";
import { deletingEntry, savingEntry } from "./logEntryWrites.js";
import { enqueue } from "./outbox.js";
import updateDocument from "./updateDocument.js";

const stamp = () => ({ uid: connection.uid, now: connection.clock.now() });

/** Creates or replaces `users/{uid}/{collection}/{id}`, and returns the id. To edit, pass the row with its changes. */
export async function saveLogEntry(collection, entry, label) {
    const row = { ...entry, id: entry.id ?? newId() };
    await enqueue({ label, ...savingEntry({ ...stamp(), collection, row }) });
    return row.id;
}

/** Sends those of the fields that differ from the row's, so that edits from two phones merge. Returns the id. */
export async function editLogEntry(collection, row, fields, label) {
    const changes = { ...changedFields(fields, row), editedAt: row.editedAt };
    await updateDocument(`users/${connection.uid}/${collection}/${row.id}`, changes, label, { perField: true });
    return row.id;
}

export async function deleteLogEntry(collection, id, label) {
    await enqueue({ label, ...deletingEntry({ ...stamp(), collection, id }) });
}
