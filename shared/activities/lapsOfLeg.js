import { sumOf } from "../analysis/numbers.js";

/** The laps whose middle lies in a leg. Watches do not end a lap and a leg on quite the same second. */
export default function lapsOfLeg(laps, { isMultisport, legs }, order) {
    if (!isMultisport) return laps;
    const startSec = sumOf(legs.slice(0, order), "durationSec") ?? 0;
    return laps.filter((lap) => {
        const intoLegSec = lap.startSec + lap.durationSec / 2 - startSec;
        return intoLegSec >= 0 && intoLegSec < legs[order].durationSec;
    });
}
