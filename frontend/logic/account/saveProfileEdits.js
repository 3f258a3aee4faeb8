import renameHandle from "../../../backend/account/renameHandle.js";
import updateAthlete from "../../../backend/account/updateAthlete.js";
import updateProfile from "../../../backend/account/updateProfile.js";
import { withEstimates } from "../../../shared/account/estimates.js";
import changedFields from "../../../shared/data/changedFields.js";

function changesTo(before, after) {
    const changes = changedFields(after, before);
    return Object.keys(changes).length > 0 ? changes : null;
}

/**
 * Saves what the form changed in the `athlete` and `profile` that it opened with, so that a weight synced meanwhile is
 * kept. A new handle goes first: it alone needs the server, and can be refused.
 */
export default async function saveProfileEdits({ athlete, profile }, values, today) {
    const { handle, displayName, bio, picture, ...body } = values;
    if (handle !== profile.handle) await renameHandle(handle);

    const profileChanges = changesTo(profile, { displayName, bio, picture });
    if (profileChanges) await updateProfile({ ...profile, handle }, profileChanges);

    const athleteChanges = changesTo(athlete, withEstimates(body, today));
    if (athleteChanges) await updateAthlete(athleteChanges);
}
