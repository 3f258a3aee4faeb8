import { StyleSheet, View } from "react-native";

import { colors, radius, sizes, space, tint } from "../../theme/index.js";
import AppText from "./AppText.js";
import Spinner from "./Spinner.js";
import Tappable from "./Tappable.js";

const VARIANTS = {
    primary: { fill: colors.primary, ink: colors.onPrimary },
    secondary: { fill: colors.input, ink: colors.text },
    destructive: { fill: tint(colors.danger, 0.16), ink: colors.danger },
    plain: { fill: "transparent", ink: colors.accent },
    light: { fill: colors.white, ink: colors.onPrimary },
};

/** Fills its column; in a row give it `style={{ flex: 1 }}`. `icon` is an icon component. */
export default function Button({
    label,
    variant = "primary",
    busy = false,
    disabled,
    icon: Icon,
    style,
    ...tappableProps
}) {
    const { fill, ink } = VARIANTS[variant];
    return (
        <Tappable
            label={busy ? label : undefined}
            aria-busy={busy}
            disabled={disabled || busy}
            style={[styles.button, { backgroundColor: fill }, style]}
            {...tappableProps}
        >
            <View style={[styles.content, busy && styles.unseen]}>
                {Icon && <Icon size={sizes.icon} color={ink} />}
                <AppText variant="subheading" color={ink} align="center" style={styles.label}>
                    {label}
                </AppText>
            </View>
            {busy && <Spinner color={ink} style={StyleSheet.absoluteFill} />}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.control,
        justifyContent: "center",
        borderRadius: radius.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.sm },
    label: { flexShrink: 1 },
    unseen: { opacity: 0 },
});
