import { outcomeOf } from "../../../../shared/coaching/plans.js";
import { formatQuantity } from "../../../../shared/units/format.js";
import useAthleteToday from "../../../hooks/coaching/useAthleteToday.js";
import Tag from "../../common/Tag.js";
import { OUTCOME_LOOKS } from "./planLooks.js";
import SyncStatus from "./SyncStatus.js";

/** What came of a plan or, while it lies ahead, whether it has reached the watch. */
export default function PlanStatus({ plan }) {
    const outcome = outcomeOf(plan, useAthleteToday(plan.athleteId));
    if (outcome === "planned" || plan.pending) return <SyncStatus plan={plan} />;
    const { label, ...look } = OUTCOME_LOOKS[outcome];
    return <Tag {...look} label={plan.result ? `${label} · ${formatQuantity(100 * plan.result.share, "%")}` : label} />;
}
