import { metresBetween } from "./distance.js";
import { decode, encode } from "./polylineCodec.cjs";
import { countPoints, simplifyTrack } from "./simplify.js";

// A track is a list of lines, [[{ lat, lng }]], and nothing is drawn between two lines. Stored, each line is an
// encoded polyline, whose alphabet has neither of these marks.
const LINE_MARK = " ";
const LEG_MARK = ";";

const MAX_TRACK_POINTS = 2000;
const MIN_LEG_POINTS = 20;
const MAX_POINTS_TO_SIMPLIFY = 10_000;
const PAUSE_JUMP_M = 60;

export function encodeTrack(track) {
    return track.map((line) => encode(line)).join(LINE_MARK);
}

/** One track for each leg of an activity, in one string. */
export function encodeLegs(legs) {
    return legs.map(encodeTrack).join(LEG_MARK);
}

export function decodeLegs(trackPolyline) {
    return trackPolyline.split(LEG_MARK).map((leg) =>
        leg
            .split(LINE_MARK)
            .filter(Boolean)
            .map((line) => decode(line).map((pair) => ({ lat: pair[0], lng: pair[1] }))),
    );
}

export function decodeTrack(trackPolyline) {
    return decodeLegs(trackPolyline).flat();
}

/** Runs of sample indexes that may be joined up: a hidden sample ends one, and so does moving on while paused. */
function findRuns({ samples: { timeSec, lat, lng }, pauses }, { startSec, durationSec }, hidden) {
    const runs = [];
    let run = null;
    let pause = 0;
    for (let index = 0; index < timeSec.length && timeSec[index] <= startSec + durationSec; index++) {
        if (hidden?.[index]) run = null;
        if (hidden?.[index] || timeSec[index] < startSec || Number.isNaN(lat[index] + lng[index])) continue;
        if (run) {
            const last = run[run.length - 1];
            while (pause < pauses.length && pauses[pause].endSec <= timeSec[last]) pause++;
            const paused = pause < pauses.length && pauses[pause].startSec < timeSec[index];
            if (paused && metresBetween(lat[last], lng[last], lat[index], lng[index]) > PAUSE_JUMP_M) run = null;
        }
        if (!run) runs.push((run = []));
        run.push(index);
    }
    return runs;
}

/**
 * The `trackPolyline` of a draft: about 2,000 points at most, or null when there is no line to draw.
 * `hidden` marks samples to leave out.
 */
export function draftTrackPolyline(draft, hidden = null) {
    const { lat, lng } = draft.samples ?? {};
    if (!lat || !lng) return null;
    const spans = draft.segments.length > 0 ? draft.segments : [{ startSec: 0, durationSec: Infinity }];
    const legRuns = spans.map((span) => findRuns(draft, span, hidden));
    const total = countPoints(legRuns.flat());
    const stride = Math.ceil(total / MAX_POINTS_TO_SIMPLIFY);
    const legs = legRuns.map((runs) => {
        const lines = runs.map((run) =>
            run
                .filter((_, order) => order % stride === 0 || order === run.length - 1)
                .map((index) => ({ lat: lat[index], lng: lng[index] })),
        );
        const share = Math.floor((MAX_TRACK_POINTS * countPoints(runs)) / (total || 1));
        return simplifyTrack(lines, Math.max(MIN_LEG_POINTS, share));
    });
    return legs.some((leg) => leg.length > 0) ? encodeLegs(legs) : null;
}
