import { countPoints } from "../../../shared/geo/simplify.js";
import { layCourse, placeAlong } from "../../../shared/routes/course.js";
import { colorOf } from "../../theme/index.js";
import { DOTS } from "../../theme/mapLook.js";

const MAX_DRAWN_POINTS = 8000;
// Uneven, so that the arrows out and the arrows back do not cover each other.
const ARROWS_AT = [0.06, 0.26, 0.45, 0.65, 0.85];
const ARROW_SPAN = 0.004;

/** A live track grows without bound, and is redrawn too often to simplify properly. */
function thinned(line, stride) {
    const length = Math.ceil((line.length - 1) / stride) + 1;
    return Array.from({ length }, (_, index) => line[Math.min(index * stride, line.length - 1)]);
}

/** A map's `lines` for a track. `color` is one colour, or a list with one for each line. */
export function linesOf(name, track, { color, width }) {
    const stride = Math.ceil(countPoints(track) / MAX_DRAWN_POINTS);
    return track.flatMap((line, index) => {
        if (line.length < 2) return [];
        const own = colorOf(Array.isArray(color) ? color[index] : color);
        return { key: `${name}${index}`, places: thinned(line, stride), color: own, width };
    });
}

export const dotAt = (kind, place, key = kind) => place && { key, lat: place.lat, lng: place.lng, ...DOTS[kind] };

export const endDots = (track) => [dotAt("finish", track.at(-1)?.at(-1)), dotAt("start", track[0]?.[0])];

/** Arrows that show which way a route runs. */
export function arrowDots([line]) {
    if (!(line?.length > 1)) return [];
    const course = layCourse(line);
    return ARROWS_AT.map((share) => {
        const places = [share, share + ARROW_SPAN].map((at) => placeAlong(course, at * course.lengthM));
        const [from, to] = places.map(course.plane.project);
        const heading = Math.round((Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI);
        return { ...dotAt("arrow", places[0], `arrow${share}`), heading };
    });
}
