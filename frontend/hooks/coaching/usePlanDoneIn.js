import { assignedPlansDoneIn, plansDoneIn, privateResultsDoneIn } from "../../../shared/queries/coaching.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";
import usePlan from "./usePlan.js";

/** The plan that an activity of the user's, or of an athlete of theirs, carried out; otherwise null. */
export default function usePlanDoneIn({ id: activityId, ownerId: uid }) {
    const coachId = useAthlete().id;
    const isOwn = uid === coachId;
    const shown = useQuery((isOwn ? plansDoneIn : assignedPlansDoneIn)({ uid, coachId, activityId })).data;
    const withheld = useQuery(isOwn ? privateResultsDoneIn({ uid, activityId }) : null).data;
    const plan = usePlan(uid, [...shown, ...withheld][0]?.id).data;
    return plan?.result?.activityId === activityId ? plan : null;
}
