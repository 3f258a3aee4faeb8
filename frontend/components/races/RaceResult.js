import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { saveRace } from "../../../backend/races/raceEntries.js";
import { raceResult, resultCandidates } from "../../../shared/races/races.js";
import { SPORTS } from "../../../shared/sports.js";
import { formatDuration, tempoParts } from "../../../shared/units/format.js";
import useRaceDayActivities from "../../hooks/races/useRaceDayActivities.js";
import useToday from "../../hooks/session/useToday.js";
import useUnits from "../../hooks/session/useUnits.js";
import useAction from "../../hooks/useAction.js";
import { space } from "../../theme/index.js";
import ActionPill from "../common/ActionPill.js";
import ActionSheet from "../common/ActionSheet.js";
import Band from "../common/Band.js";
import LinkRow from "../common/LinkRow.js";
import SportIcon from "../common/SportIcon.js";
import StatGrid from "../common/StatGrid.js";
import WaitingSection from "../progress/WaitingSection.js";
import { againstTarget } from "./raceWords.js";

const SECTION = { title: "Result", term: "raceResult" };
const ADVICE = "Import or enter an activity in this sport on race day, and it shows here as your result.";
const NONE_FITS = "None of the day's activities is near the race's distance.";

function Finish({ race, result }) {
    const navigation = useNavigation();
    const units = useUnits();
    const { id: activityId, title, elapsedSec, distanceM, sport } = result;
    const stats = [
        { label: "Finish time", value: formatDuration(elapsedSec), ...againstTarget(elapsedSec, race) },
        SPORTS[sport].tempo && distanceM && tempoParts(sport, distanceM / elapsedSec, units),
    ];
    return (
        <>
            <StatGrid stats={stats} style={styles.stats} />
            <LinkRow
                leading={<SportIcon disc sport={sport} />}
                title={title}
                subtitle="Open the activity"
                onPress={() => navigation.navigate("ActivityDetail", { activityId })}
            />
        </>
    );
}

export default function RaceResult({ race }) {
    const isOver = race.date < useToday();
    const activities = useRaceDayActivities(race);
    const [choosing, setChoosing] = useState(false);
    const link = useAction((activityId) => saveRace(race, { activityId }));

    const result = raceResult(race, activities.data);
    const choices = resultCandidates(race, activities.data).map((activity) => ({
        label: activity.title,
        subtitle: formatDuration(activity.elapsedSec),
        selected: activity.id === result?.id,
        onPress: () => link.run(activity.id),
    }));
    if (choices.length === 0 && !isOver) return null;

    const action = choices.some(({ selected }) => !selected) && (
        <ActionPill label={result ? "Change" : "Choose"} onPress={() => setChoosing(true)} />
    );
    const advice = choices.length > 0 ? NONE_FITS : ADVICE;

    return (
        <>
            {result ? (
                <Band {...SECTION} flush action={action}>
                    <Finish race={race} result={result} />
                </Band>
            ) : (
                <WaitingSection {...SECTION} action={action} result={activities} icon={Flag} advice={advice} />
            )}
            <ActionSheet
                open={choosing}
                onClose={() => setChoosing(false)}
                title="Which was the race?"
                actions={choices}
            />
        </>
    );
}

const styles = StyleSheet.create({
    stats: { marginHorizontal: space.gutter, marginBottom: space.sm },
});
