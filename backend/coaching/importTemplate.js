import importedWorkout from "../../shared/coaching/importedWorkout.js";
import { stepsSchema } from "../../shared/coaching/workoutSchema.js";
import { ownTemplates, templatesNamed } from "../../shared/queries/coaching.js";
import rowsKnownNow from "../files/rowsKnownNow.js";
import { saveTemplate } from "./templates.js";

// Parsing puts the keys of each step in one order.
const contentOf = ({ name, sport, steps }) => JSON.stringify([name, sport, stepsSchema.safeParse(steps).data]);

/** Saves a file's workout as a template and resolves with its id, or with null if the athlete has that one already. */
export default async function importTemplate(fileWorkout, { uid, importId }) {
    const workout = importedWorkout(fileWorkout);
    const namesakes = await rowsKnownNow(templatesNamed({ uid, name: workout.name }), ownTemplates({ uid }));
    const isKnown = namesakes.some((other) => contentOf(other) === contentOf(workout));
    return isKnown ? null : saveTemplate(workout, { importId });
}
