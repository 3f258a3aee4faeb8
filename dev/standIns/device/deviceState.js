import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

// Reloading the page stands for restarting the app, which changes none of the phone's own state.
export const useDeviceState = create(
    persist(() => ({ airplaneMode: false, diskFull: false, clockAheadMs: 0 }), {
        name: "stand-ins/device",
        storage: createJSONStorage(() => localStorage),
    }),
);

export function refuseWhenDiskFull() {
    if (useDeviceState.getState().diskFull) throw new Error("No space left on device");
}
