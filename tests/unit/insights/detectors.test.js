import assert from "node:assert/strict";
import { test } from "node:test";
import glossary from "../../../shared/glossary/index.js";
import { dayReport } from "../../../shared/health/dayReport.js";
import { monotonyOf } from "../../../shared/insights/detectors/load.js";
import { figureText } from "../../../shared/insights/figures.js";
import findPatterns from "../../../shared/insights/findPatterns.js";
import { assertNear } from "../../support/drafts.js";
import historyOn from "../../support/histories/historyOn.js";
import { PLANTED_PATTERNS, plantedLife } from "../../support/histories/plantedLife.js";
import { findingsOnHealthyDays, foundShares, warnedShare } from "../../support/histories/scoreDetectors.js";
import { dayAgo, plainHistory } from "../../support/insights.js";
import { raceOf } from "../../support/progress.js";

const patternsIn = (changes) => findPatterns(plainHistory(changes)).map(({ pattern }) => pattern);
const race = (daysToGo, fields) => ({ ...raceOf({ date: dayAgo(-daysToGo), targetSec: null, ...fields }), id: "race" });
const everyOtherDay = (changesOn) => (daysAgo) => daysAgo % 2 === 0 && daysAgo > 0 && changesOn(daysAgo);
const findings = PLANTED_PATTERNS.flatMap((pattern) =>
    [1, 2, 3, 4].flatMap((seed) => findPatterns(historyOn(plantedLife(pattern, seed)))),
);

test("of 200 planted patterns at least 90 % are found, and at most 5 % of healthy days get a warning", () => {
    const shares = Object.values(foundShares(500_000, 10));
    assert.equal(shares.length, 20);
    assert.ok(shares.reduce((sum, share) => sum + share) / shares.length >= 0.9);
    assert.ok(warnedShare(findingsOnHealthyDays(600_000, 40)) <= 0.05);
});

test("every finding has whole sentences, evidence with a glossary entry, and nothing that Firestore refuses", () => {
    assert.equal(new Set(findings.map(({ pattern }) => pattern)).size, PLANTED_PATTERNS.length);
    assert.deepEqual([...new Set(findings.map(({ kind }) => kind))].sort(), ["pattern", "push", "race", "rest"]);
    for (const { title, body, next, figures, chart = null, link } of findings) {
        const evidence = figures.map((shown) => figureText(shown, "imperial"));
        assert.doesNotMatch([title, body, next, ...evidence].join(" "), /NaN|undefined|null|Infinity|–/);
        assert.ok(figures.length > 0 && figures.every(({ term }) => glossary[term]), title);
        assert.deepEqual(JSON.parse(JSON.stringify([figures, chart, link])), [figures, chart, link]);
    }
});

test("no card states a figure or a phrase twice", () => {
    for (const { title, body, next } of findings) {
        for (const number of title.match(/\d+/g) ?? []) assert.doesNotMatch(body, new RegExp(`\\b${number}\\b`));
        assert.doesNotMatch(body, /\b(\d+) of (your last|the) \1\b/);
        assert.doesNotMatch(`${title} ${body} ${next}`, /\b(\w+ \w+ \w+)\b.*\b\1\b/i);
    }
});

test("readiness and the sleep card show one sleep need, which short nights do not lower while the card is up", () => {
    const history = plainHistory({ morningOn: (daysAgo) => ({ sleepMin: daysAgo < 9 ? 350 : 500 - daysAgo }) });
    const needs = [0, 1, 2].map(dayAgo).flatMap((day) => {
        const card = findPatterns({ ...history, today: day }).find(({ pattern }) => pattern === "sleepDebt");
        const { factors } = dayReport({ days: history.healthDays, loads: history.loads, day }).readiness;
        return [
            card.figures.find(({ label }) => label === "You need").value / 60,
            factors.find(({ name }) => name === "sleepMin").usual,
        ];
    });
    assert.deepEqual(needs, Array(6).fill(475));
});

test("a steady athlete, an empty account and a first few days hear nothing", () => {
    assert.deepEqual(patternsIn(), []);
    assert.deepEqual(patternsIn({ runOn: () => null, morningOn: () => null }), []);
    const firstDays = {
        runOn: (daysAgo) => daysAgo < 3 && { load: 300, avgHr: 175 },
        morningOn: (daysAgo) => daysAgo < 12 && (daysAgo < 5 ? { hrvMs: 30, restingHr: 65 } : {}),
        races: [race(30, { distanceM: 42_195 }), race(40, { sport: "triathlon", distanceM: 51_500 })],
        goals: [{ id: "goal", sport: "running", metric: "distance", target: 90_000, done: 30_000 }],
    };
    assert.deepEqual(patternsIn(firstDays), []);
});

test("a spike shows the athlete's own figures, and names their race", () => {
    const runOn = (daysAgo) => daysAgo % 7 < 3 && { load: daysAgo < 7 ? 200 : 100 };
    const [spike, ...others] = findPatterns(plainHistory({ runOn, races: [race(100)] }));
    assert.deepEqual([spike.pattern, spike.kind, others], ["loadSpike", "rest", []]);
    assert.deepEqual(
        spike.figures.map((shown) => figureText(shown, "metric")),
        ["600", "300", "+100 %"],
    );
    assert.match(spike.next, /Spring 10K on Sun 20 Sep/);
});

test("a newcomer's heavy week speaks only when a hard day ends it", () => {
    const week = (lastLoad) => (daysAgo) => daysAgo < 6 && { load: daysAgo === 0 ? lastLoad : 140 };
    assert.deepEqual(patternsIn({ runOn: week(240) }), ["loadSpike"]);
    assert.deepEqual(patternsIn({ runOn: week(40) }), []);
});

test("monotony follows Foster, and a daily walk is no streak", () => {
    assertNear(monotonyOf([300, 450, 0, 600, 200, 900, 350]), 1.379, 0.001);
    assert.equal(monotonyOf(Array(7).fill(50)), 10);
    assert.deepEqual(patternsIn({ runOn: () => ({ sport: "walking", load: 15 }) }), []);
    assert.deepEqual(patternsIn({ runOn: () => ({}) }), ["noRestDay", "monotony"]);
});

test("HRV is never compared across methods, and one bad night is no pattern", () => {
    assert.deepEqual(patternsIn({ morningOn: (daysAgo) => (daysAgo < 5 ? { hrvMs: 42 } : {}) }), ["lowHrv"]);
    assert.deepEqual(patternsIn({ morningOn: (daysAgo) => (daysAgo < 5 ? { hrvMs: 42, hrvMethod: "sdnn" } : {}) }), []);
    assert.deepEqual(
        patternsIn({ morningOn: (daysAgo) => (daysAgo === 1 ? { sleepMin: 60, hrvMs: 30, restingHr: 66 } : {}) }),
        [],
    );
});

test("a day with no food logged, or with only some, is not a fast", () => {
    const eaten = (kcal, mealCount) =>
        Object.fromEntries([2, 4, 6, 8].map((daysAgo) => [dayAgo(daysAgo), { kcal, mealCount }]));
    assert.deepEqual(patternsIn({ food: eaten(1400, 3) }), ["underFuelling"]);
    for (const food of [{}, eaten(500, 1), eaten(1100, 2), eaten(2400, 4)]) assert.deepEqual(patternsIn({ food }), []);
});

test("less training is fading fitness, unless the body or a race asks for it", () => {
    const runOn = everyOtherDay((daysAgo) => ({ load: daysAgo < 22 ? 25 : 70 }));
    assert.deepEqual(patternsIn({ runOn }), ["fadingFitness"]);
    assert.deepEqual(patternsIn({ runOn, morningOn: (daysAgo) => (daysAgo < 3 ? { restingHr: 59 } : {}) }), [
        "raisedRestingHr",
    ]);
    assert.deepEqual(patternsIn({ runOn, races: [race(10, { distanceM: 42_195 })] }), []);
});

test("recovery is advised only after a race that was run", () => {
    assert.deepEqual(patternsIn({ races: [race(-2)] }), ["raceRecovery"]);
    assert.deepEqual(patternsIn({ races: [race(-1)] }), []);
    assert.deepEqual(patternsIn({ races: [race(-2, { distanceM: 42_195 })] }), []);
});

test("a goal is not at risk for someone who always does their week at its end", () => {
    const goals = [{ id: "goal", sport: "running", metric: "distance", target: 20_000, done: 0 }];
    assert.deepEqual(patternsIn({ goals, runOn: (daysAgo) => daysAgo % 7 >= 5 && {} }), []);
    assert.deepEqual(
        patternsIn({
            goals,
            morningOn: () => null,
            runOn: (daysAgo) => daysAgo > 7 && [2, 3].includes(daysAgo % 7) && {},
        }),
        ["goalAtRisk"],
    );
});
