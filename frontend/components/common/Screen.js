import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, sizes, space } from "../../theme/index.js";
import OfflineBanner from "./OfflineBanner.js";
import ScreenHeader from "./ScreenHeader.js";

/**
 * The frame of a stack route. `title`, `back`, `onBack` and `actions` go to ScreenHeader; `header` replaces it (null for
 * none). The body is edge to edge, for bands; `padded` adds the gutter and gaps, for forms. Use `scroll={false}` around
 * a FlatList or a map. `footer` stays pinned above the home bar and the keyboard.
 */
export default function Screen({
    header,
    scroll = true,
    padded = false,
    offlineBanner = true,
    footer,
    scrollRef,
    contentStyle,
    children,
    ...headerProps
}) {
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    const homeBar = footer ? 0 : insets.bottom;
    const bodyStyle = [padded && styles.padded, contentStyle];

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            {header === undefined ? <ScreenHeader {...headerProps} /> : header}
            {offlineBanner && <OfflineBanner />}
            {scroll ? (
                <KeyboardAwareScrollView
                    ref={scrollRef}
                    bottomOffset={(footer ? footerHeight : 0) + space.xxl}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.content, { paddingBottom: homeBar + space.xl }, bodyStyle]}
                >
                    {children}
                </KeyboardAwareScrollView>
            ) : (
                <View style={[styles.screen, { paddingBottom: homeBar }, bodyStyle]}>{children}</View>
            )}
            {footer && (
                <KeyboardStickyView
                    offset={{ opened: insets.bottom }}
                    style={[styles.dock, { paddingBottom: insets.bottom }]}
                >
                    <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
                        {footer}
                    </View>
                </KeyboardStickyView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    content: { flexGrow: 1 },
    padded: { paddingHorizontal: space.gutter, paddingTop: space.md, gap: space.lg },
    dock: { backgroundColor: colors.page, borderTopWidth: sizes.hairline, borderColor: colors.divider },
    footer: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.sm },
});
