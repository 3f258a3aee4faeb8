import { StyleSheet, View } from "react-native";

import { radius, sizes, space } from "../../theme/index.js";
import AppText from "./AppText.js";
import Tappable from "./Tappable.js";

/** The shape of Chip and ActionPill: a slim pill inside a full-size touch target. */
export default function Pill({ label, icon: Icon, ink, pillStyle, style, ...tappableProps }) {
    return (
        <Tappable label={label} style={[styles.target, style]} {...tappableProps}>
            <View style={[styles.pill, pillStyle]}>
                {Icon && <Icon size={sizes.iconSmall} color={ink} />}
                <AppText variant="label" color={ink} numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.target, minWidth: sizes.target, maxWidth: "100%", justifyContent: "center" },
    pill: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        paddingVertical: 6,
        paddingHorizontal: space.md,
        borderRadius: radius.pill,
    },
    label: { flexShrink: 1 },
});
