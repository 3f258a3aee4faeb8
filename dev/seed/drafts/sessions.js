import { RACE_PRESET } from "../../../shared/recording/details.js";
import { TRIATHLON_SEGMENTS } from "../../../shared/sports.js";

const POOL_LENGTH_M = 25;
const LIFTS_KG = { "Back squat": 90, Deadlift: 115, "Bench press": 67.5, "Overhead press": 42.5 };
const BOULDER_GRADES = ["5", "5+", "6A", "6A+", "6B", "6B+", "6C"];
const STATION_SEC = [275, 185, 290, 305, 285, 125, 290, 380];

const repeat = (count, blocks) => Array.from({ length: count }, () => blocks).flat();

const steady =
    (sport, effort, [shortestM, longestM]) =>
    ({ random, distanceM = random.whole(shortestM, longestM) }) => ({
        sport,
        blocks: [{ distanceM, effort: effort + random.between(-0.015, 0.015) }],
    });

const tagged = (zone, effort, length) => ({ zone, effort, ...length });

const intervalRun = ({ random }) => ({
    sport: "running",
    blocks: [
        tagged("warmup", 0.6, { distanceM: 2000 }),
        ...repeat(random.whole(5, 6), [
            tagged("interval", 0.97, { distanceM: 800 }),
            tagged("recovery", 0.5, { distanceM: 300 }),
        ]),
        tagged("cooldown", 0.57, { distanceM: 1500 }),
    ],
});

const tempoRun = ({ random }) => ({
    sport: "running",
    blocks: [
        tagged("warmup", 0.62, { distanceM: 2000 }),
        tagged("interval", 0.85, { distanceM: 1000 * random.whole(5, 7) }),
        tagged("cooldown", 0.58, { distanceM: 1500 }),
    ],
});

function longRide({ random, distanceM = random.whole(62_000, 96_000) }) {
    const attack = { distanceM: 800, effort: random.between(1.1, 1.3) };
    const half = { distanceM: (distanceM - attack.distanceM) / 2, effort: 0.61 };
    return { sport: "cycling", blocks: [half, attack, half] };
}

const intervalRide = ({ random }) => {
    const [count, durationSec, effort] = random.pick([
        [5, 300, 0.97],
        [3, 600, 0.88],
        [2, 1200, 0.85],
    ]);
    const work = [tagged("interval", effort, { durationSec }), tagged("recovery", 0.45, { durationSec: 240 })];
    const [warmup, cooldown] = ["warmup", "cooldown"].map((zone) => tagged(zone, 0.52, { durationSec: 600 }));
    return { sport: "cycling", indoor: true, blocks: [warmup, ...repeat(count, work), cooldown] };
};

const poolSwim = ({ random, distanceM = 100 * random.whole(18, 28) }) => ({
    ...steady("swimming", 0.68, [])({ random, distanceM }),
    indoor: true,
    totals: { distanceM },
    details: { pool: { lengthM: POOL_LENGTH_M, unit: "m", lengths: Math.round(distanceM / POOL_LENGTH_M) } },
});

const triathlon = ({ random }) => {
    const blocks = [
        { distanceM: 1500, effort: 0.8 },
        { durationSec: random.whole(140, 200), effort: 0.75 },
        { distanceM: 40_000, effort: 0.8 },
        { durationSec: random.whole(80, 120), effort: 0.72 },
        { distanceM: 10_000, effort: 0.84 },
    ];
    return {
        sport: "triathlon",
        legs: TRIATHLON_SEGMENTS.map(({ kind, sport }, index) => ({ kind, sport, blocks: [blocks[index]] })),
    };
};

const effortsWithRests = (count, effort, restSec) =>
    repeat(count, [
        { durationSec: 50, effort },
        { durationSec: restSec, effort: 0.38 },
    ]);

function strength({ random, fitness }) {
    const exercises = Object.entries(LIFTS_KG).map(([name, usualKg]) => {
        const topKg = usualKg * fitness ** 2 * random.between(0.95, 1.02);
        const set = (reps, share) => ({ reps, weightKg: 2.5 * Math.round((topKg * share) / 2.5) });
        return { name, sets: [set(8, 0.7), set(5, 0.9), set(5, 1), set(5, 1)] };
    });
    return { sport: "strength", indoor: true, blocks: effortsWithRests(16, 0.7, 120), details: { exercises } };
}

function climbing({ random, fitness }) {
    const hardest = random.whole(3, 4) + (fitness >= 1 ? 2 : 0);
    const climbs = BOULDER_GRADES.slice(0, hardest + 1).map((grade, index) => ({
        scale: "font",
        grade,
        attempts: random.whole(1, 1 + index),
        sent: index < hardest,
    }));
    return { sport: "climbing", indoor: true, blocks: effortsWithRests(18, 0.72, 200), details: { climbs } };
}

function fitnessRace({ random, fitness }) {
    const timed = (usualSec) => 5 * Math.round((usualSec * random.between(0.95, 1.05)) / fitness / 5);
    const stations = RACE_PRESET.map((station, index) => ({
        ...station,
        durationSec: timed(station.kind === "run" ? 285 + 2 * index : STATION_SEC[index >> 1]),
    }));
    const blocks = stations.map(({ kind, durationSec }) => ({ durationSec, effort: kind === "run" ? 0.82 : 0.88 }));
    return { sport: "fitnessRacing", indoor: true, blocks, details: { stations } };
}

// Each kind of session plans its blocks (or legs) from `{ random, fitness, distanceM? }`.
export default {
    easyRun: steady("running", 0.65, [6500, 10_000]),
    longRun: steady("running", 0.67, [15_000, 22_000]),
    raceRun: steady("running", 0.92, [5000, 5000]),
    intervalRun,
    tempoRun,
    ride: steady("cycling", 0.62, [28_000, 45_000]),
    longRide,
    intervalRide,
    poolSwim,
    openWaterSwim: steady("swimming", 0.7, [1500, 2200]),
    triathlon,
    walk: steady("walking", 0.3, [3000, 6000]),
    ski: steady("xcSkiing", 0.68, [11_000, 18_000]),
    paddle: steady("paddling", 0.55, [5500, 9000]),
    strength,
    fitnessRace,
    climbing,
    other: () => ({ sport: "other", indoor: true, blocks: [{ durationSec: 1800, effort: 0.35 }] }),
};
