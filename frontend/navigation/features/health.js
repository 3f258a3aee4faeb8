import keepOnPhone from "../../../backend/offline/keepOnPhone.js";
import refreshWhenSent from "../../../backend/offline/refreshWhenSent.js";
import { latestHealthDays, latestHealthYears } from "../../../shared/queries/health.js";
import HealthEntryScreen from "../../screens/health/HealthEntryScreen.js";
import RecoveryPage from "../../screens/health/RecoveryPage.js";

export default {
    routes: [{ name: "HealthEntry", component: HealthEntryScreen, path: "readings/:day?", composer: true }],
    pages: [{ tab: "Health", name: "Recovery", label: "Recovery", component: RecoveryPage }],
    whileSignedIn: [keepOnPhone(latestHealthYears), refreshWhenSent(latestHealthDays)],
};
