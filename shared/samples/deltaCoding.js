// A column becomes one variable-length integer a sample: 0 for no reading, or else 1 more than the zigzag of how far
// the reading lies from its forecast. The forecast is the last reading, plus the last change in a steady column.

// Below this, the distance from any forecast fits in 32 bits.
const LARGEST_STEPS = 2 ** 29 - 1;
export const MOST_BYTES_A_VALUE = 5;

/** Writes the column into `bytes` from `start`, and returns where it ends. */
export function encodeColumn(column, { scale, steady }, bytes, start) {
    const count = column.length;
    const largest = LARGEST_STEPS;
    const smallest = -largest;
    let end = start;
    let previous = 0;
    let change = 0;
    for (let index = 0; index < count; index++) {
        const exact = column[index] * scale;
        if (!(exact < largest && exact > smallest)) {
            bytes[end++] = 0;
            continue;
        }
        const steps = (exact < 0 ? exact - 0.5 : exact + 0.5) | 0;
        const miss = steps - previous - change;
        if (steady) change = steps - previous;
        previous = steps;
        let token = miss < 0 ? -2 * miss : 2 * miss + 1;
        while (token > 127) {
            bytes[end++] = (token & 127) | 128;
            token >>>= 7;
        }
        bytes[end++] = token;
    }
    return end;
}

/** Fills the column from `bytes` at `start`, and returns where it ends. */
export function decodeColumn(column, { scale, steady }, bytes, start) {
    const count = column.length;
    let end = start;
    let steps = 0;
    let change = 0;
    for (let index = 0; index < count; index++) {
        let byte = bytes[end++];
        let token = byte & 127;
        for (let shift = 7; byte > 127; shift += 7) {
            byte = bytes[end++];
            token |= (byte & 127) << shift;
        }
        if (token === 0) {
            column[index] = NaN;
            continue;
        }
        const miss = token & 1 ? token >>> 1 : -(token >>> 1);
        change = steady ? change + miss : miss;
        steps += change;
        column[index] = steps / scale;
    }
    return end;
}
