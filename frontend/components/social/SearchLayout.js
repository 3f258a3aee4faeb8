import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/index.js";
import PageTabs from "../common/PageTabs.js";
import Screen from "../common/Screen.js";
import ScreenHeader from "../common/ScreenHeader.js";
import SearchField from "../common/SearchField.js";

/** A screen whose search box and `tabs` stay in place above `children({ tab, typed })`. */
export default function SearchLayout({ title, tabs, autoFocus = false, children }) {
    const [tab, setTab] = useState(tabs[0]);
    const [typed, setTyped] = useState("");

    const header = (
        <View>
            <ScreenHeader title={title} />
            <SearchField
                label={`Search ${tab.value}`}
                autoFocus={autoFocus}
                onSearch={setTyped}
                style={styles.search}
            />
            <PageTabs
                options={tabs}
                value={tab.value}
                onChange={(chosen) => setTab(tabs.find(({ value }) => value === chosen))}
            />
        </View>
    );
    return <Screen header={header}>{children({ tab, typed })}</Screen>;
}

const styles = StyleSheet.create({
    search: { marginHorizontal: space.gutter },
});
