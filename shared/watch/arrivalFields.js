import { LONGEST_ACTIVITY_SEC } from "../analysis/statedFigures.js";
import { endOf, isSameWorkout } from "../files/overlap.js";
import { narrowestPrivacy } from "../privacy/inheritedPrivacy.js";
import { activitiesStartedBetween } from "../queries/files.js";

/**
 * The privacy with which a synced draft is stored. What ended before its source was connected is private, and alerts
 * nobody. The rest never shows, even for a moment, what the athlete has hidden on another record of the same workout.
 */
export default async function arrivalFields(readRows, { draft, athlete, connectedAt }) {
    const workout = { ...draft, movingSec: draft.totals.elapsedSec, ...draft.totals };
    if (endOf(workout) < connectedAt) return { visibility: "private", isHistory: true };

    const fromAt = draft.startAt - LONGEST_ACTIVITY_SEC * 1000;
    const nearby = await readRows(activitiesStartedBetween({ uid: athlete.id, fromAt, toAt: endOf(workout) }));
    const records = nearby.filter((other) => !other.duplicateOf && isSameWorkout(workout, other));
    return narrowestPrivacy([{ visibility: athlete.defaultVisibility }, ...records]);
}
