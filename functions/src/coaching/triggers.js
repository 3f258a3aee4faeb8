import { planPath, privateResultPath } from "../../../shared/coaching/plans.js";
import followLink from "./followLink.js";
import { settleResults } from "./settleResults.js";
import { summarisePlan } from "./summaries.js";
import syncPlan from "./syncPlan.js";
import tellAthlete from "./tellAthlete.js";

async function followPlan(context, { params: { uid, planId }, before, after }) {
    const plan = after ?? before;
    if (plan.coachId) await summarisePlan(context, plan, planId);
    // The server's own updates end here.
    if (before?.editedAt === after?.editedAt) return;

    const { failure } = await syncPlan(context, uid, planId);
    if (!after) await context.db.doc(privateResultPath(uid, planId)).delete();
    for (const day of new Set([plan.date, (before ?? plan).date])) await settleResults(context, uid, day);
    if (plan.coachId) await tellAthlete(context, planId, before, after);
    // A cancelled plan has no Retry button, so the trigger fails, and is run again.
    if (!after && failure === "platform") throw new Error(`Workout ${planId} is still on the watch.`);
}

export default {
    workoutPlanWritten: { document: planPath("{uid}", "{planId}"), options: { timeoutSeconds: 180 }, run: followPlan },
    coachLinkWritten: { document: "coachLinks/{linkId}", run: followLink },
};
