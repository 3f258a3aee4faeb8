import { routeShape } from "../../shared/routes/routeShape.js";
import { DEMO_HOME } from "./demoDrafts.js";
import loopFrom from "./drafts/loop.js";
import seededRandom from "./drafts/random.js";

const STEP_M = 4;
const ROUTES = [
    { name: "Park loop", sport: "running", lengthM: 5200, seed: 4 },
    { name: "Sunday hills", sport: "cycling", lengthM: 42_000, seed: 11 },
];

export function addRoute({ db, clock }, athlete, { name, sport, points }) {
    const times = { createdAt: clock.now(), editedAt: clock.now() };
    const route = { name, sport, source: "activity", importId: null, ...routeShape(points), ...times };
    return db.collection(`users/${athlete.id}/routes`).add(route);
}

export default async function seedRoutes(context, { athlete }) {
    for (const { lengthM, seed, ...names } of ROUTES) {
        const placeAt = loopFrom(DEMO_HOME, lengthM, seededRandom(seed));
        const points = Array.from({ length: lengthM / STEP_M + 1 }, (_, step) => placeAt(step * STEP_M));
        await addRoute(context, athlete, { ...names, points });
    }
}
