// A health store belongs to one phone, so its connection is kept on the phone.
import { currentAthlete } from "../../state/sessionStore.js";
import { getServices } from "../../state/services.js";
import { usePhoneHealthStore } from "../../state/watchStore.js";

const keyOf = (uid) => `health-store:${uid}`;

export async function loadHealthLink(uid) {
    const { healthStore, storage } = getServices();
    const isAvailable = await healthStore.isAvailable();
    const link = JSON.parse(await storage.getItem(keyOf(uid)));
    if (currentAthlete()?.id === uid) usePhoneHealthStore.setState({ isAvailable, link: isAvailable ? link : null });
}

/** Null disconnects. */
export async function saveHealthLink(link) {
    usePhoneHealthStore.setState({ link });
    await getServices().storage.setItem(keyOf(currentAthlete().id), JSON.stringify(link));
}

/** Resolves with false if the athlete allows nothing. */
export async function connectHealthStore() {
    const { healthStore, clock } = getServices();
    const isAllowed = await healthStore.requestAccess();
    if (isAllowed) await saveHealthLink({ connectedAt: clock.now(), lastSyncAt: null, marks: {} });
    return isAllowed;
}
