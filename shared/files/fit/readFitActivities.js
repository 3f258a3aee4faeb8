import { statedFigures } from "../../analysis/statedFigures.js";
import groupLegs from "../drafts/groupLegs.js";
import { lapZones } from "../drafts/lapZones.js";
import legsDraft from "../drafts/legsDraft.js";
import orderReadings from "../drafts/orderReadings.js";
import closeUpDays from "./closeUpDays.js";
import { secondsOf, statedOffsetMin } from "./fitUnits.js";
import readDetails from "./readDetails.js";
import readHeartbeats from "./readHeartbeats.js";
import readLegs from "./readLegs.js";
import { lengthReadings, restsAtWall } from "./readPool.js";
import readRecords from "./readRecords.js";
import { withTercetNote } from "./tercetNote.js";

function lapsOf({ lap: laps, workout_step: steps }) {
    const intensityOfStep = new Map(steps.map((step, order) => [step.message_index?.value ?? order, step.intensity]));
    const ownZones = lapZones(laps.map((lap) => lap.intensity));
    const stepZones = lapZones(laps.map((lap) => intensityOfStep.get(lap.wkt_step_index?.value)));
    return laps.map((lap, order) => ({
        start: secondsOf(lap.start_time),
        durationSec: lap.total_elapsed_time ?? lap.total_timer_time,
        zone: ownZones[order] ?? stepZones[order],
        stepIndex: lap.wkt_step_index?.value ?? null,
        ...statedFigures({ distanceM: lap.total_distance, avgHr: lap.avg_heart_rate, avgPowerW: lap.avg_power }),
    }));
}

/** When the timer stood. A last stop with records after it was never followed by its start, and is no pause. */
function timerStops(events, lastRecordTime) {
    const stops = [];
    let from = null;
    for (const { event, event_type: type, timestamp } of events) {
        if (event !== "timer" || !timestamp) continue;
        if (String(type).startsWith("stop")) from ??= secondsOf(timestamp);
        if (type === "start" && from !== null) {
            stops.push({ from, to: secondsOf(timestamp) });
            from = null;
        }
    }
    return from !== null && from >= lastRecordTime ? [...stops, { from, to: Infinity }] : stops;
}

function readingsOf(index, summary) {
    const records = readRecords(index, summary.field_description);
    const extras = [readHeartbeats(index), lengthReadings(summary, records)];
    return orderReadings(...extras.filter(Boolean), records);
}

export default function readFitActivities(index, decoded) {
    const { summary, readings } = closeUpDays(decoded, readingsOf(index, decoded));
    const rests = restsAtWall(summary);
    const withoutRests = (leg) => (rests ? { ...leg, totals: { ...leg.totals, movingSec: rests.swumSec } } : leg);
    const groups = groupLegs(readLegs(summary, readings.timeSec, index.isWhole).map(withoutRests));
    const { manufacturer = "unknown", product = 0 } = summary.file_id[0] ?? {};
    const title = summary.workout_step.length > 0 && summary.workout[0]?.wkt_name;
    const file = {
        origin: `fit-${manufacturer}-${product}`,
        readings,
        laps: lapsOf(summary),
        stops: [...timerStops(summary.event, readings.timeSec.at(-1)), ...(rests?.stops ?? [])],
        utcOffsetMin: statedOffsetMin([...summary.activity, ...summary.timestamp_correlation]),
        ...(title && { title }),
    };
    if (groups.length !== 1) return groups.map((legs) => legsDraft(legs, file));

    const [legs] = groups;
    const details = legs.length === 1 ? readDetails(legs[0].sport, summary, index) : null;
    return [withTercetNote(legsDraft(legs, { ...file, details }), index)];
}
