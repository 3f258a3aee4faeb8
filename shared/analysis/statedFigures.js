export const LONGEST_ACTIVITY_SEC = 100 * 3600;

// The security rules hold the same limits.
export const HIGHEST = Object.freeze({
    movingSec: LONGEST_ACTIVITY_SEC,
    distanceM: 10_000_000,
    elevGainM: 100_000,
    avgHr: 255,
    avgPowerW: 3000,
    kcal: 200_000,
});

// A flat course gains nothing; any other zero is a device's way of saying that it did not measure.
const isStated = (field, value) => (value > 0 || (value === 0 && field === "elevGainM")) && value <= HIGHEST[field];

/** Those of a source's figures that can be believed. */
export const statedFigures = (figures) =>
    Object.fromEntries(Object.entries(figures ?? {}).filter(([field, value]) => isStated(field, value)));
