import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import test from "node:test";
import seededRandom from "../../../dev/seed/drafts/random.js";
import readGpx from "../../../shared/files/gpx/readGpx.js";
import { decodeTrack } from "../../../shared/geo/track.js";
import { layCourse, placeAlong } from "../../../shared/routes/course.js";
import { turnWords } from "../../../shared/routes/cueWords.js";
import { followRoute, NOT_STARTED, prepareRoute } from "../../../shared/routes/follower.js";
import { pathsOfDraft, pointsOfRoute, reversedShape, routeShape } from "../../../shared/routes/routeShape.js";
import { corners, placeAt, runAlong, travel } from "../../support/ground.js";

const WATCH_FILES = process.env.WATCH_FILES;

const courseOf = (shape) => prepareRoute(decodeTrack(shape.trackPolyline)[0]);
const turnsOf = (shape) => courseOf(shape).turns.map(turnWords);

/** Twenty bends of one radius, to the left and right in turn, with `straightM` between them. */
function windingRoad(radiusM, degrees, straightM = 0) {
    const path = [[0, 0]];
    const steps = Math.ceil((radiusM * degrees * Math.PI) / 180 / 3);
    let heading = 0;
    const go = (metres) =>
        path.push([path.at(-1)[0] + metres * Math.sin(heading), path.at(-1)[1] + metres * Math.cos(heading)]);
    for (let step = 0; step < steps * 20; step++) {
        if (step % steps === 0) go(straightM);
        heading += (Math.floor(step / steps) % 2 ? 3 : -3) / radiusM;
        go(3);
    }
    go(straightM);
    return path.map(placeAt);
}

test("turns are named by how sharp they are, and swap sides on a reversed route", () => {
    const shape = routeShape(corners("0,0 0,500 400,850 100,1200 100,700").map(placeAt));
    assert.deepEqual(turnsOf(shape), ["Bear right", "Turn left", "Turn sharp left"]);
    assert.deepEqual(turnsOf(reversedShape(shape)), ["Turn sharp right", "Turn right", "Bear left"]);
});

test("a winding road does not chatter", () => {
    assert.deepEqual(turnsOf(routeShape(windingRoad(10, 160, 120))), [], "hairpins");
    assert.ok(turnsOf(routeShape(windingRoad(15, 170))).length <= 2, "a slalom as tight as a street corner");
    for (const radiusM of [20, 30, 50, 100]) {
        for (const degrees of [60, 90, 120, 170]) {
            assert.deepEqual(turnsOf(routeShape(windingRoad(radiusM, degrees))), [], `${degrees}° at ${radiusM} m`);
        }
    }
});

test("city blocks recorded with GPS noise give their corners and nothing else", () => {
    for (let seed = 0; seed < 20; seed++) {
        const { between } = seededRandom(seed);
        const points = travel(corners("0,0 300,0 300,90 390,90 390,600"), { wobble: () => between(-1.5, 1.5) });
        assert.deepEqual(turnsOf(routeShape(points)), ["Turn left", "Turn right", "Turn left"], `seed ${seed}`);
    }
});

test("a route from an activity keeps its climb, which reversing turns into descent", () => {
    const [{ points }] = pathsOfDraft(runAlong(corners("0,0 3000,0 3000,3000")));
    const shape = routeShape(points);
    assert.deepEqual([shape.elevGainM, shape.elevLossM], [40, 0]);
    assert.equal(reversedShape(shape).elevGainM, 0);
    const heights = pointsOfRoute(reversedShape(shape)).map(({ altitudeM }) => altitudeM);
    assert.deepEqual([heights[0], heights.at(-1)], [440, 400]);
});

test("a route that is too short or too long is refused with the reason", () => {
    assert.throws(() => routeShape([]), /at least 50 m/);
    assert.throws(() => routeShape(corners("0,0 20,0").map(placeAt)), /at least 50 m/);
    assert.throws(() => routeShape([placeAt([0, 0]), { lat: -40, lng: 170 }]), /at most 5,000 km/);
});

test("riding a real route prompts the turns that its planner lists", { skip: !WATCH_FILES }, (t) => {
    const read = (name) => readFileSync(join(WATCH_FILES, name), "utf8");
    const [{ points }] = readGpx(read("route-ridewithgps-untimed-track.gpx")).routes;
    const { detail, distanceM } = JSON.parse(read("expected.json"))["course-ride-with-turns.fit"];
    const road = layCourse(points);
    const listed = detail.coursePoints.filter(({ type }) => /left|right/.test(type));
    const route = courseOf(routeShape(points));

    const promptedAtM = [];
    let state = NOT_STARTED;
    for (let alongM = 0; alongM < road.lengthM; alongM += 7) {
        state = followRoute(route, state, { ...placeAlong(road, alongM), speedMps: 7 });
        assert.match(state.status, /following|finished/);
        for (const { turn, inM } of state.cues) if (turn) promptedAtM.push(((alongM + inM) * distanceM) / road.lengthM);
    }

    const found = listed.filter((turn) => promptedAtM.some((atM) => Math.abs(atM - turn.distanceM) < 30)).length;
    t.diagnostic(`${found} of ${listed.length} turns, ${promptedAtM.length - found} extra prompts`);
    assert.equal(listed.length, 7);
    assert.ok(found >= 5 && promptedAtM.length - found <= 6);
});
