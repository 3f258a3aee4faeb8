import simplify from "simplify-js";
import { planeAround } from "./plane.js";

const FINEST_TOLERANCE_M = 2;
const COARSENING = 1.6;
// Douglas-Peucker is quadratic at worst and recursive, so it is given short runs.
const RUN_LENGTH = 400;

function simplifyRuns(points, toleranceM) {
    const kept = [points[0]];
    for (let start = 0; start < points.length - 1; start += RUN_LENGTH) {
        const run = simplify(points.slice(start, start + RUN_LENGTH + 1), toleranceM, true);
        for (let index = 1; index < run.length; index++) kept.push(run[index]);
    }
    return kept;
}

function projectLine(line) {
    const { project } = planeAround(line[0]);
    return line.map((place) => {
        const { x, y } = project(place);
        return { x, y, place };
    });
}

export function countPoints(track) {
    return track.reduce((count, line) => count + line.length, 0);
}

/** The same shape in at most `maxPoints` of its own points. A track in very many pieces keeps the fullest ones. */
export function simplifyTrack(track, maxPoints, finestM = FINEST_TOLERANCE_M) {
    const drawable = track.filter((line) => line.length > 1);
    const fullest = new Set([...drawable].sort((a, b) => b.length - a.length).slice(0, Math.ceil(maxPoints / 4)));
    let lines = drawable.filter((line) => fullest.has(line)).map(projectLine);
    let toleranceM = finestM;
    do {
        lines = lines.map((line) => simplifyRuns(line, toleranceM));
        toleranceM *= COARSENING;
    } while (countPoints(lines) > maxPoints);
    return lines.map((line) => line.map((point) => point.place));
}
