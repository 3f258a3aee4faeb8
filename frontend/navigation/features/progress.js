import GearScreen from "../../screens/gear/GearScreen.js";
import ProgressPage from "../../screens/progress/ProgressPage.js";

export default {
    routes: [{ name: "Gear", component: GearScreen, path: "gear" }],
    pages: [{ tab: "Progress", name: "progress", label: "Progress", component: ProgressPage }],
};
