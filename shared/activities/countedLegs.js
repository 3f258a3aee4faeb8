/** The legs that totals count, transitions included. A duplicate has none: another activity counts in its place. */
export default function countedLegs(activity) {
    return activity && !activity.duplicateOf ? activity.legs : [];
}
