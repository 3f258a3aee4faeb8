const NEWEST_FIRST = [["showFrom", "desc"]];

// Three cards a day stay for at most a week, and three more may wait for the morning.
export const latestInsights = ({ uid }) => ({ from: `users/${uid}/insights`, orderBy: NEWEST_FIRST, limit: 24 });

export const unreadInsights = ({ uid }) => ({ ...latestInsights({ uid }), where: [["status", "==", "new"]], limit: 4 });

export const ratedInsights = ({ uid }) => ({
    ...latestInsights({ uid }),
    where: [["status", "in", ["dismissed", "helpful"]]],
    limit: 15,
});

export const latestExchanges = ({ uid, limit }) => ({
    from: `users/${uid}/coachChat`,
    orderBy: [["createdAt", "desc"]],
    limit,
});
