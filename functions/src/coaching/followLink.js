import { isActive, isOpen, linkPath } from "../../../shared/coaching/links.js";
import readDocument from "../common/readDocument.js";
import addToInbox from "../social/addToInbox.js";
import { withdrawNewsOfAthlete } from "../social/reactions/withdrawNews.js";
import removeFromInbox from "../social/removeFromInbox.js";
import handOverPlans from "./handOverPlans.js";

function tellOtherEnd(context, { coachId, athleteId, endedBy, changedAt }) {
    const subject = linkPath(coachId, athleteId);
    return addToInbox(context, {
        uid: endedBy === coachId ? athleteId : coachId,
        actorId: endedBy,
        kind: "coachingEnded",
        subject,
        occasion: `${subject} ${changedAt}`,
        text: endedBy === coachId ? "is no longer your coach" : "is no longer your athlete",
        route: { name: "AthleteProfile", params: { uid: endedBy } },
    });
}

/** Tidies up after a link that has ended. */
export default async function followLink(context, { before, after }) {
    if (!isOpen(before) || after?.status !== "ended") return;
    await handOverPlans(context, after);
    await withdrawNewsOfAthlete(context, after.coachId, after.athleteId);
    const path = linkPath(after.coachId, after.athleteId);
    if (isOpen(await readDocument(context.db, path))) return;
    await removeFromInbox(context, path);
    if (isActive(before) && after.endedBy) await tellOtherEnd(context, after);
}
