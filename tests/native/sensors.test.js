// The real Bluetooth adapter and the links above it, on an Android phone whose radio the test plays.
import memoryDevice from "../support/memoryDevice.js";

jest.mock("react-native-ble-manager", () => {
    const radio = new (require("node:events"))();
    const on = (name) => (listener) => {
        radio.on(name, listener);
        return { remove: () => radio.off(name, listener) };
    };
    const calls = ["start", "scan", "stopScan", "connect", "disconnect", "retrieveServices", "startNotification"];
    return {
        ...jest.requireActual("../../node_modules/react-native-ble-manager/src/types"),
        __esModule: true,
        default: {
            ...Object.fromEntries(calls.map((name) => [name, jest.fn(async () => null)])),
            radio,
            checkState: jest.fn(async () => "on"),
            onDiscoverPeripheral: on("found"),
            onDidUpdateValueForCharacteristic: on("packet"),
            onDisconnectPeripheral: on("drop"),
            onDidUpdateState: on("state"),
        },
    };
});

const STRAP = { id: "D0:70:11:22:33:44", name: "Strap", advertising: { serviceUUIDs: ["180d"] } };
const PACKET = { peripheral: STRAP.id, characteristic: "00002a37-0000-1000-8000-00805f9b34fb", value: [0, 141] };

let ble;
let sensors;
let latest;
let release;

async function emit(name, event) {
    ble.radio.emit(name, event);
    await jest.advanceTimersByTimeAsync(0);
}

const dialled = () => ble.connect.mock.calls.map(([, { autoconnect }]) => (autoconnect ? "patient" : "direct"));

beforeEach(async () => {
    jest.resetModules();
    jest.useFakeTimers();
    const { PermissionsAndroid, Platform } = require("react-native");
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(true);
    ble = require("react-native-ble-manager").default;
    sensors = require("../../frontend/services/recording/sensors.js").default;
    latest = () => require("../../frontend/state/sensorStore.js").useSensorStore.getState().latest.heartRate?.values;

    const device = memoryDevice();
    await device.storage.setItem("paired-sensors", JSON.stringify({ heartRate: STRAP }));
    require("../../frontend/state/services.js").provideServices({ ...device, sensors, clock: Date });
    release = require("../../frontend/logic/recording/sensorLinks.js").keepSensorsConnected();
    await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
    release();
    jest.useRealTimers();
});

test("a remembered strap is looked for first, and dialled again after a drop without any timer", async () => {
    expect([ble.scan.mock.calls.length, dialled()]).toEqual([1, []]);
    await emit("found", STRAP);
    await emit("packet", PACKET);
    expect([ble.stopScan.mock.calls.length, dialled(), latest()]).toEqual([1, ["direct"], { hr: 141 }]);

    await emit("drop", { peripheral: STRAP.id });
    expect([dialled(), latest()]).toEqual([["direct", "patient"], undefined]);
    await emit("packet", PACKET);
    expect(latest()).toEqual({ hr: 141 });
});

test("after Bluetooth was off, the strap is looked for again", async () => {
    await emit("found", STRAP);
    await emit("packet", PACKET);
    ble.checkState.mockResolvedValueOnce("off");
    await emit("state", { state: "off" });
    await jest.advanceTimersByTimeAsync(3000);
    expect([ble.scan.mock.calls.length, dialled(), latest()]).toEqual([2, ["direct"], undefined]);
    await emit("found", STRAP);
    expect(dialled()).toEqual(["direct", "direct"]);
});

test("finding the remembered strap does not end the Sensors screen's search", async () => {
    const onFound = jest.fn();
    const stopScan = sensors.scan({ onFound });
    await emit("found", STRAP);
    expect(onFound).toHaveBeenCalledWith({ id: STRAP.id, name: "Strap", services: ["180d"] });
    expect(ble.stopScan).not.toHaveBeenCalled();
    stopScan();
    expect([ble.scan.mock.calls.length, ble.stopScan.mock.calls.length]).toEqual([1, 1]);
});
