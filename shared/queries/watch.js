export const linksOfPlatformUser = ({ platformUserId }) => ({
    from: "watchLinks",
    where: [["platformUserId", "==", platformUserId]],
});

export const consentsWithState = ({ state }) => ({ from: "watchConsents", where: [["state", "==", state]], limit: 1 });
