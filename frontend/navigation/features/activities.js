import ActivityDetail from "../../screens/activities/ActivityDetail.js";
import ActivitySegment from "../../screens/activities/ActivitySegment.js";
import EditActivity from "../../screens/activities/EditActivity.js";
import LogPage from "../../screens/activities/LogPage.js";
import ManualEntry from "../../screens/activities/ManualEntry.js";

export default {
    routes: [
        { name: "ActivityDetail", component: ActivityDetail, path: "activities/:activityId" },
        { name: "ActivitySegment", component: ActivitySegment, path: "activities/:activityId/segments/:order" },
        { name: "EditActivity", component: EditActivity, path: "activities/:activityId/edit", composer: true },
        { name: "ManualEntry", component: ManualEntry, path: "manual-entry", composer: true },
    ],
    pages: [{ tab: "Progress", name: "Log", label: "Log", component: LogPage }],
};
