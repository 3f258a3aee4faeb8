// An entry holds the totals eaten, and `portions` of `perPortion` so that another portion scales without rounding drift.
import { sum } from "../arithmetic.js";
import { searchTerms } from "../text/searchTerms.js";
import { roundTo } from "../units/conversions.js";

export const MEALS = {
    breakfast: "Breakfast",
    lunch: "Lunch",
    dinner: "Dinner",
    snack: "Snacks",
    training: "Training fuel",
};

/** firestore/rules/nutrition.rules enforces the same limits. */
export const NUTRIENTS = {
    kcal: { label: "Calories", unit: "kcal", max: 10_000, digits: 0 },
    carbsG: { label: "Carbohydrate", unit: "g", max: 1000, digits: 1 },
    proteinG: { label: "Protein", unit: "g", max: 1000, digits: 1 },
    fatG: { label: "Fat", unit: "g", max: 1000, digits: 1 },
};

export const MACROS = ["carbsG", "proteinG", "fatG"];

const eachNutrient = (amountOf) =>
    Object.fromEntries(
        Object.entries(NUTRIENTS).map(([name, { digits }]) => {
            const amount = amountOf(name);
            return [name, amount === null ? null : roundTo(amount, digits)];
        }),
    );

export const foodMonthPath = (uid, month) => `users/${uid}/foodMonths/${month}`;

/** Atwater's 4, 4 and 9 kcal a gram, or null when no macro is given. */
export function kcalFromMacros({ carbsG, proteinG, fatG }) {
    if (![carbsG, proteinG, fatG].some(Number.isFinite)) return null;
    return Math.round(4 * (carbsG ?? 0) + 4 * (proteinG ?? 0) + 9 * (fatG ?? 0));
}

export const timesPortions = (perPortion, portions) =>
    eachNutrient((name) => (Number.isFinite(perPortion[name]) ? perPortion[name] * portions : null));

/** The stored form of a food, or of an earlier entry eaten again, at a meal. */
export const foodEntry = ({ name, perPortion, portions }, { date, meal, loggedAt }) => ({
    date,
    meal,
    loggedAt,
    name,
    searchTerms: searchTerms(name),
    portions,
    perPortion: timesPortions(perPortion, 1),
    ...timesPortions(perPortion, portions),
});

/** The sums of some entries with their `entryCount` and `mealCount`, or null for none. */
export function foodTotals(entries) {
    if (entries.length === 0) return null;
    return {
        ...eachNutrient((name) => sum(entries, (entry) => entry[name] ?? 0)),
        entryCount: entries.length,
        mealCount: new Set(entries.map((entry) => entry.meal)).size,
    };
}

export const foodKey = (entry) => `${entry.name.toLowerCase()}/${entry.perPortion.kcal}`;

/** The latest entry of each different food: first those eaten most at this meal, then the most recent. */
export function distinctFoods(entries, meal) {
    const foods = new Map();
    const unique = [...new Map(entries.map((entry) => [entry.id, entry])).values()];
    for (const entry of unique.sort((a, b) => b.loggedAt - a.loggedAt)) {
        const food = foods.get(foodKey(entry)) ?? { entry, timesAtMeal: 0 };
        if (entry.meal === meal) food.timesAtMeal += 1;
        foods.set(foodKey(entry), food);
    }
    return [...foods.values()]
        .sort((a, b) => b.timesAtMeal - a.timesAtMeal || b.entry.loggedAt - a.entry.loggedAt)
        .map(({ entry }) => entry);
}
