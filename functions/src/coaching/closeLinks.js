import { FieldValue } from "firebase-admin/firestore";
import { isOpen, linkPath } from "../../../shared/coaching/links.js";

/**
 * Ends those of the links that are open. The link's trigger then hands its plans to the athlete and, if `endedBy` names
 * one end, tells the other.
 */
export default function closeLinks({ db, clock }, transaction, links, endedBy = null) {
    const ended = {
        status: "ended",
        endedBy,
        sharesHealth: false,
        summary: FieldValue.delete(),
        changedAt: clock.now(),
    };
    for (const link of links.filter(isOpen)) transaction.update(db.doc(linkPath(link.coachId, link.athleteId)), ended);
}
