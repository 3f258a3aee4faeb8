export default {
    alreadyImported: {
        title: "Already here",
        text:
            "Activities and routes that you imported before. They are skipped, so your edits stay. " +
            "The same workout from a second device is imported, but counted only once.",
    },
};
