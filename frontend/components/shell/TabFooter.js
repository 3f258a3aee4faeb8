import CircleDot from "lucide-react-native/icons/circle-dot";
import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, space, tint } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Tappable from "../common/Tappable.js";
import RecordingStrip from "../recording/RecordingStrip.js";

function FooterTab({ tab, selected, onPress }) {
    const ink = selected ? colors.text : colors.muted;
    return (
        <Tappable label={tab.name} aria-selected={selected} haptic="select" onPress={onPress} style={styles.slot}>
            <View style={[styles.disc, selected && styles.selectedDisc]}>
                <tab.icon size={22} color={ink} />
                {tab.Badge && !selected && <tab.Badge />}
            </View>
            <AppText variant="tiny" color={ink} numberOfLines={1}>
                {tab.name}
            </AppText>
        </Tappable>
    );
}

export default function TabFooter({ tabs, state, navigation, insets }) {
    const slots = tabs.map((tab, index) => (
        <FooterTab
            key={tab.name}
            tab={tab}
            selected={state.index === index}
            onPress={() => navigation.navigate(tab.name, undefined, { merge: true })}
        />
    ));
    return (
        <View style={styles.dock}>
            <RecordingStrip />
            <View
                role="navigation"
                aria-label="Main"
                style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.md) }]}
            >
                {slots.slice(0, 2)}
                <Tappable label="Record" onPress={() => navigation.navigate("Record")} style={styles.slot}>
                    <View style={styles.record}>
                        <CircleDot size={28} strokeWidth={2.5} color={colors.onPrimary} />
                    </View>
                </Tappable>
                {slots.slice(2)}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    dock: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
    bar: {
        flexDirection: "row",
        paddingTop: space.md,
        paddingHorizontal: space.md,
        backgroundColor: colors.page,
        borderTopLeftRadius: radius.footer,
        borderTopRightRadius: radius.footer,
        boxShadow: `0 -1px 0 ${colors.divider}, 0 -4px 12px ${colors.backdrop}`,
    },
    slot: { flex: 1, minHeight: sizes.target, alignItems: "center", justifyContent: "center", gap: space.xxs },
    disc: { width: 52, height: 32, borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
    selectedDisc: { backgroundColor: tint(colors.primary, 0.2) },
    record: {
        width: 52,
        height: 52,
        borderRadius: radius.pill,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors.primary,
    },
});
