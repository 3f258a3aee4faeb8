import { READING_LIFE_SEC, SENSOR_PROFILES } from "../../../shared/sensors/profiles.js";
import { useSensorStore } from "../../state/sensorStore.js";
import useTickingNow from "./useTickingNow.js";

/** For each kind of sensor, `{ device, live, values }`. A sensor that has gone quiet has null values. */
export default function useSensorReadings() {
    const now = useTickingNow();
    const { paired, latest } = useSensorStore();
    const readingOf = ([kind, { silence }]) => {
        const live = now - latest[kind]?.at <= READING_LIFE_SEC * 1000;
        return [kind, { device: paired[kind] ?? null, live, values: live ? latest[kind].values : silence }];
    };
    return Object.fromEntries(Object.entries(SENSOR_PROFILES).map(readingOf));
}
