import { z } from "zod/v3";
import { LAP_ZONES } from "../analysis/laps.js";
import requiredText from "../input/requiredText.js";
import { PICKABLE_SPORTS } from "../sports.js";
import { countPerformed, countWritten } from "./steps.js";

// Watches take 50 written steps, and an activity keeps 400 laps.
export const WORKOUT_LIMITS = { name: 60, notes: 1000, times: 99, written: 50, performed: 300 };

export const STEP_RANGES = { durationSec: { min: 1, max: 86_400 }, distanceM: { min: 1, max: 500_000 } };

export const TARGET_RANGES = {
    pace: { min: 30, max: 3600 },
    heartRate: { min: 30, max: 240 },
    heartRateZone: { min: 1, max: 5 },
    power: { min: 0, max: 3000 },
    powerPctFtp: { min: 1, max: 500 },
};

// A triathlon is planned as a workout for each of its sports.
export const WORKOUT_SPORTS = PICKABLE_SPORTS.map(({ id }) => id).filter((id) => id !== "triathlon");

const lengthIn = ({ min, max }) =>
    z.number().min(min, "A step is too short.").max(max, "A step is too long.").nullable();

function hasSoundTarget({ targetType, targetLow, targetHigh }) {
    if (targetType === "none") return true;
    const { min, max } = TARGET_RANGES[targetType];
    const isNumber = targetType === "heartRateZone" ? Number.isInteger : Number.isFinite;
    return [targetLow, targetHigh].every(isNumber) && min <= targetLow && targetLow <= targetHigh && targetHigh <= max;
}

const plainStep = z.object({
    kind: z.enum(Object.keys(LAP_ZONES)),
    durationSec: lengthIn(STEP_RANGES.durationSec),
    distanceM: lengthIn(STEP_RANGES.distanceM),
    targetType: z.enum(["none", ...Object.keys(TARGET_RANGES)]),
    targetLow: z.number().nullable(),
    targetHigh: z.number().nullable(),
});

const oneOf = (kinds, params) =>
    z
        .discriminatedUnion("kind", kinds, params)
        .refine((step) => step.kind === "repeat" || hasSoundTarget(step), "A step's target is out of range.");

const stepOrBlockOf = (inner) =>
    oneOf([
        plainStep,
        z.object({
            kind: z.literal("repeat"),
            times: z.number().int().min(1).max(WORKOUT_LIMITS.times, `Repeat at most ${WORKOUT_LIMITS.times} times.`),
            steps: z.array(inner).min(1, "A repeat needs a step."),
        }),
    ]);

const innermost = oneOf([plainStep], { errorMap: () => ({ message: "Repeats go at most two deep." }) });

export const stepsSchema = z
    .array(stepOrBlockOf(stepOrBlockOf(innermost)))
    .min(1, "Add at least one step.")
    .refine(
        (steps) => countWritten(steps) <= WORKOUT_LIMITS.written,
        `A watch takes at most ${WORKOUT_LIMITS.written} steps. Use a repeat for those that recur.`,
    )
    .refine(
        (steps) => countPerformed(steps) <= WORKOUT_LIMITS.performed,
        `With its repeats, a workout has at most ${WORKOUT_LIMITS.performed} steps.`,
    );

export const workoutSchema = z.object({
    name: requiredText(WORKOUT_LIMITS.name, "Give the workout a name."),
    sport: z.enum(WORKOUT_SPORTS, { message: "A workout is for one sport." }),
    notes: z.string().trim().max(WORKOUT_LIMITS.notes, `Use at most ${WORKOUT_LIMITS.notes} characters.`),
    steps: stepsSchema,
});

/** The workout alone, out of a plan or a template. */
export const workoutOf = ({ name, sport, notes, steps }) => ({ name, sport, notes, steps });
