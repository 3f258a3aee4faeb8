/** `name` is "track" or "series". */
export const sharedCopyPath = (activityId, name) => `activities/${activityId}/shared/${name}`;

/**
 * What a shared copy must have been cut for to be current. The rules make the same comparison. Zones cannot affect an
 * activity without a track, so its charts need no new cut when they change.
 */
export const cutStamp = (activity, zonesDocument) => ({
    trackRevision: activity.trackRevision,
    hideMap: activity.hideMap,
    zonesRevision: activity.hasTrack ? (zonesDocument?.revision ?? null) : null,
});

export const isCutFor = (copy, stamp) => Object.keys(stamp).every((key) => copy?.[key] === stamp[key]);
