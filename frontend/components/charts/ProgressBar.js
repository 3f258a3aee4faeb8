import { StyleSheet, View } from "react-native";
import { colorOf, colors, radius, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import filledShare from "./filledShare.js";

/** Fills to `share` (0 to 1). With a `value` text, it and the `label` stand above the bar. */
export default function ProgressBar({ share, label, value, color = "primary", height = 10, style }) {
    const { filled, meterProps } = filledShare(share, label);
    return (
        <View style={[styles.meter, style]} aria-valuetext={value} {...meterProps}>
            {Boolean(value) && (
                <View style={styles.words}>
                    <AppText variant="label" numberOfLines={1} style={styles.label}>
                        {label}
                    </AppText>
                    <AppText variant="cell" color="secondary">
                        {value}
                    </AppText>
                </View>
            )}
            <View style={[styles.track, { height }]}>
                <View style={[styles.fill, { width: `${filled * 100}%`, backgroundColor: colorOf(color) }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    meter: { gap: 6 },
    words: { flexDirection: "row", gap: space.sm },
    label: { flex: 1 },
    track: { borderRadius: radius.pill, backgroundColor: colors.track, overflow: "hidden" },
    fill: { height: "100%", borderRadius: radius.pill },
});
