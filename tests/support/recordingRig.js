import fixEvents from "../../shared/recording/fixEvents.js";
import liveFigures from "../../shared/recording/liveFigures.js";
import { encodeEvent } from "../../shared/recording/log.js";
import { applyEvent, createRecording, startEvent } from "../../shared/recording/recording.js";
import toDraft from "../../shared/recording/toDraft.js";

export const START_AT = Date.UTC(2026, 4, 1, 7);

const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

export const instantOf = (second) => START_AT + Math.round(second * 1000);

/** A fix so many metres north of the start. */
export const fixAt = (second, northM, changes) => ({
    at: instantOf(second),
    lat: 47 + northM / METRES_PER_DEGREE,
    lng: 8,
    accuracyM: 5,
    altitudeM: 400,
    speedMps: null,
    ...changes,
});

/** A fix at both ends and every `stepSec` between them, going north at an even speed from `fromM`. */
export function steadyFixes(fromSec, toSec, speedMps, { fromM = fromSec * speedMps, stepSec = 1, ...changes } = {}) {
    return Array.from({ length: (toSec - fromSec) / stepSec + 1 }, (_, step) =>
        fixAt(fromSec + step * stepSec, fromM + step * stepSec * speedMps, { speedMps, ...changes }),
    );
}

export const startOf = ({ autoPause = true, speakSplits = false, ...setup } = {}) =>
    startEvent({
        at: START_AT,
        sport: "running",
        indoor: false,
        units: "metric",
        options: { autoPause, speakSplits },
        ...setup,
    });

/** A recording and its log, fed by hand. Times are seconds from the start. */
export default function recordingRig(setup) {
    const start = startOf(setup);
    const lines = [encodeEvent(0, start)];
    const rig = {
        recording: createRecording(start),
        log: () => lines.join(""),
        add(event) {
            lines.push(encodeEvent(lines.length, event));
            applyEvent(rig.recording, event);
        },
        press: (type, second, fields) => rig.add({ type, at: instantOf(second), ...fields }),
        deliver: (fixes, receivedAt = fixes.at(-1).at) => fixEvents(rig.recording, fixes, receivedAt).forEach(rig.add),
        feed: (...lists) => lists.flat().forEach((fix) => rig.deliver([fix])),
        liveAt: (second) => liveFigures(rig.recording, instantOf(second)),
        finish(second) {
            rig.press("finish", second);
            return toDraft(rig.recording);
        },
    };
    return rig;
}
