import { isListed } from "../activities/ownerFields.js";
import { AUDIENCES } from "./audiences.js";

/** The `visibility` and `hideMap` that show no more than any of the copies does. */
export const narrowestPrivacy = (copies) => ({
    visibility: AUDIENCES.find((audience) => copies.some(({ visibility }) => visibility === audience)),
    hideMap: copies.some(({ hideMap }) => hideMap),
});

/** The fields with which the server gives an activity a `privacy`. As a later edit, no replayed save undoes it. */
export function privacyUpdate(activity, privacy) {
    const isSame = activity.visibility === privacy.visibility && activity.hideMap === privacy.hideMap;
    return {
        ...privacy,
        listed: isListed({ ...activity, ...privacy }),
        ...(!isSame && { editedAt: activity.editedAt + 1 }),
    };
}

/**
 * The copies of one workout whose privacy passes to the one that counts: the copy that it replaces, even a deleted one
 * (`seed`), and a phone recording that turns out to be its duplicate. An import that arrives later passes on nothing,
 * since nobody chose its settings. `group` is in order of arrival.
 */
function predecessorsOf(counted, { group, verdicts, seed }) {
    const replaced = [...group, seed].find(({ id }) => id === counted.duplicateOf);
    const newCopies = group.filter(({ id, duplicateOf }) => verdicts.get(id) === counted.id && !duplicateOf);
    const isChosen = (copy) => copy.source === "gps" || group.indexOf(copy) < group.indexOf(counted);
    return [replaced, ...newCopies.filter(isChosen)].filter(Boolean);
}

/** The `visibility` and `hideMap` that keep a second device's copy from showing what the athlete hid on the first. */
export default function inheritedPrivacy(activity, settled) {
    const counts = settled.verdicts.get(activity.id) === null;
    return narrowestPrivacy([activity, ...(counts ? predecessorsOf(activity, settled) : [])]);
}
