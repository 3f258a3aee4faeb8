import { wrapDegrees } from "../geo/plane.js";
import { spotBetween } from "./course.js";

// A junction changes direction within a few metres and then holds it. A bend spreads the change out, and GPS
// noise does not hold it, so each point is judged over a near and a wide span.
const NEAR_M = 10;
const WIDE_M = 30;
const MIN_NEAR_DEGREES = 40;
const MIN_WIDE_DEGREES = 35;
const MIN_NEAR_SHARE = 0.72;
const CERTAIN_DEGREES = 85;
const SAME_CORNER_M = 18;

const SLIGHT_DEGREES = 60;
const SHARP_DEGREES = 125;
const BACK_DEGREES = 160;
const WINDING_SPAN_M = 300;
const WINDING_CORNERS = 3;

/** The spot `offsetM` along the course from the point at `index`, stopping at either end. */
function spotFrom(points, index, offsetM) {
    const step = Math.sign(offsetM);
    const alongM = points[index].alongM + offsetM;
    let at = index;
    while (points[at + step] && (alongM - points[at + step].alongM) * step > 0) at += step;
    return spotBetween(points[at], points[at + step] ?? points[at], alongM);
}

/** The change of direction at a point, positive to the right. */
function degreesAt(points, index, spanM) {
    const { x, y } = points[index];
    const before = spotFrom(points, index, -spanM);
    const after = spotFrom(points, index, spanM);
    const radians = Math.atan2(after.x - x, after.y - y) - Math.atan2(x - before.x, y - before.y);
    return wrapDegrees((radians * 180) / Math.PI);
}

function cornerAt({ points, lengthM }, index) {
    const { alongM } = points[index];
    if (alongM < SAME_CORNER_M || alongM > lengthM - SAME_CORNER_M) return null;
    const near = Math.abs(degreesAt(points, index, NEAR_M));
    if (near < MIN_NEAR_DEGREES) return null;
    const degrees = degreesAt(points, index, WIDE_M);
    const wide = Math.abs(degrees);
    if (wide < MIN_WIDE_DEGREES || (near < CERTAIN_DEGREES && near < wide * MIN_NEAR_SHARE)) return null;
    return { index, alongM, side: degrees < 0 ? "left" : "right", size: (near + wide) / 2 };
}

function findCorners(course) {
    const corners = [];
    for (let index = 1; index < course.points.length - 1; index++) {
        const corner = cornerAt(course, index);
        if (!corner) continue;
        const last = corners[corners.length - 1];
        const isSame =
            last &&
            corner.alongM - last.alongM < SAME_CORNER_M &&
            (corner.side === last.side || Math.max(corner.size, last.size) >= SHARP_DEGREES);
        if (!isSame) corners.push(corner);
        else if (corner.size > last.size) corners[corners.length - 1] = corner;
    }
    return corners;
}

function shapeOf(size) {
    if (size >= BACK_DEGREES) return "back";
    if (size >= SHARP_DEGREES) return "sharp";
    return size >= SLIGHT_DEGREES ? "turn" : "slight";
}

/** The turns worth a prompt: `{ index, alongM, side, shape }`. Slight ones that come in a row are a winding road. */
export function findTurns(course) {
    const turns = findCorners(course).map(({ size, ...corner }) => ({ ...corner, shape: shapeOf(size) }));
    const slight = turns.filter((turn) => turn.shape === "slight");
    const winding = new Set();
    for (let first = 0; first + WINDING_CORNERS <= slight.length; first++) {
        const row = slight.slice(first, first + WINDING_CORNERS);
        const spanM = row[WINDING_CORNERS - 1].alongM - row[0].alongM;
        if (spanM < WINDING_SPAN_M * (WINDING_CORNERS - 1)) row.forEach((turn) => winding.add(turn));
    }
    return turns.filter((turn) => !winding.has(turn));
}
