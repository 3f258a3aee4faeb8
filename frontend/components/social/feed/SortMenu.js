import Check from "lucide-react-native/icons/check";
import { Pressable, StyleSheet, View } from "react-native";
import useHardwareBack from "../../../hooks/useHardwareBack.js";
import { colors, radius, shadows, sizes, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Tappable from "../../common/Tappable.js";
import { SORT_LABELS } from "./sorts.js";

/** Drops from the Feed's title, over the list. */
export default function SortMenu({ sort, onChoose }) {
    const keepSort = () => onChoose(sort);
    useHardwareBack(true, keepSort);

    return (
        <View aria-modal onAccessibilityEscape={keepSort} style={StyleSheet.absoluteFill}>
            <Pressable accessible={false} onPress={keepSort} style={StyleSheet.absoluteFill} />
            <View role="radiogroup" aria-label="Sort" style={styles.menu}>
                {Object.entries(SORT_LABELS).map(([value, label]) => (
                    <Tappable
                        key={value}
                        role="radio"
                        aria-checked={value === sort}
                        haptic="select"
                        bounce={false}
                        onPress={() => onChoose(value)}
                        style={[styles.option, value === sort && styles.chosen]}
                    >
                        <AppText variant="subheading" color={value === sort ? "accent" : "text"}>
                            {label}
                        </AppText>
                        {value === sort && <Check size={sizes.icon} color={colors.accent} />}
                    </Tappable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    menu: {
        width: 240,
        alignSelf: "center",
        marginTop: sizes.header,
        padding: 6,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: colors.grid,
        backgroundColor: colors.card,
        ...shadows.floating,
    },
    option: {
        minHeight: sizes.control,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        paddingHorizontal: space.md,
        borderRadius: radius.md,
    },
    chosen: { backgroundColor: colors.input },
});
