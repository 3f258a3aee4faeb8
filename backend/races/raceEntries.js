import { deleteLogEntry, editLogEntry, saveLogEntry } from "../outbox/logEntries.js";

/** Changes these fields of the `race`, or without one adds a race. Returns its id. */
export const saveRace = (race, fields) =>
    race?.id
        ? editLogEntry("races", race, fields, race.name)
        : saveLogEntry("races", { activityId: null, ticks: {}, ...fields }, fields.name);

export const deleteRace = ({ id, name }) => deleteLogEntry("races", id, name);

/** Writes the one tick alone, so that neither quick taps nor two phones can undo each other. */
export const tickRoutineItem = (race, itemId, done) =>
    editLogEntry("races", race, { [`ticks.${itemId}`]: done }, `Routine for ${race.name}`);
