import { linkPath } from "../../../shared/coaching/links.js";
import { isBlockedWith } from "../../../shared/social/circle.js";
import readDocument from "../common/readDocument.js";
import { readCircle } from "./ties/circles.js";

/** The server's side of `canSeeActivity` in the rules. */
export default async function maySeeActivity(db, uid, { ownerId, listed, visibility }) {
    if (uid === ownerId) return true;
    if (!listed) return false;
    const circle = await readCircle(db, uid);
    if (isBlockedWith(circle, ownerId)) return false;
    if (visibility === "public" || circle.following.includes(ownerId)) return true;
    return (await readDocument(db, linkPath(uid, ownerId)))?.status === "active";
}
