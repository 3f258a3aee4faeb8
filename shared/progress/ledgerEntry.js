import { withBodyFigures } from "../activities/bodyFigures.js";
import countedLegs from "../activities/countedLegs.js";
import { effortsOf, runEffortOf } from "./efforts.js";

// Whole numbers, so that adding and later subtracting them leaves no trace.
const whole = (value) => (Number.isFinite(value) ? Math.round(value) : 0);

/** All that an activity and its own/analysis add to their owner's progress, or null when they add nothing. */
export default function ledgerEntry(stored, own) {
    const activity = stored && withBodyFigures(stored, own);
    const legs = countedLegs(activity);
    if (legs.length === 0) return null;
    const { sport, day, startAt, load = 0, loadSource = null, isMultisport, excludeFromRecords } = activity;

    return {
        sport,
        day,
        startAt,
        load,
        loadSource,
        movingSec: whole(activity.movingSec),
        kcal: whole(activity.kcal),
        // So that a list of activities needs no read for each.
        body: own?.body ?? null,
        trackRevision: activity.trackRevision,
        isPrivate: activity.visibility === "private",
        legs: legs
            .filter((leg) => leg.sport !== "transition")
            .map((leg) => ({
                sport: leg.sport,
                movingSec: whole(leg.movingSec),
                distanceM: whole(leg.distanceM),
                avgHr: leg.avgHr ?? null,
                vo2max: excludeFromRecords ? null : (leg.vo2max ?? null),
                gearId: (isMultisport ? activity.legGear[leg.sport] : activity.gearId) ?? null,
            })),
        efforts: effortsOf(activity),
        runEffort: runEffortOf(activity),
    };
}
