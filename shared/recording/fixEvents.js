import { rounded } from "../analysis/numbers.js";
import { MINUTE_MS } from "../time/days.js";

const CLOCK_TOLERANCE_MS = 5000;
const REDELIVERY_MS = MINUTE_MS;

const toEvent = (fix, skewMs) => ({
    type: "fix",
    at: Math.round(fix.at + skewMs),
    lat: rounded(fix.lat, 7),
    lng: rounded(fix.lng, 7),
    accuracyM: rounded(fix.accuracyM, 2),
    altitudeM: rounded(fix.altitudeM, 1),
    speedMps: rounded(fix.speedMps, 2),
});

const isPlace = ({ at, lat, lng }) => Number.isFinite(at) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

/**
 * Turns one delivery of fixes into log events. Fixes keep their own timestamps unless those cannot be true (a GPS week
 * rollover, a phone set to the wrong time); then this delivery and all later ones are shifted onto the phone's clock.
 */
export default function fixEvents(recording, delivery, receivedAt) {
    const fixes = delivery.filter(isPlace).sort((first, second) => first.at - second.at);
    if (fixes.length === 0) return [];

    const { startAt, skewMs, gps } = recording;
    const newestAt = fixes[fixes.length - 1].at;
    const lastKeptAt = startAt + (gps.motion?.last.timeSec ?? 0) * 1000;
    const isKnown = skewMs !== null;
    const tooOld = isKnown && newestAt + skewMs < Math.max(startAt - CLOCK_TOLERANCE_MS, lastKeptAt - REDELIVERY_MS);
    const tooNew = newestAt + skewMs > receivedAt + CLOCK_TOLERANCE_MS;
    if (isKnown && !tooOld && !tooNew) return fixes.map((fix) => toEvent(fix, skewMs));

    const lagMs = Math.round(receivedAt - newestAt);
    const skew = { type: "skew", at: receivedAt, skewMs: Math.abs(lagMs) > CLOCK_TOLERANCE_MS ? lagMs : 0 };
    // Phones often open with a position that they cached long ago, somewhere else.
    return [skew, ...fixes.slice(tooOld ? 1 : 0).map((fix) => toEvent(fix, skew.skewMs))];
}
