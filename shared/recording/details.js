// What a sport keeps beyond time and distance. An activity's `details` is null or has one of these keys:
//   exercises: [{ name, sets: [{ reps, weightKg }] }]   weightKg is null for body weight
//   climbs:    [{ scale, grade, attempts, sent }]
//   stations:  [{ name, kind: "run" | "station", durationSec, distanceM }]
//   pool:      { lengthM, unit: "m" | "yd", lengths }
import { sum } from "../arithmetic.js";
import { roundTo } from "../units/conversions.js";

export const DETAIL_LIMITS = {
    exercises: 40,
    sets: 30,
    reps: 999,
    weightKg: 1000,
    climbs: 200,
    attempts: 99,
    stations: 40,
    stationM: 50_000,
    nameLength: 60,
    poolLengthM: 200,
    lengths: 2000,
};

export const RACE_PRESET = [
    ["Ski erg", 1000],
    ["Sled push", 50],
    ["Sled pull", 50],
    ["Burpee broad jumps", 80],
    ["Row", 1000],
    ["Farmer's carry", 200],
    ["Sandbag lunges", 100],
    ["Wall balls", null],
].flatMap(([name, distanceM], index) => [
    { name: `Run ${index + 1}`, kind: "run", distanceM: 1000 },
    { name, kind: "station", distanceM },
]);

export const POOL_PRESETS = [
    { lengthM: 25, unit: "m" },
    { lengthM: 50, unit: "m" },
    { lengthM: 22.86, unit: "yd" },
];

export const COMMON_EXERCISES = [
    "Back squat",
    "Bench press",
    "Deadlift",
    "Overhead press",
    "Pull-up",
    "Barbell row",
    "Romanian deadlift",
    "Front squat",
    "Split squat",
    "Lunge",
    "Hip thrust",
    "Leg press",
    "Calf raise",
    "Step-up",
    "Kettlebell swing",
    "Lat pulldown",
    "Push-up",
    "Dip",
    "Biceps curl",
    "Triceps extension",
];

const KIND_BY_SPORT = { strength: "exercises", climbing: "climbs", fitnessRacing: "stations" };

/** Which key of `details` a sport fills, or null. */
export const detailsKind = (sport, indoor) =>
    sport === "swimming" && indoor ? "pool" : (KIND_BY_SPORT[sport] ?? null);

export function strengthTotals(exercises) {
    const sets = exercises.flatMap((exercise) => exercise.sets);
    return {
        sets: sets.length,
        reps: sum(sets, (set) => set.reps ?? 0),
        volumeKg: sum(sets, (set) => set.reps * set.weightKg),
    };
}

/** The distance that the details imply: a pool's lengths, or the runs of a fitness race. Otherwise null. */
export function detailsDistanceM(details) {
    if (details?.pool) return roundTo(details.pool.lengthM * details.pool.lengths, 2) || null;
    if (details?.stations)
        return sum(details.stations, (row) => (row.kind === "run" ? (row.distanceM ?? 0) : 0)) || null;
    return null;
}

export const usualPool = (units) => POOL_PRESETS.find(({ unit }) => unit === (units === "imperial" ? "yd" : "m"));
