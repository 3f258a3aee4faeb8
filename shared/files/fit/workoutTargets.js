// A workout is `{ name, sport, steps }`. A step is either
//
//     { kind: "warmup" | "interval" | "recovery" | "cooldown",
//       durationSec, distanceM,         one of them, or both null for "until the lap button"
//       targetType, targetLow, targetHigh }
//
// or a block, `{ kind: "repeat", times, steps }`. `targetLow` is the smaller number, so for pace the faster end:
//
//     "none"            null, null
//     "pace"            seconds per kilometre
//     "heartRate"       beats a minute
//     "heartRateZone"   zone 1 to 5
//     "power"           watts
//     "powerPctFtp"     per cent of FTP
import { clamp } from "../../arithmetic.js";
import { NO_TARGET } from "../../coaching/targets.js";
import { roundTo } from "../../units/conversions.js";

// In FIT, a custom target above its offset is absolute; up to it, it is a percentage.
const [BPM_OFFSET, WATTS_OFFSET] = [100, 1000];
const FIT_TARGET = { speed: 0, heartRate: 1, open: 2, power: 4 };
// The usual seven power zones, by their edges in per cent of FTP.
const POWER_ZONE_EDGES = [40, 55, 75, 90, 105, 120, 150, 200];

const target = (targetType, a, b) => ({ targetType, targetLow: Math.min(a, b), targetHigh: Math.max(a, b) });

// Millimetres a second and seconds a kilometre convert the same way in both directions.
const flipPace = (value) => 1_000_000 / value;
const zoneOfPercent = (percent) => clamp(Math.floor(percent / 10) - 4, 1, 5);

function heartRateTarget(zone, low, high) {
    if (zone >= 1 && zone <= 5) return target("heartRateZone", zone, zone);
    if (high > BPM_OFFSET) return target("heartRate", (low > BPM_OFFSET ? low : high) - BPM_OFFSET, high - BPM_OFFSET);
    return high > 0 ? target("heartRateZone", zoneOfPercent(low), zoneOfPercent(high - 1)) : NO_TARGET;
}

function powerTarget(zone, low, high) {
    if (zone >= 1 && zone <= 7) return target("powerPctFtp", POWER_ZONE_EDGES[zone - 1], POWER_ZONE_EDGES[zone]);
    if (high > WATTS_OFFSET) return target("power", Math.max(0, low - WATTS_OFFSET), high - WATTS_OFFSET);
    return high > 0 ? target("powerPctFtp", low, high) : NO_TARGET;
}

/** The target of a decoded workout step. One that Tercet has no type for, such as cadence, becomes "none". */
export function targetOfFitStep(step) {
    const { target_type: type, target_value: zone, custom_target_value_high: high } = step;
    const low = step.custom_target_value_low || high;
    if (/^heart_rate/.test(type)) return heartRateTarget(zone, low, high);
    if (/^power/.test(type)) return powerTarget(zone, low, high);
    const paceOf = (speed) => roundTo(flipPace(speed), 3);
    return /^speed/.test(type) && high > 0 ? target("pace", paceOf(low), paceOf(high)) : NO_TARGET;
}

/** A step's target as the fields of a FIT workout step. */
export function fitTargetOf({ targetType, targetLow: low, targetHigh: high }) {
    const custom = (type, from, to) => ({ targetType: type, targetValue: 0, targetLow: from, targetHigh: to });
    switch (targetType) {
        case "pace":
            return custom(FIT_TARGET.speed, flipPace(high), flipPace(low));
        case "heartRate":
            return custom(FIT_TARGET.heartRate, low + BPM_OFFSET, high + BPM_OFFSET);
        case "heartRateZone":
            // FIT names one zone or none, so a span of zones goes as percentages.
            if (low === high) return { targetType: FIT_TARGET.heartRate, targetValue: low };
            return custom(FIT_TARGET.heartRate, 40 + 10 * low, 50 + 10 * high);
        case "power":
            return custom(FIT_TARGET.power, low + WATTS_OFFSET, high + WATTS_OFFSET);
        case "powerPctFtp":
            return custom(FIT_TARGET.power, low, high);
        default:
            return { targetType: FIT_TARGET.open, targetValue: 0 };
    }
}
