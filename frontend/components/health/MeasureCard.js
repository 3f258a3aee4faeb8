import { StyleSheet, View } from "react-native";
import { MEASURES } from "../../../shared/health/measures.js";
import { localDay, utcOffsetMin } from "../../../shared/time/days.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import { colors, sizes, space } from "../../theme/index.js";
import { formatClockTime, formatDay } from "../../utils/formatDates.js";
import AppText from "../common/AppText.js";
import Tag from "../common/Tag.js";
import TermLabel from "../common/TermLabel.js";
import RangeGauge from "./RangeGauge.js";
import { MEASURE_LOOKS, SOURCE_LABELS, formatMeasure, measureParts } from "./measureLooks.js";

const STANDINGS = { low: "Low", normal: "Normal", high: "High" };

function originText({ source, at }, day, timeZone) {
    const storedOn = localDay(at, timeZone);
    const when = storedOn === day ? formatClockTime(at, utcOffsetMin(at, timeZone)) : formatDay(storedOn, day);
    return `${SOURCE_LABELS[source]} · ${when}`;
}

function rangeText({ measure, value, range }, units) {
    if (value === null) return "No reading";
    if (!range) return "Your normal range needs a week of readings";
    return `Your normal ${measureParts(measure, range.low, units).value} – ${formatMeasure(measure, range.high, units)}`;
}

/** One measure of one day: its value, where it lies in the athlete's normal range, and where it came from. */
export default function MeasureCard({ card, day, note }) {
    const { units, timeZone } = useAthlete();
    const { measure, value, range, standing, origin, isEstimate } = card;
    const { icon: Icon, color, worse, shortLabel } = MEASURE_LOOKS[measure];
    const { label } = MEASURES[measure];
    const figure = measureParts(measure, value, units);
    const tone = { normal: "text", [worse]: "warning" }[standing] ?? "success";
    const source = isEstimate ? "Estimated" : origin && originText(origin, day, timeZone);
    const lines = [(worse || value === null) && rangeText(card, units), note, source].filter(Boolean);

    return (
        <View role="group" aria-label={label} style={styles.card}>
            <View style={styles.row}>
                <Icon size={sizes.iconSmall} color={color} />
                <TermLabel label={shortLabel ?? label} term={measure} style={styles.label} />
            </View>
            <View style={[styles.row, styles.figure]}>
                <AppText variant="figure" color={value === null ? "muted" : "text"}>
                    {figure.value}
                    {value !== null && figure.unit !== "" && (
                        <AppText variant="label" color="secondary">{` ${figure.unit}`}</AppText>
                    )}
                </AppText>
                {standing && <Tag label={STANDINGS[standing]} color={tone} />}
            </View>
            {range && <RangeGauge value={value} range={range} color={tone} />}
            <AppText variant="caption" color="secondary">
                {lines.join("\n")}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, gap: 6, paddingHorizontal: space.gutter, paddingVertical: space.lg, backgroundColor: colors.card },
    row: { flexDirection: "row", alignItems: "center", gap: 6 },
    label: { flexShrink: 1 },
    figure: { flexWrap: "wrap", justifyContent: "space-between" },
});
