import CoachChat from "../../screens/insights/CoachChat.js";
import InsightsPage from "../../screens/insights/InsightsPage.js";

export default {
    routes: [{ name: "CoachChat", component: CoachChat, path: "chat" }],
    pages: [{ tab: "Coach", name: "Insights", label: "Insights", component: InsightsPage }],
};
