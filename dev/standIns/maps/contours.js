import { sum } from "../../../shared/arithmetic.js";

// An invented landscape, cut into square tiles of contour lines. It depends only on the place, so tiles join up.
export const TILE_CELLS = 32;

const OCTAVES = [
    { shift: -1, weight: 1 },
    { shift: 0, weight: 0.55 },
    { shift: 1, weight: 0.24 },
    { shift: 2, weight: 0.07 },
];
const INTERVAL = 0.055;
const WOOD_LEVEL = 3;
const MAJOR_EVERY = 4;

const ease = (share) => share * share * share * (share * (share * 6 - 15) + 10);
const mix = (from, to, share) => from + (to - from) * share;

function gradientNoise(x, y, seed) {
    const [column, row] = [Math.floor(x), Math.floor(y)];
    const slope = (right, down) => {
        const angle = Math.sin((column + right) * 127.1 + (row + down) * 311.7 + seed * 74.7) * 43_758.5453;
        return Math.cos(angle) * (x - column - right) + Math.sin(angle) * (y - row - down);
    };
    const across = ease(x - column);
    return mix(mix(slope(0, 0), slope(1, 0), across), mix(slope(0, 1), slope(1, 1), across), ease(y - row));
}

/** In contour intervals. An octave is seeded by its own zoom, so the same hills are there after zooming. */
function heightAt(x, y, zoom) {
    const octave = ({ shift, weight }) =>
        weight * gradientNoise(x * 2 ** shift + 0.37, y * 2 ** shift + 0.61, zoom + shift);
    return sum(OCTAVES, octave) / INTERVAL;
}

const spot = ({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`;

/** Walks round a cell and gives the spots where it crosses `level`, with the corners that `keeps` accepts. */
function walkCell(corners, level, keeps = () => false) {
    return corners.flatMap((from, index) => {
        const to = corners[(index + 1) % corners.length];
        const share = (level - from.height) / (to.height - from.height);
        const crossing = from.height < level !== to.height < level;
        const spots = [keeps(from) && from, crossing && { x: mix(from.x, to.x, share), y: mix(from.y, to.y, share) }];
        return spots.filter(Boolean).map(spot);
    });
}

const area = (spots) => (spots.length > 0 ? `M${spots.join("L")}Z` : "");

/** SVG paths, in cells, for one tile: `{ wood, minor, major }`. */
export function contourTile(column, row, zoom) {
    const side = Array.from({ length: TILE_CELLS + 1 }, (_, index) => index);
    const grid = side.map((y) =>
        side.map((x) => ({ x, y, height: heightAt(column + x / TILE_CELLS, row + y / TILE_CELLS, zoom) })),
    );
    const paths = { wood: "", minor: "", major: "" };
    for (let y = 0; y < TILE_CELLS; y++) {
        for (let x = 0; x < TILE_CELLS; x++) {
            const corners = [grid[y][x], grid[y][x + 1], grid[y + 1][x + 1], grid[y + 1][x]];
            const heights = corners.map((corner) => corner.height);
            const [low, high] = [Math.min(...heights), Math.max(...heights)];
            if (high > WOOD_LEVEL) paths.wood += area(walkCell(corners, WOOD_LEVEL, (at) => at.height >= WOOD_LEVEL));
            for (let level = Math.ceil(low); level <= high; level++) {
                const steps = walkCell(corners, level).map((at, index) => (index % 2 ? "L" : "M") + at);
                paths[level % MAJOR_EVERY ? "minor" : "major"] += steps.join("");
            }
        }
    }
    return paths;
}
