import { AppState } from "react-native";

import { loadRecordingPreferences } from "../../state/recordingPreferences.js";
import { useRecordingStore } from "../../state/recordingStore.js";
import { currentAthlete } from "../../state/sessionStore.js";
import { syncLocationUpdates } from "./locationUpdates.js";
import { restoreRecording } from "./recorder.js";

/** Brings back the athlete's unsaved recording. Stopping this leaves it running: Android can take the views away. */
export default function attendRecording() {
    const uid = currentAthlete().id;
    useRecordingStore.setState({ lookup: "pending" });
    loadRecordingPreferences(uid)
        .then(() => restoreRecording(uid))
        .then(syncLocationUpdates);
    // Android starts its location service only from the foreground, and a permission may have changed meanwhile.
    const subscription = AppState.addEventListener("change", (state) => state === "active" && syncLocationUpdates());
    return () => subscription.remove();
}
