import { BOARD_METRICS } from "../../../../shared/social/boardTotals.js";
import { SPORTS } from "../../../../shared/sports.js";

/** What a board of this sport can measure. Strength and climbing cover no distance. */
export default function metricOptions(sport) {
    const hasDistance = sport === null || sport === "triathlon" || SPORTS[sport].tempo !== null;
    return Object.entries(BOARD_METRICS)
        .filter(([value]) => hasDistance || value !== "distance")
        .map(([value, { label }]) => ({ value, label }));
}
