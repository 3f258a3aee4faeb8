import { tombstonePath } from "../../shared/account/paths.js";

/** Goes in the same batch as a delete, so that no replay from any phone can create the id again. */
export const tombstoneWrite = (uid, id, now) => ({ path: tombstonePath(uid, id), set: { deletedAt: now } });

/** Later than the version being edited, even on a phone whose clock is behind. */
export const nextEditedAt = (current, now) => Math.max(Math.round(now), (current?.editedAt ?? 0) + 1);

export function savingEntry({ uid, now, collection, row }) {
    const { id, pending, ...fields } = row;
    const subject = `users/${uid}/${collection}/${id}`;
    return { subject, writes: [{ path: subject, set: { ...fields, editedAt: nextEditedAt(row, now) } }] };
}

export function deletingEntry({ uid, now, collection, id }) {
    const subject = `users/${uid}/${collection}/${id}`;
    return { subject, writes: [{ path: subject, remove: true }, tombstoneWrite(uid, id, now)] };
}
