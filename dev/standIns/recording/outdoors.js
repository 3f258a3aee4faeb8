import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const survivingReloads = (name, state) =>
    create(persist(() => state, { name: `stand-ins/${name}`, storage: createJSONStorage(() => sessionStorage) }));

/** The simulated athlete and their surroundings. */
export const useOutdoors = survivingReloads("outdoors", {
    access: "background",
    signalLost: false,
    standingStill: false,
    speedMps: 3.3,
    // Simulated seconds to a real one while a track is recorded. At 0 time passes only through play().
    playback: 1,
    // Seconds into a timed course, or metres into any other.
    progress: 0,
    radio: "ready",
    strapInRange: true,
    meterInRange: true,
});

/** The chosen course, apart from the rest because it is large and seldom changes. Null is the generated loop. */
export const useCourse = survivingReloads("course", { course: null });

/** What the phone gives out. */
export const useOutputs = create(() => ({ said: [], buzzes: 0, awake: false }));

export function changeOutdoors(changes) {
    useOutdoors.setState(changes);
    // On a phone a permission changes in its settings, so the app sees it on coming back.
    if ("access" in changes) document.dispatchEvent(new Event("visibilitychange"));
}
