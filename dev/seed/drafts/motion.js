import { clamp } from "../../../shared/arithmetic.js";

// What each sport's sensors read at an effort (a share of heart-rate reserve), on a grade, for a fitness near 1.
export default {
    running: ({ effort, grade, fitness }) => ({
        speedMps: fitness * (0.75 + 3.6 * effort) * (1 - 3.2 * grade),
        cadence: 146 + 36 * effort,
    }),
    walking: ({ grade }) => ({ speedMps: 1.4 * (1 - 2 * grade), cadence: 112 }),
    cycling: ({ effort, grade, fitness, surge }) => {
        const powerW = fitness * (320 * effort - 25) * clamp(1 + 9 * grade, 0, 1.4) * surge;
        return {
            speedMps: fitness * (4.2 + 6.6 * effort) * clamp(1 - 10 * grade, 0.45, 1.7),
            powerW,
            cadence: 74 + 20 * effort - 120 * grade,
        };
    },
    swimming: ({ effort, fitness }) => ({ speedMps: fitness * (0.5 + 0.55 * effort), onWater: true }),
    paddling: ({ effort, fitness }) => ({ speedMps: fitness * (1 + 2.2 * effort), cadence: 58, onWater: true }),
    xcSkiing: ({ effort, grade, fitness }) => ({ speedMps: fitness * (1 + 4 * effort) * (1 - 7 * grade) }),
};
