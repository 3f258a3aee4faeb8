import CheapRuler from "cheap-ruler";

/** An angle in degrees brought into -180..180, so that nothing tears at the date line or at north. */
export function wrapDegrees(degrees) {
    return degrees - Math.round(degrees / 360) * 360;
}

/** A flat map around `origin` in metres, with x to the east and y to the north. */
export function planeAround(origin) {
    const ruler = new CheapRuler(origin.lat, "meters");
    const metresPerLng = ruler.distance([0, origin.lat], [1, origin.lat]);
    const metresPerLat = ruler.distance([0, origin.lat], [0, origin.lat + 1]);
    return {
        project: ({ lat, lng }) => ({
            x: wrapDegrees(lng - origin.lng) * metresPerLng,
            y: (lat - origin.lat) * metresPerLat,
        }),
        unproject: ({ x, y }) => ({
            lat: origin.lat + y / metresPerLat,
            lng: wrapDegrees(origin.lng + x / metresPerLng),
        }),
    };
}

/** How far `point` is from the stretch between `from` and `to`, and what share of the way along its nearest spot lies. */
export function nearestOnStretch(point, from, to) {
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const east = point.x - from.x - share * dx;
    const north = point.y - from.y - share * dy;
    return { share, awayM: Math.sqrt(east * east + north * north) };
}
