import { useNavigation } from "@react-navigation/native";
import useToday from "../../../hooks/session/useToday.js";
import { formatDayTitle } from "../../../utils/formatDates.js";
import WorkoutRow from "../workouts/WorkoutRow.js";
import PlanStatus from "./PlanStatus.js";

export default function PlanRow({ plan, withDay = false }) {
    const navigation = useNavigation();
    const today = useToday();
    const open = () => navigation.navigate("Workout", { uid: plan.athleteId, planId: plan.id });
    return (
        <WorkoutRow workout={plan} when={withDay && formatDayTitle(plan.date, today)} onPress={open}>
            <PlanStatus plan={plan} />
        </WorkoutRow>
    );
}
