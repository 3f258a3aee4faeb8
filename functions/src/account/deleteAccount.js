import { HttpsError } from "firebase-functions/v2/https";
import { z } from "zod/v3";
import { accountPath } from "../../../shared/account/paths.js";
import { MINUTE_MS } from "../../../shared/time/days.js";

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

/** Shuts the account at once. The erasure itself runs from a trigger, which is retried until it has finished. */
export default {
    input: z.strictObject({}),
    withoutAccount: true,
    async run({ db, clock }, { uid, token }) {
        if (!(clock.now() - token.auth_time * 1000 <= RECENT_SIGN_IN_MS)) {
            throw new HttpsError("failed-precondition", "Sign in again to delete your account.");
        }
        await db
            .batch()
            .delete(db.doc(accountPath(uid)))
            .set(db.doc(`erasures/${uid}`), { requestedAt: clock.now() })
            .commit();
    },
};
