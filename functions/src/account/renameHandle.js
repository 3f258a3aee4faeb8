import { z } from "zod/v3";
import { handleSchema } from "../../../shared/account/athleteSchema.js";
import { profilePath } from "../../../shared/account/paths.js";
import { searchTerms } from "../../../shared/text/searchTerms.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import takeHandle from "./takeHandle.js";

export default {
    input: z.strictObject({ handle: handleSchema }),
    run: ({ db }, { uid, input: { handle } }) =>
        db.runTransaction(async (transaction) => {
            if (!(await accountExists(db, uid, transaction))) return;
            const profile = await readDocument(db, profilePath(uid), transaction);
            if (profile.handle === handle) return;
            await takeHandle(db, transaction, { uid, handle });
            transaction.delete(db.doc(`handles/${profile.handle}`));
            transaction.update(db.doc(profilePath(uid)), {
                handle,
                searchTerms: searchTerms(`${profile.displayName} ${handle}`),
            });
        }),
};
