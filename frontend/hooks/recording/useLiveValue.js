import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useRecordingStore } from "../../state/recordingStore.js";

export const isOnScreen = () => AppState.currentState !== "background";

function subscribe(redraw) {
    const unsubscribe = useRecordingStore.subscribe(() => isOnScreen() && redraw());
    const returning = AppState.addEventListener("change", redraw);
    return () => {
        unsubscribe();
        returning.remove();
    };
}

/** A value of the recording store that changes with every fix. A phone in a pocket spends nothing on drawing it. */
export default function useLiveValue(name) {
    return useSyncExternalStore(subscribe, () => useRecordingStore.getState()[name]);
}
