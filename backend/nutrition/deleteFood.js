import { deleteLogEntry } from "../outbox/logEntries.js";

export default function deleteFood({ id, name }) {
    return deleteLogEntry("foodEntries", id, `Deleting ${name}`);
}
