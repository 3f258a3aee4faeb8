import { nearestOnStretch, planeAround } from "../../shared/geo/plane.js";

// Test geometry is written in metres east and north of this point.
const ORIGIN = { lat: 47.37, lng: 8.54 };

const plane = planeAround(ORIGIN);

export const placeAt = ([x, y]) => plane.unproject({ x, y });

/** "0,0 400,0" as [[0, 0], [400, 0]]. */
export const corners = (text) => text.split(" ").map((pair) => pair.split(",").map(Number));

/** A fix `{ lat, lng, speedMps }` every second along `path`, each moved by `wobble()` metres each way. */
export function travel(path, { speedMps = 3, wobble = () => 0 } = {}) {
    const fixes = [];
    const pass = (x, y) => fixes.push({ ...placeAt([x + wobble(), y + wobble()]), speedMps });
    path.slice(1).forEach(([x, y], index) => {
        const [fromX, fromY] = path[index];
        const steps = Math.max(1, Math.round(Math.hypot(x - fromX, y - fromY) / speedMps));
        for (let step = 0; step < steps; step++) {
            pass(fromX + ((x - fromX) * step) / steps, fromY + ((y - fromY) * step) / steps);
        }
    });
    pass(...path.at(-1));
    return fixes;
}

/** The draft of a run along `path`. */
export function runAlong(path, { speedMps = 3 } = {}) {
    const startAt = Date.UTC(2026, 4, 1, 7);
    const fixes = travel(path, { speedMps });
    const column = (read) => Float64Array.from(fixes, read);
    const samples = {
        timeSec: column((_, second) => second),
        lat: column((fix) => fix.lat),
        lng: column((fix) => fix.lng),
        altitudeM: column((_, second) => 400 + second / 50),
        distanceM: column((_, second) => second * speedMps),
        hr: column(() => 150),
    };
    const plain = { indoor: false, assisted: false, utcOffsetMin: 0, externalId: null, details: null };
    const totals = { elapsedSec: fixes.length - 1 };
    return { ...plain, sport: "running", source: "gps", startAt, samples, pauses: [], laps: [], segments: [], totals };
}

/** How close any line of `track` comes to `place`, between its points too. */
export function closestApproachM(track, place) {
    const { project } = planeAround(place);
    const distances = track.flatMap((line) =>
        line.map((to, index) => nearestOnStretch(project(place), project(line[index - 1] ?? to), project(to)).awayM),
    );
    return Math.min(...distances);
}

export const zoneAt = (spot, radiusM = 200, id = "home") => ({
    id,
    name: "Home",
    ...placeAt(spot),
    radiusM,
    editedAt: 1,
});
