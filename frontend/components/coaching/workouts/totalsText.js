import { plannedTotals } from "../../../../shared/coaching/profile.js";
import { formatDistance, formatDurationWords } from "../../../../shared/units/format.js";

/** A workout's `time` and `distance` in words, "≈ 52 min", each null if nothing can be said. */
export default function totalsText(workout, units) {
    const { durationSec, distanceM, isTimeExact, isDistanceExact, hasOpenSteps } = plannedTotals(workout);
    const marked = (text, isExact) => (isExact ? text : `≈ ${text}${hasOpenSteps ? " +" : ""}`);
    const shownSec = isTimeExact ? durationSec : 60 * Math.ceil(durationSec / 60);
    return {
        time: durationSec > 0 ? marked(formatDurationWords(shownSec), isTimeExact) : null,
        distance: distanceM > 0 ? marked(formatDistance(distanceM, units, workout.sport, 1), isDistanceExact) : null,
    };
}
