import { metresBetween } from "../geo/distance.js";
import { nearestOnStretch, planeAround } from "../geo/plane.js";

const STRETCHES_PER_BOX = 40;

function boxStretches(points) {
    const boxes = [];
    for (let first = 0; first < points.length - 1; first += STRETCHES_PER_BOX) {
        const inside = points.slice(first, first + STRETCHES_PER_BOX + 1);
        const xs = inside.map((point) => point.x);
        const ys = inside.map((point) => point.y);
        const [west, east, south, north] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
        boxes.push({ first, end: first + inside.length - 1, west, east, south, north });
    }
    return boxes;
}

/** The distance from the start of a line to each of its places. */
export function distancesAlong(line) {
    let alongM = 0;
    return line.map(({ lat, lng }, index) => {
        if (index > 0) alongM += metresBetween(line[index - 1].lat, line[index - 1].lng, lat, lng);
        return alongM;
    });
}

/** A route's line laid flat and measured, so that a position can be looked up without walking all of it. */
export function layCourse(line) {
    const plane = planeAround(line[line.length >> 1]);
    const points = distancesAlong(line).map((alongM, index) => {
        const { x, y } = plane.project(line[index]);
        return { x, y, alongM };
    });
    return { plane, points, lengthM: points[points.length - 1].alongM, boxes: boxStretches(points) };
}

/** Every spot where the course passes within `reachM` of `point`, in route order: one for each pass. */
export function passesNear({ points, boxes }, point, reachM) {
    const { x, y } = point;
    const passes = [];
    for (let order = 0; order < boxes.length; order++) {
        const box = boxes[order];
        if (x < box.west - reachM || x > box.east + reachM || y < box.south - reachM || y > box.north + reachM)
            continue;
        for (let index = box.first; index < box.end; index++) {
            const from = points[index];
            const to = points[index + 1];
            const { share, awayM } = nearestOnStretch(point, from, to);
            if (awayM > reachM || (share === 0 && index > 0)) continue;
            const comesCloser =
                share === 1 && points[index + 2] && nearestOnStretch(point, to, points[index + 2]).share > 0;
            if (!comesCloser) passes.push({ alongM: from.alongM + share * (to.alongM - from.alongM), awayM });
        }
    }
    return passes;
}

export function metresToCourse(course, point) {
    let reachM = Infinity;
    for (const box of course.boxes) {
        const corner = course.points[box.first];
        reachM = Math.min(reachM, Math.hypot(point.x - corner.x, point.y - corner.y));
    }
    return passesNear(course, point, reachM).reduce((least, pass) => Math.min(least, pass.awayM), reachM);
}

export function spotBetween(from, to, alongM) {
    const share = (alongM - from.alongM) / (to.alongM - from.alongM || Infinity);
    return { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
}

/** The place that lies `alongM` from the start. */
export function placeAlong({ plane, points }, alongM) {
    const next = points.findIndex(
        (point, index) => index === points.length - 1 || (index > 0 && point.alongM >= alongM),
    );
    return plane.unproject(spotBetween(points[next - 1], points[next], alongM));
}
