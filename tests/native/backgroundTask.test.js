// The phone launches the app for a location update: the entry's module-scope calls run, and no view is mounted.
import { encodeTrack } from "../../shared/geo/track.js";
import { replayLog } from "../../shared/recording/recording.js";
import { corners, placeAt, travel } from "../support/ground.js";
import memoryDevice from "../support/memoryDevice.js";
import recordingRig, { instantOf } from "../support/recordingRig.js";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: async () => true }));
jest.mock("expo-location", () => ({
    ...jest.requireActual("expo-location"),
    startLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
}));

const LOG_PATH = "users/ana/recording.log";
const WAY = corners("0,0 0,900 300,900");

const locations = travel(WAY).map(({ lat, lng }, second) => ({
    timestamp: instantOf(second) + 0.37,
    coords: { latitude: lat, longitude: lng, accuracy: 4, altitude: 0, altitudeAccuracy: -1, speed: -1 },
}));

function launchInBackground(device) {
    jest.resetModules();
    const said = [];
    let now = 0;
    const services = {
        ...device,
        location: require("../../frontend/services/recording/location.js").default,
        clock: { now: () => now },
        speech: { say: (text) => said.push(text) },
        vibration: { buzz: jest.fn() },
    };
    require("../../frontend/state/services.js").provideServices(services);
    require("../../frontend/logic/recording/listenForFixes.js").default(services);
    const [[, task]] = require("expo-task-manager").defineTask.mock.calls;

    async function deliver(list) {
        for (const location of list) {
            now = location.timestamp + 200;
            await task({ data: { locations: [location] }, error: null });
        }
    }
    return { task, deliver, said };
}

function phoneWithRecording(setup) {
    const device = memoryDevice();
    device.disk.texts.set("recording-owner", "ana").set(LOG_PATH, recordingRig({ ownerId: "ana", ...setup }).log());
    return device;
}

test("fixes delivered to the background task, with <App> never rendered, are in the recording", async () => {
    const device = phoneWithRecording();
    await launchInBackground(device).deliver(locations.slice(0, 100));
    const relaunched = launchInBackground(device);
    await relaunched.task({ data: null, error: { code: 0, message: "Location unknown" } });
    await relaunched.deliver(locations.slice(100));

    const { track } = replayLog(device.disk.texts.get(LOG_PATH)).recording.gps;
    expect(track.timeSec).toHaveLength(locations.length);
    expect(track.distanceM.at(-1)).toBeCloseTo(1200, -1);
    expect(new Set(track.altitudeM)).toEqual(new Set([null]));
});

test("turns and splits are spoken with no view", async () => {
    const route = { trackPolyline: encodeTrack([WAY.map(placeAt)]) };
    const { deliver, said } = launchInBackground(phoneWithRecording({ route, speakSplits: true }));
    await deliver(locations);
    expect(said.join("\n")).toMatch(
        /on the route.\n.*turn right.\n1 kilometre. Split 5 minutes 3\d seconds.*\n.*end of the route/,
    );
});

test("fixes that nobody is recording switch the updates off", async () => {
    const device = memoryDevice();
    await launchInBackground(device).deliver(locations.slice(0, 1));
    expect(require("expo-location").stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
    expect(device.disk.texts.size).toBe(0);
});
