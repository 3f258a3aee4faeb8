import assert from "node:assert/strict";
import test from "node:test";
import { energyBalance, macroGuides } from "../../../shared/nutrition/balance.js";
import { basalKcal } from "../../../shared/nutrition/basalKcal.js";
import { foodForm } from "../../../shared/nutrition/foodForm.js";
import { distinctFoods, foodEntry, foodTotals, kcalFromMacros } from "../../../shared/nutrition/foods.js";

const day = "2027-01-07";
const athlete = { sex: "male", weightKg: 75, heightCm: 180, birthDate: "1987-01-07" };
const place = { date: day, meal: "lunch", loggedAt: 1 };
const balanceOf = (changes) => energyBalance({ athlete, day, activities: [], eatenKcal: 2400, ...changes });

function submit(typed) {
    const { schema, defaultValues } = foodForm(place);
    const { data, error } = schema.safeParse({ ...defaultValues, name: " Oats ", ...typed });
    return data ?? error.issues.map((issue) => issue.path[0]);
}

test("basal kcal match the worked values", () => {
    assert.equal(basalKcal({ ...athlete, age: 40 }), 1680);
    assert.equal(basalKcal({ sex: "female", weightKg: 60, heightCm: 165, age: 30 }), 1320.25);
    assert.equal(basalKcal({ ...athlete, sex: "other", age: 40 }), (1680 + 1514) / 2);
});

test("an hour of 896.5 kcal counts as 826.5 beside basal; a duplicate and another day's do not count", () => {
    const run = { day, kcal: 896.5, movingSec: 3600, duplicateOf: null };
    const activities = [run, { ...run, duplicateOf: "x" }, { ...run, day: "2027-01-06" }, { ...run, kcal: null }];
    assert.deepEqual(balanceOf({ activities }), {
        day,
        eaten: 2400,
        basal: 1680,
        activity: 827,
        burned: 2507,
        balance: -107,
    });
});

test("basal follows that day's weight and age", () => {
    assert.equal(balanceOf({ weightKg: 80 }).basal, 1730);
    assert.equal(balanceOf({ day: "2027-01-06" }).basal, 1685);
});

test("a day without food logged is not a fast", () => {
    assert.equal(foodTotals([]), null);
    assert.equal(balanceOf({ eatenKcal: null }).balance, null);
});

test("the macro guides add up to what was burned", () => assert.equal(kcalFromMacros(macroGuides(2500, 75)), 2500));

test("empty calories come from the macros, and typed ones are kept", () => {
    const macros = { carbsG: "60,5", proteinG: "13 g", fatG: "7" };
    assert.deepEqual(submit(macros).perPortion, { kcal: 357, carbsG: 60.5, proteinG: 13, fatG: 7 });
    assert.equal(submit({ ...macros, kcal: "0" }).perPortion.kcal, 0);
    assert.deepEqual(submit({ kcal: "1,200" }).perPortion, { kcal: 1200, carbsG: null, proteinG: null, fatG: null });
});

test("an impossible food gets a message at its field", () => {
    assert.deepEqual(submit({}), ["kcal"]);
    assert.deepEqual(submit({ name: "  ", kcal: "90", fatG: "-3" }).sort(), ["fatG", "name"]);
    assert.deepEqual(submit({ kcal: "900", portions: "20" }), ["portions"]);
    assert.deepEqual(submit({ fatG: "1000", carbsG: "1000", portions: "0.5" }), ["kcal"]);
});

test("portions scale from one portion, so re-adding never drifts", () => {
    const half = foodEntry(submit({ kcal: "105", carbsG: "27,1", portions: "0,5" }), place);
    const double = foodEntry({ ...half, portions: 2 }, place);
    assert.deepEqual([half.kcal, double.kcal, double.carbsG, double.fatG], [53, 210, 54.2, null]);
    assert.deepEqual(foodTotals([half, double]), {
        kcal: 263,
        carbsG: 67.8,
        proteinG: 0,
        fatG: 0,
        entryCount: 2,
        mealCount: 1,
    });
});

test("each food is offered once, the usual ones for the meal first", () => {
    const eaten = [
        ["oats", "breakfast"],
        ["Oats", "breakfast"],
        ["Toast", "breakfast"],
        ["Soup", "lunch"],
    ].map(([name, meal], index) => ({ id: index, name, meal, loggedAt: index, perPortion: { kcal: 100 } }));
    const offered = (meal) => distinctFoods([...eaten, eaten[2], eaten[2]], meal).map(({ name }) => name);
    assert.deepEqual(offered("breakfast"), ["Oats", "Toast", "Soup"]);
    assert.deepEqual(offered("dinner"), ["Soup", "Toast", "Oats"]);
});
