// Readings are a file's points as they come: columns like a draft's samples, but unchecked, in any order,
// and with `timeSec` counted from 1970.
import { COLUMN_NAMES } from "../../samples/columns.js";

const BLANK_POINT = Object.fromEntries(COLUMN_NAMES.map((name) => [name, NaN]));

export const blankPoint = () => ({ ...BLANK_POINT });

export function readingsOfPoints(points) {
    const readings = {};
    for (const name of COLUMN_NAMES) {
        const column = (readings[name] = new Float64Array(points.length));
        for (let index = 0; index < points.length; index++) column[index] = points[index][name];
    }
    return readings;
}

/** Receivers without a fix write 0, 0 or 180, 180. */
export const isPosition = (lat, lng) =>
    lat >= -90 && lat <= 90 && lng >= -180 && lng <= 180 && (lat !== 0 || lng !== 0);
