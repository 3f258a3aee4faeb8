import { randomUUID } from "node:crypto";
import { defaultGear } from "../../shared/gear/gearUse.js";
import { routineFromStarter, STARTER_ROUTINES } from "../../shared/routines/routines.js";
import { instantAt } from "../../shared/time/days.js";
import addActivity from "./addActivity.js";
import { demoDraft } from "./demoDrafts.js";
import { demoSeason, PAST_RACES, sundayOf } from "./demoSeason.js";
import seededRandom from "./drafts/random.js";

const NEW_SHOES_DAYS_AGO = 150;
const NEWS_DAYS = 3;

const GEAR = [
    { id: "trainers", type: "shoes", name: "Daily trainers", limitM: 700_000, defaultFor: ["running", "walking"] },
    { id: "racers", type: "shoes", name: "Race shoes", startDistanceM: 40_000, limitM: 400_000 },
    { id: "oldTrainers", type: "shoes", name: "Old trainers", startDistanceM: 690_000, retired: true },
    { id: "roadBike", type: "bike", name: "Road bike", startDistanceM: 4_200_000, defaultFor: ["cycling"] },
    { id: "wetsuit", type: "wetsuit", name: "Long-sleeved wetsuit" },
].map((item) => ({ retired: false, startDistanceM: 0, limitM: null, defaultFor: [], ...item }));

const SPECIAL_GEAR = {
    raceRun: { gearId: "racers" },
    tempoRun: { gearId: "racers" },
    openWaterSwim: { gearId: "wetsuit" },
    triathlon: { legGear: { swimming: "wetsuit", cycling: "roadBike", running: "racers" } },
};

const TITLES = {
    intervalRun: "800 m repeats",
    tempoRun: "Tempo run",
    longRun: "Long run",
    longRide: "Long ride",
    intervalRide: "Trainer intervals",
    openWaterSwim: "Lake swim",
    climbing: "Bouldering",
    other: "Mobility",
};

const MORNING_KINDS = ["longRun", "longRide", "raceRun", "triathlon", "ski"];

const LAKE = { lat: 47.91, lng: 11.31 };
const PLACES = { openWaterSwim: LAKE, paddle: LAKE, ski: { lat: 47.33, lng: 11.18 } };

const RACES = [
    ...PAST_RACES,
    { name: "Club Night 5K", sport: "running", distanceM: 5000, targetSec: 1190 },
    { week: 5, name: "City Half Marathon", sport: "running", distanceM: 21_097.5, targetSec: 5340 },
    { week: 20, name: "Alpine Triathlon", sport: "triathlon", distanceM: 113_000, targetSec: 19_200 },
];

const GOALS = [
    { sport: "running", metric: "distance", target: 35_000 },
    { sport: "cycling", metric: "time", target: 3 * 3600 },
    { sport: "swimming", metric: "distance", target: 2000 },
];

function gearOf({ kind, daysAgo }, draft) {
    const usual = SPECIAL_GEAR[kind] ?? defaultGear(draft, GEAR);
    return usual.gearId === "trainers" && daysAgo > NEW_SHOES_DAYS_AGO ? { gearId: "oldTrainers" } : usual;
}

function addSession(context, athlete, session) {
    const { kind, day, daysAgo, ...options } = session;
    const random = seededRandom(daysAgo);
    const startAt = instantAt(
        day,
        random.pick(MORNING_KINDS.includes(kind) ? [8, 9] : [7, 8, 17]) * 60 + random.whole(0, 55),
        athlete.timeZone,
    );
    const recorded = demoDraft(kind, {
        title: TITLES[kind],
        home: PLACES[kind],
        inTown: true,
        ...options,
        startAt,
        seed: daysAgo,
    });
    // Swims are typed in afterwards, so their load is estimated from the effort.
    const isTyped = kind === "poolSwim";
    const draft = isTyped ? { ...recorded, source: "manual", samples: null } : recorded;
    const fields = { ...gearOf(session, draft), effort: isTyped ? 6 : null, isHistory: daysAgo > NEWS_DAYS };
    return addActivity(context, { draft, athlete, fields });
}

function addPlans({ db, clock }, { athlete, today }) {
    const routines = Object.keys(STARTER_ROUTINES).map((starter, position) => ({
        ...routineFromStarter(starter, randomUUID),
        position,
    }));
    const allTicked = Object.fromEntries(routines.flatMap(({ items }) => items.map(({ id }) => [id, true])));
    const collections = {
        gear: GEAR,
        goals: GOALS,
        races: RACES.map(({ week, kind, ...race }) => ({
            ...race,
            date: week ? sundayOf(today, week) : today,
            activityId: null,
            ticks: week < 0 ? allTicked : {},
        })),
        routines,
    };
    const batch = db.batch();
    for (const [collection, rows] of Object.entries(collections)) {
        for (const { id = randomUUID(), ...row } of rows) {
            batch.set(db.doc(`users/${athlete.id}/${collection}/${id}`), { ...row, editedAt: clock.now() });
        }
    }
    return batch.commit();
}

export default async function seedProgress(context, demo) {
    await addPlans(context, demo);
    for (const session of demoSeason(demo.today)) await addSession(context, demo.athlete, session);
}
