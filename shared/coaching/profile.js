// How long and how hard a workout will be. The method is in docs/coaching.md.
import { reserveShare } from "../analysis/heartRate.js";
import { clamp, sum } from "../arithmetic.js";
import { unroll } from "./steps.js";

// A coach cannot read an athlete's limits, and a template belongs to no one athlete.
const TYPICAL_LIMITS = { hrRest: 55, hrMax: 188, ftpW: 230 };
const EASY_SPEED_MPS = { running: 2.9, cycling: 7.2, swimming: 0.8, walking: 1.4, xcSkiing: 3.3, paddling: 2 };
const SPEED_GAIN_PER_ZONE = 0.1;
const EASY_ZONE = 2;
const ZONE_OF_KIND = { warmup: 1.6, recovery: 1, cooldown: 1.3 };

const middleOf = ({ targetLow, targetHigh }) => (targetLow + targetHigh) / 2;
const zoneOfFtpShare = (share) => 1 + (share - 0.5) / 0.16;

function targetZone(step, limits) {
    const value = middleOf(step);
    return {
        heartRateZone: value,
        heartRate: 10 * reserveShare(value, limits) - 4.5,
        power: zoneOfFtpShare(value / limits.ftpW),
        powerPctFtp: zoneOfFtpShare(value / 100),
    }[step.targetType];
}

function lengthOf(step, sport, zone) {
    const usualMps = (EASY_SPEED_MPS[sport] ?? 0) * (1 + SPEED_GAIN_PER_ZONE * (zone - EASY_ZONE));
    const speedMps = step.targetType === "pace" ? 1000 / middleOf(step) : usualMps;
    return {
        durationSec: step.durationSec ?? (speedMps && (step.distanceM ?? 0) / speedMps),
        distanceM: step.distanceM ?? (step.durationSec ?? 0) * speedMps,
    };
}

/** Without a heart rate or power to go by, work that is set among easier steps is the harder the shorter it is. */
function likelyZone(step, sport, { hasEasierSteps, fastestPace }) {
    if (step.kind !== "interval") return ZONE_OF_KIND[step.kind];
    const minutes = lengthOf(step, sport, EASY_ZONE).durationSec / 60;
    const isSteady = !hasEasierSteps || minutes > 45;
    const zone = isSteady ? EASY_ZONE : 4.6 - Math.min(minutes, 30) / 25;
    return step.targetType === "pace" ? zone * (fastestPace / middleOf(step)) ** 2 : zone;
}

/** Each performed step as `{ kind, zone (1 to 5), durationSec, distanceM, isOpen }`, estimated where not given. */
export function profileOf({ sport, steps }, limits = TYPICAL_LIMITS) {
    const performed = unroll(steps);
    const setting = {
        hasEasierSteps: performed.some(({ kind }) => kind !== "interval"),
        fastestPace: Math.min(...performed.filter(({ targetType }) => targetType === "pace").map(middleOf)),
    };
    return performed.map((step) => {
        const zone = clamp(targetZone(step, limits) ?? likelyZone(step, sport, setting), 1, 5);
        return { kind: step.kind, zone, ...lengthOf(step, sport, zone), isOpen: !step.durationSec && !step.distanceM };
    });
}

function intensityOf(profile) {
    const minutesFrom = (least) =>
        sum(
            profile.filter(({ zone }) => zone >= least),
            (step) => step.durationSec,
        ) / 60;
    if (minutesFrom(3.5) >= 5) return "hard";
    return minutesFrom(2.75) >= 10 ? "moderate" : "easy";
}

/** A workout's total time and distance, whether each is exact, and its `intensity`: "easy", "moderate" or "hard". */
export function plannedTotals(workout, limits) {
    const profile = profileOf(workout, limits);
    const performed = unroll(workout.steps);
    return {
        durationSec: Math.round(sum(profile, (step) => step.durationSec)),
        distanceM: Math.round(sum(profile, (step) => step.distanceM)),
        isTimeExact: performed.every(({ durationSec }) => durationSec),
        isDistanceExact: performed.every(({ distanceM }) => distanceM),
        hasOpenSteps: profile.some(({ isOpen }) => isOpen),
        intensity: intensityOf(profile),
    };
}
