import { overlayDocument } from "../../shared/data/overlayWrites.js";
import { connection } from "../connection.js";
import { liveSources } from "../data/liveSources.js";
import { nextEditedAt } from "./logEntryWrites.js";
import { enqueue, outbox } from "./outbox.js";

/** Changes some fields of a document that exists, and leaves the rest, the server's own included. */
export default async function updateDocument(path, changes, label, { perField = false } = {}) {
    const current = overlayDocument(path, liveSources.getState()[path]?.data, outbox.getState().writes);
    const update = { ...changes, editedAt: nextEditedAt(current ?? changes, connection.clock.now()) };
    await enqueue({ label, subject: path, writes: [{ path, update, perField }] });
}
