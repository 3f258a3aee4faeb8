import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Linking, PermissionsAndroid, Platform } from "react-native";

const TASK_NAME = "tercet-recording";

const EVERY_SECOND = { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 };

const WHILE_RECORDING = {
    ...EVERY_SECOND,
    activityType: Location.ActivityType.Fitness,
    // The native default is true, whatever the docs say, and iOS never restarts updates that it has paused.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
        notificationTitle: "Tercet is recording",
        notificationBody: "Open Tercet to pause or finish.",
        killServiceOnDestroy: false,
    },
};

// iOS marks an unknown value with a negative number. Android gives an unknown altitude, and its accuracy, as 0.
const known = (value) => (value >= 0 ? value : null);
const hasAltitude = ({ altitude, altitudeAccuracy }) => altitudeAccuracy > 0 || (!altitudeAccuracy && altitude !== 0);

const toFix = ({ timestamp, coords }) => ({
    at: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: known(coords.accuracy),
    altitudeM: hasAltitude(coords) ? coords.altitude : null,
    speedMps: known(coords.speed),
});

/** "unasked", "denied", "approximate", "off", "foreground" or "background". */
async function access() {
    const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
    // Android calls a lapsed "Only this time" denied, but will ask again.
    if (!granted) return canAskAgain ? "unasked" : "denied";
    if (ios?.accuracy === "reduced" || android?.accuracy === "coarse") return "approximate";
    if (!(await Location.hasServicesEnabledAsync())) return "off";
    return (await Location.getBackgroundPermissionsAsync()).granted ? "background" : "foreground";
}

export default {
    access,
    askForForeground: () => Location.requestForegroundPermissionsAsync(),

    /** The system asks only once; after that the choice is in the phone's settings. */
    async askForBackground() {
        // From Android 13 the notice of a running recording is hidden without this.
        if (Platform.OS === "android" && Platform.Version >= 33) {
            await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
        }
        const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
        await (canAskAgain ? Location.requestBackgroundPermissionsAsync() : Linking.openSettings());
    },

    async currentPosition() {
        const { granted } = await Location.requestForegroundPermissionsAsync();
        if (!granted) throw new Error("Tercet may not use your location. Allow it in the phone's settings.");
        try {
            const { lat, lng } = toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
            return { lat, lng };
        } catch (cause) {
            throw new Error("Your location could not be found. Check that location is switched on.", { cause });
        }
    },

    /** Fixes for the screen before the start. Resolves to the function that stops them. */
    async watch(onFix) {
        const subscription = await Location.watchPositionAsync(EVERY_SECOND, (position) => onFix(toFix(position)));
        return () => subscription.remove();
    },

    defineTask(onFixes) {
        // An error comes without data and means that there is no fix for now, which the recording shows by itself.
        TaskManager.defineTask(TASK_NAME, async ({ data }) => {
            if (data?.locations) await onFixes(data.locations.map(toFix));
        });
    },

    startUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, WHILE_RECORDING),

    async stopUpdates() {
        if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
};
