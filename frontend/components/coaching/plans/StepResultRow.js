import { StyleSheet, View } from "react-native";
import { distanceText, lengthText, stepTitle, targetText } from "../../../../shared/coaching/describe.js";
import { formatDistance, formatDuration } from "../../../../shared/units/format.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { colors, lapZoneColors, radius, sizes, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Tag from "../../common/Tag.js";
import { effortText, VERDICT_LOOKS } from "./effortLooks.js";

export default function StepResultRow({ step, done, sport }) {
    const units = useUnits();
    const planned = [lengthText(step, sport, units) ?? "Lap button", targetText(step, sport, units)];
    const distance =
        done?.distanceM &&
        (step.distanceM
            ? distanceText(done.distanceM, sport, units, step.distanceM)
            : formatDistance(done.distanceM, units, sport));
    return (
        <View role="listitem" aria-label={stepTitle(step)} style={styles.row}>
            <View style={[styles.mark, { backgroundColor: lapZoneColors[step.kind] }]} />
            <View style={styles.planned}>
                <AppText variant="strong">{stepTitle(step)}</AppText>
                <AppText variant="caption" color="secondary">
                    {planned.filter(Boolean).join(" · ")}
                </AppText>
            </View>
            {done ? (
                <View style={styles.done}>
                    <View style={styles.verdict}>
                        {done.verdict && <Tag {...VERDICT_LOOKS[done.verdict]} />}
                        <AppText variant="strong">{effortText(step, done, sport, units)}</AppText>
                    </View>
                    <AppText variant="caption" color="secondary">
                        {[distance, formatDuration(done.durationSec)].filter(Boolean).join(" · ")}
                    </AppText>
                </View>
            ) : (
                <Tag label="Skipped" />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingVertical: space.sm,
        borderTopWidth: sizes.hairline,
        borderColor: colors.divider,
    },
    mark: { width: 4, alignSelf: "stretch", borderRadius: radius.pill },
    planned: { flex: 1 },
    done: { alignItems: "flex-end" },
    verdict: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
