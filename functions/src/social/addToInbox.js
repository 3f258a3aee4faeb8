import { createHash } from "node:crypto";
import { profilePath } from "../../../shared/account/paths.js";
import { isBlockedWith } from "../../../shared/social/circle.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import { readCircle } from "./ties/circles.js";

const LONGEST_QUOTE = 140;

function shortened(text) {
    const letters = [...text];
    return letters.length > LONGEST_QUOTE ? `${letters.slice(0, LONGEST_QUOTE).join("")}…` : text;
}

/**
 * Tells `uid` what another athlete did, once for each `kind` and `subject`, or for each `occasion` if given.
 *
 * `text` follows the actor's name ("gave you kudos"), and a tap opens `route`, `{ name, params }`. `subject` is the path
 * of the document that the item is about; if that is gone, nothing is added. The item leaves with the account of the
 * actor or of anyone in `involves`.
 */
export default async function addToInbox({ db, clock }, item) {
    const { uid, actorId, kind, subject, occasion = subject, text, route, quote = null, involves = [] } = item;
    if (uid === actorId) return;
    const path = `users/${uid}/inbox/${createHash("sha256").update(`${kind} ${occasion}`).digest("hex")}`;

    await db.runTransaction(async (transaction) => {
        const [earlier, circle, actor, ...required] = await Promise.all([
            readDocument(db, path, transaction),
            readCircle(db, uid, transaction),
            readDocument(db, profilePath(actorId), transaction),
            readDocument(db, subject, transaction),
            ...[uid, actorId, ...involves].map((id) => accountExists(db, id, transaction)),
        ]);
        if (earlier || isBlockedWith(circle, actorId) || ![actor, ...required].every(Boolean)) return;
        transaction.set(db.doc(path), {
            kind,
            subject,
            actorId,
            actorName: actor.displayName,
            text,
            quote: quote && shortened(quote),
            route,
            involves: [...new Set([actorId, ...involves])],
            status: "unread",
            createdAt: clock.now(),
        });
    });
}
