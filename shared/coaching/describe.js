import { LAP_ZONES } from "../analysis/laps.js";
import { distanceUnit, inUnit, roundTo } from "../units/conversions.js";
import { formatDistance, formatDuration, formatDurationWords, formatQuantity, tempoParts } from "../units/format.js";
import { isBlock, mapSteps } from "./steps.js";

const TARGET_UNITS = { heartRate: "bpm", power: "W", powerPctFtp: "% FTP" };
const MOST_SUMMARY_PARTS = 3;

const span = (from, to) => (from === to ? `${from}` : `${from}–${to}`);

/** Track distances are in metres everywhere. */
export const readsInMetres = (distanceM, units) =>
    distanceM < 3000 && (units === "imperial" ? distanceM % 50 === 0 : distanceM % 1000 !== 0);

/** A distance in the unit in which `likeM` reads, so that what was done can be held against what was planned. */
export function distanceText(distanceM, sport, units, likeM = distanceM) {
    if (sport === "swimming") return formatDistance(distanceM, units, sport);
    if (readsInMetres(likeM, units)) return formatQuantity(distanceM, "m");
    const unit = distanceUnit(units);
    return `${roundTo(inUnit(distanceM, unit), 2)} ${unit.label}`;
}

/** "800 m", "2 km", "0.5 mi" or "10 min"; null for a step that lasts until the lap button. */
export function lengthText({ durationSec, distanceM }, sport, units) {
    if (durationSec) {
        return durationSec < 600 || durationSec % 60 === 0
            ? formatDurationWords(durationSec)
            : formatDuration(durationSec);
    }
    return distanceM ? distanceText(distanceM, sport, units) : null;
}

/** "3:50–4:00 /km", "Zone 2", "95–105 % FTP"; null without a target. */
export function targetText({ targetType, targetLow, targetHigh }, sport, units) {
    if (targetType === "none") return null;
    if (targetType === "heartRateZone") return `Zone ${span(targetLow, targetHigh)}`;
    if (targetType !== "pace") return `${span(targetLow, targetHigh)} ${TARGET_UNITS[targetType]}`;
    const [fast, slow] = [targetLow, targetHigh].map((paceSec) => tempoParts(sport, 1000 / paceSec, units));
    return `${fast.term === "pace" ? span(fast.value, slow.value) : span(slow.value, fast.value)} ${fast.unit}`;
}

/** "Interval 2 of 6", for an unrolled step. */
export const stepTitle = ({ kind, round, rounds }) => LAP_ZONES[kind] + (rounds > 1 ? ` ${round} of ${rounds}` : "");

function workParts(steps, sport, units) {
    const work = steps.filter((step) => isBlock(step) || step.kind === "interval");
    return (work.length > 0 ? work : steps).map((step) => {
        if (isBlock(step)) {
            const inner = workParts(step.steps, sport, units);
            return `${step.times} × ${inner.length > 1 ? `(${inner.join(" + ")})` : inner[0]}`;
        }
        const length = lengthText(step, sport, units) ?? "Open";
        return [length, targetText(step, sport, units)].filter(Boolean).join(" at ");
    });
}

/** The main set in one line: "6 × 800 m at 3:50–4:00 /km". */
export function mainSetText({ sport, steps }, units) {
    const parts = workParts(steps, sport, units);
    return parts.slice(0, MOST_SUMMARY_PARTS).join(" + ") + (parts.length > MOST_SUMMARY_PARTS ? " + …" : "");
}

const withoutPace = (step) => (step.targetType === "pace" ? { ...step, targetType: "none" } : step);

/** What an unnamed workout is called. A name is stored as text, so it leaves out paces: its reader's units may differ. */
export const usualName = ({ sport, steps }, units) =>
    mainSetText({ sport, steps: mapSteps(steps, withoutPace) }, units);
