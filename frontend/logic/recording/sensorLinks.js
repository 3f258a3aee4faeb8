// Keeps the paired sensors connected while anything needs them, and passes their readings to the recording.
import { SENSOR_PROFILES } from "../../../shared/sensors/profiles.js";
import { isRecording } from "../../state/recordingStore.js";
import { useSensorStore } from "../../state/sensorStore.js";
import { getServices } from "../../state/services.js";
import { logEvent } from "./recorder.js";
import setAlarm from "./setAlarm.js";

const PAIRED_KEY = "paired-sensors";
const RETRY_MS = 3000;
// Some sensors report four times a second, and a sample holds one value.
const LEAST_READING_GAP_MS = 700;

const stopLinks = {};
let holders = 0;

function setLatest(kind, reading) {
    useSensorStore.setState(({ latest }) => ({ latest: { ...latest, [kind]: reading } }));
    if (isRecording()) logEvent("reading", { values: reading?.values ?? SENSOR_PROFILES[kind].silence });
}

function receiver(kind) {
    const decode = SENSOR_PROFILES[kind].createDecoder();
    return (bytes) => {
        const at = getServices().clock.now();
        const values = decode(bytes, at);
        const previous = useSensorStore.getState().latest[kind];
        if (!previous || Math.abs(at - previous.at) >= LEAST_READING_GAP_MS) setLatest(kind, { at, values });
    };
}

export async function checkRadio({ ask }) {
    const radio = await getServices().sensors.radioState({ ask });
    useSensorStore.setState({ radio });
    return radio;
}

function link(kind, deviceId) {
    let stopped = false;
    let disconnect = null;
    let cancelRetry = null;
    const isLive = () => Boolean(useSensorStore.getState().latest[kind]);

    function hangUp() {
        cancelRetry?.();
        disconnect?.();
        disconnect = null;
        if (isLive()) setLatest(kind, null);
    }

    // A link that worked is dialled again at once: indoors, nothing else may wake a locked phone.
    function retry() {
        const wasLive = isLive();
        hangUp();
        if (wasLive) connect();
        else if (!stopped) cancelRetry = setAlarm(connect, RETRY_MS);
    }

    async function connect() {
        const radio = await checkRadio({ ask: false });
        if (stopped) return;
        if (radio !== "ready") return retry();
        const handlers = { onPacket: receiver(kind), onDrop: retry };
        disconnect = getServices().sensors.connect(deviceId, SENSOR_PROFILES[kind], handlers);
    }

    connect();
    return () => {
        stopped = true;
        hangUp();
    };
}

function relink(kind) {
    const device = useSensorStore.getState().paired[kind];
    stopLinks[kind]?.();
    stopLinks[kind] = holders > 0 && device ? link(kind, device.id) : null;
}

const relinkAll = () => Object.keys(SENSOR_PROFILES).forEach(relink);

async function linkRemembered() {
    const stored = await getServices().storage.getItem(PAIRED_KEY);
    useSensorStore.setState({ paired: JSON.parse(stored) ?? {} });
    relinkAll();
}

/** Returns the function that lets go. Sensors disconnect when the last holder has. */
export function keepSensorsConnected() {
    holders += 1;
    if (holders === 1) linkRemembered();
    return () => {
        holders -= 1;
        if (holders === 0) relinkAll();
    };
}

/** Remembers one device for each kind of sensor; null forgets it. */
export async function pairSensor(kind, device) {
    const paired = { ...useSensorStore.getState().paired, [kind]: device };
    await getServices().storage.setItem(PAIRED_KEY, JSON.stringify(paired));
    useSensorStore.setState({ paired });
    relink(kind);
}
