import { disableNetwork, doc, enableNetwork, onSnapshot } from "firebase/firestore";
import { createStore } from "zustand/vanilla";
import { athletePath } from "../../shared/account/paths.js";
import { connection } from "../connection.js";

/** `connected` is what the phone says of its network; `reachable` is whether the database answers over it. */
export const connectivity = createStore(() => ({ connected: true, reachable: true }));

export const isOnline = ({ connected, reachable }) => connected && reachable;

export async function setConnected(connected) {
    const regained = connected && !connectivity.getState().connected;
    connectivity.setState({ connected });
    if (!regained) return;
    // Restarting the client's streams skips what is left of its back-off, which grows to a minute.
    await Promise.all([disableNetwork(connection.db), enableNetwork(connection.db)]);
}

export function watchReachability(uid) {
    const assumeReachable = () => connectivity.setState({ reachable: true });
    const stop = onSnapshot(
        doc(connection.db, athletePath(uid)),
        { includeMetadataChanges: true },
        ({ metadata }) => connectivity.setState({ reachable: !metadata.fromCache }),
        assumeReachable,
    );
    return () => {
        stop();
        assumeReachable();
    };
}
