// @kingstinct/react-native-healthkit as far as Tercet uses it, on an iOS that has no rMSSD yet.
const quantity = (name, group, unit, scale = 1) => [`HKQuantityTypeIdentifier${name}`, { group, unit, scale }];
const SLEEP = "HKCategoryTypeIdentifierSleepAnalysis";
const WORKOUT = "HKWorkoutTypeIdentifier";
const TYPES = new Map([
    [WORKOUT, { group: "Workouts" }],
    ["HKWorkoutRouteTypeIdentifier", { group: "Routes" }],
    [SLEEP, { group: "Sleep" }],
    quantity("HeartRate", "Heart rate", "count/min"),
    quantity("RunningPower", "Power", "W"),
    quantity("CyclingPower", "Power", "W"),
    quantity("HeartRateVariabilitySDNN", "HRV", "ms"),
    quantity("RestingHeartRate", "Resting heart rate", "count/min"),
    quantity("BodyMass", "Weight", "kg"),
    quantity("BodyFatPercentage", "Body fat", "%", 0.01),
]);
const ACTIVITY_TYPES = {
    cycling: 13,
    running: 37,
    swimming: 46,
    strength: 50,
    walking: 52,
    triathlon: 82,
    transition: 83,
};
const STAGES = { light: 3, deep: 4, rem: 5 };

const datesOf = ({ from, to }) => ({ startDate: new Date(from), endDate: new Date(to) });

const sampleOf = (fact, span = fact) => ({
    ...datesOf(span),
    uuid: `${fact.id}-${span.from}`,
    sourceRevision: { source: { name: "Watch", bundleIdentifier: fact.origin } },
    metadata: {},
});

const locationOf = ({ at, lat, lng, altitudeM }) => ({
    date: new Date(at),
    latitude: lat,
    longitude: lng,
    altitude: altitudeM || 0,
    horizontalAccuracy: 3,
    verticalAccuracy: altitudeM ? 3 : -1,
    course: -1,
    speed: -1,
    speedAccuracy: -1,
});

function workoutOf(fact, phone) {
    const seconds = ({ from, to }) => (to - from) / 1000;
    const typeOf = ({ sport = fact.sport }) => ACTIVITY_TYPES[sport] ?? 3000;
    const parts = [fact.legs, fact.laps, [fact]].find((list) => list.length > 0);
    const sample = {
        ...sampleOf(fact),
        workoutActivityType: typeOf(fact),
        duration: { unit: "s", quantity: seconds(fact) },
        totalDistance: fact.distanceM && { unit: "meters", quantity: fact.distanceM },
        activities: parts.map((part) => ({
            ...datesOf(part),
            uuid: String(part.from),
            duration: seconds(part),
            activityType: typeOf(part),
        })),
        metadata: { HKIndoorWorkout: fact.indoor },
    };
    const hasRoute = () => fact.route.length > 0 && phone.isAllowed("Routes");
    return {
        ...sample,
        toJSON: () => sample,
        getWorkoutRoutes: async () => (hasRoute() ? [{ locations: fact.route.map(locationOf) }] : []),
    };
}

function recordsOf(type, fact, phone) {
    const { group, unit, scale } = TYPES.get(type);
    if (type === WORKOUT) return [workoutOf(fact, phone)];
    if (type === SLEEP) {
        const inBed = { from: fact.from - 1_200_000, to: fact.to };
        return [inBed, ...fact.stages].map((span) => ({
            ...sampleOf(fact, span),
            categoryType: type,
            value: STAGES[span.stage] ?? 0,
        }));
    }
    if (group === "Power" && type.includes("Running") !== (fact.sport === "running")) return [];
    const readings = fact.series?.map(({ at, value }) => ({ from: at, to: at, value })) ?? [fact];
    return readings.map((span) => ({
        ...sampleOf(fact, span),
        quantityType: type,
        unit,
        quantity: span.value * scale,
    }));
}

/** `phone` has `facts()`, `isAllowed(group)`, `wasAsked()` and `ask(groups)`. */
export default function createHealthKit(phone) {
    function stored(type, { unit }) {
        if (!phone.wasAsked()) throw new Error("Authorization not determined");
        const { group, unit: known } = TYPES.get(type);
        if (unit !== known) throw new Error(`Unit ${unit} is incompatible with quantityType ${type}`);
        const records = phone
            .facts()
            .filter((fact) => fact.group === group)
            .flatMap((fact) => recordsOf(type, fact, phone));
        // What is refused looks like nothing at all.
        return records.map((record) => phone.isAllowed(group) && record);
    }

    const matches = (record, { filter: { date } }) =>
        record && record.endDate >= date.startDate && !(record.startDate >= date.endDate);

    const query = async (type, options) => stored(type, options).filter((record) => matches(record, options));

    async function queryFromAnchor(type, options) {
        const records = stored(type, options);
        const found = [];
        let next = Number(options.anchor) || 0;
        for (; next < records.length && found.length < options.limit; next++) {
            if (matches(records[next], options)) found.push(records[next]);
        }
        return { [type === WORKOUT ? "workouts" : "samples"]: found, deletedSamples: [], newAnchor: String(next) };
    }

    return {
        isHealthDataAvailableAsync: async () => true,
        isObjectTypeAvailable: (type) => TYPES.has(type),
        getRequestStatusForAuthorization: async () => (phone.wasAsked() ? 2 : 1),
        async requestAuthorization({ toRead }) {
            if (!phone.wasAsked()) await phone.ask([...new Set(toRead.map((type) => TYPES.get(type).group))]);
            return true;
        },
        queryQuantitySamples: query,
        queryCategorySamples: query,
        queryQuantitySamplesWithAnchor: queryFromAnchor,
        queryCategorySamplesWithAnchor: queryFromAnchor,
        queryWorkoutSamplesWithAnchor: (options) => queryFromAnchor(WORKOUT, options),
    };
}
