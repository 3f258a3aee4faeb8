import usePlan from "../../../hooks/coaching/usePlan.js";
import PlanStatus from "./PlanStatus.js";

export default function InboxPlanStatus({ uid, planId }) {
    const plan = usePlan(uid, planId).data;
    return plan && <PlanStatus plan={plan} />;
}
