import { StyleSheet, View } from "react-native";
import { MEASURES } from "../../../shared/health/measures.js";
import { formatSigned } from "../../../shared/units/format.js";
import { colors, radius, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import { formatMeasure } from "./measureLooks.js";

const HALF_WIDTH = 36;
const POINTS_AT_FULL_WIDTH = 15;
const EFFECTS = {
    1: { color: colors.success, words: "raised readiness by" },
    0: { color: colors.secondary, words: "changed readiness by" },
    "-1": { color: colors.warning, words: "lowered readiness by" },
};

/** What one signal added to the score or took from it. */
export default function ReadinessFactor({ factor: { name, points, value, usual } }) {
    const label = name === "load" ? "Recent load" : MEASURES[name].label;
    const detail = `${formatMeasure(name, value)}, ${name === "sleepMin" ? "need" : "usually"} ${formatMeasure(name, usual)}`;
    const { color, words } = EFFECTS[Math.sign(points)];
    const width = HALF_WIDTH * Math.min(1, Math.abs(points) / POINTS_AT_FULL_WIDTH);

    return (
        <View
            accessible
            role="listitem"
            aria-label={`${label} ${words} ${Math.abs(points)}: ${detail}`}
            style={styles.row}
        >
            <View style={styles.words}>
                <AppText variant="label">{label}</AppText>
                <AppText variant="caption" color="secondary">
                    {detail}
                </AppText>
            </View>
            <View style={styles.track}>
                <View
                    style={[styles.bar, { width, left: HALF_WIDTH - (points < 0 ? width : 0), backgroundColor: color }]}
                />
                <View style={styles.zero} />
            </View>
            <AppText variant="figureSmall" color={color} align="right" style={styles.points}>
                {formatSigned(points)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    words: { flex: 1 },
    track: { width: 2 * HALF_WIDTH, height: 6, borderRadius: radius.pill, backgroundColor: colors.input },
    bar: { height: 6, borderRadius: 2 },
    zero: { position: "absolute", left: HALF_WIDTH, top: -3, width: 1, height: 12, backgroundColor: colors.muted },
    points: { minWidth: 32 },
});
