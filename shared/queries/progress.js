const yearsOf =
    (collection) =>
    ({ uid, fromYear, toYear }) => ({
        from: `users/${uid}/${collection}`,
        where: [
            ["year", ">=", fromYear],
            ["year", "<=", toYear],
        ],
    });

export const loadYears = yearsOf("loadYears");

export const sharedLoadYears = yearsOf("sharedLoadYears");

export const volumeYears = yearsOf("volumeYears");

export const ledgerMonthsFrom = ({ uid, fromMonth }) => ({
    from: `users/${uid}/ledgerMonths`,
    where: [["month", ">=", fromMonth]],
});

export const ledgerMonthsOfYear = ({ uid, year }) => ({
    from: `users/${uid}/ledgerMonths`,
    where: [["year", "==", year]],
});

export const ledgerMonthHolding = ({ uid, activityId }) => ({
    from: `users/${uid}/ledgerMonths`,
    where: [["activityIds", "array-contains", activityId]],
});

export const racesFrom = ({ uid, fromDay, limit }) => ({
    from: `users/${uid}/races`,
    where: [["date", ">=", fromDay]],
    orderBy: [["date", "asc"]],
    limit,
});

export const weeklyGoals = ({ uid }) => ({ from: `users/${uid}/goals` });

export const ownRoutines = ({ uid }) => ({ from: `users/${uid}/routines`, orderBy: [["position", "asc"]] });

export const ownGear = ({ uid }) => ({ from: `users/${uid}/gear`, orderBy: [["name", "asc"]] });

export const gearDefaultFor = ({ uid, sports }) => ({
    from: `users/${uid}/gear`,
    where: [["defaultFor", "array-contains-any", sports]],
});

export const ownActivitiesOn = ({ uid, day }) => ({
    from: "activities",
    where: [
        ["ownerId", "==", uid],
        ["day", "==", day],
    ],
    limit: 20,
});

// The next five name no date, so that yesterday's stored copy still answers them offline today.
export const allLoadYears = ({ uid }) => ({ from: `users/${uid}/loadYears` });

export const latestVolumeYears = ({ uid }) => ({
    from: `users/${uid}/volumeYears`,
    orderBy: [["year", "desc"]],
    limit: 3,
});

export const latestLedgerMonths = ({ uid }) => ({
    from: `users/${uid}/ledgerMonths`,
    orderBy: [["month", "desc"]],
    limit: 6,
});

export const keptLedgerMonths = ({ uid }) => ({ ...latestLedgerMonths({ uid }), limit: 2 });

export const latestRaces = ({ uid }) => ({ from: `users/${uid}/races`, orderBy: [["date", "desc"]], limit: 15 });
