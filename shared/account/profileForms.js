// The parts of the onboarding and profile forms. Each turns what is known of the athlete into { shape, defaultValues }.
import { z } from "zod/v3";
import { pickedDay } from "../input/picked.js";
import { heightField, numberField, weightField } from "../input/fields.js";
import { typedForm } from "../input/typedForm.js";
import { ageOn } from "../time/days.js";
import { ATHLETE_FIELDS, ATHLETE_RANGES, LONGEST_BIO, displayNameSchema, handleSchema } from "./athleteSchema.js";
import { ESTIMABLE } from "./estimates.js";

const YOUNGEST = 13;
const OLDEST = 110;

export const identityForm = ({ displayName = "", handle = "" }) => ({
    shape: { displayName: displayNameSchema, handle: handleSchema },
    defaultValues: { displayName, handle },
});

export const bioForm = ({ bio }) => ({
    shape: { bio: z.string().trim().max(LONGEST_BIO, `Use at most ${LONGEST_BIO} characters.`) },
    defaultValues: { bio },
});

export const sportsForm = ({ sports = [] }) => ({
    shape: { sports: ATHLETE_FIELDS.sports.min(1, "Choose at least one sport.") },
    defaultValues: { sports },
});

export const regionForm = ({ units, timeZone }) => ({
    shape: { units: ATHLETE_FIELDS.units, timeZone: ATHLETE_FIELDS.timeZone },
    defaultValues: { units, timeZone },
});

export const sizeFields = (units) => ({
    heightCm: heightField(units, { ...ATHLETE_RANGES.heightCm, required: true }),
    weightKg: weightField(units, { ...ATHLETE_RANGES.weightKg, required: true }),
});

export function bodyForm(athlete, today) {
    const sizes = typedForm(sizeFields(athlete.units), athlete);
    const birthDate = pickedDay("Choose your date of birth.")
        .refine((day) => ageOn(day, today) >= YOUNGEST, `You must be at least ${YOUNGEST} to use Tercet.`)
        .refine((day) => ageOn(day, today) <= OLDEST, "Check the year.");
    return {
        shape: { ...sizes.shape, birthDate, sex: z.enum(ATHLETE_FIELDS.sex.options, { message: "Choose one." }) },
        defaultValues: { ...sizes.defaultValues, birthDate: athlete.birthDate ?? null, sex: athlete.sex ?? null },
    };
}

export const LIMIT_FIELDS = {
    hrRest: numberField({ unit: "bpm", ...ATHLETE_RANGES.hrRest }),
    hrMax: numberField({ unit: "bpm", ...ATHLETE_RANGES.hrMax }),
    ftpW: numberField({ unit: "W", ...ATHLETE_RANGES.ftpW }),
};

/** An estimated limit starts empty, so that saving the form does not pass it off as measured. */
export function limitsForm(athlete) {
    const measured = ESTIMABLE.filter((name) => !athlete.estimated?.includes(name));
    return typedForm(LIMIT_FIELDS, Object.fromEntries(measured.map((name) => [name, athlete[name]])));
}

/** One form's `schema` and `defaultValues` from several parts. */
export function joinForms(parts, athlete, today) {
    const forms = parts.map((part) => part(athlete, today));
    const schema = z
        .object(Object.assign({}, ...forms.map((form) => form.shape)))
        .refine(({ hrRest, hrMax }) => !hrRest || !hrMax || hrMax > hrRest, {
            path: ["hrMax"],
            message: "Your maximum must be above your resting heart rate.",
        });
    return { schema, defaultValues: Object.assign({}, ...forms.map((form) => form.defaultValues)) };
}

/** The fields of a half-filled form that are already valid, parsed. */
export function validValues(schema, typed) {
    const results = Object.entries(schema.innerType().shape).map(([name, field]) => [
        name,
        field.safeParse(typed[name]),
    ]);
    return Object.fromEntries(results.filter(([, result]) => result.success).map(([name, { data }]) => [name, data]));
}
