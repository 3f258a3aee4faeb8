import { MAX_ZONES } from "../../../shared/privacy/zones.js";
import { zoneAt } from "../../support/ground.js";
import { VIEWERS } from "../../support/rules.js";

const ZONES = "users/owner/settings/privacyZones";

const zones = (count, last) => [...Array(count - 1).fill(zoneAt([0, 0])), { ...zoneAt([0, 0]), ...last }];
const FORGED_ZONES = [{ radiusM: 199 }, { radiusM: 1001 }, { lat: 91 }, { lng: "8" }, { name: "" }, { offset: 0 }];

/** A shared copy that is current unless `activity` or `copy` says otherwise. */
function sharedCopy(id, get, { name = "track", activity, copy, revision = "b" } = {}) {
    const stamp = { trackRevision: 1, hideMap: false };
    const shown = { ownerId: "owner", visibility: "followers", listed: true, hasTrack: true };
    return {
        path: `activities/owner_${id}/shared/${name}`,
        data: { ...stamp, zonesRevision: revision, ...copy },
        needs: { [`activities/owner_${id}`]: { ...shown, ...stamp, ...activity }, [ZONES]: revision && { revision } },
        get,
    };
}

export default [
    {
        path: ZONES,
        data: { zones: zones(MAX_ZONES, { name: "Zuhause 🏠" }), revision: "a" },
        change: { revision: "b" },
        forged: [{ zones: zones(MAX_ZONES + 1) }, ...FORGED_ZONES.map((last) => ({ zones: zones(MAX_ZONES, last) }))],
        get: ["owner"],
        create: ["owner"],
        update: ["owner"],
    },
    // Zones cannot change under the same revision.
    { path: ZONES, data: { zones: [], revision: "a" }, change: { zones: zones(1) }, get: ["owner"], create: ["owner"] },
    { path: "users/owner/secrets/privacyCircles", data: { places: [] } },
    { path: "users/owner/jobs/recut", data: { revision: "a", after: null, isDone: false } },
    sharedCopy("current", VIEWERS),
    sharedCopy("without-zones", VIEWERS, { revision: null }),
    sharedCopy("public", [...VIEWERS, "endedCoach", "stranger"], { activity: { visibility: "public" } }),
    sharedCopy("indoor", VIEWERS, { name: "series", activity: { hasTrack: false }, copy: { zonesRevision: null } }),
    sharedCopy("private", ["owner"], { activity: { visibility: "private", listed: false } }),
    // Hiding the copy that counts would be of no use if its duplicate could be read.
    sharedCopy("duplicate", ["owner"], { activity: { listed: false } }),
    sharedCopy("public-duplicate", ["owner"], { activity: { visibility: "public", listed: false } }),
    sharedCopy("before-first-zone", ["owner"], { copy: { zonesRevision: null } }),
    sharedCopy("older-zones", ["owner"], { name: "series", copy: { zonesRevision: "a" } }),
    sharedCopy("older-track", ["owner"], { activity: { trackRevision: 2 } }),
    sharedCopy("just-hidden", ["owner"], { activity: { hideMap: true } }),
];
