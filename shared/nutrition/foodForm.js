import { z } from "zod/v3";
import { pickedDay } from "../input/picked.js";
import { numberField } from "../input/fields.js";
import requiredText from "../input/requiredText.js";
import { typedForm } from "../input/typedForm.js";
import { formatQuantity } from "../units/format.js";
import { MEALS, NUTRIENTS, kcalFromMacros, timesPortions } from "./foods.js";

export const FOOD_FIELDS = {
    ...Object.fromEntries(Object.entries(NUTRIENTS).map(([name, nutrient]) => [name, numberField(nutrient)])),
    portions: numberField({ min: 0.05, max: 50, digits: 2, required: true }),
};

/** Why so many portions cannot be one entry, or null. */
export function portionProblem({ perPortion, portions }) {
    const totals = timesPortions(perPortion, portions);
    const [, over] = Object.entries(NUTRIENTS).find(([name, { max }]) => totals[name] > max) ?? [];
    return over ? `One entry holds up to ${formatQuantity(over.max, over.unit)}. Use fewer portions.` : null;
}

function toFood({ name, meal, date, portions, ...nutrients }, context) {
    const perPortion = { ...nutrients, kcal: nutrients.kcal ?? kcalFromMacros(nutrients) };
    const refuse = (field, message) => context.addIssue({ code: "custom", path: [field], message });
    const tooMuch = portionProblem({ perPortion, portions });
    if (perPortion.kcal === null) refuse("kcal", "Enter the calories, or the grams to work them out from.");
    else if (perPortion.kcal > NUTRIENTS.kcal.max) refuse("kcal", "These grams are too much for one portion.");
    else if (tooMuch) refuse("portions", tooMuch);
    return { name, meal, date, portions, perPortion };
}

/** The schema and starting texts for a food, new or not. Empty calories are worked out from the macros. */
export function foodForm({ name = "", perPortion, portions = 1, meal, date }) {
    const { shape, defaultValues } = typedForm(FOOD_FIELDS, { ...perPortion, portions });
    const schema = z.object({
        ...shape,
        name: requiredText(80, "Name the food."),
        meal: z.enum(Object.keys(MEALS)),
        date: pickedDay("Choose a day."),
    });
    return { schema: schema.transform(toFood), defaultValues: { ...defaultValues, name, meal, date } };
}
