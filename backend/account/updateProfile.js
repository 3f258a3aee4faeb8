import { profilePath } from "../../shared/account/paths.js";
import { searchTerms } from "../../shared/text/searchTerms.js";
import updateDocument from "../outbox/updateDocument.js";
import updateAthlete from "./updateAthlete.js";

/** Changes any of `displayName`, `bio`, `picture` and `approvesFollowers` on the athlete's own profile. */
export default async function updateProfile(profile, changes) {
    const { displayName, handle } = { ...profile, ...changes };
    const renamed = displayName !== profile.displayName;
    const terms = renamed && { searchTerms: searchTerms(`${displayName} ${handle}`) };
    await updateDocument(profilePath(profile.id), { ...changes, ...terms }, "Your profile", { perField: true });
    if (renamed) await updateAthlete({ displayName });
}
