import assert from "node:assert/strict";
import { test } from "node:test";
import { ageOn, instantAt, localDay, localMinuteOfDay, utcOffsetMin, weekStart } from "../../../shared/time/days.js";

test("an instant falls on the athlete's own day and minute", () => {
    const instant = Date.parse("2027-01-07T18:15:30Z");
    assert.equal(utcOffsetMin(instant, "Asia/Kathmandu"), 345);
    assert.deepEqual(
        [localDay(instant, "Asia/Kathmandu"), localMinuteOfDay(instant, "Asia/Kathmandu")],
        ["2027-01-08", 0],
    );
    assert.deepEqual(
        [localDay(instant, "America/Denver"), localMinuteOfDay(instant, "America/Denver")],
        ["2027-01-07", 675],
    );
});

test("07:00 is 07:00 on the days of both clock changes", () => {
    assert.equal(instantAt("2027-03-14", 420, "America/Los_Angeles"), Date.parse("2027-03-14T07:00-07:00"));
    assert.equal(instantAt("2027-10-31", 420, "Europe/Berlin"), Date.parse("2027-10-31T07:00+01:00"));
});

test("weeks start on Monday, and an age changes on the birthday", () => {
    assert.deepEqual(["2027-01-03", "2027-01-04"].map(weekStart), ["2026-12-28", "2027-01-04"]);
    assert.deepEqual([ageOn("1987-01-08", "2027-01-07"), ageOn("1987-01-08", "2027-01-08")], [39, 40]);
});
