import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFirestoreEmulator as connectUncachedEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";
import openFirebase from "../backend/openFirebase.js";
import { DEMO_SETTINGS } from "./project.js";

export default function openEmulators({ host, ports, ...options }) {
    const firebase = openFirebase({ settings: DEMO_SETTINGS, ...options });
    connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firebase.db, host, ports.firestore);
    connectUncachedEmulator(firebase.mediaDb, host, ports.firestore);
    connectFunctionsEmulator(firebase.functions, host, ports.functions);
    return firebase;
}
