import { PermissionsAndroid, Platform } from "react-native";
import BleManager, { BleScanMode, BleState } from "react-native-ble-manager";
import { SENSOR_PROFILES, shortUuid } from "../../../shared/sensors/profiles.js";

const SERVICES = Object.values(SENSOR_PROFILES).map(({ service }) => service);

const RADIO_STATES = {
    [BleState.On]: "ready",
    [BleState.Off]: "off",
    [BleState.TurningOff]: "off",
    [BleState.Unauthorized]: "denied",
    [BleState.Unsupported]: "unsupported",
};

let started = null;
let scans = 0;
// The devices that a scan has seen since Bluetooth was last off.
const sighted = new Set();

async function isPermitted(ask) {
    if (Platform.OS !== "android") return true;
    const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
    const needed = Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
    if (ask) await PermissionsAndroid.requestMultiple(needed);
    return (await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)))).every(Boolean);
}

// Stopping what has already stopped is refused, and leaves nothing to do.
const unlessGone = (stopping) => Promise.allSettled([stopping]);

async function start() {
    await BleManager.start({ showAlert: false });
    BleManager.onDidUpdateState(({ state }) => state !== BleState.On && sighted.clear());
}

/** Returns the function that ends the scan. The library has only one, so it runs until its last user has left. */
function scan({ onFound, onError }) {
    let subscription = BleManager.onDiscoverPeripheral(({ id, name, advertising }) =>
        onFound({ id, name: advertising.localName ?? name ?? null, services: advertising.serviceUUIDs ?? [] }),
    );
    if (++scans === 1) BleManager.scan({ serviceUUIDs: SERVICES, scanMode: BleScanMode.Balanced }).catch(onError);
    return () => {
        if (subscription && --scans === 0) unlessGone(BleManager.stopScan());
        subscription?.remove();
        subscription = null;
    };
}

/** Android finds a remembered address only once a scan has seen it. Returns the function that gives up. */
function whenSighted(id, { onSighted, onError }) {
    function onFound(device) {
        if (device.id !== id) return;
        sighted.add(id);
        stopScan();
        onSighted();
    }
    const stopScan = scan({ onFound, onError });
    return stopScan;
}

export default {
    scan,

    /** "ready", "starting", "off", "denied" or "unsupported". iOS asks for permission when Bluetooth first starts. */
    async radioState({ ask }) {
        if (!(await isPermitted(ask))) return "denied";
        try {
            await (started ??= start());
        } catch {
            return "unsupported";
        }
        return RADIO_STATES[await BleManager.checkState()] ?? "starting";
    },

    /** Waits, without a time limit, for the device to come in range. Returns the function that disconnects. */
    connect(id, { service, characteristic }, { onPacket, onDrop }) {
        let wanted = true;
        const drop = () => wanted && onDrop();
        const subscriptions = [
            BleManager.onDidUpdateValueForCharacteristic((update) => {
                if (update.peripheral === id && shortUuid(update.characteristic) === characteristic)
                    onPacket(update.value);
            }),
            BleManager.onDisconnectPeripheral(({ peripheral }) => peripheral === id && drop()),
            BleManager.onDidUpdateState(({ state }) => state !== BleState.On && drop()),
        ];
        // Without autoconnect Android connects much sooner, but gives up after 30 seconds.
        const dial = (autoconnect) =>
            BleManager.connect(id, { autoconnect })
                .then(() => BleManager.retrieveServices(id, [service]))
                .then(() => BleManager.startNotification(id, service, characteristic))
                .catch(drop);
        if (Platform.OS !== "android" || sighted.has(id)) dial(true);
        else subscriptions.push({ remove: whenSighted(id, { onSighted: () => dial(false), onError: drop }) });
        return () => {
            wanted = false;
            subscriptions.forEach((subscription) => subscription.remove());
            unlessGone(BleManager.disconnect(id));
        };
    },
};
