import { workoutOf } from "../../shared/coaching/workoutSchema.js";
import { deleteLogEntry, saveLogEntry } from "../outbox/logEntries.js";

/** Keeps a workout as a template. `stored` is the template that it replaces, or the `importId` that it came with. */
export const saveTemplate = (workout, stored) =>
    saveLogEntry("workoutTemplates", { importId: null, ...stored, ...workoutOf(workout) }, `Template ${workout.name}`);

export const deleteTemplate = ({ id, name }) => deleteLogEntry("workoutTemplates", id, `Deleting ${name}`);
