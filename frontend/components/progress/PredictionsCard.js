import { useNavigation } from "@react-navigation/native";
import Timer from "lucide-react-native/icons/timer";
import { StyleSheet } from "react-native";
import { distanceName } from "../../../shared/progress/describeRecord.js";
import { SPORTS } from "../../../shared/sports.js";
import { formatDistance, formatDuration, formatPace } from "../../../shared/units/format.js";
import usePredictions from "../../hooks/progress/usePredictions.js";
import useToday from "../../hooks/session/useToday.js";
import useUnits from "../../hooks/session/useUnits.js";
import { space } from "../../theme/index.js";
import { formatDayTitle } from "../../utils/formatDates.js";
import Band from "../common/Band.js";
import LinkRow from "../common/LinkRow.js";
import { iconOfSport } from "../common/sportIcons.js";
import StatGrid from "../common/StatGrid.js";
import WaitingSection from "./WaitingSection.js";

const SECTION = { title: "Predicted race times", term: "predictions" };
const ADVICE = "Run 3 km or more to get predictions. They come from your best effort in the last 90 days.";

const effortName = (distanceM, units) =>
    SPORTS.running.recordDistancesM.includes(distanceM)
        ? distanceName(distanceM).toLowerCase()
        : formatDistance(distanceM, units);

export default function PredictionsCard() {
    const navigation = useNavigation();
    const units = useUnits();
    const today = useToday();
    const predictions = usePredictions();
    if (!predictions.data) return <WaitingSection {...SECTION} result={predictions} icon={Timer} advice={ADVICE} />;

    const { effort, times } = predictions.data;
    const stats = times.map(({ label, distanceM, timeSec }) => ({
        label,
        value: formatDuration(timeSec),
        note: formatPace(distanceM / timeSec, units),
    }));

    return (
        <Band {...SECTION} flush>
            <StatGrid stats={stats} style={styles.times} />
            <LinkRow
                icon={iconOfSport("running")}
                title={`From your ${effortName(effort.distanceM, units)} in ${formatDuration(effort.timeSec)}`}
                subtitle={`${formatDayTitle(effort.day, today)} · your best effort in 90 days`}
                onPress={() => navigation.navigate("ActivityDetail", { activityId: effort.activityId })}
            />
        </Band>
    );
}

const styles = StyleSheet.create({
    times: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
