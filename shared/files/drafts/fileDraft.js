import { LONGEST_ACTIVITY_SEC } from "../../analysis/statedFigures.js";
import { SPORTS } from "../../sports.js";
import FileError from "../FileError.js";
import { withCadenceInSteps } from "./cadence.js";
import samplesOfReadings from "./samplesOfReadings.js";

// FIT keeps times before July 1998 for clocks that count from power-on; an unset clock elsewhere says 1970.
export const FIRST_REAL_SECOND = 631_065_600 + 0x10000000;
// Athletes correct a treadmill's distance, but never by this much.
const LEAST_SHARE_OF_SAMPLED = 0.1;

function believedTotals(totals, samples) {
    const { distanceM, ...others } = totals;
    const sampledM = samples?.distanceM?.at(-1) - samples?.distanceM?.find((metres) => metres >= 0);
    return distanceM < LEAST_SHARE_OF_SAMPLED * sampledM ? others : totals;
}

/**
 * The draft of an activity read from a file. `start` is in seconds since 1970, and `origin` names the format and
 * the maker. The externalId rests on the workout itself: a second export of it differs in its bytes, and several
 * makers write no serial number.
 */
export default function fileDraft({ origin, start, readings, totals, indoor, ...described }) {
    if (totals.elapsedSec > LONGEST_ACTIVITY_SEC) {
        throw new FileError(`This activity is longer than the limit of ${LONGEST_ACTIVITY_SEC / 3600} hours.`);
    }
    const samples = samplesOfReadings(readings, start);
    const identity = [start, totals.elapsedSec, totals.distanceM || 0].map(Math.round);
    return withCadenceInSteps({
        startAt: start < FIRST_REAL_SECOND ? null : Math.round(start * 1000),
        utcOffsetMin: null,
        indoor: indoor || (!samples?.lat && SPORTS[described.sport].places.includes("indoor")),
        source: "file",
        externalId: [origin, ...identity].join("-"),
        samples,
        pauses: [],
        laps: [],
        segments: [],
        totals: believedTotals(totals, samples),
        details: null,
        ...described,
    });
}
