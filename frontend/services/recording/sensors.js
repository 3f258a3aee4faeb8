import { PermissionsAndroid, Platform } from "react-native";
import BleManager, { BleScanMode, BleState } from "react-native-ble-manager";
import { shortUuid } from "../../../shared/sensors/profiles.js";

const RADIO_STATES = {
    [BleState.On]: "ready",
    [BleState.Off]: "off",
    [BleState.TurningOff]: "off",
    [BleState.Unauthorized]: "denied",
    [BleState.Unsupported]: "unsupported",
};

let started = null;

async function isPermitted(ask) {
    if (Platform.OS !== "android") return true;
    const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
    const needed = Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
    if (ask) await PermissionsAndroid.requestMultiple(needed);
    return (await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)))).every(Boolean);
}

// Stopping what has already stopped is refused, and leaves nothing to do.
const unlessGone = (stopping) => Promise.allSettled([stopping]);

export default {
    /** "ready", "starting", "off", "denied" or "unsupported". iOS asks for permission when Bluetooth first starts. */
    async radioState({ ask }) {
        if (!(await isPermitted(ask))) return "denied";
        try {
            await (started ??= BleManager.start({ showAlert: false }));
        } catch {
            return "unsupported";
        }
        return RADIO_STATES[await BleManager.checkState()] ?? "starting";
    },

    /** Returns the function that ends the scan. */
    scan(serviceUUIDs, { onFound, onError }) {
        const subscription = BleManager.onDiscoverPeripheral(({ id, name, advertising }) =>
            onFound({ id, name: advertising.localName ?? name ?? null, services: advertising.serviceUUIDs ?? [] }),
        );
        BleManager.scan({ serviceUUIDs, scanMode: BleScanMode.LowLatency }).catch(onError);
        return () => {
            subscription.remove();
            unlessGone(BleManager.stopScan());
        };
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
        BleManager.connect(id, { autoconnect: true })
            .then(() => BleManager.retrieveServices(id, [service]))
            .then(() => BleManager.startNotification(id, service, characteristic))
            .catch(drop);
        return () => {
            wanted = false;
            subscriptions.forEach((subscription) => subscription.remove());
            unlessGone(BleManager.disconnect(id));
        };
    },
};
