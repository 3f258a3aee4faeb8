import { useMemo } from "react";
import { readablePlans } from "../../../shared/coaching/plans.js";
import { assignedPlansBetween, plansBetween, privateResultsBetween } from "../../../shared/queries/coaching.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";

/** The plans on a run of `days` (null for none): all of the user's own, or those that they gave an athlete. */
export default function usePlansOn(uid, days) {
    const coachId = useAthlete().id;
    const isOwn = uid === coachId;
    const range = days && { uid, coachId, fromDay: days[0], toDay: days.at(-1) };
    const plans = useQuery(range && (isOwn ? plansBetween : assignedPlansBetween)(range));
    const withheld = useQuery(range && isOwn ? privateResultsBetween(range) : null);
    const data = useMemo(() => readablePlans(plans.data, withheld.data), [plans.data, withheld.data]);
    return { ...plans, data };
}
