import { watchSignedInUser } from "../../../backend/account/signedInUser.js";
import { connection } from "../../../backend/connection.js";
import { setConnected, watchReachability } from "../../../backend/data/connectivity.js";
import { closeAllSources, liveSources, openSource } from "../../../backend/data/liveSources.js";
import withPendingWrites from "../../../backend/data/pendingWrites.js";
import { forgetCopiesOfSignedOut } from "../../../backend/data/storedCopies.js";
import { openOutbox, outbox } from "../../../backend/outbox/outbox.js";
import { athletePath } from "../../../shared/account/paths.js";
import { keepMinutes } from "../../state/minuteStore.js";
import { getServices } from "../../state/services.js";
import { PHASE, useSessionStore } from "../../state/sessionStore.js";
import announceRefusal from "./announceRefusal.js";

const PHASE_WITHOUT_ATHLETE = { loading: PHASE.loading, ready: PHASE.onboarding };

function beginSession(uid, workers) {
    connection.uid = uid;
    useSessionStore.setState({ phase: PHASE.loading });
    const path = athletePath(uid);
    const queue = openOutbox({ onRefused: announceRefusal });
    const stops = [queue.close, closeAllSources, watchReachability(uid), openSource(path)];
    let working = false;
    let ended = false;

    function follow() {
        const { status, data } = withPendingWrites(path, liveSources.getState()[path], outbox.getState().writes);
        if (!data) return useSessionStore.setState({ phase: PHASE_WITHOUT_ATHLETE[status] ?? PHASE.unreachable });
        const { phase, athlete } = useSessionStore.getState();
        if (phase !== PHASE.ready || JSON.stringify(athlete) !== JSON.stringify(data)) {
            useSessionStore.setState({ phase: PHASE.ready, athlete: data });
        }
        if (working) return;
        working = true;
        stops.push(...workers.map((start) => start()));
    }

    queue.loaded.then(() => {
        if (ended) return;
        stops.push(
            liveSources.subscribe((now, before) => now[path] !== before[path] && follow()),
            outbox.subscribe(follow),
        );
        follow();
    });

    return () => {
        ended = true;
        stops.reverse().forEach((stop) => stop?.());
        connection.uid = null;
    };
}

/** Follows who is signed in. Each of `workers` starts once the athlete is known, and returns its own stop. */
export default function keepSession(workers) {
    let endSession = null;
    const stops = [
        keepMinutes(),
        getServices().network.watch(setConnected),
        watchSignedInUser((uid) => {
            if (uid && uid === connection.uid) return;
            endSession?.();
            endSession = uid ? beginSession(uid, workers) : null;
            if (!uid) useSessionStore.setState({ phase: PHASE.signedOut, athlete: null });
            forgetCopiesOfSignedOut();
        }),
    ];
    return () => {
        stops.forEach((stop) => stop());
        endSession?.();
    };
}
