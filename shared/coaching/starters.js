import { NO_TARGET } from "./targets.js";

const inZone = (zone) => ({ targetType: "heartRateZone", targetLow: zone, targetHigh: zone });

const timed = (kind, minutes, target = NO_TARGET) => ({ kind, durationSec: minutes * 60, distanceM: null, ...target });

export const NEW_STEP = timed("interval", 5);

export const NEW_REPEAT = { kind: "repeat", times: 4, steps: [timed("interval", 3), timed("recovery", 2)] };

/** Common shapes of a session, for the builder to begin from. */
export const STARTERS = {
    Steady: [timed("interval", 45, inZone(2))],
    Tempo: [timed("warmup", 10), timed("interval", 20, inZone(4)), timed("cooldown", 10)],
    Intervals: [timed("warmup", 15), NEW_REPEAT, timed("cooldown", 10)],
};
