import { HttpsError } from "firebase-functions/v2/https";
import { profilePath } from "../../../../shared/account/paths.js";
import { followPath, isBlockedWith, MOST_FOLLOWED } from "../../../../shared/social/circle.js";
import { formatNumber } from "../../../../shared/units/format.js";
import readDocument from "../../common/readDocument.js";
import addToInbox from "../addToInbox.js";
import { withdrawNewsOfAthlete } from "../reactions/withdrawNews.js";
import removeFromInbox from "../removeFromInbox.js";
import changeFollow from "./changeFollow.js";
import { readCircle } from "./circles.js";
import requireAthletes from "./requireAthletes.js";

const NEWS = {
    followRequest: "asked to follow you",
    follow: "started following you",
    followApproved: "approved your follow request",
};

function announce(context, kind, { uid, actorId, subject }) {
    const route = { name: "AthleteProfile", params: { uid: actorId } };
    return addToInbox(context, { uid, actorId, kind, subject, text: NEWS[kind], route });
}

export async function startFollow(context, followerId, followeeId) {
    const { db } = context;
    const subject = followPath(followerId, followeeId);
    const { status, isNew } = await db.runTransaction(async (transaction) => {
        const [follow, circle, followee] = await Promise.all([
            readDocument(db, subject, transaction),
            readCircle(db, followerId, transaction),
            readDocument(db, profilePath(followeeId), transaction),
            requireAthletes(db, transaction, followerId, followeeId),
        ]);
        if (follow) return { status: follow.status, isNew: false };
        if (isBlockedWith(circle, followeeId)) {
            throw new HttpsError("permission-denied", "You can't follow this athlete.");
        }
        if (circle.following.length + circle.requested.length >= MOST_FOLLOWED) {
            throw new HttpsError(
                "resource-exhausted",
                `You can follow at most ${formatNumber(MOST_FOLLOWED)} athletes.`,
            );
        }
        const next = followee.approvesFollowers ? "requested" : "active";
        changeFollow(context, transaction, { followerId, followeeId, status: null }, next);
        return { status: next, isNew: true };
    });
    const kind = status === "active" ? "follow" : "followRequest";
    if (isNew) await announce(context, kind, { uid: followeeId, actorId: followerId, subject });
    return { status };
}

export async function approveFollow(context, followerId, followeeId) {
    const { db } = context;
    const subject = followPath(followerId, followeeId);
    const wasWaiting = await db.runTransaction(async (transaction) => {
        await requireAthletes(db, transaction, followeeId, followerId);
        const follow = await readDocument(db, subject, transaction);
        if (!follow) throw new HttpsError("not-found", "This request was withdrawn.");
        if (follow.status === "active") return false;
        changeFollow(context, transaction, follow, "active");
        return true;
    });
    if (!wasWaiting) return;
    await removeFromInbox(context, subject);
    await announce(context, "follow", { uid: followeeId, actorId: followerId, subject });
    await announce(context, "followApproved", { uid: followerId, actorId: followeeId, subject });
}

/** Ends a follow or a request for one, whichever side asks. */
export async function endFollow(context, followerId, followeeId) {
    const subject = followPath(followerId, followeeId);
    await context.db.runTransaction(async (transaction) => {
        const follow = await readDocument(context.db, subject, transaction);
        if (follow) changeFollow(context, transaction, follow, null);
    });
    await removeFromInbox(context, subject);
    await withdrawNewsOfAthlete(context, followerId, followeeId);
}
