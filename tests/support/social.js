import addActivity from "../../dev/seed/addActivity.js";

/** `follow(context, follower, followee)` makes one account an approved follower of another. */
export * from "../../dev/seed/socialActions.js";

/** Stores a run at 5:00/km without samples. `fields` are those of the Save form, such as title and visibility. */
export function addRun(context, athlete, { startAt = context.clock.now(), distanceM = 5000, ...fields } = {}) {
    const draft = {
        sport: "running",
        indoor: false,
        assisted: false,
        startAt,
        utcOffsetMin: null,
        source: "manual",
        externalId: null,
        samples: null,
        pauses: [],
        laps: [],
        segments: [],
        totals: { elapsedSec: distanceM * 0.3, distanceM },
        details: null,
    };
    return addActivity(context, { draft, athlete, fields });
}
