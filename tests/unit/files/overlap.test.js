import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { isSameWorkout, settleDuplicates } from "../../../shared/files/overlap.js";

function activity(id, fromMin, toMin, fields) {
    const elapsedSec = (toMin - fromMin) * 60;
    return {
        id,
        externalId: id,
        source: "file",
        sport: "running",
        startAt: fromMin * 60_000,
        elapsedSec,
        movingSec: elapsedSec,
        ...fields,
    };
}
const verdicts = (...activities) => Object.fromEntries(settleDuplicates(activities));
const PHONE = activity("phone", 0, 60, { source: "gps", externalId: null });

test("of two records of a workout the first counts, also if one has the wrong sport", () => {
    assert.deepEqual(verdicts(PHONE, activity("watch", 1, 62)), { phone: null, watch: "phone" });
    assert.deepEqual(verdicts(activity("watch", 1, 62, { sport: "cycling" }), PHONE), { watch: null, phone: "watch" });
});

test("workouts back to back, typed entries and what the owner set apart all count", () => {
    const others = [
        activity("next", 55, 100),
        activity("swim", 10, 25, { sport: "swimming" }),
        activity("typed", 0, 60, { source: "manual" }),
        activity("apart", 0, 60, { standsAlone: true }),
    ];
    for (const other of others) assert.deepEqual(verdicts(PHONE, other), { phone: null, [other.id]: null });
});

test("a session of no known sport in the long pause of a commute counts", () => {
    const commute = activity("commute", 0, 600, { sport: "cycling", movingSec: 3600 });
    assert.deepEqual(verdicts(commute, activity("yoga", 240, 300, { sport: "other" })), { commute: null, yoga: null });
});

test("a plainly better record takes over, unless it is history or the owner chose", () => {
    const detailed = activity("watch", 0, 58, { hasSamples: true });
    assert.equal(verdicts(PHONE, detailed).phone, "watch");
    assert.equal(verdicts(PHONE, { ...detailed, isHistory: true }).phone, null);
    assert.equal(verdicts(PHONE, activity("whole", 0, 180)).phone, "whole");
    assert.equal(verdicts({ ...PHONE, preferredAt: 1 }, activity("whole", 0, 180)).whole, "phone");
});

test("a triathlon counts in place of its legs from other devices", () => {
    const [bike, run] = [activity("bike", 30, 100, { sport: "cycling" }), activity("run", 102, 150)];
    const race = activity("race", 0, 150, { sport: "triathlon" });
    assert.deepEqual(verdicts(bike, run, race), { bike: "race", run: "race", race: null });
    assert.deepEqual(verdicts(race, run, bike), { bike: "race", run: "race", race: null });
});

test("no workout counts twice, and each duplicate points at one that counts", () => {
    const span = fc.tuple(fc.nat(200), fc.integer({ min: 1, max: 120 }), fc.option(fc.nat(3)));
    const property = fc.property(fc.array(span, { maxLength: 8 }), (spans) => {
        const all = spans.map(([from, length, preferredAt], id) =>
            activity(`${id}`, from, from + length, { preferredAt }),
        );
        const settled = verdicts(...all);
        for (const each of all) {
            const rivals = all.filter((other) => other !== each && !settled[other.id] && isSameWorkout(each, other));
            assert.ok(settled[each.id] ? rivals.includes(all[settled[each.id]]) : rivals.length === 0);
        }
    });
    fc.assert(property, { seed: 4, numRuns: 1000 });
});
