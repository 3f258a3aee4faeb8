export const recentStrengthSessions = ({ uid }) => ({
    from: "activities",
    where: [
        ["ownerId", "==", uid],
        ["sport", "==", "strength"],
    ],
    orderBy: [["startAt", "desc"]],
    limit: 20,
});
