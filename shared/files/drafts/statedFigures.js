const HIGHEST = {
    movingSec: 360_000,
    distanceM: 5_000_000,
    elevGainM: 100_000,
    avgHr: 250,
    avgPowerW: 3000,
    kcal: 60_000,
};
const LOWEST = { elevGainM: 0, avgHr: 20 };

/** Leaves out the totals that a device wrote as zero or nonsense, so that analysis works them out instead. */
export default function statedFigures(figures) {
    const isBelievable = ([name, value]) => value >= (LOWEST[name] ?? 0.5) && value <= HIGHEST[name];
    return Object.fromEntries(Object.entries(figures).filter(isBelievable));
}
