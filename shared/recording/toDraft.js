import { detailsDistanceM } from "./details.js";
import { lastOf } from "./recording.js";
import { completedExercises } from "./strength.js";
import { elapsedSecAt, measureSpan, measureSpans, pausesUntil } from "./timeline.js";
import toSamples from "./toSamples.js";

function lapsOf(recording, elapsedSec, hasDistance) {
    const laps = recording.laps.filter((lap) => lap.startSec < elapsedSec);
    if (laps.length === 1 && laps[0].zone === null && laps[0].stepIndex === null) return [];
    const starts = laps.map((lap) => lap.startSec);
    return measureSpans(recording, starts, elapsedSec).map(({ durationSec, distanceM }, index) => ({
        ...laps[index],
        durationSec,
        ...(hasDistance && { distanceM }),
    }));
}

function segmentsOf(recording, elapsedSec) {
    if (recording.setup.sport !== "triathlon") return [];
    return measureSpans(recording, recording.stageStarts, elapsedSec).map(({ startSec, durationSec }, index) => {
        const { kind, sport } = recording.stages[index];
        return { kind, sport, startSec, durationSec };
    });
}

function stationsOf(recording, elapsedSec) {
    const { stages, stageStarts } = recording;
    // Finishing early leaves the stage under way with its time, but not with a distance that was never covered.
    const completed = stageStarts.length === stages.length ? stages.length : stageStarts.length - 1;
    return measureSpans(recording, stageStarts, elapsedSec).map(({ movingSec }, index) => {
        const { name, kind, distanceM } = stages[index];
        return { name, kind, durationSec: movingSec, distanceM: index < completed ? distanceM : null };
    });
}

function detailsOf(recording, elapsedSec) {
    const { setup, details } = recording;
    if (setup.stations) return { stations: stationsOf(recording, elapsedSec) };
    if (!details?.exercises) return details;
    const exercises = completedExercises(details.exercises);
    return exercises.length > 0 ? { exercises } : null;
}

/** The draft of a finished recording. */
export default function toDraft(recording) {
    const { setup, startAt, lastEventAt, stageStarts } = recording;
    const elapsedSec = Math.max(elapsedSecAt(recording, lastEventAt), lastOf(stageStarts) + 1);
    const whole = measureSpan(recording, 0, elapsedSec);
    const samples = toSamples(recording, elapsedSec);
    const details = detailsOf(recording, elapsedSec);
    const hasDistance = Boolean(samples?.distanceM);
    return {
        sport: setup.sport,
        indoor: setup.indoor,
        assisted: false,
        startAt,
        utcOffsetMin: setup.utcOffsetMin,
        source: "gps",
        externalId: null,
        samples,
        pauses: pausesUntil(recording, elapsedSec),
        laps: lapsOf(recording, elapsedSec, hasDistance),
        segments: segmentsOf(recording, elapsedSec),
        totals: {
            elapsedSec,
            movingSec: whole.movingSec,
            distanceM: hasDistance ? whole.distanceM : detailsDistanceM(details),
        },
        details,
    };
}
