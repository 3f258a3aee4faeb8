import { syncHealthStoreAtFront, syncPlatformAtFront } from "../../logic/watch/syncAtFront.js";
import WatchSyncScreen from "../../screens/watch/WatchSyncScreen.js";

export default {
    routes: [{ name: "WatchSync", component: WatchSyncScreen, path: "settings/watch" }],
    whileSignedIn: [syncPlatformAtFront, syncHealthStoreAtFront],
};
