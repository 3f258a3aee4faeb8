const KINDS = new Map([
    ["warmup", "warmup"],
    ["active", "interval"],
    ["interval", "interval"],
    ["rest", "recovery"],
    ["resting", "recovery"],
    ["recovery", "recovery"],
    ["cooldown", "cooldown"],
]);

/** The lap zone or kind of workout step that a file's word for an intensity means, or null. */
export const kindOfIntensity = (intensity) => KINDS.get(intensity) ?? null;

/** Devices call every lap of a steady session "active" or "interval", so work counts only beside something else. */
export function lapZones(intensities) {
    const zones = intensities.map(kindOfIntensity);
    return zones.some((zone) => zone && zone !== "interval") ? zones : zones.map(() => null);
}
