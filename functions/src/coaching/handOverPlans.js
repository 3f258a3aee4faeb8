import { isActive, linkPath } from "../../../shared/coaching/links.js";
import { planPath } from "../../../shared/coaching/plans.js";
import { someAssignedPlans } from "../../../shared/queries/coaching.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";

/** Makes a plan the athlete's own. Resolves to false, and leaves it, if its coach has been taken back meanwhile. */
export function handOverPlan(db, path) {
    return db.runTransaction(async (transaction) => {
        const plan = await readDocument(db, path, transaction);
        if (!plan?.coachId) return true;
        if (isActive(await readDocument(db, linkPath(plan.coachId, plan.athleteId), transaction))) return false;
        transaction.update(db.doc(path), { coachId: null });
        return true;
    });
}

/** After a link has ended the athlete keeps their calendar, and can change it. */
export default async function handOverPlans({ db }, { coachId, athleteId: uid }) {
    for (;;) {
        const plans = await readRows(db, someAssignedPlans({ uid, coachId }));
        const handed = await Promise.all(plans.map(({ id }) => handOverPlan(db, planPath(uid, id))));
        if (plans.length === 0 || handed.includes(false)) return;
    }
}
