import { clamp } from "../arithmetic.js";
import { planeAround, wrapDegrees } from "./plane.js";

// A region is the part of the world that a map must show: { lat, lng, latSpan, lngSpan }, in degrees.
const SMALLEST_SPAN_M = 250;
const NEIGHBOURHOOD_M = 2400;
const ROOM = 1.3;

export const WHOLE_WORLD = Object.freeze({ lat: 25, lng: 0, latSpan: 100, lngSpan: 160 });

export function regionAround({ lat, lng }, spanM = NEIGHBOURHOOD_M) {
    const corner = planeAround({ lat, lng: 0 }).unproject({ x: spanM, y: spanM });
    return { lat, lng, latSpan: corner.lat - lat, lngSpan: corner.lng };
}

/** The region that holds every place of `lines` with some room around it, or null if there are none. */
export function regionOf(lines) {
    const first = lines.find((line) => line.length > 0)?.[0];
    if (!first) return null;
    let [south, north, west, east] = [first.lat, first.lat, 0, 0];
    for (const line of lines) {
        for (const { lat, lng } of line) {
            const eastOfFirst = wrapDegrees(lng - first.lng);
            south = Math.min(south, lat);
            north = Math.max(north, lat);
            west = Math.min(west, eastOfFirst);
            east = Math.max(east, eastOfFirst);
        }
    }
    const centre = { lat: (south + north) / 2, lng: wrapDegrees(first.lng + (west + east) / 2) };
    const smallest = regionAround(centre, SMALLEST_SPAN_M);
    return {
        ...centre,
        latSpan: clamp((north - south) * ROOM, smallest.latSpan, WHOLE_WORLD.latSpan),
        lngSpan: clamp((east - west) * ROOM, smallest.lngSpan, WHOLE_WORLD.lngSpan),
    };
}

/** Two opposite corners of the square around a circle. */
export function cornersOf(circle) {
    const { unproject } = planeAround(circle);
    return [-circle.radiusM, circle.radiusM].map((reachM) => unproject({ x: reachM, y: reachM }));
}
