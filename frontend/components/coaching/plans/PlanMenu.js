import { useNavigation } from "@react-navigation/native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarX from "lucide-react-native/icons/calendar-x";
import LibraryBig from "lucide-react-native/icons/library-big";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { cancelPlan } from "../../../../backend/coaching/plans.js";
import { authorOf } from "../../../../shared/coaching/plans.js";
import { withOwnTargets } from "../../../../shared/coaching/targets.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useGoBack from "../../../hooks/useGoBack.js";
import keepAsTemplate from "../../../logic/coaching/keepAsTemplate.js";
import shareWorkoutFit from "../../../logic/coaching/shareWorkoutFit.js";
import { confirm } from "../../../state/overlayStore.js";
import { notifyDone } from "../../../utils/notify.js";
import MenuButton from "../../common/MenuButton.js";
import FormSheet from "../../forms/FormSheet.js";
import AssignSheet from "./AssignSheet.js";
import MatchSheet from "./MatchSheet.js";
import MoveForm from "./MoveForm.js";

const CANCEL = {
    title: "Cancel this workout?",
    message: "It leaves the calendar and the watch. Activities stay as they are.",
    confirmLabel: "Cancel workout",
    cancelLabel: "Keep it",
    destructive: true,
};

export default function PlanMenu({ plan }) {
    const navigation = useNavigation();
    const goBack = useGoBack();
    const user = useAthlete();
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);
    const [isAuthor, isAthlete] = [authorOf(plan), plan.athleteId].map((uid) => uid === user.id);

    async function cancel() {
        if (!(await confirm(CANCEL))) return;
        await cancelPlan(plan);
        notifyDone("Workout cancelled");
        goBack();
    }

    const edit = () => navigation.navigate("EditWorkout", { uid: plan.athleteId, planId: plan.id });
    const share = () => shareWorkoutFit(isAthlete ? withOwnTargets(plan, user) : plan);
    const actions = [
        isAuthor && { label: "Edit", icon: Pencil, onPress: edit },
        isAuthor && { label: "Move to another day", icon: CalendarClock, onPress: () => setSheet("move") },
        { label: "Plan it again", icon: CalendarPlus, onPress: () => setSheet("copy") },
        isAthlete && { label: "Match to an activity", icon: Link, onPress: () => setSheet("match") },
        { label: "Save as a template", icon: LibraryBig, onPress: () => keepAsTemplate(plan) },
        { label: "Share as a FIT file", icon: Share, onPress: share },
        isAuthor && { label: "Cancel workout", icon: CalendarX, destructive: true, onPress: cancel },
    ];

    return (
        <>
            <MenuButton label="Workout options" title={plan.name} actions={actions} />
            <FormSheet form={MoveForm} subject={sheet === "move" && plan} titleOf={() => "Move to"} onClose={close} />
            <AssignSheet workout={sheet === "copy" && plan} athleteId={plan.athleteId} onClose={close} />
            <MatchSheet open={sheet === "match"} plan={plan} onClose={close} />
        </>
    );
}
