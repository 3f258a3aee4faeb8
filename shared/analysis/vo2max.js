import { indexAtLeast } from "../samples/columns.js";
import { reserveShare } from "./heartRate.js";
import { meanOf } from "./timeline.js";

export const RESTING_VO2 = 3.5;
const BELIEVABLE = { lowest: 20, highest: 95 };
const HARD_RUN = { shortestM: 3000, lowestShare: 0.8, lowestEffort: 7 };
const STEADY = { warmUpSec: 600, untilSec: 3600, stretchSec: 120, fewest: 3, steepest: 0.015, slowestMps: 1.8 };
// Five minutes that are barely above threshold were not all-out.
const ALL_OUT_OF_FTP = 1.1;

/** The oxygen that running at a speed takes, in ml/kg/min (Daniels and Gilbert). */
export function oxygenCost(speedMps) {
    const metresAMinute = speedMps * 60;
    return -4.6 + 0.182258 * metresAMinute + 0.000104 * metresAMinute ** 2;
}

function vo2maxFromHardRun(distanceM, seconds) {
    const minutes = seconds / 60;
    const sustained = 0.8 + 0.1894393 * Math.exp(-0.012778 * minutes) + 0.2989558 * Math.exp(-0.1932605 * minutes);
    return oxygenCost(distanceM / seconds) / sustained;
}

const vo2maxFromSteadyRun = (speedMps, share) => RESTING_VO2 + (oxygenCost(speedMps) - RESTING_VO2) / share;

const vo2maxFromCycling = (fiveMinuteW, weightKg) => 16.6 + (8.87 * fiveMinuteW) / weightKg;

function stretchEstimate(timeline, from, to, limits) {
    const { timeSec, movingSec, distanceM, altitudeM } = timeline;
    const seconds = timeSec[to] - timeSec[from];
    const metres = distanceM[to] - distanceM[from];
    const isUnbroken = seconds - (movingSec[to] - movingSec[from]) < 1;
    const isHilly = altitudeM && Math.abs(altitudeM[to] - altitudeM[from]) > STEADY.steepest * metres;
    if (!isUnbroken || isHilly || !(metres / seconds >= STEADY.slowestMps)) return null;
    const share = reserveShare(meanOf(timeline, "hr", from, to), limits);
    return share >= 0.5 ? vo2maxFromSteadyRun(metres / seconds, share) : null;
}

/** The median over flat, unbroken stretches between the warm-up and the drift of a long run. */
function steadyEstimate(timeline, limits) {
    if (!timeline?.hr || !timeline.distanceM) return null;
    const { movingSec } = timeline;
    const lastStartSec = Math.min(movingSec.at(-1), movingSec[0] + STEADY.untilSec) - STEADY.stretchSec;
    const estimates = [];
    for (let atSec = movingSec[0] + STEADY.warmUpSec; atSec <= lastStartSec; atSec += STEADY.stretchSec) {
        const to = indexAtLeast(movingSec, atSec + STEADY.stretchSec);
        const estimate = stretchEstimate(timeline, indexAtLeast(movingSec, atSec), to, limits);
        if (estimate) estimates.push(estimate);
    }
    return estimates.length >= STEADY.fewest ? estimates.sort((a, b) => a - b)[estimates.length >> 1] : null;
}

function runningEstimate(leg, timeline, limits) {
    const efforts = [...Object.entries(leg.best.fastestSec), [leg.distanceM, leg.durationSec]];
    const proven = efforts
        .filter(([metres]) => metres >= HARD_RUN.shortestM)
        .reduce((most, [metres, seconds]) => Math.max(most, vo2maxFromHardRun(metres, seconds)), 0);
    const steady = steadyEstimate(timeline, limits);
    if (steady) return Math.max(steady, proven);
    const wasEasy = leg.avgHr
        ? reserveShare(leg.avgHr, limits) < HARD_RUN.lowestShare
        : leg.effort && leg.effort < HARD_RUN.lowestEffort;
    return wasEasy ? null : proven;
}

function cyclingEstimate({ best }, _timeline, { ftpW, weightKg }) {
    return best.powerW[300] >= ALL_OUT_OF_FTP * ftpW ? vo2maxFromCycling(best.powerW[300], weightKg) : null;
}

const ESTIMATORS = { running: runningEstimate, cycling: cyclingEstimate };

/** What one leg says about VO₂ max, or null when it says nothing. */
export function estimateVo2max(leg, timeline, limits) {
    const estimate = ESTIMATORS[leg.sport]?.(leg, timeline, limits);
    return estimate >= BELIEVABLE.lowest && estimate <= BELIEVABLE.highest ? estimate : null;
}
