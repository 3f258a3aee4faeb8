export default {
    alreadyImported: {
        title: "Already here",
        text:
            "Activities, routes and workouts that you imported before. They are skipped, so your edits stay. " +
            "The same workout from a second device is imported, but counted only once.",
    },
};
