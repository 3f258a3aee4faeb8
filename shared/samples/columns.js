// Samples are columns: Float64Arrays of one length, in which NaN is "no reading" and differs from zero.
// `scale` is how many stored steps make one unit. A `steady` column changes at a nearly constant rate.
export const COLUMNS = Object.freeze({
    timeSec: { scale: 1000, steady: true },
    lat: { scale: 1e6, steady: true },
    lng: { scale: 1e6, steady: true },
    altitudeM: { scale: 10, steady: false },
    distanceM: { scale: 10, steady: true },
    hr: { scale: 1, steady: false },
    powerW: { scale: 1, steady: false },
    cadence: { scale: 1, steady: false },
});

export const COLUMN_NAMES = Object.keys(COLUMNS);

export const mapColumns = (columns, change) =>
    Object.fromEntries(Object.entries(columns).map(([name, column]) => [name, change(column, name)]));

/** The first index of a rising column that holds at least `value`, or the column's length. */
export function indexAtLeast(column, value) {
    let low = 0;
    let high = column.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (column[middle] < value) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** What `column` holds where the rising column `along` reaches `value`, interpolated between samples. */
export function valueAt(column, along, value) {
    const after = indexAtLeast(along, value);
    if (after === 0) return column[0];
    if (after === along.length) return column[after - 1];
    const share = (value - along[after - 1]) / (along[after] - along[after - 1]);
    return column[after - 1] + share * (column[after] - column[after - 1]);
}

/** The samples from one time to another, both included. The columns are views, and keep their values. */
export function sliceSamples(samples, fromSec, toSec) {
    const from = indexAtLeast(samples.timeSec, fromSec);
    const last = indexAtLeast(samples.timeSec, toSec);
    const to = samples.timeSec[last] === toSec ? last + 1 : last;
    return mapColumns(samples, (column) => column.subarray(from, to));
}
