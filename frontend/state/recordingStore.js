import { create } from "zustand";

export const NO_RECORDING = Object.freeze({
    // A fresh shallow copy after every event; what it holds keeps growing in place.
    recording: null,
    // How the recording came back after the app was closed: null, "continued" or "paused".
    recovery: null,
    writeFailed: false,
    locationFailed: false,
});

/** `lookup` says whether the phone has been searched for an unsaved recording: "pending", "done" or "failed". */
export const useRecordingStore = create(() => ({ ...NO_RECORDING, lookup: "pending" }));

/** True from the start of a recording until Finish. */
export const isRecording = () => useRecordingStore.getState().recording?.finished === false;

/**
 * Calls `listener(recording, position)` after every change, with the screen locked too, and with nulls once the
 * recording is saved or discarded. `position` is the last fix kept, and stays the same object until the next one.
 */
export const onRecordingProgress = (listener) =>
    useRecordingStore.subscribe(({ recording }, before) => {
        if (recording !== before.recording) listener(recording, recording?.gps.motion?.last ?? null);
    });
