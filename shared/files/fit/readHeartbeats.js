// A chest strap cannot send under water. It stores each beat on its own clock, and the watch appends them afterwards.
import { fieldNumbered, fitBytes, fitColumn, framesOf } from "./fitColumns.js";
import { FIT_EPOCH_SEC } from "./fitUnits.js";
import { HEARTBEATS } from "./messageNumbers.js";

const [TIMESTAMP, RATES, FULL_TICKS, PACKED_TICKS] = [253, 6, 9, 10];
const TICKS_A_SECOND = 1024;

function twelveBits(bytes, position) {
    const at = Math.floor(position * 1.5);
    return ((bytes[at] | (bytes[at + 1] << 8)) >> (position % 2 ? 4 : 0)) & 0xfff;
}

/** Heart rate by the second from a file's stored beats, as readings; null if it has none. */
export default function readHeartbeats(index) {
    const [anchors, fullTicks] = [TIMESTAMP, FULL_TICKS].map((n) => fitColumn(index, HEARTBEATS, fieldNumbered(n)));
    if (!anchors || !fullTicks) return null;
    const [rates, packed] = [RATES, PACKED_TICKS].map((field) => fitBytes(index, HEARTBEATS, field));

    const rateBySecond = new Map();
    let clockZero = NaN;
    let ticks = NaN;
    framesOf(index, HEARTBEATS).starts.forEach((_, row) => {
        if (fullTicks[row] >= 0) ticks = fullTicks[row];
        if (fullTicks[row] >= 0 && anchors[row] >= 0) clockZero = FIT_EPOCH_SEC + anchors[row] - ticks / TICKS_A_SECOND;
        rates[row]?.forEach((rate, beat) => {
            if (packed[row]) ticks += (twelveBits(packed[row], beat) - ticks) & 0xfff;
            rateBySecond.set(Math.round(clockZero + ticks / TICKS_A_SECOND), rate);
        });
    });
    return { timeSec: Float64Array.from(rateBySecond.keys()), hr: Float64Array.from(rateBySecond.values()) };
}
