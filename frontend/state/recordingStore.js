import { create } from "zustand";

export const NO_RECORDING = Object.freeze({
    // A fresh shallow copy after every event; what it holds keeps growing in place.
    recording: null,
    // How the recording came back after the app was closed: null, "continued" or "paused".
    recovery: null,
    guidance: null,
    writeFailed: false,
    locationFailed: false,
});

/** `lookup` says whether the phone has been searched for an unsaved recording: "pending", "done" or "failed". */
export const useRecordingStore = create(() => ({ ...NO_RECORDING, lookup: "pending" }));

/** True from the start of a recording until Finish. */
export const isRecording = () => useRecordingStore.getState().recording?.finished === false;

/** Calls `listener(recording)` after every event, with the screen locked too, and with null once the recording has gone. */
export const onRecordingProgress = (listener) =>
    useRecordingStore.subscribe(({ recording }, before) => {
        if (recording !== before.recording) listener(recording);
    });
