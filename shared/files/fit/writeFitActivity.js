import { withBodyFigures } from "../../activities/bodyFigures.js";
import { lapsWithin } from "../../activities/lapsOfLeg.js";
import { withCadenceInStrides } from "../drafts/cadence.js";
import { FIT_EPOCH_SEC } from "./fitUnits.js";
import createFitWriter, { INTENSITIES, fitSportOf } from "./fitWriter.js";
import { tercetNotePieces } from "./tercetNote.js";

const TIMER_START = { event: 0, eventType: 0 };
const TIMER_STOP = { event: 0, eventType: 4 };
const SESSION_END = { event: 8, eventType: 1 };
const LAP_END = { event: 9, eventType: 1 };
const ACTIVITY_TYPE = { single: 0, multisport: 1 };

/** Records and timer events, in order of time. */
function writeTimeline(writer, { samples, pauses }, start, elapsedSec) {
    const events = [
        [0, TIMER_START],
        ...pauses.flatMap(({ startSec, endSec }) => [
            [startSec, TIMER_STOP],
            [endSec, TIMER_START],
        ]),
        [elapsedSec, TIMER_STOP],
    ];
    const { timeSec = [], ...channels } = samples ?? {};
    let row = 0;
    for (const [eventSec, event] of events) {
        for (; event === TIMER_STOP ? timeSec[row] <= eventSec : timeSec[row] < eventSec; row++) {
            const record = { timeSec: start + timeSec[row] };
            for (const name in channels) record[name] = channels[name][row];
            if (channels.cadence)
                Object.assign(record, { cadence: Math.floor(record.cadence), cadenceFraction: record.cadence % 1 });
            writer.write("record", record);
        }
        writer.write("event", { timestamp: start + eventSec, ...event });
    }
}

/** Other apps expect every session to have a lap. */
function lapsToWrite(laps, leg) {
    const own = lapsWithin(laps, leg);
    return own.length > 0 ? own : [leg];
}

/** The messages that any watch writes, with a session for each leg. */
export function writeActivityMessages(writer, activity, draft) {
    const { startAt, elapsedSec, movingSec, utcOffsetMin, indoor, assisted, legs } = withBodyFigures(activity, draft);
    // FIT has no times before 1990. The note keeps the true one.
    const start = Math.max(FIT_EPOCH_SEC, Math.round(startAt / 1000));
    const timed = (stretch) => ({
        ...stretch,
        start: start + stretch.startSec,
        timestamp: start + stretch.startSec + stretch.durationSec,
    });

    writeTimeline(writer, withCadenceInStrides(draft), start, Math.max(elapsedSec, draft.samples?.timeSec.at(-1) ?? 0));

    let startSec = 0;
    let firstLap = 0;
    legs.forEach((figures, index) => {
        const leg = { ...figures, startSec };
        const laps = lapsToWrite(draft.laps, leg);
        laps.forEach((lap, order) => {
            writer.write("lap", {
                ...timed(lap),
                ...LAP_END,
                index: firstLap + order,
                intensity: INTENSITIES[lap.zone],
            });
        });
        writer.write("session", {
            ...timed(leg),
            ...SESSION_END,
            ...fitSportOf({ sport: leg.sport, indoor, assisted }),
            index,
            firstLap,
            lapCount: laps.length,
            poolLengthM: activity.details?.pool?.lengthM,
        });
        startSec += leg.durationSec;
        firstLap += laps.length;
    });

    const timestamp = start + elapsedSec;
    const type = legs.length > 1 ? ACTIVITY_TYPE.multisport : ACTIVITY_TYPE.single;
    writer.write("activity", {
        timestamp,
        localTime: timestamp + utcOffsetMin * 60,
        movingSec,
        sessionCount: legs.length,
        type,
    });
}

/**
 * A stored activity and its draft as a FIT activity file. `withLimits` adds the athlete's weight, age, heart-rate limits
 * and FTP of the time, which belong in their own archive but not in a file that they pass on.
 */
export default function writeFitActivity(activity, draft, { withLimits = false } = {}) {
    const writer = createFitWriter("activity", activity.startAt);
    const noted = withLimits ? draft : { ...draft, limits: undefined };
    for (const bytes of tercetNotePieces(activity, noted)) writer.write("note", { bytes });
    writeActivityMessages(writer, activity, draft);
    return writer.close();
}
