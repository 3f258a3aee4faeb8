import { HttpsError } from "firebase-functions/v2/https";
import { newAthleteSchema } from "../../../shared/account/athleteSchema.js";
import { accountPath, athletePath, profilePath } from "../../../shared/account/paths.js";
import { searchTerms } from "../../../shared/text/searchTerms.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import { unlessUserIsGone } from "./authUsers.js";
import takeHandle from "./takeHandle.js";

export default {
    input: newAthleteSchema,
    withoutAccount: true,
    run: ({ db, auth, clock }, { uid, input: { handle, ...athlete } }) =>
        db.runTransaction(async (transaction) => {
            if (await accountExists(db, uid, transaction)) return;
            // A token outlives its user by up to an hour.
            const erasure = await readDocument(db, `erasures/${uid}`, transaction);
            const user = await auth.getUser(uid).catch(unlessUserIsGone);
            if (erasure || !user) throw new HttpsError("permission-denied", "This account has been deleted.");

            await takeHandle(db, transaction, { uid, handle });
            // Zero, so that the first edit is never "older", whatever the phone's clock says.
            const editedAt = 0;
            transaction.set(db.doc(accountPath(uid)), { createdAt: clock.now() });
            transaction.set(db.doc(athletePath(uid)), {
                ...athlete,
                email: user.email ?? null,
                defaultVisibility: "followers",
                isCoach: false,
                editedAt,
            });
            transaction.set(db.doc(profilePath(uid)), {
                displayName: athlete.displayName,
                handle,
                bio: "",
                picture: null,
                searchTerms: searchTerms(`${athlete.displayName} ${handle}`),
                approvesFollowers: true,
                followerCount: 0,
                followingCount: 0,
                editedAt,
            });
        }),
};
