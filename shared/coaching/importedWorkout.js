import FileError from "../files/FileError.js";
import { clipped } from "../text/clipped.js";
import { WORKOUT_LIMITS, WORKOUT_SPORTS, workoutSchema } from "./workoutSchema.js";

/** A file's workout as a template's. Throws a FileError if it is past the builder's limits. */
export default function importedWorkout({ name, sport, steps }) {
    const { data, error } = workoutSchema.safeParse({
        name: clipped(name, WORKOUT_LIMITS.name),
        sport: WORKOUT_SPORTS.includes(sport) ? sport : "other",
        notes: "",
        steps,
    });
    if (error) throw new FileError(`This workout cannot be used. ${error.issues[0].message}`);
    return data;
}
