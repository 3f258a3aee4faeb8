import { clamp } from "../arithmetic.js";
import { metresBetween, RADIANS } from "./distance.js";
import { wrapDegrees } from "./plane.js";

// A camera looks at a Mercator map: { lat, lng } is in the middle, and `scale` is screen points per degree of longitude.
const MAX_LAT = 85;
const MIN_SCALE = 2;
const MAX_SCALE = 250_000;

const northing = (lat) => Math.asinh(Math.tan(clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS)) / RADIANS;
const latitudeOf = (north) => clamp(Math.atan(Math.sinh(north * RADIANS)) / RADIANS, -MAX_LAT, MAX_LAT);

export function cameraFor({ lat, lng, latSpan, lngSpan }, { width, height }) {
    const tall = northing(lat + latSpan / 2) - northing(lat - latSpan / 2);
    return { lat, lng, scale: clamp(Math.min(width / lngSpan, height / tall), MIN_SCALE, MAX_SCALE) };
}

/** Where a place is on screen, counted from the middle. */
export function toScreen(camera, { lat, lng }) {
    return {
        x: wrapDegrees(lng - camera.lng) * camera.scale,
        y: (northing(camera.lat) - northing(lat)) * camera.scale,
    };
}

export function fromScreen(camera, { x, y }) {
    return {
        lat: latitudeOf(northing(camera.lat) - y / camera.scale),
        lng: wrapDegrees(camera.lng + x / camera.scale),
    };
}

export const panned = (camera, { x, y }) => ({ ...fromScreen(camera, { x: -x, y: -y }), scale: camera.scale });

/** What lies under `focus` stays there. */
export function zoomed(camera, factor, focus = { x: 0, y: 0 }) {
    return panned({ ...fromScreen(camera, focus), scale: clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE) }, focus);
}

export const metresPerPoint = ({ lat, scale }) => metresBetween(lat, 0, lat, 1) / scale;

/** An SVG path through the places, without those that would fall within a point of the one before. */
export function pathThrough(camera, places) {
    const steps = [];
    let last = null;
    places.forEach((place, index) => {
        const { x, y } = toScreen(camera, place);
        if (last && index < places.length - 1 && Math.abs(x - last.x) + Math.abs(y - last.y) < 1) return;
        steps.push(`${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
        last = { x, y };
    });
    return `M${steps.join("L")}`;
}

/** The largest of 1, 2, 5, 10, 20… (or their tenths) that does not exceed `limit`. */
export function roundStep(limit) {
    const decade = 10 ** Math.floor(Math.log10(limit));
    return decade * ([5, 2].find((step) => step * decade <= limit) ?? 1);
}
