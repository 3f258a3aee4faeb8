import { useNavigation } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Medal from "lucide-react-native/icons/medal";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { describeRecords } from "../../../shared/progress/describeRecord.js";
import { listRecords } from "../../../shared/progress/records.js";
import { daysBetween } from "../../../shared/time/days.js";
import useBests from "../../hooks/progress/useBests.js";
import useSportChoice from "../../hooks/progress/useSportChoice.js";
import useToday from "../../hooks/session/useToday.js";
import useUnits from "../../hooks/session/useUnits.js";
import { space } from "../../theme/index.js";
import { formatDay } from "../../utils/formatDates.js";
import ActionPill from "../common/ActionPill.js";
import ActionSheet from "../common/ActionSheet.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import ChipRow from "../common/ChipRow.js";
import LinkRow from "../common/LinkRow.js";
import Tag from "../common/Tag.js";
import WaitingSection from "./WaitingSection.js";

const SECTION = { title: "Personal records", term: "records" };
const ADVICE =
    "Your fastest distances, heaviest lifts and hardest climbs show here. Import your history to bring old ones along.";
const ALL_TIME = "All time";
const NEW_FOR_DAYS = 14;

function RecordRow({ record, mayBeNew }) {
    const navigation = useNavigation();
    const today = useToday();
    const { label, figure, note, day, activityId } = record;
    return (
        <LinkRow
            title={label}
            subtitle={[formatDay(day, today), note].filter(Boolean).join(" · ")}
            onPress={() => navigation.navigate("ActivityDetail", { activityId })}
        >
            {mayBeNew && daysBetween(day, today) < NEW_FOR_DAYS && <Tag icon={Medal} color="gold" label="New" />}
            <AppText variant="figureSmall" color="accent">
                {figure}
            </AppText>
        </LinkRow>
    );
}

export default function RecordsCard() {
    const bests = useBests();
    const { allTime, byYear } = bests.data;
    const [chosenPeriod, setChosenPeriod] = useState(ALL_TIME);
    const [choosing, setChoosing] = useState(false);
    const period = byYear[chosenPeriod] ? chosenPeriod : ALL_TIME;

    const records = describeRecords(listRecords(byYear[period] ?? allTime), useUnits());
    const { sport, chips } = useSportChoice((id) => records.some((record) => record.sport === id));
    if (!sport) return <WaitingSection {...SECTION} result={bests} icon={Medal} advice={ADVICE} />;

    const periodChoices = [ALL_TIME, ...Object.keys(byYear).reverse()].map((label) => ({
        label,
        selected: label === period,
        onPress: () => setChosenPeriod(label),
    }));

    return (
        <Band
            {...SECTION}
            flush
            action={<ActionPill label={period} icon={ChevronDown} onPress={() => setChoosing(true)} />}
        >
            {chips && <ChipRow label="Sport" inset style={styles.sports} {...chips} />}
            {records
                .filter((record) => record.sport === sport)
                .map((record) => (
                    <RecordRow key={record.key} record={record} mayBeNew={period === ALL_TIME} />
                ))}
            <ActionSheet open={choosing} onClose={() => setChoosing(false)} title="Bests of" actions={periodChoices} />
        </Band>
    );
}

const styles = StyleSheet.create({
    sports: { marginBottom: space.xs },
});
