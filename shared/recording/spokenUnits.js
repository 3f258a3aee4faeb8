/** For each pace unit's label, the distance that it stands for. */
export const PACE_WORDS = {
    "/km": [1, "kilometre"],
    "/mi": [1, "mile"],
    "/100 m": [100, "metre"],
    "/100 yd": [100, "yard"],
    "/500 m": [500, "metre"],
};

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

export function spokenTime(durationSec) {
    const total = Math.round(durationSec);
    return Object.entries({ hour: Math.floor(total / 3600), minute: Math.floor(total / 60) % 60, second: total % 60 })
        .filter(([, count]) => count > 0)
        .map(([noun, count]) => counted(count, noun))
        .join(" ");
}
