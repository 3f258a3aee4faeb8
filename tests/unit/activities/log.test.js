import assert from "node:assert/strict";
import { test } from "node:test";
import activityDocuments from "../../../shared/activities/activityDocuments.js";
import lapsOfLeg from "../../../shared/activities/lapsOfLeg.js";
import legLabels from "../../../shared/activities/legLabels.js";
import logWeeks from "../../../shared/activities/logWeeks.js";
import { addMonths, calendarDays } from "../../../shared/time/months.js";
import { ATHLETE, triathlonDraft, typedDraft } from "../../support/drafts.js";

const on = (day, draft) =>
    activityDocuments({
        id: day,
        draft: { ...draft, startAt: Date.parse(`${day}T08:00Z`) },
        athlete: ATHLETE,
        now: 1,
    })[0].data;
const RUN = typedDraft("running", { elapsedSec: 1500, distanceM: 5000 });
const RACE = on("2026-06-07", triathlonDraft());
const LOG = [on("2026-06-01", RUN), RACE, { ...on("2026-06-02", RUN), duplicateOf: "other" }, on("2026-06-08", RUN)];
const distances = (week) => Object.fromEntries(week.totals.sports.map(({ sport, distanceM }) => [sport, distanceM]));

test("weeks run from Monday, count a triathlon's legs under their sports, and list but do not count a duplicate", () => {
    const [second, first] = logWeeks(LOG);
    assert.deepEqual([second.start, first.start, first.activities.length], ["2026-06-08", "2026-06-01", 3]);
    assert.deepEqual(distances(first), { running: 14_000, cycling: 42_000, swimming: 1800 });
});

test("filtered to a sport, only its legs count; filtered to triathlon, all of the race's do", () => {
    assert.deepEqual(distances(logWeeks(LOG, "running")[1]), { running: 14_000 });
    assert.deepEqual(distances(logWeeks([RACE], "triathlon")[0]), { running: 9000, cycling: 42_000, swimming: 1800 });
});

test("a week has a load only once that of each of its activities is known", () => {
    const known = { ...LOG[0], legs: [{ ...LOG[0].legs[0], load: 40 }] };
    assert.equal(logWeeks([known])[0].totals.load, 40);
    assert.equal(logWeeks([known, RACE])[0].totals.load, null);
});

test("a calendar month is whole weeks", () => {
    const ends = (month) => [calendarDays(month)[0], calendarDays(month).at(-1)];
    assert.deepEqual(ends("2027-02"), ["2027-02-01", "2027-02-28"]);
    assert.deepEqual(ends("2027-01"), ["2026-12-28", "2027-01-31"]);
    assert.equal(addMonths("2027-01", -1), "2026-12");
});

test("legs are named by their sport, and a lap belongs to the leg that holds its middle", () => {
    assert.deepEqual(legLabels(RACE.legs), ["Swim", "T1", "Bike", "T2", "Run"]);
    assert.deepEqual(legLabels([4, 2, 4].map((order) => RACE.legs[order])), ["Run 1", "Bike", "Run 2"]);
    const laps = [
        { startSec: 1800, durationSec: 178 },
        { startSec: 1978, durationSec: 500 },
    ];
    assert.deepEqual(lapsOfLeg(laps, RACE, 2), [laps[1]]);
});
