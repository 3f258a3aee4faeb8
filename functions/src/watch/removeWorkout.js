import withPlatform from "./withPlatform.js";

/** Takes a workout off the watch; one that is not there counts as removed. Resolves with `{ failure }`. */
export default function removeWorkout(context, { uid, workoutId }) {
    return withPlatform(context, uid, (ask) => ask("deleteWorkout", workoutId));
}
