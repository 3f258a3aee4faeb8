import { create } from "zustand";

export const usePlatformStore = create(() => ({ isSyncing: false }));

/** The phone's health store. While it is connected, `link` is `{ connectedAt, lastSyncAt, marks }`. */
export const usePhoneHealthStore = create(() => ({
    isAvailable: false,
    link: null,
    refusedKinds: [],
    isSyncing: false,
    isBehind: false,
    awaitsWorkout: false,
}));
