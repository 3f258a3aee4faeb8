// react-native-health-connect as far as Tercet uses it, with records as its native side builds them.
import { DAY_MS } from "../../../shared/time/days.js";

const TOKEN_LIFE_MS = 30 * DAY_MS;
const CHANGES_A_PAGE = 25;
// Outdoors, then indoors.
const EXERCISE_TYPES = {
    cycling: [8, 9],
    running: [56, 57],
    swimming: [73, 74],
    strength: [70, 70],
    walking: [79, 79],
};
const SEGMENT_TYPES = { cycling: 7, running: 46, swimming: 60 };
const STAGES = { light: 4, deep: 5, rem: 6 };

const isoOf = (instant) => new Date(instant).toISOString();
const timesOf = ({ from, to }) => ({ startTime: isoOf(from), endTime: isoOf(to) });
const lasting = (fact) => ({ ...timesOf(fact), startZoneOffset: null, endZoneOffset: null });
const momentary = ({ from }) => ({ time: isoOf(from), zoneOffset: null });
const lengthOf = (metres) => ({ inMeters: metres || 0, inKilometers: (metres || 0) / 1000 });
const seriesOf = (fact, fields) => ({
    ...lasting(fact),
    samples: fact.series.map(({ at, value }) => ({ time: isoOf(at), ...fields(value) })),
});

const routeOf = ({ route }) =>
    route.map(({ at, lat, lng, altitudeM }) => ({
        time: isoOf(at),
        latitude: lat,
        longitude: lng,
        altitude: lengthOf(altitudeM),
        horizontalAccuracy: lengthOf(),
        verticalAccuracy: lengthOf(),
    }));

function sessionOf(fact, phone) {
    const shown = phone.isAllowed("Routes")
        ? { type: "DATA", route: routeOf(fact) }
        : { type: "CONSENT_REQUIRED", route: [] };
    return {
        ...lasting(fact),
        title: null,
        notes: null,
        exerciseType: EXERCISE_TYPES[fact.sport]?.[Number(fact.indoor)] ?? 0,
        laps: fact.laps.map((lap) => ({ ...timesOf(lap), length: lengthOf() })),
        segments: fact.legs
            .filter(({ sport }) => SEGMENT_TYPES[sport])
            .map((leg) => ({ ...timesOf(leg), repetitions: 0, segmentType: SEGMENT_TYPES[leg.sport] })),
        exerciseRoute: fact.route.length > 0 ? shown : { type: "NO_DATA", route: [] },
    };
}

const TYPES = {
    ExerciseSession: ["Workouts", sessionOf],
    HeartRate: ["Heart rate", (fact) => seriesOf(fact, (beatsPerMinute) => ({ beatsPerMinute }))],
    Power: ["Power", (fact) => seriesOf(fact, (inWatts) => ({ power: { inWatts } }))],
    Distance: ["Distance", (fact) => ({ ...lasting(fact), distance: lengthOf(fact.value) })],
    SleepSession: [
        "Sleep",
        (fact) => ({
            ...lasting(fact),
            stages: fact.stages.map((span) => ({ ...timesOf(span), stage: STAGES[span.stage] })),
        }),
    ],
    HeartRateVariabilityRmssd: ["HRV", (fact) => ({ ...momentary(fact), heartRateVariabilityMillis: fact.value })],
    RestingHeartRate: ["Resting heart rate", (fact) => ({ ...momentary(fact), beatsPerMinute: fact.value })],
    Weight: [
        "Weight",
        (fact) => ({ ...momentary(fact), weight: { inKilograms: fact.value, inGrams: fact.value * 1000 } }),
    ],
    BodyFat: ["Body fat", (fact) => ({ ...momentary(fact), percentage: fact.value })],
};

const refusal = (code, message) => Object.assign(new Error(message), { code });

/** `phone` has `facts()`, `isAllowed(group)`, `ask(groups)`, `now()` and `hasHealthConnect`. */
export default function createHealthConnectSdk(phone) {
    function stored(type) {
        const [group] = TYPES[type];
        if (!phone.isAllowed(group)) throw refusal("PERMISSION_ERROR", `Caller lacks the permission to read ${type}`);
        return phone.facts().filter((fact) => fact.group === group);
    }

    const recordOf = (type, fact) => ({
        ...TYPES[type][1](fact, phone),
        metadata: { id: fact.id, dataOrigin: fact.origin, lastModifiedTime: isoOf(fact.to) },
    });

    const getGrantedPermissions = async () =>
        Object.keys(TYPES)
            .filter((type) => phone.isAllowed(TYPES[type][0]))
            .map((recordType) => ({ accessType: "read", recordType }));

    return {
        getSdkStatus: async () => (phone.hasHealthConnect ? 3 : 1),
        initialize: async () => true,
        openHealthConnectSettings: () => phone.ask(),
        getGrantedPermissions,
        async requestPermission(permissions) {
            await phone.ask(permissions.flatMap(({ recordType }) => TYPES[recordType]?.[0] ?? []));
            return getGrantedPermissions();
        },
        async requestExerciseRoute(id) {
            await phone.ask(["Routes"]);
            if (!phone.isAllowed("Routes")) throw refusal("UNKNOWN_ERROR", "Request to access exercise route denied");
            return routeOf(phone.facts().find((fact) => fact.id === id));
        },
        readRecord: async (type, id) =>
            recordOf(
                type,
                stored(type).find((fact) => fact.id === id),
            ),
        async readRecords(
            type,
            { timeRangeFilter: { startTime, endTime }, dataOriginFilter, pageSize = 1000, pageToken = 0 },
        ) {
            const found = stored(type).filter(
                ({ from, origin }) =>
                    from >= Date.parse(startTime) &&
                    !(from >= Date.parse(endTime)) &&
                    (dataOriginFilter?.includes(origin) ?? true),
            );
            const end = Number(pageToken) + pageSize;
            const records = found.slice(pageToken, end).map((fact) => recordOf(type, fact));
            return { records, pageToken: end < found.length ? String(end) : null };
        },
        async getChanges({ changesToken, recordTypes: [asked] = [] }) {
            const [type, position, madeAt] = changesToken
                ? JSON.parse(changesToken)
                : [asked, stored(asked).length, phone.now()];
            const changesTokenExpired = phone.now() - madeAt > TOKEN_LIFE_MS;
            const page = changesTokenExpired ? [] : stored(type).slice(position, position + CHANGES_A_PAGE);
            return {
                upsertionChanges: page.map((fact) => ({ record: { ...recordOf(type, fact), recordType: type } })),
                deletionChanges: [],
                nextChangesToken: JSON.stringify([type, position + page.length, phone.now()]),
                hasMore: page.length === CHANGES_A_PAGE,
                changesTokenExpired,
            };
        },
    };
}
