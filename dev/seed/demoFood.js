import { foodEntry, kcalFromMacros } from "../../shared/nutrition/foods.js";
import { DAY_MS } from "../../shared/time/days.js";
import seededRandom from "./drafts/random.js";

// Each meal has its hour and its courses; a course is a choice of [name, carbohydrate, protein, fat].
const MENU = [
    {
        meal: "breakfast",
        hour: 7,
        courses: [
            [
                ["Porridge with berries", 72, 18, 11],
                ["Eggs on rye toast", 44, 26, 19],
                ["Granola and yoghurt", 66, 21, 15],
            ],
            [
                ["Flat white", 10, 7, 6],
                ["Orange juice", 26, 2, 0],
            ],
        ],
    },
    {
        meal: "training",
        hour: 10,
        courses: [
            [
                ["Banana", 27, 1, 0],
                ["Energy gel", 25, 0, 0],
                ["Sports drink", 36, 0, 0],
            ],
        ],
    },
    {
        meal: "lunch",
        hour: 12.5,
        courses: [
            [
                ["Chicken and rice bowl", 88, 44, 16],
                ["Lentil soup with bread", 86, 28, 14],
                ["Tuna pasta salad", 80, 38, 20],
            ],
        ],
    },
    {
        meal: "snack",
        hour: 16,
        courses: [
            [
                ["Apple and almonds", 28, 6, 14],
                ["Cottage cheese on crispbread", 22, 18, 5],
            ],
        ],
    },
    {
        meal: "dinner",
        hour: 19,
        courses: [
            [
                ["Salmon with potatoes", 70, 44, 28],
                ["Spaghetti bolognese", 104, 40, 22],
                ["Tofu stir-fry with noodles", 96, 32, 24],
            ],
        ],
    },
];

/** A day's believable food entries, with larger portions on a day of high load. */
export default function demoFood(date, midnightAt, load = 0) {
    const { pick } = seededRandom(Date.parse(date) / DAY_MS);
    return MENU.filter(({ meal }) => meal !== "training" || load > 0).flatMap(({ meal, hour, courses }) =>
        courses.map((choices, index) => {
            const [name, carbsG, proteinG, fatG] = pick(choices);
            const perPortion = { carbsG, proteinG, fatG, kcal: kcalFromMacros({ carbsG, proteinG, fatG }) };
            const portions = (load > 100 && { training: 2, dinner: 1.5 }[meal]) || 1;
            return foodEntry(
                { name, perPortion, portions },
                { date, meal, loggedAt: midnightAt + (hour * DAY_MS) / 24 + index },
            );
        }),
    );
}
