// Health Connect's records, as the native side of react-native-health-connect builds them.
import { statedFigures } from "../analysis/statedFigures.js";
import { sum } from "../arithmetic.js";
import { isAccurate } from "../recording/gpsFilter.js";
import { MINUTE_MS } from "../time/days.js";

// By ExerciseType. Its one kind of skiing is as often downhill as cross-country, and stays "other".
const SPORT_OF_TYPE = {
    8: "cycling",
    9: "cycling",
    13: "strength",
    37: "walking",
    46: "paddling",
    51: "climbing",
    53: "paddling",
    54: "paddling",
    56: "running",
    57: "running",
    63: "walking",
    70: "strength",
    73: "swimming",
    74: "swimming",
    79: "walking",
    81: "strength",
};
const INDOOR_TYPES = [9, 13, 54, 57, 70, 74, 81];
// By ExerciseSegmentType. Only a session of the type "other" can hold all three.
const SPORT_OF_SEGMENT = { 7: "cycling", 46: "running", 60: "swimming", 62: "swimming" };
const PAUSE_SEGMENT = 39;
// Of SleepStageType: awake, out of bed, and awake in bed.
const AWAKE = [1, 3, 7];

export const spanOf = ({ time, startTime = time, endTime = time }) => ({
    from: Date.parse(startTime),
    to: Date.parse(endTime),
});

export const externalIdOf = ({ metadata }) => `healthConnect-${metadata.id}`;

export const sleepStretches = (sessions) =>
    sessions.flatMap((session) =>
        (session.stages.length > 0 ? session.stages : [session])
            .filter(({ stage }) => !AWAKE.includes(stage))
            .map((stage) => ({ ...spanOf(stage), origin: session.metadata.dataOrigin })),
    );

/** There is no segment for a transition: it is the time between two sports. */
function legsOf(segments) {
    const legs = [];
    for (const segment of segments.filter(({ segmentType }) => SPORT_OF_SEGMENT[segmentType])) {
        const [last, leg] = [legs.at(-1), { ...spanOf(segment), sport: SPORT_OF_SEGMENT[segment.segmentType] }];
        if (last?.sport === leg.sport) last.to = leg.to;
        else if (leg.from - last?.to >= 1000) legs.push({ sport: "transition", from: last.to, to: leg.from }, leg);
        else legs.push(leg);
    }
    return legs;
}

// The library gives a length that was not measured as 0.
const routePoints = (route) =>
    route
        .filter(({ horizontalAccuracy }) => isAccurate({ accuracyM: horizontalAccuracy.inMeters }))
        .map(({ time, latitude, longitude, altitude }) => ({
            at: Date.parse(time),
            lat: latitude,
            lng: longitude,
            altitudeM: altitude.inMeters || NaN,
        }));

/** Apps also write the whole day's distance, and some both a workout's total and its parts. */
function distanceWithin({ from, to }, records) {
    const own = records
        .map((record) => ({ ...spanOf(record), metres: record.distance.inMeters }))
        .filter((part) => part.from >= from - MINUTE_MS && part.to <= to + MINUTE_MS);
    const total = own.find((part) => part.from <= from + 1000 && part.to >= to - 1000);
    return total?.metres ?? sum(own, ({ metres }) => metres);
}

const seriesPoints = (records, valuesOf) =>
    records.flatMap(({ samples }) => samples.map((sample) => ({ at: Date.parse(sample.time), ...valuesOf(sample) })));

/** A workout in the shape that workoutDraft.js describes, from a session and the records of its time. */
export function healthConnectWorkout(session, { route, heartRates, powers, distances }) {
    const { exerciseType, segments, laps, title, startZoneOffset, metadata } = session;
    const span = spanOf(session);
    return {
        externalId: externalIdOf(session),
        sport: SPORT_OF_TYPE[exerciseType] ?? "other",
        indoor: INDOOR_TYPES.includes(exerciseType),
        ...span,
        writtenAt: Date.parse(metadata.lastModifiedTime),
        utcOffsetMin: startZoneOffset ? startZoneOffset.totalSeconds / 60 : null,
        title,
        totals: statedFigures({ distanceM: distanceWithin(span, distances) }),
        legs: legsOf(segments),
        laps: laps.map((lap) => ({ ...spanOf(lap), ...statedFigures({ distanceM: lap.length.inMeters }) })),
        stops: segments.filter(({ segmentType }) => segmentType === PAUSE_SEGMENT).map(spanOf),
        points: [
            ...routePoints(route),
            ...seriesPoints(heartRates, ({ beatsPerMinute }) => ({ hr: beatsPerMinute })),
            ...seriesPoints(powers, ({ power }) => ({ powerW: power.inWatts })),
        ].filter(({ at }) => at >= span.from && at <= span.to),
    };
}
