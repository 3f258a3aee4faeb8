import { standardDistanceOf } from "../../../shared/races/races.js";
import { SPORTS } from "../../../shared/sports.js";
import { formatDistance, formatDuration } from "../../../shared/units/format.js";
import { formatDay, formatWeekday } from "../../utils/formatDates.js";

export const RACE_IS_GONE = { title: "This race has been deleted", message: "Your other races are under Progress." };

/** "Sun 14 Mar · Half marathon" */
export function describeRace(race, units, today) {
    const { date, sport, distanceM } = race;
    const course = distanceM
        ? (standardDistanceOf(race)?.label ?? formatDistance(distanceM, units, sport))
        : SPORTS[sport].label;
    return `${formatWeekday(date)} ${formatDay(date, today)} · ${course}`;
}

/** A time against the race's target, as a Stat's `note` and `color`. */
export function againstTarget(timeSec, { targetSec }) {
    if (!targetSec) return {};
    const gapSec = timeSec - targetSec;
    const note =
        gapSec === 0 ? "on target" : `${formatDuration(Math.abs(gapSec))} ${gapSec > 0 ? "over" : "under"} target`;
    return { note, color: gapSec > 0 ? "warning" : "success" };
}
