import { create } from "zustand";

export const PHASE = Object.freeze({
    loading: "loading",
    signedOut: "signedOut",
    // Signed in, but neither the server nor a stored copy can say who this is.
    unreachable: "unreachable",
    onboarding: "onboarding",
    ready: "ready",
});

/** `isOfferingWatch` keeps Onboarding on the screen for one more step after the account has been made. */
export const useSessionStore = create(() => ({ phase: PHASE.loading, athlete: null, isOfferingWatch: false }));

export const currentAthlete = () => useSessionStore.getState().athlete;
