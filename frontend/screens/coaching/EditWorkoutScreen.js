import { editPlan } from "../../../backend/coaching/plans.js";
import { authorOf } from "../../../shared/coaching/plans.js";
import WorkoutEditor from "../../components/coaching/builder/WorkoutEditor.js";
import usePlan from "../../hooks/coaching/usePlan.js";
import useAthlete from "../../hooks/session/useAthlete.js";

const NOT_THEIRS = { status: "denied", data: null };

export default function EditWorkoutScreen({ route }) {
    const uid = useAthlete().id;
    const plan = usePlan(route.params.uid, route.params.planId);
    const result = plan.data && authorOf(plan.data) !== uid ? NOT_THEIRS : plan;
    return <WorkoutEditor noun="workout" result={result} save={(workout) => editPlan(plan.data, workout)} />;
}
