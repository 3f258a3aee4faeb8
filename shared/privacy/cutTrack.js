import { nearestOnStretch, planeAround } from "../geo/plane.js";
import { decodeLegs, draftTrackPolyline, encodeLegs } from "../geo/track.js";

const CENTRE = { x: 0, y: 0 };

/** A test of whether the straight line between two places touches any of the circles. */
function touchTest(circles) {
    const planes = circles.map((circle) => ({ project: planeAround(circle).project, radiusM: circle.radiusM }));
    return (from, to) =>
        planes.some(({ project, radiusM }) => nearestOnStretch(CENTRE, project(from), project(to)).awayM <= radiusM);
}

/**
 * Marks the samples that others must not learn of: those inside a circle, two that straddle one, and those
 * without a position next to either, which may have been inside too.
 */
export function hiddenSamples({ timeSec, lat, lng }, circles) {
    const hidden = new Uint8Array(timeSec.length);
    if (!lat || !lng || circles.length === 0) return hidden;
    const touches = touchTest(circles);
    let last = null;
    for (let index = 0; index < hidden.length; index++) {
        if (Number.isNaN(lat[index] + lng[index])) continue;
        const place = { lat: lat[index], lng: lng[index], index, isInside: false };
        place.isInside = touches(place, place);
        if (place.isInside) hidden.fill(1, last ? last.index + 1 : 0, index + 1);
        else if (last?.isInside) hidden.fill(1, last.index, index);
        else if (last && touches(last, place)) hidden.fill(1, last.index, index + 1);
        last = place;
    }
    if (last && hidden[last.index]) hidden.fill(1, last.index);
    return hidden;
}

function breakAtCircles(line, touches) {
    const pieces = [[line[0]]];
    for (let index = 1; index < line.length; index++) {
        if (touches(line[index - 1], line[index])) pieces.push([]);
        pieces[pieces.length - 1].push(line[index]);
    }
    return pieces.filter((piece) => piece.length > 1);
}

/**
 * The `trackPolyline` that others see, or null if nothing is left. It is simplified after the cut, so no line aims at
 * a hidden point. Simplifying cuts corners, so the result is checked against the zones themselves.
 */
export function cutTrack(draft, hidden, zones) {
    const trackPolyline = draftTrackPolyline(draft, hidden);
    if (!trackPolyline) return null;
    const touches = touchTest(zones);
    const legs = decodeLegs(trackPolyline).map((leg) => leg.flatMap((line) => breakAtCircles(line, touches)));
    return legs.some((leg) => leg.length > 0) ? encodeLegs(legs) : null;
}
