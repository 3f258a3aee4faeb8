import { StyleSheet, View } from "react-native";

import { colors, radius, sizes, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Tappable from "../common/Tappable.js";

/** The one action to hit with wet hands or at a run. `hint` is a second line. */
export default function BigButton({ label, hint, icon: Icon, ...tappableProps }) {
    return (
        <Tappable label={label} accessibilityHint={hint} haptic="heavy" style={styles.button} {...tappableProps}>
            <Icon size={sizes.iconLarge} strokeWidth={2.5} color={colors.onPrimary} />
            <View style={styles.words}>
                <AppText variant="figure" color="onPrimary" numberOfLines={1}>
                    {label}
                </AppText>
                {Boolean(hint) && (
                    <AppText variant="label" color="onPrimary" numberOfLines={1}>
                        {hint}
                    </AppText>
                )}
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.md,
        paddingVertical: space.lg,
        paddingHorizontal: space.xl,
        borderRadius: radius.pill,
        backgroundColor: colors.primary,
    },
    words: { flexShrink: 1 },
});
