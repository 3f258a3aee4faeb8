import { HttpsError } from "firebase-functions/v2/https";
import accountExists from "../../common/accountExists.js";

/** Refuses a tie unless it joins two different accounts that both still exist. */
export default async function requireAthletes(db, transaction, uid, athleteId) {
    if (uid === athleteId) throw new HttpsError("invalid-argument", "That is your own account.");
    const found = await Promise.all([uid, athleteId].map((id) => accountExists(db, id, transaction)));
    if (found.includes(false)) throw new HttpsError("not-found", "This athlete is no longer on Tercet.");
}
