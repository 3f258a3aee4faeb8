export const MIN_ZONE_RADIUS_M = 200;
export const MAX_ZONE_RADIUS_M = 1000;
export const MAX_ZONES = 10;
export const MAX_ZONE_NAME_LENGTH = 40;

export const zonesPath = (uid) => `users/${uid}/settings/privacyZones`;

/** The zones after one change, `{ put: zone }` or `{ removeId }`. An older edit never replaces a newer one. */
export function changeZones(zones, { put, removeId }) {
    if (!put) return zones.filter((zone) => zone.id !== removeId);
    if (!zones.some((zone) => zone.id === put.id)) return [...zones, put];
    return zones.map((zone) => (zone.id === put.id && zone.editedAt <= put.editedAt ? put : zone));
}
