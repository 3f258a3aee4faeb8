import { useEffect, useState } from "react";

import { SENSOR_PROFILES, sensorKinds } from "../../../shared/sensors/profiles.js";
import { checkRadio } from "../../logic/recording/sensorLinks.js";
import { useSensorStore } from "../../state/sensorStore.js";
import { getServices } from "../../state/services.js";
import { notifyError } from "../../utils/notify.js";

const RADIO_CHECK_MS = 1500;

/** Scans for as long as it is mounted and Bluetooth is on. `found` has a `{ kind, id, name }` for each use of a device. */
export default function useSensorScan() {
    const radio = useSensorStore((state) => state.radio);
    const [found, setFound] = useState({});

    useEffect(() => {
        checkRadio({ ask: true });
        const timer = setInterval(() => checkRadio({ ask: false }), RADIO_CHECK_MS);
        return () => clearInterval(timer);
    }, []);

    useEffect(() => {
        if (radio !== "ready") return undefined;
        function onFound({ id, name, services }) {
            for (const kind of sensorKinds(services)) {
                const sensor = { kind, id, name: name ?? SENSOR_PROFILES[kind].label };
                setFound((known) => (known[kind + id] ? known : { ...known, [kind + id]: sensor }));
            }
        }
        const onError = () => notifyError("The search for sensors failed. Turn Bluetooth off and on again.");
        return getServices().sensors.scan({ onFound, onError });
    }, [radio]);

    return { radio, found: Object.values(found) };
}
