// HealthKit's records, as @kingstinct/react-native-healthkit gives them.
import { statedFigures } from "../analysis/statedFigures.js";
import { isAccurate } from "../recording/gpsFilter.js";
import { utcOffsetMin } from "../time/days.js";

// By HKWorkoutActivityType.
const SPORT_OF_TYPE = {
    9: "climbing",
    13: "cycling",
    20: "strength",
    24: "walking",
    31: "paddling",
    35: "paddling",
    37: "running",
    46: "swimming",
    50: "strength",
    52: "walking",
    59: "strength",
    60: "xcSkiing",
    74: "cycling",
    83: "transition",
};
const SWIM_BIKE_RUN = 82;
const POOL = 1;
// Of HKWorkoutEventType: a pause and its end, by the button and by auto-pause.
const PAUSE_EVENTS = [
    [1, 2],
    [5, 6],
];
const LAP_EVENT = 3;
// Of HKCategoryValueSleepAnalysis: unspecified, core, deep and REM, but neither in bed nor awake.
const ASLEEP = [1, 3, 4, 5];

export const spanOf = ({ startDate, endDate }) => ({ from: Number(startDate), to: Number(endDate) });

export const externalIdOf = ({ uuid }) => `appleHealth-${uuid}`;

export const sleepStretches = (samples) =>
    samples
        .filter(({ value }) => ASLEEP.includes(value))
        .map((sample) => ({ ...spanOf(sample), origin: sample.sourceRevision.source.bundleIdentifier }));

const stopsOf = (events, endDate) =>
    PAUSE_EVENTS.flatMap(([pause, resume]) =>
        events
            .filter(({ type }) => type === pause)
            .map(({ startDate }) => {
                const resumed = events.find((event) => event.type === resume && event.startDate >= startDate);
                return spanOf({ startDate, endDate: resumed?.startDate ?? endDate });
            }),
    ).sort((a, b) => a.from - b.from);

// A negative accuracy marks a position or an altitude as invalid.
const routePoints = (routes) =>
    routes
        .flatMap(({ locations }) => locations)
        .filter(({ horizontalAccuracy: accuracyM }) => accuracyM >= 0 && isAccurate({ accuracyM }))
        .map(({ date, latitude, longitude, altitude, verticalAccuracy }) => ({
            at: Number(date),
            lat: latitude,
            lng: longitude,
            altitudeM: verticalAccuracy >= 0 ? altitude : NaN,
        }));

/** A workout in the shape that workoutDraft.js describes. `series` holds its samples of `hr` and `powerW`. */
export function appleWorkout(workout, routes, series) {
    const { workoutActivityType: type, metadata, events = [], activities = [] } = workout;
    const { from, to } = spanOf(workout);
    const sportOf = (activityType) => SPORT_OF_TYPE[activityType] ?? "other";
    const legs =
        type === SWIM_BIKE_RUN ? activities.map((leg) => ({ ...spanOf(leg), sport: sportOf(leg.activityType) })) : [];
    const isPool = metadata.HKSwimmingLocationType === POOL;
    // A structured workout's steps are its activities. In a pool, every length is a lap event.
    const laps = activities.length > 1 ? activities : events.filter((event) => event.type === LAP_EVENT && !isPool);
    return {
        externalId: externalIdOf(workout),
        sport: legs[0]?.sport ?? sportOf(type),
        indoor: Boolean(metadata.HKIndoorWorkout) || isPool,
        from,
        to,
        writtenAt: to,
        // Some apps write a name such as "GMT+0200", which Intl refuses.
        utcOffsetMin: metadata.HKTimeZone?.includes("/") ? utcOffsetMin(from, metadata.HKTimeZone) : null,
        totals: statedFigures({
            movingSec: workout.duration.quantity,
            distanceM: workout.totalDistance?.quantity,
            kcal: workout.totalEnergyBurned?.quantity,
            elevGainM: metadata.HKElevationAscended?.quantity,
        }),
        legs,
        laps: laps.map(spanOf),
        stops: stopsOf(events, workout.endDate),
        points: [
            ...routePoints(routes),
            ...Object.entries(series).flatMap(([name, samples]) =>
                samples.map(({ startDate, quantity }) => ({ at: Number(startDate), [name]: quantity })),
            ),
        ],
    };
}
