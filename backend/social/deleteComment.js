import { commentPath } from "../../shared/social/reactionPaths.js";
import { connection } from "../connection.js";
import callFunction from "../data/callFunction.js";
import { tombstoneWrite } from "../outbox/logEntryWrites.js";
import { enqueue } from "../outbox/outbox.js";

/** An author deletes their own comment. Someone else's is not theirs to write, so the server removes it. */
export default function deleteComment(activityId, comment) {
    const { uid, clock } = connection;
    if (comment.authorId !== uid) return callFunction("removeComment", { activityId, commentId: comment.id });
    const path = commentPath(activityId, comment.id);
    return enqueue({
        label: "Deleting a comment",
        subject: path,
        writes: [{ path, remove: true }, tombstoneWrite(uid, comment.id, clock.now())],
    });
}
