// Each writes what the app would write, and then does what the trigger would do.
import { randomUUID } from "node:crypto";
import settleMembership from "../../functions/src/social/groups/settleMembership.js";
import settleReaction from "../../functions/src/social/reactions/settleReaction.js";
import { approveFollow, startFollow } from "../../functions/src/social/ties/follows.js";
import { groupPath, membershipPath, newGroup, newMembership } from "../../shared/social/groups.js";
import { commentPath, kudosPath, likePath } from "../../shared/social/reactionPaths.js";

export async function follow(context, follower, followee) {
    await startFollow(context, follower.id, followee.id);
    await approveFollow(context, follower.id, followee.id);
}

async function react(context, path, fields) {
    await context.db.doc(path).set({ ...fields, createdAt: context.clock.now() });
    await settleReaction(context, path);
}

export const giveKudos = (context, giver, { id, ownerId }) =>
    react(context, kudosPath(id, giver.id), { userId: giver.id, recipientId: ownerId });

export async function addComment(context, author, activity, text) {
    const id = `${author.id}_${randomUUID()}`;
    const path = commentPath(activity.id, id);
    await react(context, path, { authorId: author.id, recipientId: activity.ownerId, text, likeCount: 0 });
    return { id, path, authorId: author.id, activityId: activity.id };
}

export const likeComment = (context, giver, { id, activityId, authorId }) =>
    react(context, likePath(activityId, id, giver.id), { userId: giver.id, recipientId: authorId });

export async function addMember(context, kind, group, { id: uid }) {
    await context.db.doc(membershipPath(kind, group.id, uid)).set(newMembership(kind, group, uid, context.clock.now()));
    await settleMembership(context, kind, group.id, uid);
}

/** A club or challenge that belongs to the first of its `members`. */
export async function addGroup(context, kind, fields, members) {
    const group = { ...fields, id: randomUUID() };
    const stored = { ...newGroup(kind, fields, members[0].id, context.clock.now()), memberCount: 0 };
    await context.db.doc(groupPath(kind, group.id)).set(stored);
    for (const member of members) await addMember(context, kind, group, member);
    return group;
}
