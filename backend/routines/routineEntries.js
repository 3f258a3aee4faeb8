import { deleteLogEntry, saveLogEntry } from "../outbox/logEntries.js";

export const saveRoutine = (routine) => saveLogEntry("routines", routine, routine.title);

export const deleteRoutine = ({ id, title }) => deleteLogEntry("routines", id, title);
