// The "latest" queries name no date, so their stored copies still serve after midnight without a connection.
export const latestFood = ({ uid }) => ({ from: `users/${uid}/foodEntries`, orderBy: [["date", "desc"]], limit: 50 });

export const foodBetween = ({ uid, fromDay, toDay }) => ({
    from: `users/${uid}/foodEntries`,
    where: [
        ["date", ">=", fromDay],
        ["date", "<=", toDay],
    ],
    orderBy: [["date", "desc"]],
    limit: 500,
});

export const latestFoodAtMeal = ({ uid, meal }) => ({
    from: `users/${uid}/foodEntries`,
    where: [["meal", "==", meal]],
    orderBy: [["loggedAt", "desc"]],
    limit: 40,
});

export const foodMatching = ({ uid, term }) => ({
    from: `users/${uid}/foodEntries`,
    where: [["searchTerms", "array-contains", term]],
    orderBy: [["loggedAt", "desc"]],
    limit: 40,
});

export const latestFoodMonths = ({ uid }) => ({
    from: `users/${uid}/foodMonths`,
    orderBy: [["month", "desc"]],
    limit: 3,
});

export const foodMonthsBetween = ({ uid, fromMonth, toMonth }) => ({
    from: `users/${uid}/foodMonths`,
    where: [
        ["month", ">=", fromMonth],
        ["month", "<=", toMonth],
    ],
    orderBy: [["month", "desc"]],
    limit: 12,
});

export const latestBurns = ({ uid }) => ({
    from: "activities",
    where: [["ownerId", "==", uid]],
    orderBy: [["day", "desc"]],
    limit: 25,
});

export const burnsBetween = ({ uid, fromDay, toDay }) => ({
    from: "activities",
    where: [
        ["ownerId", "==", uid],
        ["day", ">=", fromDay],
        ["day", "<=", toDay],
    ],
    orderBy: [["day", "desc"]],
    limit: 200,
});
