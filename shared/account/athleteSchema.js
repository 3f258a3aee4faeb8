// What a user and a public profile may hold. firestore/rules/account.rules states the same limits.
import { z } from "zod/v3";
import { PICKABLE_SPORTS } from "../sports.js";
import { utcOffsetMin } from "../time/days.js";

export const ATHLETE_RANGES = {
    heightCm: { min: 90, max: 250 },
    weightKg: { min: 20, max: 350 },
    hrRest: { min: 25, max: 120 },
    hrMax: { min: 100, max: 240 },
    ftpW: { min: 30, max: 700 },
};

const LONGEST_NAME = 50;
export const LONGEST_BIO = 160;

const inRange = (field) => z.number().min(ATHLETE_RANGES[field].min).max(ATHLETE_RANGES[field].max);

export function isTimeZone(name) {
    try {
        return Number.isFinite(utcOffsetMin(0, name));
    } catch {
        return false;
    }
}

export const displayNameSchema = z
    .string()
    .trim()
    .min(1, "Enter your name.")
    .max(LONGEST_NAME, `Use at most ${LONGEST_NAME} characters.`);

export const handleSchema = z
    .string()
    .trim()
    .toLowerCase()
    .regex(
        /^@?[a-z0-9][a-z0-9_]{2,19}$/,
        "Use 3 to 20 letters, digits or underscores, starting with a letter or digit.",
    )
    .transform((typed) => typed.replace(/^@/, ""));

export const ATHLETE_FIELDS = {
    displayName: displayNameSchema,
    handle: handleSchema,
    birthDate: z.string().date(),
    sex: z.enum(["male", "female", "other"]),
    heightCm: inRange("heightCm"),
    weightKg: inRange("weightKg"),
    hrRest: inRange("hrRest").int(),
    hrMax: inRange("hrMax").int(),
    ftpW: inRange("ftpW").int(),
    estimated: z.array(z.enum(["hrRest", "hrMax", "ftpW"])).max(3),
    sports: z.array(z.enum(PICKABLE_SPORTS.map(({ id }) => id))).max(PICKABLE_SPORTS.length),
    units: z.enum(["metric", "imperial"]),
    timeZone: z.string().max(64).refine(isTimeZone, "Choose a time zone from the list."),
};

export const newAthleteSchema = z.strictObject(ATHLETE_FIELDS).refine(({ hrRest, hrMax }) => hrMax > hrRest, {
    path: ["hrMax"],
    message: "Maximum heart rate must be above resting heart rate.",
});
