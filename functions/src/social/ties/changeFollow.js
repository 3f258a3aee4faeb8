import { FieldValue } from "firebase-admin/firestore";
import { profilePath } from "../../../../shared/account/paths.js";
import { followPath } from "../../../../shared/social/circle.js";
import { changeCircle } from "./circles.js";

/**
 * Moves a follow to "requested", "active" or null (ended), and with it the follower's circle and both counts.
 * `follow` must have been read in the same transaction; a new one has a null status.
 */
export default function changeFollow({ db, clock }, transaction, follow, status) {
    const { followerId, followeeId } = follow;
    const reference = db.doc(followPath(followerId, followeeId));
    if (status) transaction.set(reference, { followerId, followeeId, status, createdAt: clock.now() });
    else transaction.delete(reference);

    changeCircle(db, transaction, followerId, followeeId, {
        following: status === "active",
        requested: status === "requested",
    });

    const difference = Number(status === "active") - Number(follow.status === "active");
    if (difference === 0) return;
    transaction.update(db.doc(profilePath(followerId)), { followingCount: FieldValue.increment(difference) });
    transaction.update(db.doc(profilePath(followeeId)), { followerCount: FieldValue.increment(difference) });
}
