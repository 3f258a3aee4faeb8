const RUN_RECORDS_M = [400, 1000, 1609, 3000, 5000, 10000, 21097, 42195];

const DEFAULTS = {
    // "pace" (per km or mile), "swimPace" (per 100 m or yd), "paddlePace" (per 500 m), "speed", or null.
    tempo: null,
    // Where it can be done; the first is the usual place. Only "outdoor" uses the phone's location.
    places: ["outdoor", "indoor"],
    maxSpeedMps: 12,
    autoPause: true,
    // Whether a power meter can measure it. One in range of any other sport is not measuring this athlete.
    hasPower: true,
    recordDistancesM: [],
    // Typical effort, for when neither heart rate nor power was measured.
    met: 6,
};

const ROWS = {
    running: { label: "Running", noun: "Run", icon: "run", tempo: "pace", recordDistancesM: RUN_RECORDS_M, met: 9.8 },
    cycling: {
        label: "Cycling",
        noun: "Ride",
        icon: "bike",
        tempo: "speed",
        maxSpeedMps: 30,
        recordDistancesM: [5000, 10000, 20000, 40000, 90000, 180000],
        met: 8,
    },
    swimming: {
        label: "Swimming",
        noun: "Swim",
        icon: "swim",
        hasPower: false,
        tempo: "swimPace",
        places: ["indoor", "outdoor"],
        autoPause: false,
        recordDistancesM: [100, 400, 750, 1500, 1900, 3800],
        met: 7,
    },
    triathlon: {
        label: "Triathlon",
        noun: "Triathlon",
        icon: "triathlon",
        places: ["outdoor"],
        autoPause: false,
        met: 9,
    },
    walking: { label: "Walking", noun: "Walk", icon: "walk", hasPower: false, tempo: "pace", met: 3.5 },
    xcSkiing: {
        label: "Cross-country skiing",
        noun: "Ski",
        icon: "ski",
        tempo: "speed",
        recordDistancesM: [5000, 10000, 30000, 50000],
        met: 9,
    },
    paddling: {
        label: "Paddling",
        noun: "Paddle",
        icon: "paddle",
        tempo: "paddlePace",
        recordDistancesM: [500, 1000, 2000, 5000, 10000],
    },
    strength: {
        label: "Strength",
        noun: "Strength",
        icon: "strength",
        hasPower: false,
        places: ["indoor"],
        autoPause: false,
        met: 5,
    },
    fitnessRacing: {
        label: "Indoor fitness racing",
        noun: "Fitness race",
        icon: "fitnessRace",
        places: ["indoor"],
        autoPause: false,
        met: 9,
    },
    climbing: {
        label: "Climbing",
        noun: "Climb",
        icon: "climb",
        hasPower: false,
        places: ["indoor", "outdoor"],
        autoPause: false,
    },
    other: { label: "Other", noun: "Workout", icon: "other", tempo: "speed", met: 5 },
    // Legs in another order than a triathlon's, and the changes between legs. Neither can be picked.
    multisport: { label: "Multisport", noun: "Multisport", icon: "multisport", places: [], autoPause: false, met: 9 },
    transition: {
        label: "Transition",
        noun: "Transition",
        icon: "transition",
        hasPower: false,
        places: [],
        autoPause: false,
    },
};

export const SPORTS = Object.freeze(
    Object.fromEntries(Object.entries(ROWS).map(([id, row]) => [id, { id, ...DEFAULTS, ...row }])),
);

export const PICKABLE_SPORTS = Object.values(SPORTS).filter((sport) => sport.places.length > 0);

export const TRIATHLON_SEGMENTS = [
    { kind: "swim", sport: "swimming", label: "Swim" },
    { kind: "t1", sport: "transition", label: "T1" },
    { kind: "bike", sport: "cycling", label: "Bike" },
    { kind: "t2", sport: "transition", label: "T2" },
    { kind: "run", sport: "running", label: "Run" },
];
