import { foodEntry, kcalFromMacros } from "../../shared/nutrition/foods.js";
import { DAY_MS } from "../../shared/time/days.js";
import seededRandom from "./drafts/random.js";

// Each dish is [name, carbohydrate, protein, fat].
const BREAKFASTS = [
    ["Porridge with berries", 72, 18, 11],
    ["Eggs on rye toast", 44, 26, 19],
    ["Granola and yoghurt", 66, 21, 15],
];
const course = (meal, hour, ...dishes) => ({ meal, hour, dishes });
const MENU = [
    course("breakfast", 7, ...BREAKFASTS),
    course("breakfast", 7.25, ["Flat white", 10, 7, 6], ["Orange juice", 26, 2, 0]),
    course("training", 10, ["Banana", 27, 1, 0], ["Energy gel", 25, 0, 0], ["Sports drink", 36, 0, 0]),
    course("lunch", 12.5, ["Chicken and rice bowl", 88, 44, 16], ["Lentil soup with bread", 86, 28, 14]),
    course("snack", 16, ["Apple and almonds", 28, 6, 14], ["Cottage cheese on crispbread", 22, 18, 5]),
    course("dinner", 19, ["Salmon with potatoes", 70, 44, 28], ["Tofu stir-fry with noodles", 96, 32, 24]),
];

/** A day's believable food entries, with larger portions on a day of high load. */
export default function demoFood(date, midnightAt, load = 0) {
    const { pick } = seededRandom(Date.parse(date) / DAY_MS);
    return MENU.filter(({ meal }) => meal !== "training" || load > 0).map(({ meal, hour, dishes }) => {
        const [name, carbsG, proteinG, fatG] = pick(dishes);
        const perPortion = { carbsG, proteinG, fatG, kcal: kcalFromMacros({ carbsG, proteinG, fatG }) };
        const portions = (load > 100 && { training: 2, dinner: 1.5 }[meal]) || 1;
        return foodEntry({ name, perPortion, portions }, { date, meal, loggedAt: midnightAt + (hour * DAY_MS) / 24 });
    });
}
