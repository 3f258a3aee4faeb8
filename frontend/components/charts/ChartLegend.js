import { StyleSheet, View } from "react-native";
import { colorOf, radius, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";

/** `items` are `{ label, color, value? }`, set in a wrapping row or, with `stacked`, one a line. */
export default function ChartLegend({ items, stacked = false }) {
    return (
        <View style={!stacked && styles.flow}>
            {items.map(({ label, color, value }) => (
                <View key={label} style={styles.item}>
                    <View style={[styles.dot, { backgroundColor: colorOf(color) }]} />
                    <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.label}>
                        {label}
                    </AppText>
                    {value !== undefined && <AppText variant="label">{value}</AppText>}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    flow: { flexDirection: "row", flexWrap: "wrap", columnGap: space.lg, rowGap: space.xxs },
    item: { flexDirection: "row", alignItems: "center", gap: 6 },
    dot: { width: 8, height: 8, borderRadius: radius.pill },
    label: { flexGrow: 1, flexShrink: 1 },
});
