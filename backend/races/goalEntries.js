import { deleteLogEntry, saveLogEntry } from "../outbox/logEntries.js";

const LABEL = "Weekly goal";

export const saveGoal = (goal) => saveLogEntry("goals", goal, LABEL);

export const deleteGoal = ({ id }) => deleteLogEntry("goals", id, LABEL);
