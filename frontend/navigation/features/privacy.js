import followAccess from "../../../backend/offline/followAccess.js";
import ActivityFullMap from "../../screens/privacy/ActivityFullMap.js";
import PrivacyZoneEditor from "../../screens/privacy/PrivacyZoneEditor.js";
import PrivacyZones from "../../screens/privacy/PrivacyZones.js";

export default {
    routes: [
        { name: "PrivacyZones", component: PrivacyZones, path: "settings/privacy-zones" },
        {
            name: "PrivacyZoneEditor",
            component: PrivacyZoneEditor,
            path: "settings/privacy-zones/edit",
            composer: true,
        },
        { name: "ActivityFullMap", component: ActivityFullMap, path: "activities/:activityId/map", composer: true },
    ],
    whileSignedIn: [followAccess],
};
