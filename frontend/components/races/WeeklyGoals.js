import Plus from "lucide-react-native/icons/plus";
import Target from "lucide-react-native/icons/target";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { doneToward, weeklyVolume } from "../../../shared/progress/volume.js";
import { weeklyGoals } from "../../../shared/queries/progress.js";
import { SPORTS } from "../../../shared/sports.js";
import { addDays } from "../../../shared/time/days.js";
import { formatDistance, formatDurationWords } from "../../../shared/units/format.js";
import useQuery from "../../hooks/data/useQuery.js";
import useDailyVolume from "../../hooks/progress/useDailyVolume.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useToday from "../../hooks/session/useToday.js";
import useUnits from "../../hooks/session/useUnits.js";
import { sizes, space, sportColors } from "../../theme/index.js";
import { formatDayRange } from "../../utils/formatDates.js";
import ProgressBar from "../charts/ProgressBar.js";
import ActionPill from "../common/ActionPill.js";
import Band from "../common/Band.js";
import SportIcon from "../common/SportIcon.js";
import Tappable from "../common/Tappable.js";
import FormSheet from "../forms/FormSheet.js";
import WaitingSection from "../progress/WaitingSection.js";
import GoalForm from "./GoalForm.js";

const ADVICE = "Set a time or distance for a sport, and see each week fill up.";

function GoalRow({ goal, week, onPress }) {
    const units = useUnits();
    const { sport, metric, target } = goal;
    const done = doneToward(goal, week);
    const isReached = done >= Math.floor(target);
    const format = metric === "time" ? formatDurationWords : (metres) => formatDistance(metres, units, sport, 1);

    return (
        <Tappable bounce={false} accessibilityHint="Edits the goal" onPress={onPress} style={styles.goal}>
            <SportIcon sport={sport} disc />
            <ProgressBar
                label={`${SPORTS[sport].noun}${isReached ? " · reached" : ""}`}
                value={`${format(done)} / ${format(target)}`}
                share={done / target}
                color={isReached ? "success" : sportColors[sport]}
                style={styles.bar}
            />
        </Tappable>
    );
}

const inSportOrder = (goals) => Object.keys(SPORTS).flatMap((id) => goals.filter(({ sport }) => sport === id));

export default function WeeklyGoals() {
    const today = useToday();
    const goals = useQuery(weeklyGoals({ uid: useAthlete().id }));
    const [week] = weeklyVolume(useDailyVolume().data, today, 1);
    const [edited, setEdited] = useState(null);

    const section = {
        title: "Weekly goals",
        term: "weeklyGoals",
        action: (
            <ActionPill
                label="Add goal"
                icon={Plus}
                onPress={() => setEdited({ sport: "running", metric: "distance" })}
            />
        ),
    };

    return (
        <>
            {goals.data.length === 0 ? (
                <WaitingSection {...section} result={goals} icon={Target} advice={ADVICE} />
            ) : (
                <Band {...section} subtitle={formatDayRange(week.start, addDays(week.start, 6), today)}>
                    {inSportOrder(goals.data).map((goal) => (
                        <GoalRow key={goal.id} goal={goal} week={week} onPress={() => setEdited(goal)} />
                    ))}
                </Band>
            )}
            <FormSheet
                form={GoalForm}
                subject={edited}
                goals={goals.data}
                titleOf={({ id }) => (id ? "Edit weekly goal" : "New weekly goal")}
                onClose={() => setEdited(null)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    goal: { minHeight: sizes.target, flexDirection: "row", alignItems: "center", gap: space.md },
    bar: { flex: 1 },
});
