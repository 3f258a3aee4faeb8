import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFirestore as getUncachedFirestore } from "firebase/firestore/lite";
import { getFunctions } from "firebase/functions";

export default function openFirebase({ settings, persistence, name }) {
    const app = initializeApp(settings, name);
    return {
        app,
        auth: initializeAuth(app, { persistence }),
        db: getFirestore(app),
        // The full client would keep every chunk of a video in its memory cache.
        mediaDb: getUncachedFirestore(app),
        functions: getFunctions(app),
    };
}
