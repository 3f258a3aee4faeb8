import assert from "node:assert/strict";
import test from "node:test";
import nutrition from "../../functions/src/nutrition/index.js";
import readFoodTotals from "../../functions/src/nutrition/readFoodTotals.js";
import { foodEntry } from "../../shared/nutrition/foods.js";
import { isolatedContext, newAthlete } from "../support/server.js";

const entry = (date, kcal) =>
    foodEntry({ name: "Oats", perPortion: { kcal }, portions: 1 }, { date, meal: "breakfast", loggedAt: 1 });

test("day totals follow adds, edits, moves and deletes in any order of triggers, and stop with the account", async () => {
    const context = isolatedContext();
    const { id: uid } = await newAthlete(context);
    const changes = [];
    const run = (change) => nutrition.triggers.foodEntryWritten.run(context, { params: { uid }, ...change });

    async function write(id, after) {
        const ref = context.db.doc(`users/${uid}/foodEntries/${id}`);
        changes.push({ before: (await ref.get()).data() ?? null, after });
        await (after ? ref.set(after) : ref.delete());
        await run(changes.at(-1));
    }

    async function kcalByDay() {
        const totals = await readFoodTotals(context.db, { uid, fromDay: "2026-12-25", toDay: "2027-01-07" });
        return Object.fromEntries(Object.entries(totals).map(([day, { kcal }]) => [day, kcal]));
    }

    await write("edited", entry("2027-01-01", 100));
    await write("kept", entry("2027-01-01", 50));
    await write("moved", entry("2027-01-01", 200));
    await write("deleted", entry("2027-01-02", 400));
    await write("edited", entry("2027-01-01", 150));
    await write("moved", entry("2026-12-31", 200));
    await write("deleted", null);
    const expected = { "2026-12-31": 200, "2027-01-01": 200 };
    assert.deepEqual(await kcalByDay(), expected);

    await Promise.all([...changes].reverse().map(run));
    await context.db.doc(`accounts/${uid}`).delete();
    await write("late", entry("2027-01-03", 900));
    assert.deepEqual(await kcalByDay(), expected);
});
