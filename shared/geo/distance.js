const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;

/** Great-circle distance. It takes plain numbers because it runs once per sample. */
export function metresBetween(lat1, lng1, lat2, lng2) {
    const north = Math.sin(((lat2 - lat1) * RADIANS) / 2);
    const east = Math.sin(((lng2 - lng1) * RADIANS) / 2);
    const chord = north * north + Math.cos(lat1 * RADIANS) * Math.cos(lat2 * RADIANS) * east * east;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(chord));
}
