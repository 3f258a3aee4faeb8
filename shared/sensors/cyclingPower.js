import { sum } from "../arithmetic.js";

const HAS_CRANK = 0x20;
// The optional fields that stand before the crank data: pedal balance, torque and wheel revolutions.
const EARLIER_FIELDS = [
    { flag: 0x01, size: 1 },
    { flag: 0x04, size: 2 },
    { flag: 0x10, size: 6 },
];
const TICKS_PER_MINUTE = 1024 * 60;
const COASTING_AFTER_MS = 3000;
const HIGHEST_W = 3000;
const HIGHEST_RPM = 250;

function readCrank(view) {
    const flags = view.getUint16(0, true);
    const offset = 4 + sum(EARLIER_FIELDS, ({ flag, size }) => (flags & flag ? size : 0));
    if (!(flags & HAS_CRANK) || view.byteLength < offset + 4) return null;
    return { turns: view.getUint16(offset, true), ticks: view.getUint16(offset + 2, true) };
}

/** Reads one meter's Cycling Power Measurements (0x2A63). Cadence comes from the change between two of them. */
export default function createPowerDecoder() {
    let previous = null;

    function cadenceFrom(crank, at) {
        if (previous?.ticks === crank.ticks) return at - previous.at >= COASTING_AFTER_MS ? 0 : previous.cadence;
        // Both counters wrap at 16 bits.
        const since = (counter) => (crank[counter] - previous[counter]) & 0xffff;
        const rpm = previous && Math.round((since("turns") * TICKS_PER_MINUTE) / since("ticks"));
        previous = { ...crank, at, cadence: rpm > HIGHEST_RPM ? null : rpm };
        return previous.cadence;
    }

    return (bytes, at) => {
        if (bytes.length < 4) return { powerW: null, cadence: null };
        const view = new DataView(Uint8Array.from(bytes).buffer);
        const watts = view.getInt16(2, true);
        const crank = readCrank(view);
        return { powerW: watts > HIGHEST_W ? null : Math.max(watts, 0), cadence: crank && cadenceFrom(crank, at) };
    };
}
