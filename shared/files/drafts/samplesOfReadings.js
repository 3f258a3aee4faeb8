import { isPosition } from "./readings.js";

/** Blanks what lies outside the range. A channel that is all zeros has no sensor behind it, and gives null. */
function withinRange(source = [], low, high) {
    let first = 0;
    while (first < source.length && !(source[first] && source[first] >= low && source[first] <= high)) first++;
    if (first === source.length) return null;
    const column = source.slice();
    for (let index = 0; index < column.length; index++) {
        if (column[index] < low || column[index] > high) column[index] = NaN;
    }
    return column;
}

function positions(readings) {
    if (!readings.lat || !readings.lng) return {};
    const [lat, lng] = [readings.lat.slice(), readings.lng.slice()];
    let hasAny = false;
    for (let index = 0; index < lat.length; index++) {
        if (isPosition(lat[index], lng[index])) hasAny = true;
        else lat[index] = lng[index] = NaN;
    }
    return hasAny ? { lat, lng } : {};
}

function nextReading(column, index) {
    let next = index + 1;
    while (Number.isNaN(column[next])) next++;
    return column[next];
}

/** Distance restarts with each leg or lap on some devices, and drops to zero for a moment on others. */
function runningOn(distances) {
    let carried = 0;
    let previous = 0;
    for (let index = 0; index < distances.length; index++) {
        const value = distances[index];
        if (value >= previous) previous = value;
        else if (!(value >= 0)) continue;
        else if (value > 0 && value < previous / 2 && nextReading(distances, index) < previous) {
            carried += previous;
            previous = value;
        }
        distances[index] = carried + previous;
    }
    return distances;
}

/** A draft's samples from ordered readings, with times counted from `start`. */
export default function samplesOfReadings(readings, start) {
    const distances = withinRange(readings.distanceM, 0, 10_000_000);
    const channels = Object.entries({
        ...positions(readings),
        altitudeM: withinRange(readings.altitudeM, -499, 9000),
        distanceM: distances && runningOn(distances),
        hr: withinRange(readings.hr, 20, 250),
        powerW: withinRange(readings.powerW, 0, 3000),
        cadence: withinRange(readings.cadence, 0, 254),
    }).filter(([, column]) => column);
    if (readings.timeSec.length < 2 || channels.length === 0) return null;

    const timeSec = new Float64Array(readings.timeSec.length);
    for (let index = 0; index < timeSec.length; index++) timeSec[index] = readings.timeSec[index] - start;
    return { timeSec, ...Object.fromEntries(channels) };
}
