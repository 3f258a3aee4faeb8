import { historyStart } from "../../../shared/watch/connection.js";
import { getServices } from "../../state/services.js";
import { currentAthlete } from "../../state/sessionStore.js";
import { usePhoneHealthStore } from "../../state/watchStore.js";
import waitForTurn from "../files/waitForTurn.js";
import { saveHealthLink } from "./healthLink.js";
import importStoreDays from "./importStoreDays.js";
import importStoreWorkouts from "./importStoreWorkouts.js";

const { getState, setState } = usePhoneHealthStore;

async function readStore({ healthStore, clock }, link) {
    const isStopped = () => getState().link?.connectedAt !== link.connectedAt;
    function currentLink() {
        if (isStopped()) throw new Error("The health store was disconnected, or its athlete signed out.");
        return getState().link;
    }

    const reader = await healthStore.open();
    setState({ refusedKinds: reader.refusedKinds });
    const sync = {
        reader,
        link,
        athlete: currentAthlete(),
        since: historyStart(link.lastSyncAt ?? link.connectedAt),
        takeTurn: () => waitForTurn(isStopped).then(currentLink),
        saveMarks: (marks) => saveHealthLink({ ...link, marks: { ...currentLink().marks, ...marks } }),
    };
    const [days] = await Promise.allSettled([importStoreDays(sync)]);
    const { added, arriving, failed } = reader.kinds.includes("workouts") ? await importStoreWorkouts(sync) : {};
    setState({ awaitsWorkout: arriving > 0 });
    if (failed || days.reason) throw days.reason ?? new Error("A workout could not be read.");
    await saveHealthLink({ ...currentLink(), lastSyncAt: clock.now() });
    return { activities: added, healthDays: days.value };
}

/** Reads on from where the last read stopped. Resolves with the new `activities` and `healthDays`. */
export default async function syncHealthStore() {
    const services = getServices();
    setState({ isSyncing: true, isBehind: false, awaitsWorkout: false });
    try {
        return await readStore(services, getState().link);
    } catch (cause) {
        setState({ isBehind: true });
        throw new Error(`${services.healthStore.name} could not be read to the end. Nothing is lost: try again.`, {
            cause,
        });
    } finally {
        setState({ isSyncing: false });
    }
}
