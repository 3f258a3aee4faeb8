const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Repeatable random numbers (Park–Miller), so that one seed always gives the same data. */
export default function seededRandom(seed) {
    // Scattering the seed keeps neighbouring seeds from opening with neighbouring numbers.
    let state = 1 + Math.floor(Math.abs(Math.sin(seed + 1) * 1e13) % (MODULUS - 1));
    const next = () => (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
    const between = (low, high) => low + next() * (high - low);
    const whole = (low, high) => Math.floor(between(low, high + 1));
    return { between, whole, chance: (share) => next() < share, pick: (list) => list[whole(0, list.length - 1)] };
}
