import { useSessionStore } from "../../state/sessionStore.js";

export default function useUnits() {
    return useSessionStore((session) => session.athlete?.units ?? "metric");
}
