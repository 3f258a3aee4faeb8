import { isDeepStrictEqual } from "node:util";
import { athletePath } from "../../../shared/account/paths.js";
import { isListed } from "../../../shared/activities/ownerFields.js";
import { ownAnalysisPath } from "../../../shared/activities/paths.js";
import matchPlans from "../../../shared/coaching/matchPlans.js";
import { planPath, privateResultPath, readablePlans } from "../../../shared/coaching/plans.js";
import resultOf from "../../../shared/coaching/resultOf.js";
import { isDocumentId } from "../../../shared/input/documentId.js";
import { lapsOf } from "../../../shared/queries/activities.js";
import { activitiesNamingPlan, plansBetween } from "../../../shared/queries/coaching.js";
import { ownActivitiesOn } from "../../../shared/queries/progress.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";

async function readResult(db, plan, activity) {
    if (!activity) return null;
    const [laps, analysis] = await Promise.all([
        readRows(db, lapsOf({ activityId: activity.id })),
        readDocument(db, ownAnalysisPath(activity.id)),
    ]);
    const limits = analysis?.limits ?? (await readDocument(db, athletePath(activity.ownerId)));
    return resultOf(plan, { activity, laps, limits });
}

/** Gives each plan of a day its result, from what is stored now, so that the order of events cannot matter. */
export function settleResults({ db }, uid, day) {
    return db.runTransaction(async (transaction) => {
        const rows = (spec) => readRows(db, spec, transaction);
        const plans = readablePlans(await rows(plansBetween({ uid, fromDay: day, toDay: day })));
        if (plans.length === 0 || !(await accountExists(db, uid, transaction))) return;
        const naming = plans.map(({ id }) => activitiesNamingPlan({ uid, planId: id }));
        const activities = await Promise.all([ownActivitiesOn({ uid, day }), ...naming].map(rows));
        const matches = matchPlans(plans, activities.flat());
        const results = await Promise.all(plans.map((plan) => readResult(db, plan, matches.get(plan.id))));

        plans.forEach((plan, index) => {
            const result = results[index];
            const isWithheld = result !== null && plan.coachId !== null && !isListed(matches.get(plan.id));
            const shown = isWithheld ? null : result;
            const withheld = db.doc(privateResultPath(uid, plan.id));
            if (isWithheld) transaction.set(withheld, { date: day, result });
            else transaction.delete(withheld);
            if (!isDeepStrictEqual(shown, plan.result))
                transaction.update(db.doc(planPath(uid, plan.id)), { result: shown });
        });
    });
}

/** Settles the days that an activity is or was on, and those of the plans that it names. */
export async function settleResultsAround(context, { ownerId: uid, before, after }) {
    const versions = [before, after].filter(Boolean);
    const planIds = new Set(versions.map(({ planId }) => planId).filter(isDocumentId));
    const named = await Promise.all([...planIds].map((id) => readDocument(context.db, planPath(uid, id))));
    const days = [...versions.map(({ day }) => day), ...named.filter(Boolean).map(({ date }) => date)];
    for (const day of new Set(days)) await settleResults(context, uid, day);
}
