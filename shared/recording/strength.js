// While a session runs, each set also has `done`, which the athlete ticks.

const nameKey = (name) => name.trim().replace(/\s+/g, " ").toLowerCase();

export const sameExercise = (first, second) => nameKey(first) === nameKey(second);

/** What was really lifted: the ticked sets that have reps. */
export const completedExercises = (exercises) =>
    exercises
        .map(({ name, sets }) => ({
            name,
            sets: sets.filter((set) => set.done && set.reps > 0).map(({ reps, weightKg }) => ({ reps, weightKg })),
        }))
        .filter(({ sets }) => sets.length > 0);

/** Each exercise as it was last done, from activities listed newest first. */
export function latestExercises(activities) {
    const latest = new Map();
    for (const exercise of activities.flatMap((activity) => activity.details?.exercises ?? [])) {
        if (!latest.has(nameKey(exercise.name))) latest.set(nameKey(exercise.name), exercise);
    }
    return [...latest.values()];
}
