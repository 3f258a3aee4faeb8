import { sum } from "../arithmetic.js";

const LEG_SPORTS = ["swimming", "cycling", "running"];

// Courses are rarely exact, and open water is measured worst of all.
const LEG_TOLERANCES = [0.3, 0.1, 0.1];

const triathlon = (label, metres, timeShares) => ({
    label,
    distanceM: sum(metres),
    legs: LEG_SPORTS.map((sport, index) => ({ sport, distanceM: metres[index], timeShare: timeShares[index] })),
});

/** `timeShare` is a rough share of an amateur's finish time; what is left over goes to the transitions. */
export const TRIATHLONS = [
    triathlon("Sprint", [750, 20_000, 5000], [0.18, 0.47, 0.3]),
    triathlon("Standard", [1500, 40_000, 10_000], [0.18, 0.475, 0.315]),
    triathlon("Middle distance", [1900, 90_000, 21_100], [0.11, 0.51, 0.355]),
    triathlon("Long distance", [3800, 180_000, 42_200], [0.1, 0.51, 0.37]),
];

/** The standard triathlon that an activity's legs (without transitions) make up, if any. */
export function triathlonOf(legs) {
    const fits = ({ sport, distanceM }, index) =>
        legs[index].sport === sport && Math.abs(legs[index].distanceM / distanceM - 1) <= LEG_TOLERANCES[index];
    return legs.length === LEG_SPORTS.length ? TRIATHLONS.find((standard) => standard.legs.every(fits)) : undefined;
}
