import storage from "@react-native-async-storage/async-storage";
import createInboxPushGateway from "../../backend/social/createInboxPushGateway.js";
import DatePicker from "./account/DatePicker.js";
import providerSignIn from "./account/providerSignIn.js";
import clock from "./device/clock.js";
import files from "./device/files.js";
import network from "./device/network.js";
import documents from "./files/documents.js";
import sharing from "./files/sharing.js";
import maps from "./maps/index.js";
import captureView from "./media/captureView.js";
import compressor from "./media/compressor.js";
import library from "./media/library.js";
import mediaFiles from "./media/mediaFiles.js";
import keepAwake from "./recording/keepAwake.js";
import location from "./recording/location.js";
import phoneSettings from "./recording/phoneSettings.js";
import sensors from "./recording/sensors.js";
import speech from "./recording/speech.js";
import vibration from "./recording/vibration.js";
import watch from "./watch/index.js";

export default {
    DatePicker,
    providerSignIn,
    clock,
    files,
    network,
    storage,
    documents,
    sharing,
    captureView,
    compressor,
    library,
    mediaFiles,
    keepAwake,
    location,
    phoneSettings,
    sensors,
    speech,
    vibration,
    push: createInboxPushGateway(),
    ...maps,
    ...watch,
};
