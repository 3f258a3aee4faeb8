import { connection } from "../connection.js";
import newId from "../data/newId.js";
import { deletingEntry, savingEntry } from "./logEntryWrites.js";
import { enqueue } from "./outbox.js";

const stamp = () => ({ uid: connection.uid, now: connection.clock.now() });

/** Creates or replaces `users/{uid}/{collection}/{id}`, and returns the id. To edit, pass the row with its changes. */
export async function saveLogEntry(collection, entry, label) {
    const row = { ...entry, id: entry.id ?? newId() };
    await enqueue({ label, ...savingEntry({ ...stamp(), collection, row }) });
    return row.id;
}

export async function deleteLogEntry(collection, id, label) {
    await enqueue({ label, ...deletingEntry({ ...stamp(), collection, id }) });
}
