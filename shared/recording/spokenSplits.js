import { SPORTS } from "../sports.js";
import { paceUnit } from "../units/conversions.js";
import { speedParts } from "../units/format.js";
import { currentSport, lastOf } from "./recording.js";
import { distanceAt, measureSpan, timeAtDistance } from "./timeline.js";

const SPLIT_WORDS = {
    "/km": [1, "kilometre"],
    "/mi": [1, "mile"],
    "/100 m": [100, "metre"],
    "/100 yd": [100, "yard"],
    "/500 m": [500, "metre"],
};

const counted = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

function spokenTime(durationSec) {
    const total = Math.round(durationSec);
    return Object.entries({ hour: Math.floor(total / 3600), minute: Math.floor(total / 60) % 60, second: total % 60 })
        .filter(([, count]) => count > 0)
        .map(([noun, count]) => counted(count, noun))
        .join(" ");
}

/** How many whole splits lie behind, counted from the start of the leg under way. */
export function completedSplits(recording) {
    const sport = currentSport(recording);
    if (!SPORTS[sport].tempo || !recording.gps.motion) return 0;
    const coveredM = recording.gps.motion.distanceM - distanceAt(recording, lastOf(recording.stageStarts));
    return Math.floor(coveredM / paceUnit(recording.setup.units, sport).size);
}

/** "2 kilometres. Split 4 minutes 10 seconds. Time 8 minutes 25 seconds." */
export function splitWords(recording, number) {
    const { units } = recording.setup;
    const sport = currentSport(recording);
    const { label, size } = paceUnit(units, sport);
    const legStartSec = lastOf(recording.stageStarts);
    const endOfSplit = (count) =>
        count === 0 ? legStartSec : timeAtDistance(recording, distanceAt(recording, legStartSec) + count * size);
    const movingSince = (count) => measureSpan(recording, endOfSplit(count), endOfSplit(number)).movingSec;

    const [step, noun] = SPLIT_WORDS[label];
    const splitSec = movingSince(number - 1);
    const tempo =
        SPORTS[sport].tempo === "speed"
            ? `${speedParts(size / splitSec, units).value} ${noun}s an hour`
            : `Split ${spokenTime(splitSec)}`;
    return `${counted(number * step, noun)}. ${tempo}. Time ${spokenTime(movingSince(0))}.`;
}
