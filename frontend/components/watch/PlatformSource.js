import Watch from "lucide-react-native/icons/watch";
import { disconnect } from "../../../backend/watch/watchConnection.js";
import { countOf } from "../../../shared/text/plurals.js";
import { DAY_MS } from "../../../shared/time/days.js";
import useAction from "../../hooks/useAction.js";
import usePlatform from "../../hooks/watch/usePlatform.js";
import useSyncNow from "../../hooks/watch/useSyncNow.js";
import { syncPlatform } from "../../logic/watch/platform.js";
import { useMinuteStore } from "../../state/minuteStore.js";
import { confirm } from "../../state/overlayStore.js";
import { usePlatformStore } from "../../state/watchStore.js";
import { notifyError } from "../../utils/notify.js";
import Loaded from "../common/Loaded.js";
import ConnectedSource from "./ConnectedSource.js";
import OfferedSource from "./OfferedSource.js";

const SKIPPED_SHOWN_MS = 7 * DAY_MS;

async function askToDisconnect(name) {
    const message = "Nothing more will arrive or be sent to your watch. What has arrived stays in Tercet.";
    if (!(await confirm({ title: `Disconnect ${name}?`, message, confirmLabel: "Disconnect", destructive: true })))
        return;
    const { isRevoked } = await disconnect();
    if (!isRevoked) notifyError(`Disconnected, but ${name} did not answer. Remove Tercet in its own settings too.`);
}

function ConnectedPlatform({ name, connection: { status, lastSyncAt, isBehind, skipped }, connect }) {
    const isSyncing = usePlatformStore((state) => state.isSyncing) || !(lastSyncAt || isBehind);
    const syncNow = useSyncNow(name, syncPlatform);
    const disconnecting = useAction(() => askToDisconnect(name));
    const now = useMinuteStore((minute) => minute.now);
    const unread = skipped.filter(({ at }) => now - at < SKIPPED_SHOWN_MS);
    const isExpired = status === "expired";
    const isLate = isBehind && !isExpired;

    return (
        <ConnectedSource
            icon={Watch}
            name={name}
            status={isLate ? "behind" : status}
            lastSyncAt={lastSyncAt}
            sync={
                isExpired
                    ? { label: "Reconnect", busy: connect.busy, onPress: connect.run }
                    : { busy: isSyncing, onPress: syncNow }
            }
            disconnect={disconnecting}
            notices={[
                isLate && {
                    title: "The last sync did not finish",
                    message: "Nothing is lost. The next one catches up.",
                },
                unread.length > 0 && {
                    title: `${countOf(unread.length, "file")} could not be read`,
                    message: unread.at(-1).reason,
                },
            ]}
        />
    );
}

export default function PlatformSource() {
    const { name, connection, connect } = usePlatform();
    if (!name) return null;
    return (
        <Loaded compact result={connection}>
            {(data) =>
                data && data.status !== "none" ? (
                    <ConnectedPlatform name={name} connection={data} connect={connect} />
                ) : (
                    <OfferedSource
                        icon={Watch}
                        name={name}
                        promise="Workouts and health in, planned workouts out"
                        connect={connect}
                    />
                )
            }
        </Loaded>
    );
}
