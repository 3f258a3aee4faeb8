import { z } from "zod/v3";
import { distanceField, durationField, numberField } from "../input/fields.js";
import requiredText from "../input/requiredText.js";
import { daysBetween } from "../time/days.js";

const LONGEST_CHALLENGE_DAYS = 366;

export const groupDescription = z.object({
    name: requiredText(60, "Enter a name."),
    description: z.string().trim().max(300, "Use at most 300 characters."),
});

export const clubForm = groupDescription.extend({ sport: z.string().nullable() });

export function targetField({ metric, sport }, units) {
    if (metric === "distance") return distanceField(units, { sport, min: 100, max: 100_000_000, required: true });
    if (metric === "time") return durationField({ reads: "hours", min: 60, max: 3000 * 3600, required: true });
    return numberField({ unit: "activities", whole: true, min: 1, max: 2000, required: true });
}

function dateProblem({ startDate, endDate }, today) {
    if (endDate < startDate) return "The last day can't be before the first.";
    if (endDate < today) return "The last day has already passed.";
    return daysBetween(startDate, endDate) >= LONGEST_CHALLENGE_DAYS ? "A challenge lasts a year at most." : undefined;
}

/** From what was typed to a challenge's fields. How the target is read depends on the metric. */
export function challengeForm(units, today) {
    const readTarget = (typed) => targetField(typed, units).parse(typed.target);
    return clubForm
        .extend({ metric: z.string(), target: z.string(), startDate: z.string().date(), endDate: z.string().date() })
        .superRefine((typed, context) => {
            const problems = { target: readTarget(typed).error, endDate: dateProblem(typed, today) };
            for (const [field, message] of Object.entries(problems)) {
                if (message) context.addIssue({ code: "custom", path: [field], message });
            }
        })
        .transform(({ name, ...typed }) => ({ ...typed, title: name, target: Math.round(readTarget(typed).value) }));
}
