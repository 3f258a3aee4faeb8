import { COLUMN_NAMES, mapColumns } from "./columns.js";

const emptyColumn = (length) => new Float64Array(length).fill(NaN);

/**
 * Collects readings into columns: `at(timeSec)` opens a sample and `set(name, value)` fills it.
 * The same time again reopens the last sample. An earlier time is refused, and so are its readings.
 */
export default function createSampleBuilder(expectedCount = 1024) {
    let capacity = Math.max(1, expectedCount);
    let columns = { timeSec: emptyColumn(capacity) };
    let last = -1;
    let lastSec = -1;
    let isOpen = false;

    function grow() {
        capacity *= 2;
        columns = mapColumns(columns, (column) => {
            const longer = emptyColumn(capacity);
            longer.set(column);
            return longer;
        });
    }

    return {
        at(timeSec) {
            isOpen = timeSec >= 0 && timeSec >= lastSec;
            if (isOpen && timeSec > lastSec) {
                last += 1;
                if (last === capacity) grow();
                columns.timeSec[last] = timeSec;
                lastSec = timeSec;
            }
            return isOpen;
        },

        /** Null, undefined and NaN are no reading, and leave an earlier reading of this sample in place. */
        set(name, value) {
            if (isOpen && value !== null && value > -Infinity) (columns[name] ??= emptyColumn(capacity))[last] = value;
        },

        /** A copy of the samples so far, or null when there are none. */
        build() {
            if (last < 0) return null;
            const names = COLUMN_NAMES.filter((name) => columns[name]);
            return Object.fromEntries(names.map((name) => [name, columns[name].slice(0, last + 1)]));
        },
    };
}
