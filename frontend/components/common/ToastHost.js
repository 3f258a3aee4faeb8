import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { colors, radius, shadows, sizes, space } from "../../theme/index.js";
import ActionPill from "./ActionPill.js";
import AppText from "./AppText.js";

const ABOVE_FOOTER = 96;

// The library only slides a hidden toast out of sight, where a screen reader would still find it.
const TOASTS = {
    success: (toast) => toast.isVisible && <ToastCard toast={toast} icon={CircleCheck} color={colors.success} />,
    error: (toast) => toast.isVisible && <ToastCard toast={toast} icon={CircleAlert} color={colors.danger} />,
};

function ToastCard({ toast, icon: Icon, color }) {
    const { action } = toast.props;

    function act() {
        toast.hide();
        action.onPress();
    }

    return (
        <View role="alert" style={styles.card}>
            <View style={styles.message}>
                <View>
                    <Icon size={sizes.icon} color={color} />
                </View>
                <AppText variant="label" style={styles.words}>
                    {toast.text1}
                </AppText>
            </View>
            {action && <ActionPill label={action.label} color="accent" onPress={act} />}
        </View>
    );
}

export default function ToastHost() {
    const insets = useSafeAreaInsets();
    return <Toast config={TOASTS} position="bottom" bottomOffset={insets.bottom + ABOVE_FOOTER} swipeable={false} />;
}

const styles = StyleSheet.create({
    // Taps pass through to what lies below, except on the action.
    card: {
        pointerEvents: "box-none",
        maxWidth: "92%",
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingHorizontal: space.lg,
        borderRadius: radius.sheet,
        backgroundColor: colors.input,
        ...shadows.floating,
    },
    message: { pointerEvents: "none", flexShrink: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
    words: { flexShrink: 1, paddingVertical: 13 },
});
