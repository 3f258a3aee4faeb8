import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import useGoBack from "../../hooks/useGoBack.js";
import { sizes, space } from "../../theme/index.js";
import AppText from "./AppText.js";
import IconButton from "./IconButton.js";

const BACK_BUTTONS = { back: { icon: ChevronLeft, label: "Back" }, close: { icon: X, label: "Close" } };

/** `back` is "back", "close" (for a composer) or false. `actions` are elements for the right side. */
export default function ScreenHeader({ title, back = "back", onBack, actions }) {
    const goBack = useGoBack();
    return (
        <View style={styles.header}>
            <View style={styles.side}>{back && <IconButton {...BACK_BUTTONS[back]} onPress={onBack ?? goBack} />}</View>
            {Boolean(title) && (
                <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
                    {title}
                </AppText>
            )}
            <View style={[styles.side, styles.actions]}>{actions || <View style={styles.counterweight} />}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: sizes.header,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: space.sm,
        gap: space.xs,
    },
    side: { flexGrow: 1, minWidth: sizes.target, flexDirection: "row", alignItems: "center" },
    actions: { justifyContent: "flex-end" },
    counterweight: { width: sizes.target },
    title: { flexShrink: 1 },
});
