import { StyleSheet, View } from "react-native";

import { colorOf, colors, radius, sizes, space } from "../../theme/index.js";
import AppText from "./AppText.js";
import Tappable from "./Tappable.js";

/** `label` is required, since there is no text. `badge` is a count; `filled` puts the icon on a grey disc. */
export default function IconButton({
    icon: Icon,
    label,
    badge = 0,
    color = "text",
    size = sizes.iconLarge,
    filled = false,
    style,
    ...tappableProps
}) {
    return (
        <Tappable
            label={badge > 0 ? `${label}, ${badge} new` : label}
            style={[styles.button, filled && styles.filled, style]}
            {...tappableProps}
        >
            <Icon size={size} color={colorOf(color)} />
            {badge > 0 && (
                <View style={styles.badge}>
                    <AppText variant="tiny" color="white" align="center" maxFontSizeMultiplier={1.2}>
                        {badge > 99 ? "99+" : badge}
                    </AppText>
                </View>
            )}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: { width: sizes.target, height: sizes.target, alignItems: "center", justifyContent: "center" },
    filled: { borderRadius: radius.pill, backgroundColor: colors.input },
    badge: {
        position: "absolute",
        top: space.xs,
        right: space.xxs,
        minWidth: 16,
        paddingVertical: 1,
        paddingHorizontal: space.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.badge,
    },
});
