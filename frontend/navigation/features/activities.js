import EditActivity from "../../screens/activities/EditActivity.js";
import LogPage from "../../screens/activities/LogPage.js";
import ManualEntry from "../../screens/activities/ManualEntry.js";

export default {
    routes: [
        { name: "ManualEntry", component: ManualEntry, path: "manual-entry", composer: true },
        { name: "EditActivity", component: EditActivity, path: "activities/:activityId/edit", composer: true },
    ],
    pages: [{ tab: "Progress", name: "Log", label: "Log", component: LogPage }],
};
