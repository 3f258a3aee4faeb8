import { elevationGain } from "../analysis/elevation.js";
import { simplifyTrack } from "../geo/simplify.js";
import { decodeTrack, encodeTrack } from "../geo/track.js";
import { valueAt } from "../samples/columns.js";
import { roundTo } from "../units/conversions.js";
import { distancesAlong } from "./course.js";

export const MAX_ROUTE_NAME_LENGTH = 80;
export const MIN_ROUTE_M = 50;

const MAX_ROUTE_M = 5_000_000;
const MAX_POINTS = 8000;
// Any coarser, and tight bends become corners.
const TOLERANCE_M = 0.7;
const PREVIEW_POINTS = 80;
const PROFILE_POINTS = 200;
const GAIN_STEP_M = 30;

/** Heights at `count` even distances from start to end, or null if the points have none. */
function heightsAlong(points, alongM, count) {
    const hasHeight = (_, index) => Number.isFinite(points[index].altitudeM);
    const heights = points.filter(hasHeight).map((point) => point.altitudeM);
    const knownAtM = alongM.filter(hasHeight);
    if (heights.length < 2) return null;
    return Array.from({ length: count }, (_, step) => valueAt(heights, knownAtM, (alongM.at(-1) * step) / (count - 1)));
}

const gainOver = (heights) => Math.round(elevationGain(heights.map((altitudeM) => ({ altitudeM, pausedSec: 0 }))));

/** The stored geometry of a route through `points` (`{ lat, lng, altitudeM? }`). */
export function routeShape(points) {
    const alongM = distancesAlong(points);
    const distanceM = Math.round(alongM.at(-1));
    if (!(distanceM >= MIN_ROUTE_M)) throw new RangeError(`A route must be at least ${MIN_ROUTE_M} m long.`);
    if (distanceM > MAX_ROUTE_M) throw new RangeError("A route can be at most 5,000 km long.");
    const track = simplifyTrack([points], MAX_POINTS, TOLERANCE_M);
    const heights = heightsAlong(points, alongM, Math.min(MAX_POINTS, Math.ceil(distanceM / GAIN_STEP_M)));
    return {
        trackPolyline: encodeTrack(track),
        previewPolyline: encodeTrack(simplifyTrack(track, PREVIEW_POINTS)),
        distanceM,
        elevGainM: heights && gainOver(heights),
        elevLossM: heights && gainOver([...heights].reverse()),
        profileM: heights && heightsAlong(points, alongM, PROFILE_POINTS).map((height) => roundTo(height, 1)),
    };
}

export function reversedShape(route) {
    const reversed = (polyline) => encodeTrack([decodeTrack(polyline)[0].reverse()]);
    return {
        trackPolyline: reversed(route.trackPolyline),
        previewPolyline: reversed(route.previewPolyline),
        elevGainM: route.elevLossM,
        elevLossM: route.elevGainM,
        profileM: route.profileM && [...route.profileM].reverse(),
    };
}

/** A stored route's points, with heights read off its profile. */
export function pointsOfRoute({ trackPolyline, profileM }) {
    const [line] = decodeTrack(trackPolyline);
    const alongM = distancesAlong(line);
    const profileAtM = profileM?.map((_, step) => (alongM.at(-1) * step) / (profileM.length - 1));
    return line.map((place, index) => ({
        ...place,
        altitudeM: profileM && roundTo(valueAt(profileM, profileAtM, alongM[index]), 1),
    }));
}

function pointsDuring({ timeSec, lat, lng, altitudeM }, { startSec, durationSec }) {
    const points = [];
    timeSec.forEach((second, index) => {
        if (second < startSec || second > startSec + durationSec || Number.isNaN(lat[index] + lng[index])) return;
        points.push({ lat: lat[index], lng: lng[index], altitudeM: altitudeM?.[index] });
    });
    return points;
}

/** The `{ sport, points }` that a route can be made from: the whole activity, then each leg that has positions. */
export function pathsOfDraft({ sport, samples, segments }) {
    if (!samples?.lat) return [];
    return [{ sport, startSec: 0, durationSec: Infinity }, ...segments]
        .filter((span) => span.sport !== "transition")
        .map((span) => ({ sport: span.sport, points: pointsDuring(samples, span) }))
        .filter(({ points }) => points.length > 1);
}
