import { metresBetween } from "../geo/distance.js";
import { planeAround } from "../geo/plane.js";

// All as shares of the zone's radius.
const FIRST_OFFSET = [0.35, 0.75];
const MIN_OFFSET = 0.32;
const FURTHER_OFFSET = [0.66, 0.9];
const MARGIN = [0.05, 0.25];

const MAX_PLACES = 200;

const apart = (a, b) => metresBetween(a.lat, a.lng, b.lat, b.lng);
const between = ([low, high], random) => low + (high - low) * random();

function stepFrom(origin, distanceM, random) {
    const angle = 2 * Math.PI * random();
    return planeAround(origin).unproject({ x: distanceM * Math.sin(angle), y: distanceM * Math.cos(angle) });
}

function newPlace({ lat, lng, radiusM }, random) {
    const centre = stepFrom({ lat, lng }, radiusM * between(FIRST_OFFSET, random), random);
    return { lat, lng, radiusM, marginM: radiusM * between(MARGIN, random), centres: [centre] };
}

/**
 * The circles that tracks are cut by: for each zone a larger one, around a secret centre.
 *
 * Several independent centres for one home would average out to it. So `known` remembers every place that ever had a
 * zone, and a zone that is moved, resized or added again there gets the same centre. If that centre has come too
 * close to the zone's own, the next is a random step from the first. Its radius is measured by way of the first too,
 * because the home's distances from three known centres would locate it.
 * Returns `{ circles, places }`; the caller stores `places`.
 */
export function secretCircles(zones, known, random) {
    const places = known.map((place) => ({ ...place, centres: [...place.centres] }));
    const used = new Set();
    const circles = zones.map((zone) => {
        let place = places.find((each) => apart(each, zone) <= Math.max(each.radiusM, zone.radiusM));
        if (!place) places.push((place = newPlace(zone, random)));
        used.add(place);
        const [first] = place.centres;
        let centre = place.centres.find((each) => apart(each, zone) >= zone.radiusM * MIN_OFFSET);
        if (!centre) {
            place.centres.push((centre = stepFrom(first, zone.radiusM * between(FURTHER_OFFSET, random), random)));
        }
        return { ...centre, radiusM: apart(centre, first) + apart(first, zone) + zone.radiusM + place.marginM };
    });
    return { circles, places: places.filter((place, index) => used.has(place) || index >= places.length - MAX_PLACES) };
}
