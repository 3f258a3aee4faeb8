import { onRecordingProgress } from "../../state/recordingStore.js";
import { getServices } from "../../state/services.js";

/**
 * A timeout that the recording's next fix or reading can set off too, since Android holds timers back while the screen
 * is locked. Returns the function that cancels it.
 */
export default function setAlarm(onDue, afterMs) {
    const { clock } = getServices();
    const dueAt = clock.now() + afterMs;
    const timer = setTimeout(ring, afterMs);
    const stopListening = onRecordingProgress(() => clock.now() >= dueAt && ring());

    function cancel() {
        clearTimeout(timer);
        stopListening();
    }

    function ring() {
        cancel();
        onDue();
    }

    return cancel;
}
