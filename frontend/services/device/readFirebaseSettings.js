/** The Firebase project of this build, and the names of the settings that it lacks. */
export default function readFirebaseSettings() {
    // Expo fills in a setting only where its name is written out in full.
    const rows = [
        ["apiKey", "EXPO_PUBLIC_FIREBASE_API_KEY", process.env.EXPO_PUBLIC_FIREBASE_API_KEY],
        ["projectId", "EXPO_PUBLIC_FIREBASE_PROJECT_ID", process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID],
        ["appId", "EXPO_PUBLIC_FIREBASE_APP_ID", process.env.EXPO_PUBLIC_FIREBASE_APP_ID],
    ].map(([key, name, value]) => ({ key, name, value: value?.trim() }));
    return {
        settings: Object.fromEntries(rows.map(({ key, value }) => [key, value])),
        missing: rows.filter(({ value }) => !value).map(({ name }) => name),
    };
}
