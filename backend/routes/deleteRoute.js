import { deleteLogEntry } from "../outbox/logEntries.js";

export default function deleteRoute({ id, name }) {
    return deleteLogEntry("routes", id, `Deletion of route “${name}”`);
}
