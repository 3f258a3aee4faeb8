const IS_16_BIT = 0x01;
const CONTACT_BITS = 0x06;
const CONTACT_LOST = 0x04;
const HIGHEST_BPM = 300;

/** Reads a Heart Rate Measurement (0x2A37). A short packet, a strap off the skin or an impossible rate gives null. */
export default function decodeHeartRate(bytes) {
    const [flags, low, high] = bytes;
    const wide = (flags & IS_16_BIT) !== 0;
    if (bytes.length < (wide ? 3 : 2) || (flags & CONTACT_BITS) === CONTACT_LOST) return null;
    const bpm = wide ? low | (high << 8) : low;
    return bpm > 0 && bpm <= HIGHEST_BPM ? bpm : null;
}
