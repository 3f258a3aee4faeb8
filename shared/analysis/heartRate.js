import { clamp, sum } from "../arithmetic.js";

const HIGHEST_HR = 255;
// Watches often measure the pulse less often than the position.
const READING_LASTS_SEC = 30;
const ZONE_SHARES = [0.5, 0.6, 0.7, 0.8, 0.9, 1];

/** How much of the heart-rate reserve a heart rate uses, from 0 to 1. */
export const reserveShare = (hr, { hrRest, hrMax }) => clamp((hr - hrRest) / (hrMax - hrRest), 0, 1);

/** The six heart rates that bound the five zones (Karvonen). */
export const zoneEdges = ({ hrRest, hrMax }) =>
    ZONE_SHARES.map((share) => Math.round(hrRest + share * (hrMax - hrRest)));

/** `bins` is `[{ hr, share }]`, each heart rate's share of the measured time; `coveredSec` is how long that was. */
export function heartRateSpread({ hr, timeSec, weightSec }) {
    const seconds = new Float64Array(HIGHEST_HR + 1);
    const count = hr.length;
    let bridgedSec = 0;
    let lastRead = -1;
    for (let index = 0; index < count; index++) {
        const beats = (hr[index] + 0.5) | 0;
        if (beats > 0 && beats <= HIGHEST_HR) {
            seconds[beats] += weightSec[index];
            lastRead = index;
        } else if (lastRead >= 0 && timeSec[index] - timeSec[lastRead] < READING_LASTS_SEC) {
            bridgedSec += weightSec[index];
        }
    }
    const measuredSec = sum(seconds);
    const bins = [];
    seconds.forEach((value, beats) => value > 0 && bins.push({ hr: beats, share: value / measuredSec }));
    return { bins, coveredSec: measuredSec + bridgedSec };
}

/** Seconds in each of the five zones. Time below zone 1 is in none, and time above the maximum is in zone 5. */
export function secondsInZones(bins, totalSec, limits) {
    const floors = zoneEdges(limits).slice(0, -1);
    return floors.map((floor, zone) => {
        const ceiling = floors[zone + 1] ?? Infinity;
        const share = sum(bins, (bin) => (bin.hr >= floor && bin.hr < ceiling ? bin.share : 0));
        return Math.round(share * totalSec);
    });
}
