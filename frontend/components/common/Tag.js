import { StyleSheet, View } from "react-native";

import { colorOf, radius, space, tint } from "../../theme/index.js";
import AppText from "./AppText.js";

/** A small status label that cannot be pressed. */
export default function Tag({ label, color = "secondary", icon: Icon, style }) {
    const ink = colorOf(color);
    return (
        <View style={[styles.hug, style]}>
            <View style={[styles.tag, { backgroundColor: tint(ink, 0.14) }]}>
                {Icon && <Icon size={12} color={ink} />}
                <AppText variant="tiny" color={ink} numberOfLines={1}>
                    {label}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // Keeps the tag at its own size in a column as well as in a row.
    hug: { flexDirection: "row", alignItems: "center" },
    tag: {
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: 3,
        borderRadius: radius.pill,
    },
});
