import { onRecordingProgress } from "../../state/recordingStore.js";
import { getServices } from "../../state/services.js";
import { logEvent } from "./recorder.js";

export const restFor = (restSec) =>
    logEvent("rest", { untilAt: restSec > 0 ? getServices().clock.now() + restSec * 1000 : null });

export function buzzAfterRests() {
    let timer = null;
    onRecordingProgress((recording) => {
        clearTimeout(timer);
        if (!recording?.restUntilAt) return;
        const { clock, vibration } = getServices();
        const leftMs = recording.restUntilAt - clock.now();
        if (leftMs > 0) timer = setTimeout(vibration.buzz, leftMs);
    });
}
