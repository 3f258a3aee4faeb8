import assert from "node:assert/strict";
import { test } from "node:test";
import analyseDraft from "../../../shared/activities/analyseDraft.js";
import { zoneEdges } from "../../../shared/analysis/heartRate.js";
import { formatPace } from "../../../shared/units/format.js";
import { assertNear, ATHLETE, sampledDraft, secondsUpTo, typedDraft } from "../../support/drafts.js";

const WOMAN = { ...ATHLETE, sex: "female", weightKg: 60, birthDate: "1996-02-02" };
const HOUR = secondsUpTo(3599);
const AN_HOUR = { totals: { elapsedSec: 3600 } };

const legOf = (draft, athlete = ATHLETE) => analyseDraft(draft, athlete).legs[0];
const hourOf = (sport, readingsAt, athlete) => legOf(sampledDraft(sport, HOUR, readingsAt, AN_HOUR), athlete);

test("TRIMP of an hour at 150, for a man, a woman and anyone else", () => {
    const loadOf = (sex) => hourOf("running", () => ({ hr: 150 }), { ...ATHLETE, sex }).load;
    assertNear(loadOf("male"), 108.1);
    assertNear(loadOf("female"), 121.5);
    assertNear(loadOf("other"), 114.8);
});

test("TRIMP sums over the samples, not over their mean", () => {
    assertNear(hourOf("running", (t) => ({ hr: t < 1800 ? 120 : 180 })).load, 131.1);
});

test("zones follow the heart-rate reserve, and an edge belongs to the zone above it", () => {
    assert.deepEqual(zoneEdges(ATHLETE), [120, 134, 148, 162, 176, 190]);
    const rates = [119, 120, 134, 147, 175, 200];
    assert.deepEqual(hourOf("running", (t) => ({ hr: rates[t % 6] })).zoneSec, [600, 1200, 0, 600, 600]);
});

test("weighted power of a steady hour, and of five minutes on and off", () => {
    assertNear(hourOf("cycling", () => ({ powerW: 200 })).weightedPowerW, 200);
    assertNear(hourOf("cycling", (t) => ({ powerW: t % 600 < 300 ? 300 : 100 })).weightedPowerW, 250.62);
});

test("6:00 /km is 4:37 on the flat at +5 %, and 3:37 at +10 %", () => {
    const paceAt = (grade) => {
        const leg = hourOf("running", (t) => ({ distanceM: t / 0.36, altitudeM: (grade * t) / 0.36 }));
        return formatPace(leg.gradeAdjustedMps, "metric");
    };
    assert.deepEqual([paceAt(0), paceAt(0.05), paceAt(0.1)], ["6:00 /km", "4:37 /km", "3:37 /km"]);
});

test("decoupling compares the halves by power, or else by speed", () => {
    const hr = (t) => (t < 1800 ? 140 : 147);
    assertNear(hourOf("cycling", (t) => ({ powerW: 200, hr: hr(t) })).decouplingPct, 4.76);
    assertNear(hourOf("running", (t) => ({ distanceM: 3 * t, hr: hr(t) })).decouplingPct, 4.76);
});

test("calories from heart rate, cycling power and the sport; a stated figure wins", () => {
    assertNear(hourOf("running", () => ({ hr: 150 })).kcal, 896.5, 0.1);
    assertNear(hourOf("running", () => ({ hr: 150 }), WOMAN).kcal, 592.5, 0.1);
    assertNear(hourOf("cycling", () => ({ hr: 150, powerW: 200 })).kcal, 717, 0.1);
    assertNear(legOf(typedDraft("cycling", { elapsedSec: 3600 })).kcal, 600);
    assert.equal(legOf(typedDraft("cycling", { elapsedSec: 3600, kcal: 444 })).kcal, 444);
});

test("a very low heart rate never gives less than resting calories", () => {
    assert.ok(hourOf("other", () => ({ hr: 45 })).kcal >= 75);
});

test("VO₂ max from a hard run, a steady run and five all-out minutes on the bike", () => {
    const raced = (distanceM, elapsedSec) => legOf(typedDraft("running", { distanceM, elapsedSec })).vo2max;
    assertNear(raced(5000, 1500), 38.31);
    assertNear(raced(10_000, 2400), 51.94);
    assertNear(raced(42_195, 3 * 3600 + 649), 50, 0.1);
    assertNear(hourOf("running", (t) => ({ distanceM: t / 0.3, hr: 155 })).vo2max, 46.85);
    assertNear(hourOf("running", (t) => ({ distanceM: t / 0.36, hr: 140 })).vo2max, 42.65);
    assertNear(hourOf("cycling", (t) => ({ powerW: t < 300 ? 300 : 150 })).vo2max, 52.08);
});

test("an easy ride, an easy typed run and a steady climb say nothing of VO₂ max", () => {
    assert.equal(hourOf("cycling", () => ({ powerW: 180 })).vo2max, null);
    assert.equal(legOf(typedDraft("running", { distanceM: 5000, elapsedSec: 1800 }, { effort: 3 })).vo2max, null);
    assert.equal(hourOf("running", (t) => ({ distanceM: 2 * t, altitudeM: t / 5, hr: 150 })).vo2max, null);
});

test("without heart rate, load is estimated on the same scale from power, then effort, then the sport", () => {
    const estimate = (sport, totals, more) => legOf(typedDraft(sport, { elapsedSec: 3600, ...totals }, more));
    const atThreshold = estimate("cycling", { avgPowerW: 250 }, { effort: 2 });
    assert.equal(atThreshold.loadSource, "power");
    assertNear(atThreshold.load, estimate("cycling", { avgHr: 169 }).load);

    const moderate = estimate("strength", {}, { effort: 5 });
    assert.equal(moderate.loadSource, "effort");
    assertNear(moderate.load, estimate("strength", { avgHr: 134 }).load);

    for (const sport of ["strength", "swimming"]) {
        assert.equal(estimate(sport).loadSource, "sport");
        assert.ok(estimate(sport).load > 40);
    }
});

test("a strap that died early gives way to an estimate, but a pulse every five seconds does not", () => {
    assert.equal(hourOf("running", (t) => ({ hr: t < 300 ? 100 : null })).loadSource, "sport");
    assertNear(hourOf("running", (t) => ({ hr: t % 5 === 0 ? 150 : null })).load, 108.1);
});
