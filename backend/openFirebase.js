import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from "firebase/firestore";
import { getFirestore as getUncachedFirestore } from "firebase/firestore/lite";
import { getFunctions } from "firebase/functions";

export default function openFirebase({ settings, persistence, name }) {
    const app = initializeApp(settings, name);
    return {
        app,
        auth: initializeAuth(app, { persistence }),
        // The app keeps its own stored copies, so the client need hold only what is being listened to.
        db: initializeFirestore(app, {
            localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
        }),
        // Chunks go as plain requests, past the full client's cache and its one queue of writes.
        mediaDb: getUncachedFirestore(app),
        functions: getFunctions(app),
    };
}
