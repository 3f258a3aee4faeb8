import countedLegs from "../activities/countedLegs.js";
import { effortsOf, runEffortOf } from "./efforts.js";

// Whole numbers, so that adding and later subtracting them leaves no trace.
const whole = (value) => (Number.isFinite(value) ? Math.round(value) : 0);

/** All that an activity adds to its owner's progress, or null when it adds nothing. */
export default function ledgerEntry(activity) {
    const legs = countedLegs(activity);
    if (legs.length === 0) return null;
    const { sport, day, startAt, load, loadSource, isMultisport, excludeFromRecords } = activity;

    return {
        sport,
        day,
        startAt,
        load,
        loadSource,
        movingSec: whole(activity.movingSec),
        kcal: whole(activity.kcal),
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
