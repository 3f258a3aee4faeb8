import { owedRemovals, plansBetween } from "../../../shared/queries/coaching.js";
import { addDays, dayAtOffset } from "../../../shared/time/days.js";
import readRows from "../common/readRows.js";
import syncPlan from "./syncPlan.js";

const DAYS_AHEAD = 366;
const AT_ONCE = 5;

/** For a watch that has just been connected: takes off what was cancelled, and sends what lies ahead. */
export default async function catchUpWatch(context, uid) {
    // Yesterday in UTC is still today in the west.
    const fromDay = addDays(dayAtOffset(context.clock.now(), 0), -1);
    const specs = [owedRemovals({ uid }), plansBetween({ uid, fromDay, toDay: addDays(fromDay, DAYS_AHEAD) })];
    const rows = await Promise.all(specs.map((spec) => readRows(context.db, spec)));
    const owed = rows.flat().filter(({ result }) => !result);
    while (owed.length > 0) {
        const outcomes = await Promise.all(owed.splice(0, AT_ONCE).map(({ id }) => syncPlan(context, uid, id)));
        if (outcomes.every(({ failure }) => failure)) return;
    }
}
