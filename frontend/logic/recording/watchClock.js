import { AppState } from "react-native";

import { onRecordingProgress } from "../../state/recordingStore.js";
import { LOOK_EVERY_MS, setOnScreen } from "./clockJumps.js";
import { checkClock } from "./recorder.js";

export default function watchClock() {
    setOnScreen(AppState.currentState === "active");
    AppState.addEventListener("change", (state) => setOnScreen(state === "active"));

    let timer = null;
    onRecordingProgress((recording) => {
        clearInterval(timer);
        if (recording) timer = setInterval(checkClock, LOOK_EVERY_MS);
    });
}
