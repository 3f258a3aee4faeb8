// A recording is what its log adds up to. Events change it in place, so that an event costs the same at any length.
import { LONGEST_ACTIVITY_SEC } from "../analysis/statedFigures.js";
import { unroll } from "../coaching/steps.js";
import { SPORTS, TRIATHLON_SEGMENTS } from "../sports.js";
import { detailsKind } from "./details.js";
import { createGps, offerFix } from "./gpsFilter.js";
import { LOG_VERSION, readEvents } from "./log.js";

const UNDO_SEC = 8;

export const lastOf = (list) => list[list.length - 1];

export const autoPauseDefault = (sport, indoor) => !indoor && SPORTS[sport].autoPause;

/**
 * The log's first event. `stations` is the course of a fitness race, `workout` one to be led through, with absolute
 * targets, and `options` are the switches of the live view.
 */
export const startEvent = ({ at, sport, indoor, options, ...rest }) => ({
    type: "start",
    version: LOG_VERSION,
    at,
    setup: { sport, indoor, utcOffsetMin: null, planId: null, workout: null, route: null, stations: null, ...rest },
    options,
});

const tagsOf = (step) => ({ zone: step?.kind ?? null, stepIndex: step?.stepIndex ?? null });

export function createRecording({ version, at, setup, options }) {
    if (version !== LOG_VERSION) throw new Error("This recording was made by another version of Tercet.");
    const steps = unroll(setup.workout?.steps ?? []);
    return {
        setup,
        options,
        startAt: at,
        lastEventAt: at,
        lastPressSec: 0,
        // What puts a fix's timestamp on the phone's clock; null until a fix has come after that was set forward.
        skewMs: 0,
        finished: false,
        // Spans are { startSec, endSec }, and an open one ends at Infinity. Holds are the pauses made by hand.
        holds: [],
        // The same to the millisecond, so that what happens to a fix does not depend on when it is delivered.
        exactHolds: [],
        autoPauseSpans: options.autoPause ? [{ startSec: 0, endSec: Infinity }] : [],
        // Each step of a workout is one lap.
        steps,
        laps: [{ startSec: 0, ...tagsOf(steps[0]) }],
        // Stages come in a fixed order: a triathlon's segments, or a fitness race's runs and stations.
        stages: setup.sport === "triathlon" ? TRIATHLON_SEGMENTS : setup.stations,
        stageStarts: [0],
        gps: createGps(),
        readings: { hr: [], powerW: [], cadence: [] },
        details: null,
        restUntilAt: null,
        // What has been typed on the Save screen.
        description: {},
    };
}

const isOpen = (spans) => lastOf(spans)?.endSec === Infinity;

export const isHeld = (recording) => isOpen(recording.holds);

const sportOfStage = ({ setup, stages }, index) => stages?.[index].sport ?? setup.sport;

/** In a triathlon, the sport of the segment under way. */
export const currentSport = (recording) => sportOfStage(recording, recording.stageStarts.length - 1);

/** What is counted by hand while recording. A fitness race that follows a workout has no course. */
export function liveDetailsKind({ setup }) {
    const kind = detailsKind(setup.sport, setup.indoor);
    return kind === "stations" && !setup.stations ? null : kind;
}

/** Presses fall on whole seconds and never go back, even if the phone's clock does. */
export const secondAt = (recording, at) =>
    Math.max(Math.round((at - recording.startAt) / 1000), recording.lastPressSec);

/** A forgotten recording finishes by itself at the longest time that can be saved, and cannot be resumed. */
export const hasRunOut = (recording, at) => secondAt(recording, at) >= LONGEST_ACTIVITY_SEC;

export const canUndoStage = (recording, second) =>
    recording.stageStarts.length > 1 && !isHeld(recording) && second - lastOf(recording.stageStarts) < UNDO_SEC;

function switchSpan(spans, on, second) {
    if (on === isOpen(spans)) return;
    if (on) spans.push({ startSec: second, endSec: Infinity });
    else if (lastOf(spans).startSec === second) spans.pop();
    else lastOf(spans).endSec = second;
}

function switchHold(recording, on, at) {
    const second = recording.lastPressSec;
    switchSpan(recording.holds, on, second);
    switchSpan(recording.exactHolds, on, Math.max((at - recording.startAt) / 1000, second - 0.5));
}

function speedLimitAt(recording, timeSec) {
    const { stageStarts } = recording;
    let index = stageStarts.length - 1;
    while (index > 0 && stageStarts[index] >= timeSec) index -= 1;
    return SPORTS[sportOfStage(recording, index)].maxSpeedMps;
}

// A fix can be delivered after a later press, so it is judged by how things stood at its own time.
function applyFix(recording, { at, lat, lng, accuracyM, altitudeM, speedMps }) {
    const holds = recording.exactHolds;
    const timeSec = (at - recording.startAt) / 1000;
    let index = holds.length - 1;
    while (index >= 0 && holds[index].startSec >= timeSec) index -= 1;
    const resumedSec = index < 0 ? 0 : holds[index].endSec;
    if (index < 0 ? timeSec < 0 : timeSec <= resumedSec) return;
    const maxSpeedMps = speedLimitAt(recording, timeSec);
    offerFix(recording.gps, { timeSec, lat, lng, accuracyM, altitudeM, speedMps, maxSpeedMps, resumedSec });
}

/** A null value says that the sensor has gone. */
function applyReading(recording, event) {
    const timeSec = secondAt(recording, event.at);
    const { hasPower } = SPORTS[currentSport(recording)];
    for (const channel in event.values) {
        const series = recording.readings[channel];
        if (series.length === 0 || lastOf(series).timeSec <= timeSec)
            series.push({ timeSec, value: hasPower || channel === "hr" ? event.values[channel] : null });
    }
}

const PRESSES = {
    pause: (recording, event) => switchHold(recording, true, event.at),
    resume(recording, event) {
        switchHold(recording, false, event.at);
        recording.finished = false;
    },
    finish(recording, event) {
        switchHold(recording, true, event.at);
        recording.finished = true;
        recording.restUntilAt = null;
    },
    lap(recording, { zone = null, stepIndex = null }, second) {
        if (recording.stages || isHeld(recording) || second <= lastOf(recording.laps).startSec) return;
        const step = recording.steps[recording.laps.length];
        recording.laps.push({ startSec: second, ...(step ? tagsOf(step) : { zone, stepIndex }) });
    },
    tag({ laps }, { zone, stepIndex = lastOf(laps).stepIndex }) {
        Object.assign(lastOf(laps), { zone, stepIndex });
    },
    stage(recording, { index }, second) {
        const { stages, stageStarts } = recording;
        const isNext = index === stageStarts.length && stages?.[index] !== undefined;
        if (isNext && !isHeld(recording) && second > lastOf(stageStarts)) stageStarts.push(second);
    },
    undoStage(recording, event, second) {
        if (canUndoStage(recording, second)) recording.stageStarts.pop();
    },
    options(recording, { changes }, second) {
        recording.options = { ...recording.options, ...changes };
        switchSpan(recording.autoPauseSpans, recording.options.autoPause, second);
    },
    route(recording, { route }) {
        recording.setup = { ...recording.setup, route };
    },
    details(recording, { details }) {
        recording.details = details;
    },
    describe(recording, { description }) {
        recording.description = description;
    },
    rest(recording, { untilAt }) {
        recording.restUntilAt = untilAt;
    },
};

// When the phone's clock is set, the whole recording moves with it.
const CLOCK_CHANGES = {
    clockSetBack(recording, { at }) {
        recording.startAt += at - recording.lastEventAt;
        recording.lastEventAt = at;
        recording.restUntilAt = null;
    },
    clockSetForward(recording, { byMs }) {
        recording.startAt += byMs;
        recording.lastEventAt += byMs;
        recording.restUntilAt &&= recording.restUntilAt + byMs;
        recording.skewMs = null;
    },
};

export function applyEvent(recording, event) {
    if (event.type in CLOCK_CHANGES) {
        CLOCK_CHANGES[event.type](recording, event);
        return;
    }
    if (event.at > recording.lastEventAt) recording.lastEventAt = event.at;
    if (hasRunOut(recording, event.at) && event.type !== "describe" && event.type !== "step") {
        recording.lastPressSec = LONGEST_ACTIVITY_SEC;
        PRESSES.finish(recording, event);
    } else if (event.type === "fix") {
        applyFix(recording, event);
    } else if (event.type === "reading") {
        applyReading(recording, event);
    } else if (event.type === "skew") {
        recording.skewMs = event.skewMs;
    } else if (event.type === "step") {
        // A step runs out at its own second, however much later that is noticed.
        recording.laps.push({ startSec: event.startSec, ...tagsOf(recording.steps[recording.laps.length]) });
    } else {
        recording.lastPressSec = secondAt(recording, event.at);
        PRESSES[event.type](recording, event, recording.lastPressSec);
    }
}

/** Rebuilds a recording from its log. It is null if not even the start was written. */
export function replayLog(text) {
    let recording = null;
    const nextNumber = readEvents(text, (event) => {
        if (recording) applyEvent(recording, event);
        else recording = createRecording(event);
    });
    return { recording, nextNumber };
}
