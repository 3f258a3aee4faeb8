import { sumOf } from "../../analysis/numbers.js";
import { DETAIL_LIMITS } from "../../recording/details.js";
import { secondsOf } from "./fitUnits.js";

// With more of the distance missing from the lengths, the watch took some swimming for rest.
const LEAST_SHARE_IN_LENGTHS = 0.95;

const isSwum = (length) => length.length_type === "active";

export function poolOf({ session: [session], length: allLengths }) {
    const lengthM = session?.pool_length;
    const lengths = Math.round(session?.total_distance / lengthM) || allLengths.filter(isSwum).length;
    const isPool =
        lengthM > 0 && lengthM <= DETAIL_LIMITS.poolLengthM && lengths > 0 && lengths <= DETAIL_LIMITS.lengths;
    return isPool ? { pool: { lengthM, unit: session.pool_length_unit === "statute" ? "yd" : "m", lengths } } : null;
}

/** Many watches record no distance in a pool, only each length. These readings put it back; null without lengths. */
export function lengthReadings({ session: sessions, length: allLengths }, records) {
    const lengthM = sessions.find((session) => session.pool_length > 0)?.pool_length;
    const lengths = allLengths.filter(isSwum);
    if (!lengthM || lengths.length === 0) return null;
    const ends = lengths.map((each) => Math.floor(secondsOf(each.start_time) + each.total_elapsed_time));
    const starts = lengths.map((each, done) => Math.max(secondsOf(each.start_time), ends[done - 1] || 0));
    // Others record it from the end of the first length on, the oldest without a time.
    if (records.distanceM?.some((metres, row) => metres > 0 && records.timeSec[row] > 0))
        return { timeSec: Float64Array.of(starts[0]), distanceM: Float64Array.of(0) };
    return {
        timeSec: Float64Array.from(starts.flatMap((start, done) => [start, ends[done]])),
        distanceM: Float64Array.from(starts.flatMap((_, done) => [done * lengthM, (done + 1) * lengthM])),
    };
}

/** A pool watch's timer runs on at the wall, where a swimmer's pace does not: `{ stops, swumSec }`, or null. */
export function restsAtWall({ session: [session, ...others], length: lengths }) {
    const swum = lengths.filter(isSwum);
    const swumSec = sumOf(swum, "total_timer_time");
    const isComplete = swum.length * session?.pool_length >= LEAST_SHARE_IN_LENGTHS * session?.total_distance;
    if (others.length > 0 || !isComplete || !(swumSec > 0 && swumSec < session.total_timer_time)) return null;
    const stops = lengths
        .filter((length) => !isSwum(length))
        .map(({ start_time: start, total_elapsed_time: restSec }) => ({
            from: secondsOf(start),
            to: secondsOf(start) + restSec,
        }));
    return stops.length > 0 ? { stops, swumSec } : null;
}
