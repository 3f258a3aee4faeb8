import { AppState } from "react-native";
import { create } from "zustand";
import { MINUTE_MS } from "../../shared/time/days.js";
import { getServices } from "./services.js";

/** The time, at most a minute old, for views that change at midnight or at a set hour. */
export const useMinuteStore = create(() => ({ now: 0 }));

export function keepMinutes() {
    const tick = () => useMinuteStore.setState({ now: getServices().clock.now() });
    tick();
    const timer = setInterval(tick, MINUTE_MS);
    const foreground = AppState.addEventListener("change", tick);
    return () => {
        clearInterval(timer);
        foreground.remove();
    };
}
