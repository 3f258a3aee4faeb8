export const MOST_FOLLOWED = 1000;
export const MOST_BLOCKED = 1000;

/** An athlete's ties to others, as lists of user ids. Its document appears with the first tie. */
export const EMPTY_CIRCLE = Object.freeze({ following: [], requested: [], blocked: [], blockedBy: [] });

export const circlePath = (uid) => `circles/${uid}`;

export const followPath = (followerId, followeeId) => `follows/${followerId}_${followeeId}`;

export const isBlockedWith = (circle, uid) => circle.blocked.includes(uid) || circle.blockedBy.includes(uid);

/** "blocked", "blockedBy", "following", "requested" or null. */
export const tieWith = (circle, uid) =>
    ["blocked", "blockedBy", "following", "requested"].find((tie) => circle[tie].includes(uid)) ?? null;
