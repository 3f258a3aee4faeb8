import { StyleSheet } from "react-native";
import { space } from "../../theme/index.js";
import Heading from "../common/Heading.js";
import SegmentedControl from "../common/SegmentedControl.js";
import TrendCard from "./TrendCard.js";

const TREND_MEASURES = ["weightKg", "bodyFatPct", "restingHr", "hrvMs", "sleepMin"];
const SPANS = [
    { value: 30, label: "1 mo" },
    { value: 90, label: "3 mo" },
    { value: 364, label: "1 yr" },
    { value: null, label: "All" },
];

export default function TrendsSection({ days, today, spanDays, onChangeSpan }) {
    return (
        <>
            <Heading inset title="Trends" term="healthTrend" />
            <SegmentedControl
                label="Period"
                options={SPANS}
                value={spanDays}
                onChange={onChangeSpan}
                style={styles.spans}
            />
            {TREND_MEASURES.map((measure) => (
                <TrendCard key={measure} measure={measure} days={days} today={today} spanDays={spanDays} />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    spans: { marginHorizontal: space.gutter, marginBottom: space.betweenBands },
});
