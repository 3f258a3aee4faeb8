import { parentPath } from "../../shared/social/reactionPaths.js";
import { connection } from "../connection.js";
import { defineSender, enqueue } from "../outbox/outbox.js";
import sendDocuments from "../outbox/sendDocuments.js";

// A reaction to something that has since been deleted or hidden is not worth keeping: it just flips back.
defineSender("reaction", (entry) =>
    sendDocuments(connection, entry).catch((error) => {
        if (error.code !== "permission-denied") throw error;
    }),
);

/** Gives or takes back the kudos or comment like at `path`. */
export default function setReaction({ path, recipientId, label }, isGiven) {
    const reaction = { userId: connection.uid, recipientId, createdAt: connection.clock.now() };
    return enqueue({
        kind: "reaction",
        label,
        subject: path,
        waitsFor: [parentPath(path)],
        writes: [isGiven ? { path, set: reaction } : { path, remove: true }],
    });
}
