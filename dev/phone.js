// A development build on a phone: the real adapters, with the emulators on the computer that serves the bundle.
import Constants from "expo-constants";
import { getReactNativePersistence } from "firebase/auth";
import phoneServices from "../frontend/services/index.js";
import askConsent from "../frontend/services/watch/askConsent.js";
import catchMissedDocuments from "./catchMissedDocuments.js";
import launch from "./launch.js";
import openEmulators from "./openEmulators.js";
import { DEV_PORTS } from "./project.js";
import standInPlatform from "./standIns/watch/standInPlatform.js";

const [host] = Constants.expoConfig.hostUri.split(":");
const persistence = getReactNativePersistence(phoneServices.storage);

launch({
    ...phoneServices,
    watchPlatform: standInPlatform(host, askConsent),
    firebase: openEmulators({ host, ports: DEV_PORTS, persistence }),
});
catchMissedDocuments({ host, ports: DEV_PORTS });
