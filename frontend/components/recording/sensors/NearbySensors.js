import BluetoothOff from "lucide-react-native/icons/bluetooth-off";

import { SENSOR_PROFILES } from "../../../../shared/sensors/profiles.js";
import useSensorScan from "../../../hooks/recording/useSensorScan.js";
import { useSensorStore } from "../../../state/sensorStore.js";
import { getServices } from "../../../state/services.js";
import ActionPill from "../../common/ActionPill.js";
import Band from "../../common/Band.js";
import EmptyState from "../../common/EmptyState.js";
import ListRow from "../../common/ListRow.js";
import Spinner from "../../common/Spinner.js";
import { SENSOR_LOOKS } from "./sensorLooks.js";

const OBSTACLES = {
    off: { title: "Bluetooth is off", message: "Turn it on, and the search starts by itself." },
    denied: {
        title: "Tercet may not use Bluetooth",
        message: "Allow it in the phone's settings to pair a sensor.",
        action: { label: "Open settings", onPress: () => getServices().phoneSettings.open() },
    },
    unsupported: { title: "No Bluetooth on this phone", message: "You can still record without sensors." },
};

export default function NearbySensors({ onPair }) {
    const { radio, found } = useSensorScan();
    const paired = useSensorStore((state) => state.paired);
    if (OBSTACLES[radio]) return <EmptyState icon={BluetoothOff} color="warning" {...OBSTACLES[radio]} />;

    return (
        <Band title="Nearby" flush>
            {found
                .filter(({ kind, id }) => paired[kind]?.id !== id)
                .map(({ kind, id, name }) => (
                    <ListRow
                        key={kind + id}
                        {...SENSOR_LOOKS[kind]}
                        title={name}
                        subtitle={SENSOR_PROFILES[kind].label}
                    >
                        <ActionPill
                            label="Pair"
                            aria-label={`Pair ${name}`}
                            onPress={() => onPair(kind, { id, name })}
                        />
                    </ListRow>
                ))}
            <ListRow
                leading={<Spinner label="Looking for sensors" />}
                title="Looking for sensors"
                subtitle="Put the strap on or turn the cranks to wake it, and disconnect it from other apps."
            />
        </Band>
    );
}
