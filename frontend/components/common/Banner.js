import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import { colors, radius, sizes, space, tint } from "../../theme/index.js";
import ActionPill from "./ActionPill.js";
import AppText from "./AppText.js";

const TONES = {
    info: { ink: colors.accent, icon: Info },
    success: { ink: colors.success, icon: CircleCheck },
    warning: { ink: colors.warning, icon: TriangleAlert },
    danger: { ink: colors.danger, icon: CircleAlert },
};

/** A notice in the flow of a screen. `action` is `{ label, onPress, busy? }`; `inset` adds margins, for use between bands. */
export default function Banner({ tone = "info", icon, title, message, action, inset = false, style }) {
    const { ink } = TONES[tone];
    const Icon = icon ?? TONES[tone].icon;
    return (
        <View
            role={tone === "danger" ? "alert" : "status"}
            aria-live="polite"
            style={[styles.banner, { backgroundColor: tint(ink, 0.12) }, inset && styles.inset, style]}
        >
            <Icon size={sizes.icon} color={ink} />
            <View style={styles.words}>
                {Boolean(title) && (
                    <AppText variant="strong" numberOfLines={3}>
                        {title}
                    </AppText>
                )}
                {Boolean(message) && <AppText variant={title ? "caption" : "body"}>{message}</AppText>}
            </View>
            {action && <ActionPill color={ink} {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingHorizontal: space.md,
        borderRadius: radius.md,
    },
    inset: { marginHorizontal: space.gutter, marginBottom: space.betweenBands },
    words: { flex: 1, paddingVertical: space.md },
});
