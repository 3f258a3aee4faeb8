import { racePath } from "../../shared/progress/paths.js";
import { connection } from "../connection.js";
import { deleteLogEntry, saveLogEntry } from "../outbox/logEntries.js";
import { nextEditedAt } from "../outbox/logEntryWrites.js";
import { enqueue } from "../outbox/outbox.js";

export const saveRace = (race) => saveLogEntry("races", { activityId: null, ticks: {}, ...race }, race.name);

export const deleteRace = ({ id, name }) => deleteLogEntry("races", id, name);

/** Writes the one tick alone, so that quick taps cannot undo each other. */
export function tickRoutineItem(race, itemId, done) {
    const path = racePath(connection.uid, race.id);
    const merge = { ticks: { [itemId]: done }, editedAt: nextEditedAt(race, connection.clock.now()) };
    return enqueue({ label: `Routine for ${race.name}`, subject: path, writes: [{ path, merge }] });
}
