import { syncStatusOf } from "../../../shared/coaching/plans.js";
import { plansBetween } from "../../../shared/queries/coaching.js";
import { addDays, dayAtOffset } from "../../../shared/time/days.js";
import readRows from "../common/readRows.js";
import syncPlan from "./syncPlan.js";

const DAYS_AHEAD = 366;
const AT_ONCE = 5;

/** For a watch that has just been connected: sends it the coming workouts that it lacks, the nearest first. */
export default async function resendFailedPlans(context, uid) {
    // Yesterday in UTC is still today in the west.
    const fromDay = addDays(dayAtOffset(context.clock.now(), 0), -1);
    const plans = await readRows(context.db, plansBetween({ uid, fromDay, toDay: addDays(fromDay, DAYS_AHEAD) }));
    const failed = plans.filter((plan) => syncStatusOf(plan) === "failed" && !plan.result);
    while (failed.length > 0) {
        const outcomes = await Promise.all(failed.splice(0, AT_ONCE).map(({ id }) => syncPlan(context, uid, id)));
        if (outcomes.every(({ failure }) => failure)) return;
    }
}
