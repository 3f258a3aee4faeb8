import { useEffect } from "react";

import { SENSOR_PROFILES } from "../../../shared/sensors/profiles.js";
import ActionPill from "../../components/common/ActionPill.js";
import Band from "../../components/common/Band.js";
import ListRow from "../../components/common/ListRow.js";
import Screen from "../../components/common/Screen.js";
import NearbySensors from "../../components/recording/sensors/NearbySensors.js";
import { SENSOR_LOOKS, sensorStatus } from "../../components/recording/sensors/sensorLooks.js";
import useSensorReadings from "../../hooks/recording/useSensorReadings.js";
import useAction from "../../hooks/useAction.js";
import { keepSensorsConnected, pairSensor } from "../../logic/recording/sensorLinks.js";

export default function SensorsScreen() {
    const sensors = useSensorReadings();
    const pairing = useAction(pairSensor);
    useEffect(() => keepSensorsConnected(), []);

    return (
        <Screen title="Sensors">
            <Band title="Your sensors" subtitle="They connect by themselves when you open Record." flush>
                {Object.entries(sensors).map(([kind, sensor]) => (
                    <ListRow
                        key={kind}
                        {...SENSOR_LOOKS[kind]}
                        title={sensor.device?.name ?? SENSOR_PROFILES[kind].label}
                        subtitle={sensor.device ? sensorStatus(sensor) : "Not paired"}
                    >
                        {sensor.device && (
                            <ActionPill
                                label="Forget"
                                aria-label={`Forget ${sensor.device.name}`}
                                color="secondary"
                                onPress={() => pairing.run(kind, null)}
                            />
                        )}
                    </ListRow>
                ))}
            </Band>
            <NearbySensors onPair={pairing.run} />
        </Screen>
    );
}
