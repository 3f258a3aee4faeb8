export const latestHealthDays = ({ uid }) => ({
    from: `users/${uid}/healthDays`,
    orderBy: [["date", "desc"]],
    limit: 14,
});

export const healthDaysSince = ({ uid, fromDay }) => ({
    from: `users/${uid}/healthDays`,
    where: [["date", ">=", fromDay]],
    orderBy: [["date", "asc"]],
    limit: 40,
});

export const latestHealthYears = ({ uid, count = 2 }) => ({
    from: `users/${uid}/healthYears`,
    orderBy: [["year", "desc"]],
    limit: count,
});
