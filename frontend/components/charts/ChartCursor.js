import { StyleSheet, View } from "react-native";
import { colorOf, colors, radius, shadows, sizes, space, tint } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import ChartLegend from "./ChartLegend.js";

const DOT = 13;
const BUBBLE_WIDTH = 164;

/** The rule, dots and bubble for the row under the finger. */
export default function ChartCursor({ row, plot, series, xAxis, yAxis, formatTitle, formatValue, marksValues }) {
    const x = xAxis.shareOf(row.x) * plot.width;
    const present = series.filter(({ key }) => Number.isFinite(row[key]));
    const items = present.map(({ key, label, color, format }) => ({
        label,
        color,
        value: (format ?? formatValue)(row[key]),
    }));
    // The bubble keeps to the far side of the finger.
    const bubbleLeft =
        x > plot.width / 2 - plot.left / 2
            ? Math.max(-plot.left, x - DOT - BUBBLE_WIDTH)
            : Math.min(x + DOT, plot.width - BUBBLE_WIDTH);

    return (
        <View style={[styles.layer, plot]}>
            <View style={[styles.rule, { left: x }]} />
            {marksValues &&
                present.map(({ key, color }) => {
                    const top = (1 - yAxis.shareOf(row[key])) * plot.height;
                    return <View key={key} style={[styles.dot, { left: x, top, backgroundColor: colorOf(color) }]} />;
                })}
            <View style={[styles.bubble, { left: bubbleLeft }]}>
                <AppText variant="label">{formatTitle(row.x)}</AppText>
                <ChartLegend stacked items={items.length > 0 ? items : [{ label: "No data", color: "muted" }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: "absolute", pointerEvents: "none" },
    rule: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: tint(colors.white, 0.4) },
    dot: {
        position: "absolute",
        width: DOT,
        height: DOT,
        margin: -DOT / 2,
        borderRadius: radius.pill,
        borderWidth: 2,
        borderColor: colors.card,
    },
    bubble: {
        position: "absolute",
        width: BUBBLE_WIDTH,
        gap: space.xxs,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.md,
        borderWidth: sizes.hairline,
        borderColor: colors.hairline,
        backgroundColor: tint(colors.page, 0.94),
        ...shadows.floating,
    },
});
