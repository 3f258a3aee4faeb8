// A leg is one sport's stretch as a file states it: `{ sport, indoor, assisted, start, durationSec, totals }`,
// with `start` in seconds since 1970.

const LONGEST_CHANGEOVER_SEC = 30 * 60;
const CLOCK_SLACK_SEC = 60;

export const legEnd = (leg) => leg.start + leg.durationSec;

/** A watch that sets its clock from the satellites after the start stamps its first leg with the wrong time. */
function withTrueFirstStart([first, ...rest]) {
    const isLate = rest.length > 0 && legEnd(first) > rest[0].start + CLOCK_SLACK_SEC;
    return [isLate ? { ...first, start: Math.round(rest[0].start - first.durationSec) } : first, ...rest];
}

/** The legs of each activity in a file. Legs of different sports that follow one another closely are one activity. */
export default function groupLegs(legs) {
    const distinct = [...new Map(legs.map((leg) => [`${leg.start} ${leg.sport}`, leg])).values()];
    const groups = [];
    for (const leg of distinct.sort((a, b) => a.start - b.start)) {
        const last = groups.at(-1)?.at(-1);
        if (last && leg.start - legEnd(last) < LONGEST_CHANGEOVER_SEC) groups.at(-1).push(leg);
        else groups.push([leg]);
    }
    return groups.flatMap((group) =>
        group.some((leg) => leg.sport !== group[0].sport) ? [withTrueFirstStart(group)] : group.map((leg) => [leg]),
    );
}
