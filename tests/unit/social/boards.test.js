import assert from "node:assert/strict";
import { test } from "node:test";
import { shareOf, withRanks } from "../../../shared/social/boardTotals.js";
import { challengeForm } from "../../../shared/social/groupForms.js";
import { leaderboardPeriods, periodOf } from "../../../shared/social/periods.js";

const leg = (sport, distanceM, movingSec) => ({ sport, distanceM, movingSec });
const TRIATHLON = {
    sport: "triathlon",
    day: "2027-01-31",
    listed: true,
    legs: [
        leg("swimming", 1500, 1800),
        leg("transition", null, 180),
        leg("cycling", 40000, 4200),
        leg("running", 10000, 3000),
    ],
};
const january = (sport) => ({ sport, fromDay: "2027-01-01", toDay: "2027-01-31" });

test("a triathlon's legs count under their own sports, and the whole once for triathlon or any sport", () => {
    const whole = { distanceM: 51500, movingSec: 9180, count: 1 };
    assert.deepEqual(shareOf(TRIATHLON, january("running")), { distanceM: 10000, movingSec: 3000, count: 1 });
    assert.deepEqual(shareOf(TRIATHLON, january("triathlon")), whole);
    assert.deepEqual(shareOf(TRIATHLON, january(null)), whole);
    assert.equal(shareOf(TRIATHLON, january("walking")), null);
});

test("private, duplicate and out-of-date activities add nothing", () => {
    for (const change of [{ listed: false }, { duplicateOf: "other" }, { day: "2027-02-01" }, { day: "2026-12-31" }]) {
        assert.equal(shareOf({ ...TRIATHLON, ...change }, january(null)), null);
    }
});

test("weeks run from Monday across a new year, and months end on their own last day", () => {
    assert.deepEqual(
        leaderboardPeriods("2027-01-03").map(({ fromDay, toDay }) => `${fromDay} ${toDay}`),
        ["2026-12-28 2027-01-03", "2026-12-21 2026-12-27", "2027-01-01 2027-01-31", "2026-12-01 2026-12-31"],
    );
    assert.equal(periodOf("month", "2028-02-10").toDay, "2028-02-29");
});

test("equal scores share a rank", () => {
    const ranked = withRanks([9, 7, 7, 2].map((score) => ({ score })));
    assert.deepEqual(
        ranked.map(({ rank }) => rank),
        [1, 2, 2, 4],
    );
});

const TYPED = {
    name: " Century ",
    description: "",
    sport: "running",
    metric: "distance",
    target: "100",
    startDate: "2027-01-01",
    endDate: "2027-01-31",
};
const read = (changes, units = "metric") => challengeForm(units, "2027-01-07").safeParse({ ...TYPED, ...changes });

test("a challenge's target is read in the athlete's units and the metric's own way", () => {
    assert.equal(read({}).data.title, "Century");
    assert.equal(read({ target: "42,2" }).data.target, 42200);
    assert.equal(read({}, "imperial").data.target, 160934);
    assert.equal(read({ metric: "time", target: "12:30" }).data.target, 45000);
    assert.equal(read({ metric: "count", target: "20" }).data.target, 20);
});

test("a challenge's target and dates are refused beside their fields", () => {
    const problem = (changes) =>
        read(changes)
            .error.issues.map(({ path, message }) => `${path}: ${message}`)
            .join();
    assert.equal(problem({ metric: "count", target: "2.5" }), "target: Enter a whole number.");
    assert.match(problem({ startDate: "2027-02-01" }), /^endDate: .* before the first/);
    assert.match(problem({ endDate: "2027-01-06" }), /^endDate: .* already passed/);
    assert.match(problem({ endDate: "2028-01-02" }), /^endDate: .* a year at most/);
});
