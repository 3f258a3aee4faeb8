export const trackedActivities = ({ uid, after }) => ({
    from: "activities",
    where: [
        ["ownerId", "==", uid],
        ["hasTrack", "==", true],
    ],
    orderBy: [["startAt", "desc"]],
    limit: 20,
    after,
});

export const latestTrackedActivities = ({ uid }) => ({ ...trackedActivities({ uid }), limit: 4 });
