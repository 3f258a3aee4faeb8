import { StyleSheet, View } from "react-native";
import { clamp } from "../../../shared/arithmetic.js";
import { colorOf, colors, radius, tint } from "../../theme/index.js";

const RANGE_START = 30;
const RANGE_WIDTH = 40;
const MARK_SIZE = 14;

/** A value's place beside the normal range, which is the lit middle of the track. */
export default function RangeGauge({ value, range: { low, high }, color }) {
    const place = clamp(RANGE_START + (RANGE_WIDTH * (value - low)) / (high - low), 4, 96);
    return (
        <View aria-hidden style={styles.gauge}>
            <View style={styles.track}>
                <View style={styles.range} />
            </View>
            <View style={[styles.mark, { left: `${place}%`, backgroundColor: colorOf(color) }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    gauge: { height: MARK_SIZE, justifyContent: "center" },
    track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.input },
    range: {
        flex: 1,
        marginLeft: `${RANGE_START}%`,
        width: `${RANGE_WIDTH}%`,
        borderRadius: radius.pill,
        backgroundColor: tint(colors.primary, 0.7),
    },
    mark: {
        position: "absolute",
        width: MARK_SIZE,
        height: MARK_SIZE,
        marginLeft: -MARK_SIZE / 2,
        borderRadius: radius.pill,
        borderWidth: 2,
        borderColor: colors.card,
    },
});
