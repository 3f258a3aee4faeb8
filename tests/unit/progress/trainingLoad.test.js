import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_TOTALS } from "../../../shared/progress/dayTotals.js";
import { loadOn, loadSeries } from "../../../shared/progress/trainingLoad.js";
import vo2maxTrend from "../../../shared/progress/vo2maxTrend.js";
import { doneToward, weeklyVolume } from "../../../shared/progress/volume.js";
import { addDays, dayRange } from "../../../shared/time/days.js";
import { assertNear, triathlonDraft, typedDraft } from "../../support/drafts.js";
import { entryOf, noonOf, typedRun } from "../../support/progress.js";

const TODAY = "2026-06-01";
const daily = (load, dayCount) =>
    Object.fromEntries(dayRange(addDays(TODAY, 1 - dayCount), TODAY).map((day) => [day, load]));

test("worked value: one day of 100 gives an acute load of 14.29 and a chronic load of 2.38", () => {
    const { acute, chronic } = loadOn({ [TODAY]: 100 }, TODAY);
    assertNear(acute, 14.29);
    assertNear(chronic, 2.38);
});

test("a day counts for exactly 7 and 42 days", () => {
    const series = loadSeries({ [TODAY]: 84 }, addDays(TODAY, -1), addDays(TODAY, 50));
    assert.equal(series.filter(({ acute }) => acute === 12).length, 7);
    assert.equal(series.filter(({ chronic }) => chronic === 2).length, 42);
    assert.deepEqual(series.at(-1), { day: addDays(TODAY, 50), load: 0, acute: 0, chronic: 0 });
});

test("the balance reads the last week against the last six", () => {
    const balanceAfter = (weekLoad) => loadOn({ ...daily(60, 100), ...daily(weekLoad, 7) }, TODAY).balance;
    assert.deepEqual([30, 60, 75, 90, 130].map(balanceAfter), ["fresh", "steady", "building", "high", "spike"]);
});

test("a newcomer's first weeks are no spike, and a long break has no ratio", () => {
    assert.equal(loadOn(daily(60, 20), TODAY).balance, "starting");
    assert.equal(loadOn(daily(60, 35), TODAY).balance, "building");
    assert.equal(loadOn(daily(60, 100), addDays(TODAY, 42)).balance, "none");
});

test("the first run after a long break is no spike, and a week off is no fresh start", () => {
    assert.equal(loadOn({ "2019-05-01": 60, [TODAY]: 30 }, TODAY).balance, "starting");
    const balanceAfter = (days) =>
        loadOn({ ...daily(60, 100), [addDays(TODAY, days)]: 30 }, addDays(TODAY, days)).balance;
    assert.deepEqual([8, 43].map(balanceAfter), ["fresh", "starting"]);
});

test("load falls on the athlete's local day", () => {
    const lateRun = typedRun(5000, 1500, { startAt: Date.parse("2026-06-01T23:30-07:00"), utcOffsetMin: -420 });
    assert.deepEqual(Object.keys(DAY_TOTALS.loadYears([entryOf("late", lateRun)])), ["2026-06-01"]);
});

test("lifting and swimming without heart rate do not look like rest", () => {
    for (const sport of ["strength", "swimming"]) {
        const { load, loadSource } = entryOf(sport, typedDraft(sport, { elapsedSec: 3600 }));
        assert.ok(load > 30, `${sport}: ${load}`);
        assert.equal(loadSource, "sport");
    }
});

test("the load for a coach leaves private activities out", () => {
    const run = typedDraft("running", { elapsedSec: 3600, avgHr: 150 });
    const entries = [entryOf("shown", run), entryOf("hidden", run, { visibility: "private" })];
    assert.deepEqual(DAY_TOTALS.loadYears(entries), { [TODAY]: 216 });
    assert.deepEqual(DAY_TOTALS.sharedLoadYears(entries), { [TODAY]: 108 });
    assert.deepEqual(DAY_TOTALS.sharedLoadYears(entries.slice(1)), {});
});

test("weeks start on Monday, and a triathlon's legs count toward their own sports' goals", () => {
    const sunday = entryOf("sunday", typedRun(7000, 2400, { startAt: noonOf("2026-05-31") }));
    const monday = [entryOf("triathlon", triathlonDraft()), entryOf("jog", typedRun(2000, 900))];
    const [before, current] = weeklyVolume(DAY_TOTALS.volumeYears([sunday, ...monday]), "2026-06-03", 2);

    assert.deepEqual(before, { start: "2026-05-25", sports: { running: { movingSec: 2400, distanceM: 7000 } } });
    assert.deepEqual(Object.keys(current.sports), ["swimming", "cycling", "running"]);
    assert.equal(doneToward({ sport: "running", metric: "distance" }, current), 11_000);
    assert.equal(doneToward({ sport: "cycling", metric: "time" }, current), 4200);
    assert.equal(doneToward({ sport: "paddling", metric: "time" }, current), 0);
});

test("the VO₂ max trend shrugs off a bad day, and forgets after four weeks", () => {
    const estimates = { "06-01": 50, "06-03": 51, "06-05": 49, "06-07": 38, "07-20": 45 };
    const days = Object.fromEntries(
        Object.entries(estimates).map(([day, vo2max]) => [`2026-${day}`, { running: { vo2max } }]),
    );
    assert.deepEqual(
        vo2maxTrend(days, "running").map(({ trend }) => trend),
        [50, 50.5, 50, 50, 45],
    );
    assert.deepEqual(vo2maxTrend(days, "cycling"), []);
});
