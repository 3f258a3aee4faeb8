import { onAuthStateChanged, signOut } from "firebase/auth";
import { connection } from "../connection.js";

const LAST_USER_KEY = "session/uid";

/**
 * Reports the signed-in uid, or null. Firebase checks a restored user with its server before it answers, which takes
 * up to a minute on a weak signal, so the last uid stands in until then.
 */
export function watchSignedInUser(onChange) {
    const { auth, storage } = connection;
    let settled = false;
    storage.getItem(LAST_USER_KEY).then((uid) => uid && !settled && onChange(uid));
    const stop = onAuthStateChanged(auth, (user) => {
        settled = true;
        onChange(user?.uid ?? null);
        // On a full disk the next launch merely waits for Firebase.
        (user ? storage.setItem(LAST_USER_KEY, user.uid) : storage.removeItem(LAST_USER_KEY)).catch(() => null);
    });
    return () => {
        settled = true;
        stop();
    };
}

export const endSignIn = () => signOut(connection.auth);
