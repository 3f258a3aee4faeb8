const COUNTERS = ["reactionCount", "commentCount"];

/** The outbox entry that stores the result of `activityDocuments`. */
export default function activityEntry([activity, ...below]) {
    return {
        label: activity.data.title,
        subject: activity.path,
        // A zone added just before the run must be in force when its track is cut for others.
        waitsFor: ["privacyZones"],
        writes: [
            { path: activity.path, set: activity.data, counters: COUNTERS },
            ...below.map(({ path, data }) => ({ path, set: data, ...(path.includes("/samples/") && { bulk: true }) })),
        ],
    };
}
