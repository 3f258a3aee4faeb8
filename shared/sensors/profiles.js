import createPowerDecoder from "./cyclingPower.js";
import decodeHeartRate from "./heartRate.js";

/** Sensors report about once a second. A value older than this is no reading. */
export const READING_LIFE_SEC = 3;

/** The standard Bluetooth services. A decoder turns `(bytes, at)` into values like `silence`. */
export const SENSOR_PROFILES = {
    heartRate: {
        label: "Heart-rate strap",
        service: "180d",
        characteristic: "2a37",
        silence: { hr: null },
        createDecoder: () => (bytes) => ({ hr: decodeHeartRate(bytes) }),
    },
    power: {
        label: "Power meter",
        service: "1818",
        characteristic: "2a63",
        silence: { powerW: null, cadence: null },
        createDecoder: createPowerDecoder,
    },
};

/** Phones give a standard UUID in either case, as 4 digits or in full. */
export const shortUuid = (uuid) => uuid.toLowerCase().replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, "$1");

/** The kinds of sensor that a device with these services can act as. */
export const sensorKinds = (serviceUuids) =>
    Object.keys(SENSOR_PROFILES).filter((kind) => serviceUuids.map(shortUuid).includes(SENSOR_PROFILES[kind].service));
