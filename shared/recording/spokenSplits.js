import { SPORTS } from "../sports.js";
import { paceUnit } from "../units/conversions.js";
import { speedParts } from "../units/format.js";
import { currentSport, lastOf } from "./recording.js";
import { counted, PACE_WORDS, spokenTime } from "./spokenUnits.js";
import { distanceAt, measureSpan, timeAtDistance } from "./timeline.js";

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

    const [step, noun] = PACE_WORDS[label];
    const splitSec = movingSince(number - 1);
    const tempo =
        SPORTS[sport].tempo === "speed"
            ? `${speedParts(size / splitSec, units).value} ${noun}s an hour`
            : `Split ${spokenTime(splitSec)}`;
    return `${counted(number * step, noun)}. ${tempo}. Time ${spokenTime(movingSince(0))}.`;
}
