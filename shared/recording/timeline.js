// Reads a recording along its time axis. Laps, stages and totals are all cut from it, so they always add up.
import { joinPauses, pausedSecBetween } from "../analysis/pauses.js";
import { valueAt } from "../samples/columns.js";
import { isHeld, lastOf, secondAt } from "./recording.js";

/** The time so far. A pause made by hand at the very end is no part of the activity. */
export const elapsedSecAt = (recording, at) =>
    isHeld(recording) ? lastOf(recording.holds).startSec : secondAt(recording, at);

export const distanceAt = ({ gps: { track } }, timeSec) => valueAt(track.distanceM, track.timeSec, timeSec) ?? 0;

export const timeAtDistance = ({ gps: { track } }, distanceM) => valueAt(track.timeSec, track.distanceM, distanceM);

function autoPauses({ gps: { stops, motion }, autoPauseSpans }) {
    const all = motion?.stopped ? [...stops, { startSec: motion.stillSinceSec, endSec: Infinity }] : stops;
    return autoPauseSpans.flatMap((span) =>
        all.map((stop) => ({
            startSec: Math.max(Math.round(stop.startSec), span.startSec),
            endSec: Math.min(Math.round(stop.endSec), span.endSec),
        })),
    );
}

/** Every pause up to `untilSec`, by hand or automatic, in order and without overlaps. */
export function pausesUntil(recording, untilSec) {
    const spans = [...recording.holds, ...autoPauses(recording)];
    return joinPauses(spans.map(({ startSec, endSec }) => ({ startSec, endSec: Math.min(endSec, untilSec) })));
}

export function measureSpan(recording, startSec, endSec) {
    const pausedSec = pausedSecBetween(pausesUntil(recording, endSec), startSec, endSec);
    return {
        startSec,
        durationSec: endSec - startSec,
        movingSec: endSec - startSec - pausedSec,
        distanceM: distanceAt(recording, endSec) - distanceAt(recording, startSec),
    };
}

/** Measures the spans that begin at `starts`; the last runs to `endSec`. */
export const measureSpans = (recording, starts, endSec) =>
    starts.map((startSec, index) => measureSpan(recording, startSec, starts[index + 1] ?? endSec));
