import assert from "node:assert/strict";
import test from "node:test";
import { nearestOnStretch, planeAround } from "../../../shared/geo/plane.js";
import { countPoints, simplifyTrack } from "../../../shared/geo/simplify.js";
import { decodeLegs, decodeTrack, draftTrackPolyline, encodeTrack } from "../../../shared/geo/track.js";

const plane = planeAround({ lat: 47, lng: 8 });

function draftAlong(count, pointAt, changes = {}) {
    const places = Array.from({ length: count }, (_, second) => plane.unproject(pointAt(second)));
    const samples = {
        timeSec: Float64Array.from(places, (_, second) => second),
        lat: Float64Array.from(places, (place) => place.lat),
        lng: Float64Array.from(places, (place) => place.lng),
    };
    return { samples, pauses: [], segments: [], ...changes };
}

test("a single line is a plain encoded polyline", () => {
    const line = [
        { lat: 38.5, lng: -120.2 },
        { lat: 40.7, lng: -120.95 },
        { lat: 43.252, lng: -126.453 },
    ];
    assert.equal(encodeTrack([line]), "_p~iF~ps|U_ulLnnqC_mqNvxq`@");
    assert.deepEqual(decodeTrack(encodeTrack([line, line])), [line, line]);
});

test("a draft without two positions has no track", () => {
    assert.equal(draftTrackPolyline({ samples: null, pauses: [], segments: [] }), null);
    assert.equal(draftTrackPolyline(draftAlong(5, (second) => ({ x: second ? NaN : 0, y: 0 }))), null);
});

test("17 hours at one sample a second fit in 2,000 points that stay near the path", () => {
    const pointAt = (second) => ({ x: second * 3, y: 400 * Math.sin(second / 60) });
    const [line] = decodeTrack(draftTrackPolyline(draftAlong(61_200, pointAt)));
    assert.ok(line.length > 1000 && line.length <= 2000, `${line.length} points`);
    const points = line.map(plane.project);
    for (let second = 0; second < 61_200; second += 997) {
        const distances = points
            .slice(1)
            .map((to, index) => nearestOnStretch(pointAt(second), points[index], to).awayM);
        assert.ok(Math.min(...distances) < 40);
    }
});

test("moving on while paused starts a new line, and a pause on the spot does not", () => {
    const pauses = [
        { startSec: 19, endSec: 20 },
        { startSec: 49, endSec: 50 },
    ];
    const draft = draftAlong(100, (second) => ({ x: second * 3 + (second >= 50 ? 900 : 0), y: 0 }), { pauses });
    assert.equal(decodeTrack(draftTrackPolyline(draft)).length, 2);
});

test("each leg keeps its own lines, and a leg without positions keeps its place", () => {
    const segments = [0, 30, 60].map((startSec) => ({ startSec, durationSec: 30 }));
    const draft = draftAlong(91, (second) => ({ x: second < 30 ? NaN : second * 5, y: 0 }), { segments });
    const legs = decodeLegs(draftTrackPolyline(draft));
    assert.deepEqual(
        legs.map((leg) => leg.length),
        [0, 1, 1],
    );
    assert.deepEqual(legs[1][0].at(-1), legs[2][0][0]);
});

test("a track in thousands of pieces is still bounded", () => {
    const pieces = Array.from({ length: 3000 }, (_, x) => [0, 9].map((y) => plane.unproject({ x: x * 20, y })));
    assert.ok(countPoints(simplifyTrack(pieces, 500)) <= 500);
});

test("a straight line over the date line stays straight", () => {
    const line = [179.998, 179.999, -180, -179.999].map((lng, index) => ({ lat: -16.8 + index / 1000, lng }));
    assert.deepEqual(simplifyTrack([line], 100), [[line[0], line[3]]]);
});
