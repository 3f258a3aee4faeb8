// The app in a browser, on stand-ins. A wide window shows it in a phone-sized frame, with their controls beside it.
import { loadAsync } from "expo-font";
import { browserLocalPersistence } from "firebase/auth";
import { createRoot } from "react-dom/client";
import fonts from "../../frontend/theme/fonts.js";
import catchMissedDocuments from "../catchMissedDocuments.js";
import launch from "../launch.js";
import openEmulators from "../openEmulators.js";
import { groundDatabase, groundRequests } from "../standIns/device/network.js";
import standIns from "../standIns/index.js";
import DevControls from "./DevControls.js";
import ports from "./ports.js";

const WIDEST_PHONE = 700;
const merged = (part) => Object.assign({}, ...standIns.map((standIn) => standIn[part]));

function showPhoneFrame() {
    loadAsync(fonts);
    document.body.className = "desk";
    const frame = Object.assign(document.createElement("iframe"), { src: location.href, title: "Tercet" });
    document.getElementById("root").replaceWith(frame);
}

function showControls() {
    const page = frameElement?.ownerDocument ?? document;
    const container = page.createElement("div");
    page.getElementById("controls").replaceChildren(container);
    const panels = standIns.map(({ Panel }) => Panel).filter(Boolean);
    createRoot(container).render(<DevControls panels={panels} folds={!frameElement} />);
}

function startApp() {
    groundRequests();
    const firebase = openEmulators({ host: location.hostname, ports, persistence: browserLocalPersistence });
    groundDatabase(firebase.db);
    catchMissedDocuments({ host: location.hostname, ports });
    globalThis.standIns = merged("controls");
    launch({ ...merged("services"), firebase });
    showControls();
}

if (!frameElement && innerWidth > WIDEST_PHONE) showPhoneFrame();
else startApp();
