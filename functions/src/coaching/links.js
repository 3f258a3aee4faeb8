import { HttpsError } from "firebase-functions/v2/https";
import { athletePath } from "../../../shared/account/paths.js";
import { isActive, isOpen, linkPath, MOST_ATHLETES } from "../../../shared/coaching/links.js";
import { openLinksAsCoach } from "../../../shared/queries/coaching.js";
import { isBlockedWith } from "../../../shared/social/circle.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";
import addToInbox from "../social/addToInbox.js";
import removeFromInbox from "../social/removeFromInbox.js";
import { readCircle } from "../social/ties/circles.js";
import requireAthletes from "../social/ties/requireAthletes.js";
import closeLinks from "./closeLinks.js";
import { readSummary } from "./summaries.js";

export function setCoachMode(context, uid, isCoach) {
    const { db } = context;
    return db.runTransaction(async (transaction) => {
        const ending = isCoach ? [] : await readRows(db, openLinksAsCoach({ uid }), transaction);
        closeLinks(context, transaction, ending, uid);
        transaction.update(db.doc(athletePath(uid)), { isCoach });
    });
}

export async function inviteAthlete(context, coachId, athleteId) {
    const { db, clock } = context;
    const subject = linkPath(coachId, athleteId);
    const isInvited = await db.runTransaction(async (transaction) => {
        await requireAthletes(db, transaction, coachId, athleteId);
        const [coach, circle, links] = await Promise.all([
            readDocument(db, athletePath(coachId), transaction),
            readCircle(db, coachId, transaction),
            readRows(db, openLinksAsCoach({ uid: coachId }), transaction),
        ]);
        if (!coach.isCoach) throw new HttpsError("failed-precondition", "Turn on coach mode first.");
        if (isBlockedWith(circle, athleteId))
            throw new HttpsError("permission-denied", "You can't invite this athlete.");
        const earlier = links.find((link) => link.athleteId === athleteId);
        if (earlier) return !isActive(earlier);
        if (links.length >= MOST_ATHLETES) {
            throw new HttpsError("resource-exhausted", `You can coach and invite at most ${MOST_ATHLETES} athletes.`);
        }
        const link = { coachId, athleteId, status: "invited", sharesHealth: false, changedAt: clock.now() };
        transaction.set(db.doc(subject), link);
        return true;
    });
    if (!isInvited) return;
    await addToInbox(context, {
        uid: athleteId,
        actorId: coachId,
        kind: "coachInvitation",
        subject,
        text: "offers to coach you",
        route: { name: "CoachAccess", params: { coachId } },
    });
}

/** Accepts an invitation, or changes what an active link shares. */
export async function acceptCoach(context, coachId, athleteId, sharesHealth) {
    const { db, clock } = context;
    const subject = linkPath(coachId, athleteId);
    const wasActive = await db.runTransaction(async (transaction) => {
        await requireAthletes(db, transaction, athleteId, coachId);
        const link = await readDocument(db, subject, transaction);
        if (!isOpen(link)) throw new HttpsError("failed-precondition", "This invitation is no longer open.");
        const summary = await readSummary(context, link, transaction);
        transaction.update(db.doc(subject), { status: "active", sharesHealth, summary, changedAt: clock.now() });
        return isActive(link);
    });
    if (wasActive) return;
    await removeFromInbox(context, subject);
    await addToInbox(context, {
        uid: coachId,
        actorId: athleteId,
        kind: "coachAccepted",
        subject,
        text: "accepted you as their coach",
        route: { name: "CoachedAthlete", params: { athleteId } },
    });
}

export function endLink(context, coachId, athleteId, endedBy) {
    const { db } = context;
    return db.runTransaction(async (transaction) => {
        const link = await readDocument(db, linkPath(coachId, athleteId), transaction);
        closeLinks(context, transaction, [link], endedBy);
    });
}
