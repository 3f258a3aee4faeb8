// One workout can arrive from two devices, or by two ways from one. All are kept, and one of them counts.

const SHARE_OF_SHORTER = 0.5;
// With this much in common, one of two devices was simply set to the wrong sport.
const SHARE_OF_LONGER = 0.8;
const MUCH_LONGER = 1.25;
const ANY_SPORT = ["other", "multisport", "triathlon"];

export const endOf = ({ startAt, elapsedSec }) => startAt + elapsedSec * 1000;

/** As yoga at noon may, between the two halves of a commute that was kept as one ride. */
const fitsInPause = (inner, outer) => inner.elapsedSec <= outer.elapsedSec - outer.movingSec;

/** The time of a typed entry is a guess, and the phone makes one recording at a time, so those match nothing. */
export function isSameWorkout(a, b) {
    const pair = [a, b];
    if (pair.some((each) => each.standsAlone || each.source === "manual")) return false;
    if (pair.every((each) => !each.externalId)) return false;

    const sharedSec = (Math.min(endOf(a), endOf(b)) - Math.max(a.startAt, b.startAt)) / 1000;
    const isAnySport = pair.some((each) => ANY_SPORT.includes(each.sport));
    const sportsAgree = a.sport === b.sport || (isAnySport && !fitsInPause(a, b) && !fitsInPause(b, a));
    return sportsAgree
        ? sharedSec >= SHARE_OF_SHORTER * Math.min(a.elapsedSec, b.elapsedSec)
        : sharedSec >= SHARE_OF_LONGER * Math.max(a.elapsedSec, b.elapsedSec);
}

const detailOf = ({ hasSamples, hasTrack, isMultisport }) =>
    [hasSamples, hasTrack, isMultisport].filter(Boolean).length;

/** The first to arrive keeps its place, with its title and kudos, unless a later one is plainly the better record. */
function outranks(later, earlier) {
    if (later.preferredAt || earlier.preferredAt) return (later.preferredAt ?? 0) > (earlier.preferredAt ?? 0);
    if (later.movingSec > MUCH_LONGER * earlier.movingSec) return true;
    const isAsLong = MUCH_LONGER * later.movingSec >= earlier.movingSec;
    return isAsLong && !later.isHistory && detailOf(later) > detailOf(earlier);
}

/** For activities in the order they arrived: each one's id, mapped to the id that counts in its place, or null. */
export function settleDuplicates(activities) {
    let counted = [];
    const rivalsOf = (activity) => counted.filter((other) => other !== activity && isSameWorkout(activity, other));
    for (const activity of activities) {
        const rivals = rivalsOf(activity);
        if (rivals.every((rival) => outranks(activity, rival))) {
            counted = [...counted.filter((other) => !rivals.includes(other)), activity];
        }
    }
    // One that lost to an activity which then lost its own place may have no rival left.
    for (const activity of activities) if (rivalsOf(activity).length === 0) counted.push(activity);
    return new Map(activities.map((activity) => [activity.id, rivalsOf(activity)[0]?.id ?? null]));
}

/** Those of the candidates that a chain of overlaps or old verdicts ties to the seed. */
export function tiedTo(seed, candidates) {
    const areTied = (a, b) => a.id === b.id || a.duplicateOf === b.id || b.duplicateOf === a.id || isSameWorkout(a, b);
    const reached = new Set([seed]);
    for (const member of reached) for (const other of candidates) if (areTied(member, other)) reached.add(other);
    return candidates.filter((candidate) => reached.has(candidate));
}
