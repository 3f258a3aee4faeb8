import createAppleHealth from "../../../frontend/services/watch/createAppleHealth.js";
import createHealthConnect from "../../../frontend/services/watch/createHealthConnect.js";
import askConsent from "./askConsent.js";
import createHealthConnectSdk from "./createHealthConnectSdk.js";
import createHealthKit from "./createHealthKit.js";
import healthPhone, { useHealthPhone, writeToStore } from "./healthPhone.js";
import standInPlatform from "./standInPlatform.js";
import WatchPanel from "./WatchPanel.js";

// The phone's own adapters, over stand-ins for the two libraries.
const healthStore =
    useHealthPhone.getState().store === "Apple Health"
        ? createAppleHealth(createHealthKit(healthPhone))
        : createHealthConnect(createHealthConnectSdk(healthPhone));

export default {
    services: { watchPlatform: standInPlatform("127.0.0.1", askConsent), healthStore },
    controls: {
        healthStore: { write: writeToStore, choose: (store) => void useHealthPhone.setState({ store }) },
    },
    Panel: WatchPanel,
};
