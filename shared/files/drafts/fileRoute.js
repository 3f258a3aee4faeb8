import { metresBetween } from "../../geo/distance.js";
import { isPosition } from "./readings.js";

/** A route `{ name, sport, points, distanceM }` from a file's points, or null if they make no line. */
export default function fileRoute({ name, sport, points: filePoints }) {
    const points = filePoints
        .filter(({ lat, lng }) => isPosition(lat, lng))
        .map(({ lat, lng, altitudeM }) => ({ lat, lng, altitudeM: Number.isNaN(altitudeM) ? null : altitudeM }));
    let distanceM = 0;
    for (let index = 1; index < points.length; index++) {
        const [from, to] = [points[index - 1], points[index]];
        distanceM += metresBetween(from.lat, from.lng, to.lat, to.lng);
    }
    return distanceM > 0 ? { name: name || null, sport: sport === "other" ? null : sport, points, distanceM } : null;
}
