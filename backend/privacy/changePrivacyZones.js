import { doc, runTransaction } from "firebase/firestore";
import { changeZones, MAX_ZONES, zonesPath } from "../../shared/privacy/zones.js";
import { connection } from "../connection.js";
import newId from "../data/newId.js";
import { nextEditedAt, tombstoneWrite } from "../outbox/logEntryWrites.js";
import { defineSender, enqueue } from "../outbox/outbox.js";

const KIND = "privacyZones";

// The change is applied to the server's list, since this phone's may lack a zone that another has added.
defineSender(KIND, ({ subject, queuedAt, payload: { change, revision } }) =>
    runTransaction(connection.db, async (transaction) => {
        const ref = doc(connection.db, subject);
        const stored = (await transaction.get(ref)).data();
        const tombstone = tombstoneWrite(connection.uid, change.removeId ?? change.put.id, queuedAt);
        const tombstoneRef = doc(connection.db, tombstone.path);
        if (stored?.revision === revision || (await transaction.get(tombstoneRef)).exists()) return;
        if (change.removeId) transaction.set(tombstoneRef, tombstone.set);
        // A replay after another phone's change must not bring back a revision that tracks were once cut for.
        const isOnKnownList = (stored?.revision ?? null) === change.after;
        transaction.set(ref, {
            zones: changeZones(stored?.zones ?? [], change),
            revision: isOnKnownList ? revision : newId(),
        });
    }),
);

async function enqueueChange(label, current, edit) {
    const subject = zonesPath(connection.uid);
    const revision = newId();
    const change = { ...edit, after: current?.revision ?? null };
    const zones = changeZones(current?.zones ?? [], change);
    if (zones.length > MAX_ZONES) throw new RangeError(`You can have at most ${MAX_ZONES} zones. Remove one first.`);
    const writes = [{ path: subject, set: { zones, revision } }];
    return enqueue({ label, subject, kind: KIND, holds: "privacyZones", payload: { change, revision }, writes });
}

/** Adds a zone, or replaces the one with its `id`. `current` is the zones document as the screen shows it. */
export function savePrivacyZone(current, zone) {
    const { id = newId(), name, lat, lng, radiusM } = zone;
    const put = { id, name, lat, lng, radiusM, editedAt: nextEditedAt(zone, connection.clock.now()) };
    return enqueueChange(`Privacy zone “${name}”`, current, { put });
}

export function removePrivacyZone(current, zone) {
    return enqueueChange(`Removal of privacy zone “${zone.name}”`, current, { removeId: zone.id });
}
