export const activitiesStartedBetween = ({ uid, fromAt, toAt }) => ({
    from: "activities",
    where: [
        ["ownerId", "==", uid],
        ["startAt", ">=", fromAt],
        ["startAt", "<=", toAt],
    ],
    orderBy: [["startAt", "desc"]],
});

export const activitiesOfImport = ({ uid, importId }) => ({
    from: "activities",
    where: [
        ["ownerId", "==", uid],
        ["importId", "==", importId],
    ],
    limit: 100,
});

export const copiesOfActivity = ({ uid, activityId }) => ({
    from: "activities",
    where: [
        ["ownerId", "==", uid],
        ["duplicateOf", "==", activityId],
    ],
});

export const activitiesToExport = ({ uid, after }) => ({
    from: "activities",
    where: [["ownerId", "==", uid]],
    orderBy: [["startAt", "desc"]],
    limit: 10,
    after,
});

export const recentImports = ({ uid }) => ({
    from: `users/${uid}/imports`,
    orderBy: [["startedAt", "desc"]],
    limit: 20,
});

export const healthDaysOfImport = ({ uid, fromDay, toDay }) => ({
    from: `users/${uid}/healthDays`,
    where: [
        ["date", ">=", fromDay],
        ["date", "<=", toDay],
    ],
});

export const ownRecords = ({ uid, collection }) => ({ from: `users/${uid}/${collection}` });

export const allChallengeEntriesOf = ({ uid }) => ({ group: "entries", where: [["userId", "==", uid]] });

export const routesOfLength = ({ uid, distanceM }) => ({
    from: `users/${uid}/routes`,
    where: [["distanceM", "==", distanceM]],
});

export const routesOfImport = ({ uid, importId }) => ({
    from: `users/${uid}/routes`,
    where: [["importId", "==", importId]],
    limit: 100,
});
