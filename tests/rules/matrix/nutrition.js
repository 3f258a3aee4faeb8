import { foodEntry } from "../../../shared/nutrition/foods.js";
import { OWNER } from "../../support/rules.js";

const BANANA = foodEntry(
    { name: "Banana", perPortion: { kcal: 105, carbsG: 27 }, portions: 1 },
    { date: "2027-01-07", meal: "snack", loggedAt: 1 },
);

export default [
    {
        path: "users/owner/foodEntries/banana",
        data: { ...BANANA, editedAt: 5 },
        change: { meal: "training", editedAt: 6 },
        forged: [
            { kcal: -1 },
            { kcal: null },
            { fatG: 1001 },
            { name: "" },
            { meal: "brunch" },
            { date: "today" },
            { portions: 0 },
            { editedAt: 4 },
        ],
        get: OWNER,
        list: OWNER,
        create: OWNER,
        update: OWNER,
        delete: OWNER,
    },
    { path: "users/owner/foodMonths/2027-01", data: { month: "2027-01", days: {} }, get: OWNER, list: OWNER },
];
