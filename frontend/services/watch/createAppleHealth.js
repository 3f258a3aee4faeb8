import { appleWorkout, externalIdOf, sleepStretches, spanOf } from "../../../shared/watch/appleRecords.js";

const quantity = (name, unit, scale = 1) => ({ type: `HKQuantityTypeIdentifier${name}`, unit, scale });

const KINDS = {
    workouts: { type: "HKWorkoutTypeIdentifier" },
    routes: { type: "HKWorkoutRouteTypeIdentifier" },
    hr: quantity("HeartRate", "count/min"),
    runningPower: quantity("RunningPower", "W"),
    cyclingPower: quantity("CyclingPower", "W"),
    sleep: { type: "HKCategoryTypeIdentifierSleepAnalysis" },
    sdnn: quantity("HeartRateVariabilitySDNN", "ms"),
    rmssd: quantity("HeartRateVariabilityRMSSD", "ms"),
    restingHr: quantity("RestingHeartRate", "count/min"),
    weightKg: quantity("BodyMass", "kg"),
    // HealthKit's percent runs from 0 to 1.
    bodyFatPct: quantity("BodyFatPercentage", "%", 100),
};
const NO_LIMIT = 0;
const SHOULD_REQUEST = 1;
const PAGE_SIZES = { workouts: 20, samples: 1000 };

/** The health store on iOS, over @kingstinct/react-native-healthkit. */
export default function createAppleHealth(healthKit) {
    // Cycling power and rMSSD came with later versions of iOS.
    const existingKinds = () => Object.keys(KINDS).filter((kind) => healthKit.isObjectTypeAvailable(KINDS[kind].type));
    const access = () => ({ toRead: existingKinds().map((kind) => KINDS[kind].type) });

    function query(kind, { from, to }) {
        const { type, unit } = KINDS[kind];
        const options = { limit: NO_LIMIT, filter: { date: { startDate: new Date(from), endDate: new Date(to) } } };
        if (!healthKit.isObjectTypeAvailable(type)) return [];
        return unit
            ? healthKit.queryQuantitySamples(type, { ...options, unit })
            : healthKit.queryCategorySamples(type, options);
    }

    function queryFromAnchor(kind, options) {
        const { type, unit } = KINDS[kind];
        if (kind === "workouts") return healthKit.queryWorkoutSamplesWithAnchor(options);
        if (unit) return healthKit.queryQuantitySamplesWithAnchor(type, { ...options, unit });
        return healthKit.queryCategorySamplesWithAnchor(type, options);
    }

    async function readWorkout(proxy) {
        const [routes, hr, ...powers] = await Promise.all([
            proxy.getWorkoutRoutes(),
            ...["hr", "runningPower", "cyclingPower"].map((kind) => query(kind, spanOf(proxy))),
        ]);
        return appleWorkout(proxy.toJSON(), routes, { hr, powerW: powers.flat() });
    }

    const listed = (proxy) => ({ externalId: externalIdOf(proxy), read: () => readWorkout(proxy) });

    async function readChanges(kind, anchor, since) {
        const limit = PAGE_SIZES[kind] ?? PAGE_SIZES.samples;
        const page = await queryFromAnchor(kind, { limit, anchor, filter: { date: { startDate: new Date(since) } } });
        const items = page.workouts?.map(listed) ?? page.samples.map(spanOf);
        const hasMore = items.length + page.deletedSamples.length > 0;
        // A refused kind looks empty. Its anchor stays, so that allowing it later still brings what was missed.
        return { items, hasMore, mark: hasMore ? page.newAnchor : anchor };
    }

    async function readSamples(kind, span) {
        const samples = await query(kind, span);
        if (kind === "sleep") return sleepStretches(samples);
        return samples.map((sample) => ({ ...spanOf(sample), value: sample.quantity * KINDS[kind].scale }));
    }

    return {
        name: "Apple Health",
        isAvailable: () => healthKit.isHealthDataAvailableAsync(),
        requestAccess: () => healthKit.requestAuthorization(access()),
        async open() {
            // Reading a kind that was never asked for is an error, and an update of iOS can add one.
            const status = await healthKit.getRequestStatusForAuthorization(access());
            if (status === SHOULD_REQUEST) await healthKit.requestAuthorization(access());
            // HealthKit never tells what was refused.
            return { kinds: existingKinds(), refusedKinds: [], readChanges, readSamples };
        },
    };
}
