// A step as it is typed: { kind, measure, length, targetType, from, to }.
import { z } from "zod/v3";
import { distanceField, durationField, numberField, paceField } from "../input/fields.js";
import { typedForm } from "../input/typedForm.js";
import { SPORTS } from "../sports.js";
import { roundTo } from "../units/conversions.js";
import { readsInMetres } from "./describe.js";
import { STEP_RANGES, TARGET_RANGES } from "./workoutSchema.js";

const TARGET_UNITS = { heartRate: "bpm", heartRateZone: "", power: "W", powerPctFtp: "%" };

// A pace is stored in seconds a kilometre, and its field works in metres a second. The same sum turns each into the other.
const flipPace = (targetType, value) => (targetType === "pace" && value ? 1000 / value : value);

function measureOf({ durationSec, distanceM }, { sport, units }) {
    if (!distanceM) return durationSec ? "time" : "open";
    return sport === "swimming" || readsInMetres(distanceM, units) ? "short" : "long";
}

/** The field for a step's length, by its `measure`: "time", "short" (metres, or a swimmer's yards) or "long". */
export function lengthField(measure, { sport, units }) {
    if (measure === "time") return durationField({ ...STEP_RANGES.durationSec, required: true });
    const range = { ...STEP_RANGES.distanceM, required: true };
    if (measure === "long") return distanceField(units, range);
    return distanceField(sport === "swimming" ? units : "metric", { ...range, sport: "swimming" });
}

export function targetField(targetType, { sport, units }, required) {
    const { min, max } = TARGET_RANGES[targetType];
    if (targetType === "pace") return paceField(units, { sport, min: 1000 / max, max: 1000 / min, required });
    return numberField({ unit: TARGET_UNITS[targetType], whole: true, min, max, required });
}

export const hasDistanceSteps = (sport) => SPORTS[sport].tempo !== null || sport === "fitnessRacing";

export function measuresFor(step, { sport }) {
    const hasDistance = hasDistanceSteps(sport) || Boolean(step.distanceM);
    return ["time", hasDistance && "short", hasDistance && sport !== "swimming" && "long", "open"].filter(Boolean);
}

export function targetTypesFor(step, { sport }) {
    const offered = {
        none: true,
        pace: ![null, "speed"].includes(SPORTS[sport].tempo),
        heartRateZone: true,
        heartRate: true,
        powerPctFtp: sport === "cycling",
        power: SPORTS[sport].hasPower,
    };
    return Object.keys(offered).filter((type) => offered[type] || type === step.targetType);
}

/** The typed fields for a choice of measure and target. The step's own figures count only where its choice still stands. */
function typedPart({ measure, targetType }, step, setting) {
    const fields = {
        ...(measure !== "open" && { length: lengthField(measure, setting) }),
        ...(targetType !== "none" && {
            from: targetField(targetType, setting, true),
            to: targetField(targetType, setting, false),
        }),
    };
    return typedForm(fields, {
        ...(measure === measureOf(step, setting) && { length: step.durationSec ?? step.distanceM }),
        ...(targetType === step.targetType && {
            from: flipPace(targetType, step.targetLow),
            to: step.targetHigh === step.targetLow ? null : flipPace(targetType, step.targetHigh),
        }),
    });
}

/** `setting` is `{ sport, units }`. */
export function typedStep(step, setting) {
    const choices = { kind: step.kind, measure: measureOf(step, setting), targetType: step.targetType };
    return { ...choices, length: "", from: "", to: "", ...typedPart(choices, step, setting).defaultValues };
}

function toStep({ kind, measure, length, targetType, from, to }) {
    const ends = [from, to ?? from].map((value) => roundTo(flipPace(targetType, value), 3));
    return {
        kind,
        durationSec: measure === "time" ? length : null,
        distanceM: ["short", "long"].includes(measure) ? length : null,
        targetType,
        targetLow: targetType === "none" ? null : Math.min(...ends),
        targetHigh: targetType === "none" ? null : Math.max(...ends),
    };
}

/** Reads what is typed as a step. The two ends of a target may come in either order, or as one. */
export const stepFormSchema = (typed, step, setting) =>
    z
        .object({
            kind: z.string(),
            measure: z.string(),
            targetType: z.string(),
            ...typedPart(typed, step, setting).shape,
        })
        .transform(toStep);
