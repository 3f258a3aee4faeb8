import { StyleSheet, View } from "react-native";

import { colors, radius, sizes, space } from "../../theme/index.js";
import AppText from "./AppText.js";
import Tappable from "./Tappable.js";

/** Two to five short `options` (`{ value, label }`) that share the width. */
export default function SegmentedControl({ options, value, onChange, label, style }) {
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
            {options.map((option) => (
                <Segment
                    key={String(option.value)}
                    label={option.label}
                    chosen={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
}

function Segment({ label, chosen, onPress }) {
    return (
        <Tappable
            role="radio"
            aria-checked={chosen}
            label={label}
            haptic="select"
            onPress={onPress}
            style={styles.segment}
        >
            <View style={[styles.thumb, chosen && styles.chosen]}>
                <AppText variant="label" color={chosen ? "onPrimary" : "secondary"} align="center" numberOfLines={1}>
                    {label}
                </AppText>
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: "row",
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.card,
    },
    segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.target, padding: space.xs },
    thumb: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.xxs, borderRadius: radius.pill },
    chosen: { backgroundColor: colors.primary },
});
