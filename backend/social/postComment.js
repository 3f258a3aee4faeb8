import { activityPath } from "../../shared/activities/paths.js";
import { commentPath } from "../../shared/social/reactionPaths.js";
import { connection } from "../connection.js";
import newId from "../data/newId.js";
import { enqueue } from "../outbox/outbox.js";

export default function postComment(activity, text) {
    const { uid, clock } = connection;
    const path = commentPath(activity.id, `${uid}_${newId()}`);
    const comment = { authorId: uid, recipientId: activity.ownerId, text, createdAt: clock.now() };
    return enqueue({
        label: `Comment on ${activity.title}`,
        subject: path,
        waitsFor: [activityPath(activity.id)],
        writes: [{ path, set: comment, counters: ["likeCount"] }],
    });
}
