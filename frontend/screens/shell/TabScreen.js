import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import OfflineBanner from "../../components/common/OfflineBanner.js";
import PageTabs from "../../components/common/PageTabs.js";
import CrashBoundary from "../../components/shell/CrashBoundary.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import { colors } from "../../theme/index.js";

/** What a footer tab shows: its page tabs and the chosen page. */
export default function TabScreen({ tab, pages, route, navigation }) {
    const athlete = useAthlete();
    const insets = useSafeAreaInsets();
    const options = pages
        .filter((page) => page.visible?.(athlete) ?? true)
        .map((page) => ({ ...page, value: page.name.toLowerCase() }));
    const current = options.find(({ value }) => value === route.params?.page) ?? options[0];

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            {!tab.hasOwnHeader && (
                <>
                    <PageTabs
                        options={options}
                        value={current?.value}
                        onChange={(page) => navigation.setParams({ page })}
                    />
                    <OfflineBanner />
                </>
            )}
            {current && (
                <CrashBoundary key={current.value}>
                    <current.component route={route} navigation={navigation} />
                </CrashBoundary>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
});
