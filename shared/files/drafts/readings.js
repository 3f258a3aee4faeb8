// Readings are a file's points as they come: a column each, with `time` in seconds since 1970 and NaN for none.

export const CHANNELS = ["lat", "lng", "altitudeM", "distanceM", "hr", "powerW", "cadence"];

export const blankPoint = () => ({
    time: NaN,
    lat: NaN,
    lng: NaN,
    altitudeM: NaN,
    distanceM: NaN,
    hr: NaN,
    powerW: NaN,
    cadence: NaN,
});

const eachColumn = (makeColumn) => Object.fromEntries(["time", ...CHANNELS].map((name) => [name, makeColumn(name)]));

export const blankReadings = (count) => eachColumn(() => new Float64Array(count).fill(NaN));

export const sliceReadings = (readings, from, to) => eachColumn((name) => readings[name].subarray(from, to));

export const readingsOfPoints = (points) =>
    eachColumn((name) => {
        const column = new Float64Array(points.length);
        for (let index = 0; index < points.length; index++) column[index] = points[index][name];
        return column;
    });

/** Receivers without a fix write 0, 0 or 180, 180. */
export const isPosition = (lat, lng) =>
    lat >= -90 && lat <= 90 && lng >= -180 && lng <= 180 && (lat !== 0 || lng !== 0);
