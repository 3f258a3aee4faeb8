import { clipped } from "../../shared/text/clipped.js";
import { saveLogEntry } from "../outbox/logEntries.js";

/** What the list of earlier imports shows, and what undoing one needs. */
export default function saveImportRecord({ id, name, startedAt, added, health }) {
    const days = Object.keys(health).sort();
    const record = {
        id,
        name: clipped(name, 100),
        startedAt: Math.round(startedAt),
        added,
        firstHealthDay: days[0] ?? null,
        lastHealthDay: days.at(-1) ?? null,
    };
    return saveLogEntry("imports", record, `Import of ${name}`);
}
