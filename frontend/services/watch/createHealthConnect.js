import { DAY_MS, MINUTE_MS } from "../../../shared/time/days.js";
import {
    externalIdOf,
    healthConnectWorkout,
    sleepStretches,
    spanOf,
} from "../../../shared/watch/healthConnectRecords.js";

const KINDS = {
    workouts: { type: "ExerciseSession", pageSize: 20 },
    hr: { type: "HeartRate" },
    power: { type: "Power" },
    distance: { type: "Distance" },
    sleep: { type: "SleepSession" },
    rmssd: { type: "HeartRateVariabilityRmssd", read: (record) => record.heartRateVariabilityMillis },
    restingHr: { type: "RestingHeartRate", read: (record) => record.beatsPerMinute },
    weightKg: { type: "Weight", read: (record) => record.weight.inKilograms },
    bodyFatPct: { type: "BodyFat", read: (record) => record.percentage },
};
const SDK_AVAILABLE = 3;
// Without the last, only the 30 days before connecting can be read.
const PERMISSIONS = [...Object.values(KINDS).map(({ type }) => type), "ReadHealthDataHistory"].map((recordType) => ({
    accessType: "read",
    recordType,
}));

const isoOf = (instant) => new Date(instant).toISOString();

const kindsAllowedBy = (granted) =>
    Object.keys(KINDS).filter((kind) =>
        granted.some(({ accessType, recordType }) => accessType === "read" && recordType === KINDS[kind].type),
    );

function createReader(healthConnect, kinds) {
    let mayAskForRoutes = true;

    async function readAll(kind, { from, to }, options) {
        if (!kinds.includes(kind)) return [];
        const timeRangeFilter = { operator: "between", startTime: isoOf(from), endTime: isoOf(to) };
        const { records, pageToken } = await healthConnect.readRecords(KINDS[kind].type, {
            ...options,
            timeRangeFilter,
        });
        return pageToken ? records.concat(await readAll(kind, { from, to }, { ...options, pageToken })) : records;
    }

    /** Android asks for each route until the athlete allows them all. One refusal ends the questions for this sync. */
    async function readRoute({ exerciseRoute, metadata }) {
        if (exerciseRoute.type !== "CONSENT_REQUIRED" || !mayAskForRoutes) return exerciseRoute.route;
        return healthConnect.requestExerciseRoute(metadata.id).catch(() => {
            mayAskForRoutes = false;
            return [];
        });
    }

    async function readWorkout(id) {
        // Read anew, since routes may have been allowed after the session was listed.
        const session = await healthConnect.readRecord(KINDS.workouts.type, id);
        const { from, to } = spanOf(session);
        // A record is found by its start, and one of heart rate can begin long before the workout.
        const alongside = (kind, leadMs) =>
            readAll(kind, { from: from - leadMs, to }, { dataOriginFilter: [session.metadata.dataOrigin] });
        const [heartRates, powers, distances] = await Promise.all([
            alongside("hr", DAY_MS),
            alongside("power", MINUTE_MS),
            alongside("distance", MINUTE_MS),
        ]);
        // Last, because nothing can be read while the question about the route covers the app.
        return healthConnectWorkout(session, { heartRates, powers, distances, route: await readRoute(session) });
    }

    const listed = (session) => ({ externalId: externalIdOf(session), read: () => readWorkout(session.metadata.id) });

    /** A mark is `{ changesToken, past }`. Changes begin when the token is made, so what lies before it is listed first. */
    async function readChanges(kind, { changesToken, past } = {}, since) {
        const { type, pageSize = 1000 } = KINDS[kind];
        const itemOf = kind === "workouts" ? listed : spanOf;
        if (past) {
            const { records, pageToken } = await healthConnect.readRecords(type, { ...past, pageSize });
            return {
                items: records.map(itemOf),
                hasMore: true,
                mark: { changesToken, past: pageToken && { ...past, pageToken } },
            };
        }
        const changes = await healthConnect.getChanges(changesToken ? { changesToken } : { recordTypes: [type] });
        if (changes.changesTokenExpired) return { items: [], hasMore: true, mark: {} };
        const unread = !changesToken && { timeRangeFilter: { operator: "after", startTime: isoOf(since) } };
        return {
            items: changes.upsertionChanges.map(({ record }) => itemOf(record)),
            hasMore: changes.hasMore || !changesToken,
            mark: { changesToken: changes.nextChangesToken, past: unread },
        };
    }

    async function readSamples(kind, span) {
        const records = await readAll(kind, span);
        if (kind === "sleep") return sleepStretches(records);
        return records.map((record) => ({ ...spanOf(record), value: KINDS[kind].read(record) }));
    }

    return {
        kinds,
        refusedKinds: Object.keys(KINDS).filter((kind) => !kinds.includes(kind)),
        readChanges,
        readSamples,
    };
}

/** The health store on Android, over react-native-health-connect. */
export default function createHealthConnect(healthConnect) {
    return {
        name: "Health Connect",
        isAvailable: async () => (await healthConnect.getSdkStatus()) === SDK_AVAILABLE && healthConnect.initialize(),
        requestAccess: async () => kindsAllowedBy(await healthConnect.requestPermission(PERMISSIONS)).length > 0,
        openSettings: () => healthConnect.openHealthConnectSettings(),
        open: async () => createReader(healthConnect, kindsAllowedBy(await healthConnect.getGrantedPermissions())),
    };
}
