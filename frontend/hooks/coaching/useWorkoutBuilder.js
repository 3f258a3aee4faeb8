import { z } from "zod/v3";
import { usualName } from "../../../shared/coaching/describe.js";
import { WORKOUT_LIMITS, workoutOf, workoutSchema } from "../../../shared/coaching/workoutSchema.js";
import { clipped } from "../../../shared/text/clipped.js";
import useUnits from "../session/useUnits.js";
import useScreenForm from "../useScreenForm.js";

/** The form of the workout builder. A workout that nobody names is called after its main set, and follows it. */
export default function useWorkoutBuilder(workout, save) {
    const units = useUnits();
    const nameOf = (typed) => clipped(usualName(typed, units), WORKOUT_LIMITS.name) || "Workout";
    const named = (typed) => ({ ...typed, name: typed.name.trim() || nameOf(typed) });
    return useScreenForm({
        defaultValues: { ...workoutOf(workout), name: workout.name === nameOf(workout) ? "" : workout.name },
        schemaFor: () => z.preprocess(named, workoutSchema),
        save,
    });
}
