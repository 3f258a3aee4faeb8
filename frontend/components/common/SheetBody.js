import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, sizes, space } from "../../theme/index.js";
import AppText from "./AppText.js";
import IconButton from "./IconButton.js";

/** The title, scrolling content and footer of a Sheet. */
export default function SheetBody({ title, tall, leaving, flush = false, footer, scrollRef, onClose, children }) {
    const insets = useSafeAreaInsets();
    const homeBar = useKeyboardState((keyboard) => keyboard.isVisible) ? 0 : insets.bottom;
    const header = (
        <View style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={3} style={styles.fill}>
                {title}
            </AppText>
            <IconButton icon={X} size={sizes.icon} color="secondary" label="Close" onPress={onClose} />
        </View>
    );

    // A sheet that fits its content measures only what scrolls, so there the header scrolls too.
    return (
        <View
            role="dialog"
            aria-modal
            aria-hidden={leaving}
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={styles.fill}
        >
            {tall && header}
            <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
                {!tall && header}
                <View style={[!flush && styles.padded, { paddingBottom: space.xl + (footer ? 0 : homeBar) }]}>
                    {children}
                </View>
            </BottomSheetScrollView>
            {footer && <View style={[styles.footer, { paddingBottom: homeBar }]}>{footer}</View>}
            {/* Catches the second tap of a double tap, which would save twice. */}
            {leaving && <View style={StyleSheet.absoluteFill} collapsable={false} />}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { flexDirection: "row", alignItems: "center", paddingLeft: space.gutter, paddingRight: space.sm },
    padded: { paddingHorizontal: space.gutter, paddingTop: space.xs, gap: space.lg },
    footer: { borderTopWidth: sizes.hairline, borderColor: colors.divider },
});
