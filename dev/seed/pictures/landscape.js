import jpeg from "jpeg-js";
import { clamp, sum } from "../../../shared/arithmetic.js";
import seededRandom from "../drafts/random.js";

// The sky's top, the horizon, the sun and the nearest ridge.
const LIGHTS = {
    dawn: ["#33478f", "#ffb98a", "#fff3d1", "#1a1c3a"],
    day: ["#2f7fd6", "#d7efff", "#ffffff", "#143d33"],
    dusk: ["#241a4d", "#ff7a6b", "#ffd98a", "#150f26"],
};
const RIDGES = 4;
const SHORE = 0.72;

const rgb = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function blend(color, other, share) {
    const part = clamp(share, 0, 1);
    for (let channel = 0; channel < 3; channel++) color[channel] += (other[channel] - color[channel]) * part;
    return color;
}

/** The height of a ridge's crest in each column, as a share of the picture's from the top. */
function crest(order, { width, height }, random) {
    const waves = [2.2, 5.1, 11.7, 27, 61].map((turns) => ({ turns, phase: random.between(0, 7) }));
    const peaks = (x) => sum(waves, ({ turns, phase }) => (Math.abs(Math.sin(x * turns + phase)) - 0.6) / turns);
    return Array.from({ length: width }, (_, x) => 0.44 + order * 0.075 + (0.3 - order * 0.06) * peaks(x / height));
}

/** Ridges above a lake, as `{ width, height, data }` with four bytes a pixel. */
export function drawLandscape({ width, height, light = "dawn", seed = 1 }) {
    const random = seededRandom(seed);
    const [zenith, horizon, sun, ground] = LIGHTS[light].map(rgb);
    const [sunX, sunY] = [random.between(0.3, 0.7) * width, random.between(0.26, 0.34) * height];
    const haze = blend([...horizon], zenith, 0.4);
    const ridges = Array.from({ length: RIDGES }, (_, order) => ({
        tops: crest(order, { width, height }, random),
        color: blend([...haze], ground, (order + 0.7) / RIDGES),
    }));

    const data = new Uint8ClampedArray(width * height * 4).fill(255);
    for (let row = 0; row < height; row++) {
        const depth = row / height - SHORE;
        const y = depth > 0 ? SHORE - depth * 1.7 + Math.sin(Math.sqrt(depth) * 190) * depth * 0.06 : row / height;
        for (let x = 0; x < width; x++) {
            const fromSun = Math.sqrt((x - sunX) ** 2 + (y * height - sunY) ** 2);
            const color = blend([zenith[0], zenith[1], zenith[2]], horizon, y / 0.5);
            blend(color, sun, Math.max(0.045 * height - fromSun, 0.6 / (1 + (8 * fromSun) / height) ** 2));
            for (const ridge of ridges) blend(color, ridge.color, (y - ridge.tops[x]) * height);
            if (depth > 0) blend(color, zenith, 0.3);
            data.set(color, (row * width + x) * 4);
        }
    }
    return { width, height, data };
}

export const asJpeg = (picture) => jpeg.encode(picture, 85).data;
