import countedLegs from "../activities/countedLegs.js";
import { sumOf } from "../analysis/numbers.js";

/** What a leaderboard or a challenge can measure, and the total that holds it. */
export const BOARD_METRICS = {
    distance: { label: "Distance", total: "distanceM" },
    time: { label: "Time", total: "movingSec" },
    count: { label: "Activities", total: "count" },
};

const wholeSumOf = (rows, field) => Math.round(sumOf(rows, field) ?? 0);

export const addShares = (shares) =>
    Object.fromEntries(Object.values(BOARD_METRICS).map(({ total }) => [total, wholeSumOf(shares, total)]));

/** What an activity adds to a board of one sport (null: any) between two days, or null if it does not count. */
export function shareOf(activity, { sport, fromDay, toDay }) {
    if (!activity?.listed || activity.day < fromDay || activity.day > toDay) return null;
    const countsWhole = sport === null || sport === activity.sport;
    const legs = countedLegs(activity).filter((leg) => countsWhole || leg.sport === sport);
    if (legs.length === 0) return null;
    return {
        distanceM: wholeSumOf(legs, "distanceM"),
        movingSec: wholeSumOf(legs, "movingSec"),
        count: 1,
    };
}

/** Gives rows that are sorted best first their `rank`. Equal scores share one. */
export function withRanks(rows) {
    let rank = 0;
    return rows.map((row, index) => {
        if (row.score !== rows[index - 1]?.score) rank = index + 1;
        return { ...row, rank };
    });
}
