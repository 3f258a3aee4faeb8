// A sync that nobody asked for fails quietly: Settings shows that it is behind, and the next one catches up.
import { AppState } from "react-native";
import { connectivity, isOnline } from "../../../backend/data/connectivity.js";
import { liveSources, openSource } from "../../../backend/data/liveSources.js";
import { watchConnectionPath } from "../../../shared/watch/connection.js";
import { getServices } from "../../state/services.js";
import { currentAthlete } from "../../state/sessionStore.js";
import { usePhoneHealthStore, usePlatformStore } from "../../state/watchStore.js";
import { loadHealthLink } from "./healthLink.js";
import { syncPlatform } from "./platform.js";
import syncHealthStore from "./syncHealthStore.js";

const LOOK_AGAIN_MS = 30_000;

const quietly = (work) => work.catch(() => null);

function nowAndAtFront(work) {
    work();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && work());
    return () => subscription.remove();
}

export function syncPlatformAtFront() {
    if (!getServices().watchPlatform) return null;
    const path = watchConnectionPath(currentAthlete().id);
    let isDue = false;

    function syncIfDue() {
        const { status, data } = liveSources.getState()[path] ?? {};
        if (!isDue || status !== "ready" || !isOnline(connectivity.getState())) return;
        isDue = false;
        if (data?.status === "connected" && !usePlatformStore.getState().isSyncing) quietly(syncPlatform());
    }

    const stops = [
        openSource(path),
        liveSources.subscribe(syncIfDue),
        connectivity.subscribe(syncIfDue),
        nowAndAtFront(() => {
            isDue = true;
            syncIfDue();
        }),
    ];
    return () => stops.forEach((stop) => stop());
}

export function syncHealthStoreAtFront() {
    const { id: uid } = currentAthlete();
    const { getState, setState, getInitialState } = usePhoneHealthStore;

    async function sync() {
        // Health Connect can be installed while the app waits in the background.
        if (!getState().isAvailable) await loadHealthLink(uid);
        if (getState().link && !getState().isSyncing && AppState.currentState !== "background") await syncHealthStore();
    }

    const stop = nowAndAtFront(() => quietly(sync()));
    const timer = setInterval(() => getState().awaitsWorkout && quietly(sync()), LOOK_AGAIN_MS);
    return () => {
        stop();
        clearInterval(timer);
        setState(getInitialState());
    };
}
