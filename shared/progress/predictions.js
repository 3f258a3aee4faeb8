// An effort is { distanceM, timeSec }.
const FATIGUE_EXPONENT = 1.06;

const SHORTEST_EFFORT_M = 3000;
// Beyond any runner over 3 km: a ride saved as a run, or a slip of the finger.
const FASTEST_RUN_MPS = 7;

export const PREDICTED_RACES = [
    { label: "5 km", distanceM: 5000 },
    { label: "10 km", distanceM: 10_000 },
    { label: "Half marathon", distanceM: 21_097.5 },
    { label: "Marathon", distanceM: 42_195 },
];

/** Riegel's formula. */
export const riegelSec = (effort, distanceM) => effort.timeSec * (distanceM / effort.distanceM) ** FATIGUE_EXPONENT;

/** From the effort's time as it is shown, rounded up to a whole second as road-race times are. */
export const predictedSec = (effort, distanceM) =>
    Math.ceil(riegelSec({ ...effort, timeSec: Math.round(effort.timeSec) }, distanceM));

/** Of the efforts that are long enough to predict from, the one that predicts the fastest times, or null. */
export function strongestEffort(efforts) {
    const worth = (effort) => riegelSec(effort, SHORTEST_EFFORT_M);
    const usable = efforts.filter(
        ({ distanceM, timeSec }) => distanceM >= SHORTEST_EFFORT_M && distanceM / timeSec <= FASTEST_RUN_MPS,
    );
    return usable.sort((a, b) => worth(a) - worth(b))[0] ?? null;
}

/** `{ effort (with its activityId and day), times: [{ label, distanceM, timeSec }] }` from ledger entries, or null. */
export function predictRaces(entries) {
    const effort = strongestEffort(
        entries.map(({ runEffort, activityId, day }) => ({ ...runEffort, activityId, day })),
    );
    if (!effort) return null;
    return {
        effort,
        times: PREDICTED_RACES.map((race) => ({ ...race, timeSec: predictedSec(effort, race.distanceM) })),
    };
}
