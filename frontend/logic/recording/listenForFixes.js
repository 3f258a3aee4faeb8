import { onRecordingProgress } from "../../state/recordingStore.js";
import { PHASE, useSessionStore } from "../../state/sessionStore.js";
import guideAlongRoute from "./guideAlongRoute.js";
import leadThroughSteps from "./leadThroughSteps.js";
import { needsLocation, syncLocationUpdates } from "./locationUpdates.js";
import { recordFixes, shelveRecording } from "./recorder.js";
import { buzzAfterRests } from "./restTimer.js";
import { keepSensorsConnected } from "./sensorLinks.js";
import speakSplits from "./speakSplits.js";
import watchClock from "./watchClock.js";

function runDevicesWhileRecording() {
    let locating = false;
    let releaseSensors = null;
    onRecordingProgress((recording) => {
        if (needsLocation(recording) !== locating) {
            locating = !locating;
            syncLocationUpdates();
        }
        if (recording?.finished === false) {
            releaseSensors ??= keepSensorsConnected();
        } else {
            releaseSensors?.();
            releaseSensors = null;
        }
    });
}

/** Called by an entry point at module scope: a launch in the background mounts no view and has no session. */
export default function listenForFixes({ location }) {
    runDevicesWhileRecording();
    watchClock();
    speakSplits();
    guideAlongRoute();
    leadThroughSteps();
    buzzAfterRests();
    useSessionStore.subscribe(({ phase }) => phase === PHASE.signedOut && shelveRecording());
    location.defineTask(async (fixes) => {
        const wanted = await recordFixes(fixes);
        if (!wanted) await syncLocationUpdates();
    });
}
