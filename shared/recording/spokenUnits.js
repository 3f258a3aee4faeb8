import { nounFor } from "../text/plurals.js";
import { clockParts } from "../units/conversions.js";

/** For each pace unit's label, the distance that it stands for. */
export const PACE_WORDS = {
    "/km": [1, "kilometre"],
    "/mi": [1, "mile"],
    "/100 m": [100, "metre"],
    "/100 yd": [100, "yard"],
    "/500 m": [500, "metre"],
};

export const counted = (count, noun) => `${count} ${nounFor(count, noun)}`;

export function spokenTime(durationSec) {
    const [hour, minute, second] = clockParts(Math.round(durationSec));
    return Object.entries({ hour, minute, second })
        .filter(([, count]) => count > 0)
        .map(([noun, count]) => counted(count, noun))
        .join(" ");
}
