import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import TabFooter from "../components/shell/TabFooter.js";
import TabScreen from "../screens/shell/TabScreen.js";
import features from "./features/index.js";
import tabs from "./tabs.js";

const Tabs = createBottomTabNavigator();
const PAGES = features.flatMap((feature) => feature.pages ?? []);

const pagesOf = (tab) =>
    tab.pageOrder.flatMap((name) => PAGES.filter((page) => page.tab === tab.name && page.name === name));
const renderFooter = (props) => <TabFooter tabs={tabs} {...props} />;

// A tab stays mounted once opened, and frozen while another is in front.
export default function HomeTabs() {
    return (
        <Tabs.Navigator tabBar={renderFooter} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
            {tabs.map((tab) => (
                <Tabs.Screen key={tab.name} name={tab.name}>
                    {(props) => <TabScreen tab={tab} pages={pagesOf(tab)} {...props} />}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
    );
}
