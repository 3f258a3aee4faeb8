import { countPoints } from "../../../shared/geo/simplify.js";
import { colorOf } from "../../theme/index.js";
import { DOTS } from "../../theme/mapLook.js";

const MAX_DRAWN_POINTS = 8000;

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
