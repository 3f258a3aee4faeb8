import { CHANNELS, blankReadings, sliceReadings } from "./readings.js";

// A few points this far from all the others come from a clock that was not set yet, or from damaged bytes.
const STRAY_GAP_SEC = 12 * 3600;
const STRAY_SHARE = 0.05;

function risesStrictly(time) {
    for (let index = 1; index < time.length; index++) if (!(time[index] > time[index - 1])) return false;
    return !Number.isNaN(time[0]);
}

function mergeByTime(readings) {
    const { time } = readings;
    const order = [];
    let isSorted = true;
    for (let index = 0; index < time.length; index++) {
        if (Number.isNaN(time[index])) continue;
        if (order.length > 0 && time[index] < time[order[order.length - 1]]) isSorted = false;
        order.push(index);
    }
    if (!isSorted) order.sort((a, b) => time[a] - time[b] || a - b);

    const merged = blankReadings(order.length);
    let count = 0;
    const rows = order.map((index) => {
        if (count === 0 || time[index] > merged.time[count - 1]) merged.time[count++] = time[index];
        return count - 1;
    });
    for (const name of CHANNELS) {
        const [source, target] = [readings[name], merged[name]];
        for (let place = 0; place < order.length; place++) {
            const value = source[order[place]];
            if (value > -Infinity) target[rows[place]] = value;
        }
    }
    return sliceReadings(merged, 0, count);
}

function dropStrays(readings) {
    const { time } = readings;
    const most = Math.min(Math.ceil(time.length * STRAY_SHARE), Math.floor((time.length - 1) / 2));
    let [from, to] = [0, time.length];
    for (let count = 1; count <= most; count++) {
        const tail = time.length - count;
        if (time[count] - time[count - 1] > STRAY_GAP_SEC) from = count;
        if (time[tail] - time[tail - 1] > STRAY_GAP_SEC) to = tail;
    }
    return sliceReadings(readings, from, to);
}

/** One row an instant, in order. Some devices spread an instant over several records, or step back in time. */
export default function orderReadings(readings) {
    return dropStrays(risesStrictly(readings.time) ? readings : mergeByTime(readings));
}
