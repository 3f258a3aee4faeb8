import assert from "node:assert/strict";
import test from "node:test";
import seededRandom from "../../../dev/seed/drafts/random.js";
import { metresBetween } from "../../../shared/geo/distance.js";
import { planeAround } from "../../../shared/geo/plane.js";
import { decodeTrack } from "../../../shared/geo/track.js";
import { cutTrack, hiddenSamples } from "../../../shared/privacy/cutTrack.js";
import { secretCircles } from "../../../shared/privacy/secretCircles.js";
import { placeAt, runAlong, zoneAt } from "../../support/ground.js";

const apart = (a, b) => metresBetween(a.lat, a.lng, b.lat, b.lng);

function eachSeed(check) {
    return Array.from({ length: 100 }, (_, seed) => {
        const { between, whole } = seededRandom(seed);
        return check({ random: () => between(0, 1), zone: zoneAt([0, 0], whole(200, 1000)) });
    });
}

/** The centre of the least-squares circle through the points. */
function fitCircle(points) {
    const mean = (read) => points.reduce((sum, point) => sum + read(point), 0) / points.length;
    const [meanX, meanY] = [mean(({ x }) => x), mean(({ y }) => y)];
    const moment = (read) => mean(({ x, y }) => read(x - meanX, y - meanY));
    const [xx, xy, yy] = [moment((x) => x * x), moment((x, y) => x * y), moment((_, y) => y * y)];
    const [xr, yr] = [moment((x, y) => x * (x * x + y * y)), moment((x, y) => y * (x * x + y * y))];
    const twice = 2 * (xx * yy - xy * xy);
    return { x: meanX + (xr * yy - yr * xy) / twice, y: meanY + (yr * xx - xr * xy) / twice };
}

/** How far a circle through the visible starts of eight runs from home is from home, in radii. */
function missOfFit(zone, circles, random) {
    const ends = Array.from({ length: 8 }, (_, run) => {
        const angle = ((run + random()) * Math.PI) / 4;
        const away = [3000 * Math.cos(angle), 3000 * Math.sin(angle)];
        const draft = runAlong([[0, 0], away]);
        return decodeTrack(cutTrack(draft, hiddenSamples(draft.samples, circles), []))[0][0];
    });
    const { x, y } = fitCircle(ends.map(planeAround(zone).project));
    return Math.hypot(x, y) / zone.radiusM;
}

test("over 100 seeded zones, a circle fit misses the centre by a quarter of the radius, where a plain cut gives it away", (t) => {
    const plain = eachSeed(({ zone, random }) => missOfFit(zone, [zone], random));
    const secret = eachSeed(({ zone, random }) => missOfFit(zone, secretCircles([zone], [], random).circles, random));
    t.diagnostic(`misses by ${Math.min(...secret).toFixed(2)} to ${Math.max(...secret).toFixed(2)} radii`);
    assert.ok(Math.max(...plain) < 0.02);
    assert.ok(Math.min(...secret) >= 0.25);
});

test("moving, shrinking or re-adding a zone hands out no second centre", () => {
    eachSeed(({ zone, random }) => {
        const first = secretCircles([zone], [], random);
        const { places } = secretCircles([], first.places, random);
        const again = [zoneAt([3, -4], zone.radiusM), zoneAt([0, 0], 200), { ...zone, id: "new" }];
        const { circles } = secretCircles(again, places, () => assert.fail("drew a fresh offset"));
        for (const circle of circles) assert.equal(apart(circle, first.circles[0]), 0);
    });
});

test("a zone that grows gets circles that say nothing of the direction in which the home lies", () => {
    for (let seed = 0; seed < 20; seed++) {
        // Two homes that look the same from outside: equally far from one first centre.
        const [east, north] = [zoneAt([100, 0], 1000), zoneAt([0, 100], 1000)].map((zone) => {
            const { between } = seededRandom(seed);
            const known = [{ ...zone, radiusM: 200, marginM: 20, centres: [placeAt([0, 0])] }];
            return secretCircles([zone], known, () => between(0, 1)).circles[0];
        });
        assert.ok(apart(east, placeAt([0, 0])) > 600);
        assert.ok(apart(east, north) + Math.abs(east.radiusM - north.radiusM) < 1);
    }
});

test("through any edits the circle holds the zone and stays off its centre, with few centres in all", () => {
    eachSeed(({ random }) => {
        let places = [];
        for (let edit = 0; edit < 40; edit++) {
            const zone = zoneAt([60 * random(), 60 * random()], 200 + 800 * random());
            const result = secretCircles([zone], places, random);
            const [circle] = result.circles;
            places = result.places;
            assert.ok(circle.radiusM >= apart(circle, zone) + zone.radiusM + 10);
            assert.ok(apart(circle, zone) >= zone.radiusM * 0.3);
            assert.deepEqual(secretCircles([zone], places, random), result);
        }
        assert.equal(places.length, 1);
        assert.ok(places[0].centres.length <= 5);
    });
});
