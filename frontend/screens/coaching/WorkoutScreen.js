import CalendarX from "lucide-react-native/icons/calendar-x";
import Play from "lucide-react-native/icons/play";
import { outcomeOf, syncStatusOf } from "../../../shared/coaching/plans.js";
import PlanMenu from "../../components/coaching/plans/PlanMenu.js";
import PlanStatus from "../../components/coaching/plans/PlanStatus.js";
import ResultBand from "../../components/coaching/plans/ResultBand.js";
import StepList from "../../components/coaching/workouts/StepList.js";
import WorkoutOverview from "../../components/coaching/workouts/WorkoutOverview.js";
import ActionPill from "../../components/common/ActionPill.js";
import Band from "../../components/common/Band.js";
import Button from "../../components/common/Button.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import usePlan from "../../hooks/coaching/usePlan.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useProfile from "../../hooks/session/useProfile.js";
import useToday from "../../hooks/session/useToday.js";
import { formatDayTitle } from "../../utils/formatDates.js";

const CANCELLED = { icon: CalendarX, title: "This workout was cancelled" };
const WATCH_ACTIONS = { notConnected: "Connect a watch", expired: "Reconnect the watch" };

function Plan({ plan, navigation }) {
    const user = useAthlete();
    const today = useToday();
    const isOwn = plan.athleteId === user.id;
    const other = useProfile(isOwn ? plan.coachId : plan.athleteId);
    const caption =
        formatDayTitle(plan.date, today) + (other ? ` · ${isOwn ? "from" : "for"} ${other.displayName}` : "");
    const isStuck = isOwn && outcomeOf(plan, today) === "planned" && syncStatusOf(plan) === "failed";
    const watchAction = isStuck && WATCH_ACTIONS[plan.syncFailure];
    const start = () => navigation.navigate("Record", { planId: plan.id });
    const openActivity = () => navigation.navigate("ActivityDetail", { activityId: plan.result.activityId });

    return (
        <Screen
            title="Workout"
            actions={<PlanMenu plan={plan} />}
            footer={isOwn && !plan.result && <Button icon={Play} label="Start on this phone" onPress={start} />}
        >
            <WorkoutOverview workout={plan} caption={caption}>
                <PlanStatus plan={plan} />
                {watchAction && (
                    <Button variant="secondary" label={watchAction} onPress={() => navigation.navigate("WatchSync")} />
                )}
            </WorkoutOverview>
            {plan.result && <ResultBand plan={plan} action={<ActionPill label="Activity" onPress={openActivity} />} />}
            {!plan.result?.steps.length && (
                <Band title="Steps" term="stepTarget">
                    <StepList steps={plan.steps} sport={plan.sport} limits={isOwn && user} />
                </Band>
            )}
        </Screen>
    );
}

export default function WorkoutScreen({ route, navigation }) {
    const result = usePlan(route.params.uid, route.params.planId);
    if (result.data) return <Plan plan={result.data} navigation={navigation} />;
    return (
        <Screen title="Workout">
            <Loaded result={result} empty={CANCELLED} />
        </Screen>
    );
}
