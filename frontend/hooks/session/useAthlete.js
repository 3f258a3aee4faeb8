import { useSessionStore } from "../../state/sessionStore.js";

/** The signed-in user's document, with its `id`. Every screen past onboarding has one. */
export default function useAthlete() {
    return useSessionStore((session) => session.athlete);
}
