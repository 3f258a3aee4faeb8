import assert from "node:assert/strict";
import { test } from "node:test";
import { defaultGear, vacantDefaults, withGearUse, withTotals } from "../../../shared/gear/gearUse.js";
import { triathlonDraft } from "../../support/drafts.js";
import { activityOf, entryOf, gearItem } from "../../support/progress.js";

const GEAR = [
    { id: "retired", defaultFor: ["running"], retired: true, editedAt: 9 },
    { id: "earlierChoice", defaultFor: ["running"], editedAt: 1 },
    { id: "shoes", defaultFor: ["running"] },
    { id: "bike", type: "bike", defaultFor: ["cycling"] },
].map(gearItem);

test("the default is the latest choice that is not retired, for each leg of a triathlon too", () => {
    assert.deepEqual(defaultGear({ sport: "running" }, GEAR), { gearId: "shoes", legGear: {} });
    assert.deepEqual(defaultGear(activityOf(triathlonDraft()), GEAR).legGear, { cycling: "bike", running: "shoes" });
});

test("only the first item of its kind becomes the default by itself", () => {
    assert.deepEqual(
        ["shoes", "skis", "other"].map((type) => vacantDefaults(type, GEAR)),
        [[], ["xcSkiing"], []],
    );
});

test("each leg's distance goes to its own gear, and taking the activity away leaves nothing", () => {
    const entry = entryOf("race", triathlonDraft(), { legGear: { cycling: "bike", running: "shoes", swimming: null } });
    const totals = withGearUse({}, entry, 1);
    assert.deepEqual(totals, {
        bike: { distanceM: 42_000, movingSec: 4200, count: 1 },
        shoes: { distanceM: 9000, movingSec: 3000, count: 1 },
    });
    assert.deepEqual(withGearUse(totals, entry, -1), {});
});

test("wear counts the starting distance", () => {
    const wearAt = (startDistanceM, limitM = 800_000) =>
        withTotals(gearItem({ id: "shoes", startDistanceM, limitM }), { shoes: { distanceM: 100_000 } }).wear;
    assert.deepEqual(
        [wearAt(0), wearAt(620_000), wearAt(700_000), wearAt(0, null)],
        ["fine", "nearlyWorn", "worn", null],
    );
});
