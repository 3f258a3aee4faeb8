import { sumOf } from "../analysis/numbers.js";
import { weekStart } from "../time/days.js";
import countedLegs from "./countedLegs.js";

function groupsOf(rows, keyOf) {
    const groups = new Map();
    for (const row of rows) {
        const key = keyOf(row);
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(row);
    }
    return [...groups];
}

/** A triathlon's legs count under their own sports. Filtered to running, only its run does. */
function totalsOf(activities, sport) {
    const legs = activities.flatMap((activity) =>
        countedLegs(activity).filter((leg) => !sport || sport === activity.sport || sport === leg.sport),
    );
    const sports = groupsOf(legs, (leg) => leg.sport)
        .filter(([id]) => id !== "transition")
        .map(([id, own]) => ({ sport: id, movingSec: sumOf(own, "movingSec"), distanceM: sumOf(own, "distanceM") }))
        .sort((a, b) => b.movingSec - a.movingSec);
    const load = legs.every((leg) => "load" in leg) ? (sumOf(legs, "load") ?? 0) : null;
    return { sports, movingSec: sumOf(sports, "movingSec") ?? 0, load };
}

/**
 * Activities by week from Monday, newest first: `[{ start, activities, totals: { sports, movingSec, load } }]`.
 * The load is null while that of an activity is unknown.
 */
export default function logWeeks(activities, sport = null) {
    const newestFirst = [...activities].sort((a, b) => b.startAt - a.startAt);
    return groupsOf(newestFirst, ({ day }) => weekStart(day)).map(([start, inWeek]) => ({
        start,
        activities: inWeek,
        totals: totalsOf(inWeek, sport),
    }));
}
