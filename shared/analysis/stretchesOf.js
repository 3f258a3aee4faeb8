import { detailsDistanceM } from "../recording/details.js";

/** What is analysed as one sport: each segment of a multisport draft, or else the whole of it. */
export default function stretchesOf({ sport, segments, totals, details }) {
    if (segments?.length > 0) return segments;
    const distanceM = totals.distanceM ?? detailsDistanceM(details);
    return [{ sport, startSec: 0, durationSec: totals.elapsedSec, totals: { ...totals, distanceM } }];
}
