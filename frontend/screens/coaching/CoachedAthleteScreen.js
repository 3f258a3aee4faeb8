import Lock from "lucide-react-native/icons/lock";
import UserX from "lucide-react-native/icons/user-x";
import { useState } from "react";
import { dismissAthlete } from "../../../backend/coaching/links.js";
import { weekStart } from "../../../shared/time/days.js";
import AthleteActivities from "../../components/coaching/athletes/AthleteActivities.js";
import AthleteCalendar from "../../components/coaching/athletes/AthleteCalendar.js";
import AthleteCondition from "../../components/coaching/athletes/AthleteCondition.js";
import StandingCard from "../../components/coaching/athletes/StandingCard.js";
import WeekPlanner from "../../components/coaching/athletes/WeekPlanner.js";
import PageActions from "../../components/coaching/PageActions.js";
import Loaded from "../../components/common/Loaded.js";
import MenuButton from "../../components/common/MenuButton.js";
import Screen from "../../components/common/Screen.js";
import SegmentedControl from "../../components/common/SegmentedControl.js";
import useStandings from "../../hooks/coaching/useStandings.js";
import useGoBack from "../../hooks/useGoBack.js";
import { confirm } from "../../state/overlayStore.js";

const VIEWS = ["Week", "Month", "Activities", "Load"].map((label) => ({ value: label, label }));
const NOT_COACHED = {
    icon: Lock,
    title: "You don't coach this athlete",
    message: "Their training shows here only while they have you as their coach.",
};

function Athlete({ standing, navigation }) {
    const { athleteId, name, today } = standing;
    const goBack = useGoBack();
    const [view, setView] = useState("Week");
    const [monday, setMonday] = useState(weekStart(today));

    function showWeekOf(day) {
        setMonday(weekStart(day));
        setView("Week");
    }

    async function stopCoaching() {
        const question = {
            title: `Stop coaching ${name}?`,
            message: "You lose access to their training at once. They keep the workouts that you planned.",
            confirmLabel: "Stop coaching",
            destructive: true,
        };
        if (await confirm(question)) await dismissAthlete(athleteId).then(goBack);
    }

    const actions = [{ label: "Stop coaching", icon: UserX, destructive: true, onPress: stopCoaching }];
    return (
        <Screen title="Athlete" actions={<MenuButton label="Athlete options" title={name} actions={actions} />}>
            <StandingCard
                standing={standing}
                onPress={() => navigation.navigate("AthleteProfile", { uid: athleteId })}
            />
            <PageActions>
                <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
            </PageActions>
            {view === "Week" && (
                <WeekPlanner athleteId={athleteId} today={today} monday={monday} onChangeWeek={setMonday} />
            )}
            {view === "Month" && <AthleteCalendar athleteId={athleteId} today={today} onChooseDay={showWeekOf} />}
            {view === "Activities" && <AthleteActivities athleteId={athleteId} />}
            {view === "Load" && <AthleteCondition standing={standing} />}
        </Screen>
    );
}

export default function CoachedAthleteScreen({ route, navigation }) {
    const standings = useStandings(route.params.athleteId);
    const [standing] = standings.data;
    if (standing) return <Athlete key={standing.athleteId} standing={standing} navigation={navigation} />;
    return (
        <Screen title="Athlete">
            <Loaded result={standings} empty={NOT_COACHED} />
        </Screen>
    );
}
