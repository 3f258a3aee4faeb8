import { clamp } from "../../arithmetic.js";
import { sliceSamples } from "../../samples/columns.js";
import fileDraft from "./fileDraft.js";
import { legEnd } from "./groupLegs.js";
import { multisportOf, tileLegs, tiledReadings, tiledSecond } from "./tileLegs.js";

// A watch's last record can come a moment after the end that it states.
const LAST_RECORD_SLACK_SEC = 3;

function singleSport([leg], readings) {
    const { sport, indoor, assisted, start, durationSec, totals, slackSec = LAST_RECORD_SLACK_SEC } = leg;
    return {
        secondOf: (time) => clamp(time - start, 0, durationSec),
        readings: sliceSamples(readings, start, legEnd(leg) + slackSec),
        totals: { ...totals, elapsedSec: durationSec },
        sport: sport === "transition" ? "other" : sport,
        indoor,
        assisted,
    };
}

function multisport(legs, readings) {
    const tiles = tileLegs(legs);
    return {
        secondOf: (time) => tiledSecond(tiles, time),
        readings: tiledReadings(tiles, readings),
        totals: { elapsedSec: tiles.at(-1).endSec },
        indoor: false,
        assisted: legs.some((leg) => leg.assisted),
        ...multisportOf(tiles),
    };
}

/**
 * The draft of one activity from its legs. It takes its own share of the file's `readings`, its `laps`
 * (`{ start, durationSec, ... }`) and its `stops` (`{ from, to }`), all timed in seconds since 1970.
 */
export default function legsDraft(legs, { readings, laps, stops, ...described }) {
    const { secondOf, ...shaped } = (legs.length > 1 ? multisport : singleSport)(legs, readings);
    const isOwn = ({ start, durationSec }) => secondOf(start + durationSec) - secondOf(start) > durationSec / 2;
    return fileDraft({
        ...shaped,
        ...described,
        start: legs[0].start,
        laps: laps.filter(isOwn).map(({ start, ...lap }) => ({ startSec: secondOf(start), ...lap })),
        pauses: stops
            .map(({ from, to }) => ({ startSec: secondOf(from), endSec: secondOf(to) }))
            .filter(({ startSec, endSec }) => endSec - startSec >= 1),
    });
}
