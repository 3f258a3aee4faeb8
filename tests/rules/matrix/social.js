import { readBy, SIGNED_IN, VIEWERS } from "../../support/rules.js";

const NOW = Date.now();
const RUN = "activities/owner_run";
const COMMENT = `${RUN}/comments/follower_hello`;

export const SHARED_RUN = { [RUN]: { ownerId: "owner", visibility: "followers", listed: true } };

export const reactionBy = (userId, recipientId = "owner") => ({ userId, recipientId, createdAt: NOW });

export const commentBy = (authorId, text = "Nice") => ({
    authorId,
    recipientId: "owner",
    text,
    createdAt: NOW,
    likeCount: 0,
});

const GROUP = { description: "", searchTerms: ["d"], sport: "running", ownerId: "owner", memberCount: 0, editedAt: 5 };
export const CLUB_DATA = { ...GROUP, name: "Dawn runners" };
const CHALLENGE_DATA = {
    ...GROUP,
    title: "Distance month",
    metric: "distance",
    target: 100_000,
    startDate: "2027-01-01",
    endDate: "2027-01-31",
};

export const memberOf = (userId) => ({ userId, clubId: "dawn", joinedAt: NOW });
const entryOf = (userId) => ({ userId, challengeId: "month", joinedAt: NOW, endDate: "2027-01-31", progress: 0 });

const writtenBy = (person) => ({ create: [person], update: [person], delete: [person] });
const FORGED_REACTION = [{ userId: "stranger" }, { recipientId: "stranger" }, { createdAt: 2 * NOW }];
const FORGED_GROUP = [{ ownerId: "stranger" }, { memberCount: 9 }, { sport: "chess" }, { editedAt: 4 }];

export default [
    { path: "circles/stranger", data: { following: [], requested: [], blocked: [], blockedBy: [] }, get: ["stranger"] },
    {
        path: "follows/follower_owner",
        data: { followerId: "follower", followeeId: "owner", status: "requested", createdAt: 1 },
        change: { status: "active" },
        where: [["followeeId", "==", "owner"]],
        get: ["owner", "follower"],
        list: ["owner"],
    },
    {
        path: "reports/owner_stranger",
        data: { reporterId: "owner", athleteId: "stranger", involves: ["owner", "stranger"], reason: "spam" },
    },
    {
        path: "users/owner/inbox/item",
        data: { kind: "kudos", actorId: "follower", text: "gave you kudos", status: "unread", createdAt: 1 },
        change: { status: "read" },
        forged: [{ text: "something else" }, { status: "starred" }],
        ...readBy(["owner"]),
        update: ["owner"],
    },
    {
        path: `${RUN}/kudos/follower`,
        needs: SHARED_RUN,
        data: reactionBy("follower"),
        forged: FORGED_REACTION,
        ...readBy(VIEWERS),
        ...writtenBy("follower"),
    },
    { path: `${RUN}/tallies/kudos_follower`, needs: SHARED_RUN, data: { userId: "follower" }, get: ["follower"] },
    {
        path: COMMENT,
        needs: SHARED_RUN,
        data: commentBy("follower"),
        forged: [{ authorId: "stranger" }, { likeCount: 3 }, { mentions: ["stranger"] }, { text: "" }],
        ...readBy(VIEWERS),
        ...writtenBy("follower"),
    },
    {
        path: `${COMMENT}/likes/owner`,
        needs: { ...SHARED_RUN, [COMMENT]: commentBy("follower") },
        data: reactionBy("owner", "follower"),
        forged: FORGED_REACTION,
        ...readBy(VIEWERS),
        ...writtenBy("owner"),
    },
    { path: `${COMMENT}/tallies/likes_owner`, needs: SHARED_RUN, data: { userId: "owner" }, get: ["owner"] },
    {
        path: "clubs/dawn",
        needs: { "clubs/dawn/members/owner": memberOf("owner") },
        data: CLUB_DATA,
        change: { name: "Dusk runners", editedAt: 6 },
        forged: [...FORGED_GROUP, { name: "" }],
        ...readBy(SIGNED_IN),
        ...writtenBy("owner"),
    },
    {
        path: "clubs/dawn/members/stranger",
        needs: { "clubs/dawn": CLUB_DATA },
        data: memberOf("stranger"),
        forged: [{ userId: "owner" }, { clubId: "other" }, { joinedAt: 0 }],
        get: ["stranger"],
        list: SIGNED_IN,
        ...writtenBy("stranger"),
    },
    { path: "clubs/dawn/members/owner/shares/week-2027-01-04", data: { userId: "owner", shares: {} } },
    { path: "clubs/dawn/tallies/members_owner", data: { userId: "owner" } },
    {
        path: "clubs/dawn/standings/week-2027-01-04_owner",
        needs: { "clubs/dawn/members/owner": memberOf("owner"), "clubs/dawn/members/stranger": memberOf("stranger") },
        data: { userId: "owner", period: "week-2027-01-04", distanceM: 5000, movingSec: 1500, count: 1 },
        get: ["owner"],
        list: ["owner", "stranger"],
    },
    {
        path: "challenges/month",
        needs: { "challenges/month/entries/owner": entryOf("owner") },
        data: CHALLENGE_DATA,
        change: { title: "Big month", editedAt: 6 },
        forged: [
            ...FORGED_GROUP,
            { metric: "speed" },
            { target: 0 },
            { endDate: "2026-12-31" },
            { endDate: "2028-01-02" },
        ],
        ...readBy(SIGNED_IN),
        ...writtenBy("owner"),
    },
    {
        path: "challenges/month/entries/stranger",
        needs: { "challenges/month": CHALLENGE_DATA, "challenges/month/entries/owner": entryOf("owner") },
        data: entryOf("stranger"),
        forged: [{ progress: 100_000 }, { endDate: "2027-12-31" }, { challengeId: "other" }],
        get: ["stranger"],
        list: ["owner", "stranger"],
        ...writtenBy("stranger"),
    },
];
