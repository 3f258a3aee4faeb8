import { useNavigation } from "@react-navigation/native";
import { isActive } from "../../../shared/coaching/links.js";
import useLinks from "../../hooks/coaching/useLinks.js";
import usePlanDoneIn from "../../hooks/coaching/usePlanDoneIn.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import ActionPill from "../common/ActionPill.js";
import ResultBand from "./plans/ResultBand.js";

function MatchedPlan({ activity }) {
    const navigation = useNavigation();
    const plan = usePlanDoneIn(activity);
    if (!plan) return null;
    const open = () => navigation.navigate("Workout", { uid: plan.athleteId, planId: plan.id });
    return (
        <ResultBand folded plan={plan} subtitle={plan.name} action={<ActionPill label="Workout" onPress={open} />} />
    );
}

/** How an activity compares with the workout that it carried out, for its athlete and that workout's coach. */
export default function PlannedAgainstDone({ activity }) {
    const isOwn = useAthlete().id === activity.ownerId;
    const isCoached = useLinks("coach").data.some((link) => isActive(link) && link.athleteId === activity.ownerId);
    return (isOwn || isCoached) && <MatchedPlan activity={activity} />;
}
