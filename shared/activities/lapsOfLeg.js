import { sumOf } from "../analysis/numbers.js";

/** The laps whose middle lies in a leg. Watches do not end a lap and a leg on quite the same second. */
export const lapsWithin = (laps, { startSec, durationSec }) =>
    laps.filter((lap) => {
        const intoLegSec = lap.startSec + lap.durationSec / 2 - startSec;
        return intoLegSec >= 0 && intoLegSec < durationSec;
    });

export default function lapsOfLeg(laps, { isMultisport, legs }, order) {
    if (!isMultisport) return laps;
    const startSec = sumOf(legs.slice(0, order), "durationSec") ?? 0;
    return lapsWithin(laps, { startSec, durationSec: legs[order].durationSec });
}
