import { onRecordingProgress } from "../../state/recordingStore.js";
import { getServices } from "../../state/services.js";
import { logEvent } from "./recorder.js";
import setAlarm from "./setAlarm.js";

export const restFor = (restSec) =>
    logEvent("rest", { untilAt: restSec > 0 ? getServices().clock.now() + restSec * 1000 : null });

/** A rest outlasts most screens' time-out, and a sleeping phone could not vibrate. Returns the function that ends it. */
function countDown(leftMs) {
    const { keepAwake, vibration } = getServices();
    const cancel = setAlarm(() => {
        end();
        vibration.buzz();
    }, leftMs);

    function end() {
        cancel();
        keepAwake.set(false, "rest");
    }

    keepAwake.set(true, "rest");
    return end;
}

export function buzzAfterRests() {
    let untilAt = null;
    let endRest = null;
    onRecordingProgress((recording) => {
        if (recording?.restUntilAt === untilAt) return;
        untilAt = recording?.restUntilAt;
        endRest?.();
        const leftMs = untilAt && untilAt - getServices().clock.now();
        endRest = leftMs > 0 ? countDown(leftMs) : null;
    });
}
