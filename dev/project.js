// A project whose id starts with "demo-" exists only in the emulators.
export const DEMO_SETTINGS = { projectId: "demo-tercet", apiKey: "demo-key", appId: "demo-app" };

export const DEV_PORTS = {
    app: 8081,
    auth: 9099,
    firestore: 8080,
    firestoreSocket: 9150,
    functions: 5001,
    hub: 4400,
    logging: 4500,
    eventarc: 9299,
    tasks: 9499,
    watch: 5101,
    ai: 5102,
};
