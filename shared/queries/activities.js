export const lapsOf = ({ activityId }) => ({ from: `activities/${activityId}/laps`, orderBy: [["index", "asc"]] });

export const samplePartsOf = ({ activityId }) => ({ from: `activities/${activityId}/samples` });

const LOG_PAGE = 30;

const logPage = (uid, ...filters) => ({
    from: "activities",
    where: [["ownerId", "==", uid], ...filters],
    orderBy: [["startAt", "desc"]],
    limit: LOG_PAGE,
});

export const logOfAll = ({ uid }) => logPage(uid);

export const logOfSport = ({ uid, sport }) => logPage(uid, ["sports", "array-contains", sport]);

export const logMatching = ({ uid, term }) => logPage(uid, ["searchTerms", "array-contains", term]);

export const logOfDays = ({ uid, fromDay, toDay }) => ({
    from: "activities",
    where: [
        ["ownerId", "==", uid],
        ["day", ">=", fromDay],
        ["day", "<=", toDay],
    ],
    orderBy: [["day", "asc"]],
});
