import { searchTerms } from "../text/searchTerms.js";

/** Clubs and challenges are both groups that an athlete creates and others join. */
export const CLUB = { noun: "club", collection: "clubs", roster: "members", idField: "clubId", nameField: "name" };

export const CHALLENGE = {
    noun: "challenge",
    collection: "challenges",
    roster: "entries",
    idField: "challengeId",
    nameField: "title",
};

export const groupPath = (kind, groupId) => `${kind.collection}/${groupId}`;

export const membershipPath = (kind, groupId, uid) => `${groupPath(kind, groupId)}/${kind.roster}/${uid}`;

export const standingPath = (clubId, periodId, uid) => `${groupPath(CLUB, clubId)}/standings/${periodId}_${uid}`;

/** An entry repeats its challenge's last day, so that an activity finds the open ones with one query. */
export const newMembership = (kind, group, uid, now) => ({
    userId: uid,
    [kind.idField]: group.id,
    joinedAt: now,
    ...(kind === CHALLENGE && { endDate: group.endDate }),
});

export const newGroup = (kind, fields, uid, now) => ({
    ...fields,
    searchTerms: searchTerms(fields[kind.nameField]),
    ownerId: uid,
    editedAt: Math.round(now),
});
