const NEWEST_FIRST = [["startAt", "desc"]];
const MOST_KUDOS_FIRST = [["reactionCount", "desc"], ...NEWEST_FIRST];
const LATEST_CREATED_FIRST = [["createdAt", "desc"]];

const ownActivitiesIn =
    (orderBy) =>
    ({ uid, sinceAt, limit }) => ({
        from: "activities",
        where: [
            ["ownerId", "==", uid],
            ["startAt", ">=", sinceAt],
        ],
        orderBy,
        limit,
    });

const followedActivitiesIn =
    (orderBy) =>
    ({ ownerIds, sinceAt, limit }) => ({
        from: "activities",
        where: [
            ["ownerId", "in", ownerIds],
            ["listed", "==", true],
            ["startAt", ">=", sinceAt],
        ],
        orderBy,
        limit,
    });

export const ownActivitiesByStart = ownActivitiesIn(NEWEST_FIRST);
export const ownActivitiesByKudos = ownActivitiesIn(MOST_KUDOS_FIRST);
export const followedActivitiesByStart = followedActivitiesIn(NEWEST_FIRST);
export const followedActivitiesByKudos = followedActivitiesIn(MOST_KUDOS_FIRST);

export const publicActivitiesByStart = ({ uid, sinceAt, limit }) => ({
    from: "activities",
    where: [
        ["ownerId", "==", uid],
        ["listed", "==", true],
        ["visibility", "==", "public"],
        ["startAt", ">=", sinceAt],
    ],
    orderBy: NEWEST_FIRST,
    limit,
});

export const listedActivitiesBetween = ({ uid, fromDay, toDay }) => ({
    from: "activities",
    where: [
        ["ownerId", "==", uid],
        ["listed", "==", true],
        ["day", ">=", fromDay],
        ["day", "<=", toDay],
    ],
    orderBy: [["day", "asc"]],
});

export const athletesMatching = ({ term, limit }) => ({
    from: "profiles",
    where: [["searchTerms", "array-contains", term]],
    orderBy: [["followerCount", "desc"]],
    limit,
});

export const mostFollowedAthletes = ({ limit }) => ({ from: "profiles", orderBy: [["followerCount", "desc"]], limit });

export const athletesWithHandles = ({ handles }) => ({ from: "profiles", where: [["handle", "in", handles]] });

export const followsOfAthlete = ({ uid, status }) => ({
    from: "follows",
    where: [
        ["followeeId", "==", uid],
        ["status", "==", status],
    ],
    orderBy: LATEST_CREATED_FIRST,
});

export const kudosOn = ({ activityId }) => ({
    from: `activities/${activityId}/kudos`,
    orderBy: LATEST_CREATED_FIRST,
});

export const commentsOn = ({ activityId, limit }) => ({
    from: `activities/${activityId}/comments`,
    orderBy: LATEST_CREATED_FIRST,
    limit,
});

export const likesOn = ({ activityId, commentId }) => ({
    from: `activities/${activityId}/comments/${commentId}/likes`,
    orderBy: LATEST_CREATED_FIRST,
});

export const inboxItems = ({ uid, limit }) => ({ from: `users/${uid}/inbox`, orderBy: LATEST_CREATED_FIRST, limit });

export const unreadInboxItems = ({ uid, limit }) => ({
    ...inboxItems({ uid, limit }),
    where: [["status", "==", "unread"]],
});

/** What that athlete did, and what others did on their activities. */
export const inboxItemsFrom = ({ uid, actorId }) => ({
    from: `users/${uid}/inbox`,
    where: [["involves", "array-contains", actorId]],
});

export const inboxItemsAbout = ({ subject }) => ({ group: "inbox", where: [["subject", "==", subject]] });

// "0" is the character after "/", so this is every subject below the activity.
export const inboxItemsOnActivity = ({ activityId }) => ({
    group: "inbox",
    where: [
        ["subject", ">=", `activities/${activityId}/`],
        ["subject", "<", `activities/${activityId}0`],
    ],
    orderBy: [["subject", "asc"]],
});

// Likewise, "`" is the character after the "_" in an activity's id.
export const inboxItemsOnActivitiesOf = ({ uid, ownerId }) => ({
    from: `users/${uid}/inbox`,
    where: [
        ["subject", ">=", `activities/${ownerId}_`],
        ["subject", "<", `activities/${ownerId}\``],
    ],
    orderBy: [["subject", "asc"]],
});

export const inboxItemsInvolving = ({ uid }) => ({ group: "inbox", where: [["involves", "array-contains", uid]] });

const givenBy =
    (group, giver) =>
    ({ uid }) => ({ group, where: [[giver, "==", uid]] });

export const kudosGivenBy = givenBy("kudos", "userId");
export const likesGivenBy = givenBy("likes", "userId");
export const commentsWrittenBy = givenBy("comments", "authorId");
export const talliesOf = givenBy("tallies", "userId");
export const standingsOf = givenBy("standings", "userId");
export const boardSharesOf = givenBy("shares", "userId");

const givenTo =
    (group, giver) =>
    ({ uid, recipientId }) => ({
        group,
        where: [
            [giver, "==", uid],
            ["recipientId", "==", recipientId],
        ],
    });

export const kudosGivenTo = givenTo("kudos", "userId");
export const likesGivenTo = givenTo("likes", "userId");
export const commentsWrittenTo = givenTo("comments", "authorId");

export const commentsMentioning = ({ uid }) => ({ group: "comments", where: [["mentions", "array-contains", uid]] });

const withField =
    (from, field, operator = "==") =>
    ({ uid }) => ({ from, where: [[field, operator, uid]] });

export const followsFrom = withField("follows", "followerId");
export const followsTo = withField("follows", "followeeId");
export const circlesBlocking = withField("circles", "blocked", "array-contains");
export const circlesBlockedBy = withField("circles", "blockedBy", "array-contains");
export const reportsInvolving = withField("reports", "involves", "array-contains");
export const clubsOwnedBy = withField("clubs", "ownerId");
export const challengesOwnedBy = withField("challenges", "ownerId");

const LARGEST_FIRST = [["memberCount", "desc"]];

const groupsMatching =
    (from) =>
    ({ term, limit }) => ({ from, where: [["searchTerms", "array-contains", term]], orderBy: LARGEST_FIRST, limit });

export const clubsMatching = groupsMatching("clubs");
export const challengesMatching = groupsMatching("challenges");

export const largestClubs = ({ limit }) => ({ from: "clubs", orderBy: LARGEST_FIRST, limit });

export const largestOpenChallenges = ({ fromDay, limit }) => ({
    from: "challenges",
    where: [["endDate", ">=", fromDay]],
    orderBy: [...LARGEST_FIRST, ["endDate", "desc"]],
    limit,
});

export const clubMembershipsOf = ({ uid, limit }) => ({
    group: "members",
    where: [["userId", "==", uid]],
    orderBy: [["joinedAt", "desc"]],
    limit,
});

export const challengeEntriesOf = ({ uid, limit }) => ({
    group: "entries",
    where: [["userId", "==", uid]],
    orderBy: [["endDate", "desc"]],
    limit,
});

export const challengeEntriesEndingFrom = ({ uid, fromDay }) => ({
    group: "entries",
    where: [
        ["userId", "==", uid],
        ["endDate", ">=", fromDay],
    ],
    orderBy: [["endDate", "desc"]],
});

const EARLIEST_JOINED_FIRST = [["joinedAt", "asc"]];

export const clubMembers = ({ groupId, limit }) => ({
    from: `clubs/${groupId}/members`,
    orderBy: EARLIEST_JOINED_FIRST,
    limit,
});

export const challengeMembers = ({ groupId, limit }) => ({
    from: `challenges/${groupId}/entries`,
    orderBy: EARLIEST_JOINED_FIRST,
    limit,
});

export const challengeRanking = ({ challengeId }) => ({
    from: `challenges/${challengeId}/entries`,
    orderBy: [["progress", "desc"]],
});

const clubRankingBy =
    (total) =>
    ({ clubId, period, limit }) => ({
        from: `clubs/${clubId}/standings`,
        where: [["period", "==", period]],
        orderBy: [[total, "desc"]],
        limit,
    });

export const clubRankingByDistance = clubRankingBy("distanceM");
export const clubRankingByTime = clubRankingBy("movingSec");
export const clubRankingByCount = clubRankingBy("count");

export const standingsInClub = ({ clubId, uid }) => ({
    from: `clubs/${clubId}/standings`,
    where: [["userId", "==", uid]],
});
