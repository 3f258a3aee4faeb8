import assert from "node:assert/strict";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { connectFirestoreEmulator, setLogLevel } from "firebase/firestore";
import * as lite from "firebase/firestore/lite";
import { connection } from "../../backend/connection.js";
import openFirebase from "../../backend/openFirebase.js";
import { openOutbox, outbox } from "../../backend/outbox/outbox.js";
import prepareAttachment from "../../frontend/logic/media/prepareAttachment.js";
import { provideServices } from "../../frontend/state/services.js";
import buildRules from "../../scripts/lib/buildRules.js";
import memoryDevice from "./memoryDevice.js";
import { eventually, uniqueName } from "./server.js";
import { taggedPhoto } from "./taggedMedia.js";

setLogLevel("silent");
lite.setLogLevel("silent");

function firebaseFor(projectId, uid) {
    const { db, mediaDb } = openFirebase({ settings: { projectId, apiKey: "test" }, name: uniqueName() });
    const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(":");
    const emulator = [host, Number(port), { mockUserToken: { sub: uid } }];
    connectFirestoreEmulator(db, ...emulator);
    lite.connectFirestoreEmulator(mediaDb, ...emulator);
    return { db, mediaDb, auth: { currentUser: { uid }, authStateReady: async () => null } };
}

/** The app's media code as the athlete, in an isolated project under the real rules. Its compressor keeps every tag. */
export default async function openMediaPhone({ db: { projectId }, clock }, athlete, device = memoryDevice()) {
    await initializeTestEnvironment({ projectId, firestore: { rules: buildRules() } });

    async function cached(bytes) {
        const uri = `cache/picked/${uniqueName()}`;
        await device.mediaFiles.append(uri, bytes);
        return uri;
    }

    provideServices({
        ...device,
        clock,
        firebase: firebaseFor(projectId, athlete.id),
        library: { pickSquare: async () => [{ uri: await cached(taggedPhoto()) }] },
        compressor: {
            shrinkPhoto: (uri) => device.mediaFiles.read(uri, 0, Infinity),
            shrinkVideo: async (uri) => uri,
            firstFrame: () => cached(taggedPhoto()),
        },
    });
    connection.uid = athlete.id;
    const { loaded, close } = openOutbox({});
    await loaded;
    return {
        device,
        close,
        attach: async (kind, bytes) =>
            prepareAttachment({ kind, uri: await cached(bytes), durationSec: 0 }, new AbortController()),
        allSent: () => eventually(() => assert.deepEqual(outbox.getState().entries, []), 30_000),
    };
}
