const PAGE_COLOUR = "#090909";
const appId = process.env.TERCET_APP_ID || "app.tercet";
const signInScheme = process.env.EXPO_PUBLIC_SIGN_IN_REDIRECT_URI?.split(":")[0] || "tercet";

const LOCATION = {
    locationWhenInUsePermission: "Tercet uses your location to record the route, distance and pace of a workout.",
    locationAlwaysAndWhenInUsePermission: "Tercet keeps recording your workout while the screen is locked.",
    locationAlwaysPermission: false,
    motionUsagePermission: false,
    isIosBackgroundLocationEnabled: true,
    isAndroidBackgroundLocationEnabled: true,
    isAndroidForegroundServiceEnabled: true,
};

const BLUETOOTH = {
    bluetoothAlwaysPermission: "Tercet connects to your heart-rate strap and power meter.",
    neverForLocation: true,
};

const APPLE_HEALTH = {
    NSHealthShareUsageDescription:
        "Tercet reads your workouts, sleep, heart data and weight to show your training and recovery.",
    // The App Store asks for this text from every app that links HealthKit's writing calls, as the library does.
    NSHealthUpdateUsageDescription: "Tercet only reads from Apple Health, and saves nothing to it.",
    background: false,
};

const HEALTH_CONNECT = [
    "EXERCISE",
    "EXERCISE_ROUTES",
    "HEART_RATE",
    "POWER",
    "DISTANCE",
    "SLEEP",
    "HEART_RATE_VARIABILITY",
    "RESTING_HEART_RATE",
    "WEIGHT",
    "BODY_FAT",
    "HEALTH_DATA_HISTORY",
].map((name) => `android.permission.health.READ_${name}`);

const PHOTOS_TEXT = "Tercet attaches the photos and videos that you choose to an activity.";

/** `assets` is the path from the Expo project that is being built, the root or dev/, to the assets folder. */
export const tercetConfig = (assets) => ({
    name: "Tercet",
    slug: "tercet",
    version: "0.1.0",
    scheme: [...new Set(["tercet", signInScheme])],
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: PAGE_COLOUR,
    icon: `${assets}/icon.png`,
    ios: {
        bundleIdentifier: appId,
        config: { usesNonExemptEncryption: false },
        // Audio is for the splits and turns that are spoken while the screen is locked.
        infoPlist: { UIBackgroundModes: ["location", "bluetooth-central", "audio"] },
    },
    android: {
        package: appId,
        // Recordings and stored copies hold full tracks, which must not travel in a backup.
        allowBackup: false,
        adaptiveIcon: { foregroundImage: `${assets}/adaptive-icon.png`, backgroundColor: PAGE_COLOUR },
        // expo-task-manager delivers fixes as persisted jobs, which Android refuses without RECEIVE_BOOT_COMPLETED.
        permissions: ["RECEIVE_BOOT_COMPLETED", "POST_NOTIFICATIONS", "VIBRATE", "WAKE_LOCK", ...HEALTH_CONNECT],
        blockedPermissions: ["SYSTEM_ALERT_WINDOW", "READ_MEDIA_VISUAL_USER_SELECTED"].map(
            (name) => `android.permission.${name}`,
        ),
    },
    plugins: [
        ["expo-splash-screen", { image: `${assets}/splash.png`, imageWidth: 200, backgroundColor: PAGE_COLOUR }],
        ["expo-build-properties", { android: { minSdkVersion: 26 } }],
        ["expo-location", LOCATION],
        ["react-native-ble-manager", BLUETOOTH],
        ["@kingstinct/react-native-healthkit", APPLE_HEALTH],
        "react-native-health-connect",
        ["react-native-maps", { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
        ["expo-image-picker", { photosPermission: PHOTOS_TEXT, cameraPermission: false, microphonePermission: false }],
        [
            "expo-media-library",
            {
                photosPermission: PHOTOS_TEXT,
                savePhotosPermission: "Tercet saves your story image to your library.",
                granularPermissions: [],
            },
        ],
        "@react-native-community/datetimepicker",
        "expo-web-browser",
    ],
});

export default tercetConfig("./assets");
