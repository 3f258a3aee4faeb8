import { mapColumns } from "../../samples/columns.js";
import createSampleBuilder from "../../samples/createSampleBuilder.js";

// A few points this far from all the others come from a clock that was not set yet, or from damaged bytes.
export const STRAY_GAP_SEC = 12 * 3600;
const STRAY_SHARE = 0.05;

function risesStrictly(timeSec) {
    for (let index = 1; index < timeSec.length; index++) if (!(timeSec[index] > timeSec[index - 1])) return false;
    return !Number.isNaN(timeSec[0]);
}

function mergeByTime(sources) {
    const rows = sources.flatMap(({ timeSec, ...channels }) => {
        const columns = Object.entries(channels).map(([name, values]) => ({ name, values }));
        return Array.from(timeSec, (time, index) => ({ time, index, columns })).filter(({ time }) => time >= 0);
    });
    const builder = createSampleBuilder(rows.length);
    for (const { time, index, columns } of rows.sort((a, b) => a.time - b.time)) {
        builder.at(time);
        for (const { name, values } of columns) builder.set(name, values[index]);
    }
    return builder.build() ?? { timeSec: new Float64Array(0) };
}

function dropStrays(readings) {
    const { timeSec } = readings;
    const most = Math.min(Math.ceil(timeSec.length * STRAY_SHARE), Math.floor((timeSec.length - 1) / 2));
    let [from, to] = [0, timeSec.length];
    for (let count = 1; count <= most; count++) {
        const tail = timeSec.length - count;
        if (timeSec[count] - timeSec[count - 1] > STRAY_GAP_SEC) from = count;
        if (timeSec[tail] - timeSec[tail - 1] > STRAY_GAP_SEC) to = tail;
    }
    return mapColumns(readings, (column) => column.subarray(from, to));
}

/**
 * One row an instant, in order: some devices spread an instant over several records, or step back in time.
 * Where two sources have a reading for the same instant, the later source wins.
 */
export default function orderReadings(...sources) {
    const isOrdered = sources.length === 1 && risesStrictly(sources[0].timeSec);
    return dropStrays(isOrdered ? sources[0] : mergeByTime(sources));
}
