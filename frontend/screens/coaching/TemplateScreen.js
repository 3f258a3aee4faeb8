import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { deleteTemplate } from "../../../backend/coaching/templates.js";
import { SPORTS } from "../../../shared/sports.js";
import AssignSheet from "../../components/coaching/plans/AssignSheet.js";
import StepList from "../../components/coaching/workouts/StepList.js";
import WorkoutOverview from "../../components/coaching/workouts/WorkoutOverview.js";
import Band from "../../components/common/Band.js";
import Button from "../../components/common/Button.js";
import Loaded from "../../components/common/Loaded.js";
import MenuButton from "../../components/common/MenuButton.js";
import Screen from "../../components/common/Screen.js";
import WaitingTag from "../../components/common/WaitingTag.js";
import FieldRow from "../../components/forms/FieldRow.js";
import useTemplate from "../../hooks/coaching/useTemplate.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useGoBack from "../../hooks/useGoBack.js";
import shareWorkoutFit from "../../logic/coaching/shareWorkoutFit.js";
import { confirm } from "../../state/overlayStore.js";

const DELETE = {
    title: "Delete this template?",
    message: "Workouts that were planned from it stay.",
    confirmLabel: "Delete",
    destructive: true,
};

function Template({ template, navigation }) {
    const user = useAthlete();
    const goBack = useGoBack();
    const [assigning, setAssigning] = useState(false);
    const open = (screen) => navigation.navigate(screen, { templateId: template.id });

    async function remove() {
        if (await confirm(DELETE)) await deleteTemplate(template).then(goBack);
    }

    const actions = [
        { label: "Edit", icon: Pencil, onPress: () => open("EditTemplate") },
        {
            label: "Duplicate",
            icon: Copy,
            onPress: () => navigation.navigate("EditTemplate", { templateId: template.id, asCopy: true }),
        },
        { label: "Share as a FIT file", icon: Share, onPress: () => shareWorkoutFit(template) },
        { label: "Delete", icon: Trash, destructive: true, onPress: remove },
    ];
    const footer = (
        <FieldRow>
            <Button variant="secondary" icon={Play} label="Start now" onPress={() => open("Record")} />
            <Button
                icon={CalendarPlus}
                label={user.isCoach ? "Assign" : "Schedule"}
                onPress={() => setAssigning(true)}
            />
        </FieldRow>
    );

    return (
        <Screen
            title="Template"
            actions={<MenuButton label="Template options" title={template.name} actions={actions} />}
            footer={footer}
        >
            <WorkoutOverview workout={template} caption={SPORTS[template.sport].label}>
                {template.pending && <WaitingTag />}
            </WorkoutOverview>
            <Band title="Steps" term="stepTarget">
                <StepList steps={template.steps} sport={template.sport} limits={!user.isCoach && user} />
            </Band>
            <AssignSheet workout={assigning && template} onClose={() => setAssigning(false)} />
        </Screen>
    );
}

export default function TemplateScreen({ route, navigation }) {
    const result = useTemplate(route.params.templateId);
    if (result.data) return <Template template={result.data} navigation={navigation} />;
    return (
        <Screen title="Template">
            <Loaded result={result} empty={{ title: "This template has been deleted" }} />
        </Screen>
    );
}
