import { StyleSheet, View } from "react-native";

import { space } from "../../theme/index.js";
import AppText from "./AppText.js";
import IconDisc from "./IconDisc.js";

/** A row with the page's gutter: an `icon` on a disc (or a `leading` element), title, subtitle, `value`, then children. */
export default function ListRow({ icon, color, leading, title, titleColor, subtitle, value, style, children }) {
    return (
        <View style={[styles.row, style]}>
            {icon ? <IconDisc icon={icon} color={color} /> : leading}
            <View style={styles.words}>
                <AppText variant="subheading" color={titleColor} numberOfLines={2}>
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="caption" color="secondary">
                        {subtitle}
                    </AppText>
                )}
            </View>
            {Boolean(value) && (
                <AppText color="secondary" align="right" numberOfLines={2} style={styles.value}>
                    {value}
                </AppText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 56,
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingHorizontal: space.gutter,
        paddingVertical: 10,
    },
    words: { flex: 1, gap: 1 },
    value: { maxWidth: "45%" },
});
