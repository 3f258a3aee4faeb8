import { readablePlans } from "../../../shared/coaching/plans.js";
import { plansBetween, privateResultsBetween } from "../../../shared/queries/coaching.js";
import readRows from "../common/readRows.js";

/** The plans from one day to another as their athlete sees them, earliest first. */
export default async function readPlans(db, uid, fromDay, toDay) {
    const range = { uid, fromDay, toDay };
    const plans = await readRows(db, plansBetween(range));
    const mayHavePrivate = plans.some(({ result }) => !result);
    return readablePlans(plans, mayHavePrivate ? await readRows(db, privateResultsBetween(range)) : []);
}
