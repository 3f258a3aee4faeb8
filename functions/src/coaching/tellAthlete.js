import moment from "moment";
import { linkPath } from "../../../shared/coaching/links.js";
import { planPath } from "../../../shared/coaching/plans.js";
import addToInbox from "../social/addToInbox.js";
import removeFromInbox from "../social/removeFromInbox.js";

const dayOf = ({ date }) => moment.utc(date).format("ddd D MMM");

function wordsFor(before, after) {
    if (!after) return `cancelled your workout for ${dayOf(before)}`;
    if (!before) return `planned a workout for ${dayOf(after)}`;
    return before.date === after.date
        ? `changed your workout for ${dayOf(after)}`
        : `moved a workout to ${dayOf(after)}`;
}

/** Tells the athlete what their coach did to a plan. A cancellation takes back what was said of the plan before. */
export default async function tellAthlete(context, planId, before, after) {
    const { athleteId: uid, coachId, name, editedAt } = after ?? before;
    if (!after) await removeFromInbox(context, planPath(uid, planId));
    await addToInbox(context, {
        uid,
        actorId: coachId,
        kind: after ? "workoutPlanned" : "workoutCancelled",
        subject: after ? planPath(uid, planId) : linkPath(coachId, uid),
        occasion: `${planId} ${editedAt}`,
        text: wordsFor(before, after),
        quote: name,
        route: { name: "Workout", params: { uid, planId } },
    });
}
