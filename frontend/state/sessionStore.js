import { create } from "zustand";

export const PHASE = Object.freeze({
    loading: "loading",
    signedOut: "signedOut",
    // Signed in, but neither the server nor a stored copy can say who this is.
    unreachable: "unreachable",
    onboarding: "onboarding",
    ready: "ready",
});

export const useSessionStore = create(() => ({ phase: PHASE.loading, athlete: null }));

export const currentAthlete = () => useSessionStore.getState().athlete;
