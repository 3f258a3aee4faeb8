import { HttpsError } from "firebase-functions/v2/https";
import { isActive, linkPath } from "../../../shared/coaching/links.js";
import { planPath, syncStatusOf } from "../../../shared/coaching/plans.js";
import readDocument from "../common/readDocument.js";
import syncPlan from "./syncPlan.js";

export default async function retrySync(context, uid, { athleteId, planId }) {
    const plan = await readDocument(context.db, planPath(athleteId, planId));
    const isItsCoach = plan?.coachId === uid && isActive(await readDocument(context.db, linkPath(uid, athleteId)));
    if (!plan || !(uid === athleteId || isItsCoach)) {
        throw new HttpsError("not-found", "This workout is no longer available.");
    }
    return syncStatusOf(plan) === "sent" ? { failure: null } : syncPlan(context, athleteId, planId);
}
