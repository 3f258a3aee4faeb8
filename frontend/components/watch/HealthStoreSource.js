import HeartPulse from "lucide-react-native/icons/heart-pulse";
import useAction from "../../hooks/useAction.js";
import useSyncNow from "../../hooks/watch/useSyncNow.js";
import { connectHealthStore, saveHealthLink } from "../../logic/watch/healthLink.js";
import syncHealthStore from "../../logic/watch/syncHealthStore.js";
import { confirm } from "../../state/overlayStore.js";
import { getServices } from "../../state/services.js";
import { usePhoneHealthStore } from "../../state/watchStore.js";
import { notifyError } from "../../utils/notify.js";
import ConnectedSource from "./ConnectedSource.js";
import OfferedSource from "./OfferedSource.js";

const KIND_WORDS = {
    workouts: "Workouts",
    hr: "Heart rate",
    power: "Power",
    distance: "Distance",
    sleep: "Sleep",
    rmssd: "HRV",
    restingHr: "Resting heart rate",
    weightKg: "Weight",
    bodyFatPct: "Body fat",
};

async function askToDisconnect(name) {
    const message = `Tercet stops reading from it, and keeps what has arrived. Its permissions are yours to withdraw in ${name}.`;
    if (await confirm({ title: `Disconnect ${name}?`, message, confirmLabel: "Disconnect", destructive: true })) {
        await saveHealthLink(null);
    }
}

export default function HealthStoreSource() {
    const { name, openSettings } = getServices().healthStore;
    const { isAvailable, link, refusedKinds, isSyncing, isBehind } = usePhoneHealthStore();
    const syncNow = useSyncNow(name, syncHealthStore);
    const review = openSettings && { label: "Review", onPress: openSettings };
    const disconnect = useAction(() => askToDisconnect(name));
    const connect = useAction(async () => {
        if (await connectHealthStore()) syncNow();
        else notifyError(`Tercet may read nothing from ${name}.`, { action: review });
    });

    if (!isAvailable) return null;
    if (!link) {
        return (
            <OfferedSource
                icon={HeartPulse}
                name={name}
                promise="What your watch's app saves on this phone"
                connect={connect}
            />
        );
    }
    const refused = refusedKinds.map((kind) => KIND_WORDS[kind]).join(" · ");
    return (
        <ConnectedSource
            icon={HeartPulse}
            name={name}
            status={isBehind ? "behind" : "connected"}
            lastSyncAt={link.lastSyncAt}
            sync={{ busy: isSyncing, onPress: syncNow }}
            disconnect={disconnect}
            notices={[refused && { title: "Not shared with Tercet", message: refused, action: review }]}
        />
    );
}
