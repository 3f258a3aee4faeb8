import { useNavigation } from "@react-navigation/native";
import Play from "lucide-react-native/icons/play";
import { mainSetText } from "../../../../shared/coaching/describe.js";
import useUnits from "../../../hooks/session/useUnits.js";
import Band from "../../common/Band.js";
import Button from "../../common/Button.js";
import Tappable from "../../common/Tappable.js";
import WorkoutHeadline from "../workouts/WorkoutHeadline.js";
import WorkoutShape from "../workouts/WorkoutShape.js";
import SyncStatus from "./SyncStatus.js";

/** A workout that the athlete still has to do today. */
export default function TodayCard({ plan }) {
    const navigation = useNavigation();
    const summary = mainSetText(plan, useUnits());
    const open = () => navigation.navigate("Workout", { uid: plan.athleteId, planId: plan.id });
    return (
        <Band role="region" aria-label={`Today: ${plan.name}`}>
            <Tappable role="link" bounce={false} onPress={open}>
                <WorkoutHeadline workout={plan} caption={summary === plan.name ? "Today" : `Today · ${summary}`} />
            </Tappable>
            <WorkoutShape workout={plan} />
            <SyncStatus plan={plan} />
            <Button
                icon={Play}
                label="Start on this phone"
                onPress={() => navigation.navigate("Record", { planId: plan.id })}
            />
        </Band>
    );
}
