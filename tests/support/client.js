// For Node tests that act as a phone: the real Firebase client, under the real rules, on the live project.
import { inMemoryPersistence, signInWithEmailAndPassword } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";
import { connectBackend, connection } from "../../backend/connection.js";
import { openOutbox } from "../../backend/outbox/outbox.js";
import { ports } from "../../dev/functions/createDevContext.js";
import { DEMO_PASSWORD } from "../../dev/logins.js";
import openEmulators from "../../dev/openEmulators.js";
import memoryDevice from "./memoryDevice.js";
import { uniqueName } from "./server.js";

// The client logs every refusal, and tests cause them on purpose.
setLogLevel("silent");

/** `{ app, auth, db, mediaDb, functions }`, signed in as the athlete. */
export async function signedInClient(athlete) {
    const firebase = openEmulators({ host: "127.0.0.1", ports, persistence: inMemoryPersistence, name: uniqueName() });
    await signInWithEmailAndPassword(firebase.auth, athlete.email, DEMO_PASSWORD);
    return firebase;
}

/** Makes everything in backend/ work as this athlete, outbox included. Call `close` before connecting again. */
export async function connectAs(athlete, { device = memoryDevice(), onRefused } = {}) {
    connectBackend({ ...device, firebase: await signedInClient(athlete), clock: { now: () => Date.now() } });
    connection.uid = athlete.id;
    const { loaded, close } = openOutbox({ onRefused });
    await loaded;
    return { device, close };
}
