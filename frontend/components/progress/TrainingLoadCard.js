import { useNavigation } from "@react-navigation/native";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useState } from "react";
import { CHRONIC_DAYS, firstTrainingDay, loadOn } from "../../../shared/progress/trainingLoad.js";
import { allLoadYears } from "../../../shared/queries/progress.js";
import { countOf } from "../../../shared/text/plurals.js";
import { addDays, daysBetween } from "../../../shared/time/days.js";
import useDayTotals from "../../hooks/progress/useDayTotals.js";
import useRecentEntries from "../../hooks/progress/useRecentEntries.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useToday from "../../hooks/session/useToday.js";
import ChartCard from "../charts/ChartCard.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import SegmentedControl from "../common/SegmentedControl.js";
import StatGrid from "../common/StatGrid.js";
import LoadChart from "./LoadChart.js";
import { LOAD_READINGS, loadStats } from "./loadLooks.js";
import WaitingSection from "./WaitingSection.js";

const SECTION = { title: "Training load", term: "trainingLoad" };

const RANGES = [
    { value: CHRONIC_DAYS, label: "6 wk" },
    { value: 91, label: "3 mo" },
    { value: 183, label: "6 mo" },
    { value: 365, label: "1 yr" },
    { value: Infinity, label: "All" },
];

function EstimateNote({ fromDay }) {
    const entries = useRecentEntries().data.filter(({ day }) => day >= fromDay);
    const estimated = entries.filter(({ loadSource }) => loadSource !== "hr").length;
    if (estimated === 0) return null;
    return (
        <AppText variant="caption" color="muted">
            Load is estimated for {countOf(estimated, "activity", "activities")} without heart rate in the last six
            weeks.
        </AppText>
    );
}

export default function TrainingLoadCard() {
    const navigation = useNavigation();
    const today = useToday();
    const loads = useDayTotals(allLoadYears({ uid: useAthlete().id }), { toDay: today });
    const [rangeDays, setRangeDays] = useState(RANGES[1].value);

    const firstDay = firstTrainingDay(loads.data);
    if (!firstDay) {
        const advice = "Record, enter or import an activity to see how your training adds up.";
        return (
            <WaitingSection {...SECTION} result={loads} icon={TrendingUp} advice={advice}>
                <Button label="Record an activity" onPress={() => navigation.navigate("Record")} />
            </WaitingSection>
        );
    }

    const load = loadOn(loads.data, today);
    const [headline, color, caption] = LOAD_READINGS[load.balance];
    const dayCount = rangeDays === Infinity ? Math.max(daysBetween(firstDay, today) + 1, CHRONIC_DAYS) : rangeDays;

    return (
        <ChartCard {...SECTION} figure={headline} figureColor={color} caption={caption}>
            <StatGrid stats={loadStats(load)} columns={3} size="medium" />
            <LoadChart loads={loads.data} fromDay={addDays(today, 1 - dayCount)} toDay={today} legend={false} />
            <SegmentedControl label="Range" options={RANGES} value={rangeDays} onChange={setRangeDays} />
            <EstimateNote fromDay={addDays(today, 1 - CHRONIC_DAYS)} />
        </ChartCard>
    );
}
