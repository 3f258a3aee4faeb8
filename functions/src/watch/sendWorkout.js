import withPlatform from "./withPlatform.js";

/** Puts a FIT workout on the watch for a day, in place of any with that `workoutId`. Resolves with `{ failure }`. */
export default function sendWorkout(context, { uid, workoutId, day, name, bytes }) {
    return withPlatform(context, uid, (ask) => ask("putWorkout", { workoutId, day, name, bytes }));
}
