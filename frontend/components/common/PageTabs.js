import { ScrollView, StyleSheet, View } from "react-native";

import { colors, radius, sizes, space } from "../../theme/index.js";
import AppText from "./AppText.js";
import Tappable from "./Tappable.js";

/** Underlined tabs at the top of a page; `options` are `{ value, label }`. */
export default function PageTabs({ options, value, onChange }) {
    return (
        <View>
            <ScrollView
                horizontal
                role="tablist"
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.tabs}
            >
                {options.map((tab) => (
                    <Tappable
                        key={tab.value}
                        role="tab"
                        aria-selected={tab.value === value}
                        label={tab.label}
                        haptic="select"
                        onPress={() => onChange(tab.value)}
                        style={styles.tab}
                    >
                        <AppText variant="heading" color={tab.value === value ? "text" : "muted"} align="center">
                            {tab.label}
                        </AppText>
                        <View style={[styles.underline, tab.value === value && styles.current]} />
                    </Tappable>
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: { paddingHorizontal: space.gutter, gap: space.xl },
    tab: { minHeight: sizes.header, minWidth: sizes.target, justifyContent: "center", gap: 6, paddingTop: space.xs },
    underline: { height: 3, borderRadius: radius.pill },
    current: { backgroundColor: colors.text },
});
