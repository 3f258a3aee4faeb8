import assert from "node:assert/strict";
import test from "node:test";
import seededRandom from "../../../dev/seed/drafts/random.js";
import { decodeTrack } from "../../../shared/geo/track.js";
import { secretCircles } from "../../../shared/privacy/secretCircles.js";
import shownToOthers from "../../../shared/privacy/shownToOthers.js";
import { changeZones } from "../../../shared/privacy/zones.js";
import { closestApproachM, corners, runAlong, zoneAt } from "../../support/ground.js";

const HOME = zoneAt([0, 0]);
const AROUND_HOME = { zones: [HOME], circles: [zoneAt([0, 0], 301)], showsMap: true };

const cutLines = (draft) => decodeTrack(shownToOthers(draft, AROUND_HOME).trackPolyline);

test("a zone in mid-route leaves two lines with nothing between them", () => {
    const lines = cutLines(runAlong(corners("-1500,0 1500,0")));
    assert.equal(lines.length, 2);
    assert.ok(closestApproachM(lines, HOME) > 300);
});

test("two points that straddle a zone are not joined", () => {
    const lines = cutLines(runAlong(corners("-2500,0 2500,0"), { speedMps: 1000 }));
    assert.equal(lines.length, 2);
    assert.ok(closestApproachM(lines, HOME) > 300);
});

test("an activity wholly inside a zone shares no track and no chart", () => {
    assert.deepEqual(shownToOthers(runAlong(corners("0,0 250,0")), AROUND_HOME), { trackPolyline: null, legs: [null] });
});

test("whatever happens inside a zone, others are given the very same track, charts and splits", () => {
    function shownAfter(inside, readings) {
        const draft = runAlong(corners(`-1500,0 -150,0 ${inside} 150,0 1500,0`));
        const { hr, altitudeM } = draft.samples;
        altitudeM.fill(400).fill(readings, 450, -450);
        hr.fill(readings, 450, -450);
        return shownToOthers(draft, AROUND_HOME);
    }
    const straight = shownAfter("0,0", 100);
    assert.equal(straight.legs[0].splits.metric.rows.length, 3);
    assert.deepEqual(shownAfter("-150,120 150,120 150,-90", 185), straight);
});

test("readings from before the first fix are hidden with it", () => {
    const draft = runAlong(corners("0,0 1500,0"));
    draft.samples.lat.fill(NaN, 0, 60);
    draft.samples.hr.fill(90, 0, 60);
    assert.deepEqual([...new Set(shownToOthers(draft, AROUND_HOME).legs[0].series.hr)], [150]);
});

test("a hidden map shares neither positions nor heights", () => {
    const { trackPolyline, legs } = shownToOthers(runAlong(corners("0,0 2500,0")), { ...AROUND_HOME, showsMap: false });
    const { lat, lng, altitudeM, hr } = legs[0].series;
    assert.deepEqual([trackPolyline, lat, lng, altitudeM, hr[0]], [null, null, null, null, 150]);
});

test("no line enters any zone on 100 seeded wanderings, sparse ones included", () => {
    for (let seed = 0; seed < 100; seed++) {
        const { between, whole, pick } = seededRandom(seed);
        const spot = () => [between(-4000, 4000), between(-4000, 4000)];
        const path = Array.from({ length: 12 }, spot);
        const zones = [path[0], path[5], spot()].map((centre) => zoneAt(centre, whole(200, 1000)));
        const { circles } = secretCircles(zones, [], () => between(0, 1));
        const draft = runAlong(path, { speedMps: pick([12, 90, 900]) });
        const track = decodeTrack(shownToOthers(draft, { zones, circles, showsMap: true }).trackPolyline ?? "");
        for (const zone of zones) assert.ok(closestApproachM(track, zone) > zone.radiusM, `seed ${seed}`);
    }
});

test("a replayed edit of a zone does not undo a later one", () => {
    const later = { ...HOME, radiusM: 800, editedAt: 9 };
    assert.deepEqual(changeZones([later], { put: HOME }), [later]);
    assert.deepEqual(changeZones([HOME], { put: later }), [later]);
});
