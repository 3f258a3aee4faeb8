import HealthEntryScreen from "../../screens/health/HealthEntryScreen.js";
import RecoveryPage from "../../screens/health/RecoveryPage.js";

export default {
    routes: [{ name: "HealthEntry", component: HealthEntryScreen, path: "readings/:day?", composer: true }],
    pages: [{ tab: "Health", name: "Recovery", label: "Recovery", component: RecoveryPage }],
};
