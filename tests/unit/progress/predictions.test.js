import assert from "node:assert/strict";
import { test } from "node:test";
import { recentEntries } from "../../../shared/progress/periods.js";
import { predictRaces, riegelSec } from "../../../shared/progress/predictions.js";
import { addDays } from "../../../shared/time/days.js";
import { formatDuration } from "../../../shared/units/format.js";
import { assertNear, lappedRun, typedDraft } from "../../support/drafts.js";
import { entryOf, typedRun } from "../../support/progress.js";

const FIVE_KM = entryOf("five", typedRun(5000, 1500));

test("worked values: 5 km in 25:00 predicts 52:08 for 10 km", () => {
    const { effort, times } = predictRaces([FIVE_KM]);
    [1500, 3127.4, 6900.3, 14_386.65].forEach((seconds, index) =>
        assertNear(riegelSec(effort, times[index].distanceM), seconds),
    );
    assert.deepEqual(
        times.map(({ timeSec }) => formatDuration(timeSec)),
        ["25:00", "52:08", "1:55:01", "3:59:47"],
    );
});

test("case: beside a 400 m in 70 s or a 40 km/h ride, predictions still come from the 5 km", () => {
    const ride = entryOf("ride", typedDraft("cycling", { distanceM: 40_000, elapsedSec: 3600 }));
    const { effort } = predictRaces([entryOf("lap", typedRun(400, 70)), ride, FIVE_KM]);
    assert.deepEqual(effort, { activityId: "five", day: "2026-06-01", distanceM: 5000, timeSec: 1500 });
});

test("the best effort is the one that predicts best, not the one with the fastest pace", () => {
    const slowerButLonger = entryOf("long", typedRun(17_300, 17.3 * 310));
    assert.equal(predictRaces([FIVE_KM, slowerButLonger]).effort.activityId, "long");
});

test("a fast stretch inside an easy run is an effort", () => {
    const { effort } = predictRaces([
        entryOf(
            "tempo",
            lappedRun([
                [900, 2.5],
                [1250, 4],
                [900, 2.5],
            ]),
        ),
    ]);
    assert.deepEqual([effort.distanceM, effort.timeSec], [5000, 1250]);
});

test("nothing is predicted from a short, excluded or impossible run", () => {
    const entries = [
        entryOf("short", typedRun(2900, 700)),
        entryOf("excluded", typedRun(5000, 1200), { excludeFromRecords: true }),
        entryOf("cycled", typedRun(10_000, 1200)),
    ];
    assert.equal(predictRaces(entries), null);
});

test("an effort leaves the window after 90 days, with nothing saved meanwhile", () => {
    const isUsedAfter = (days) =>
        predictRaces(recentEntries([{ entries: { five: FIVE_KM } }], addDays(FIVE_KM.day, days))) !== null;
    assert.deepEqual([-2, -1, 0, 89, 90].map(isUsedAfter), [false, true, true, true, false]);
});

test("an effort predicts its own time for its own distance", () => {
    const { times } = predictRaces([{ runEffort: { distanceM: 5000, timeSec: 1161.3 } }]);
    assert.equal(times[0].timeSec, 1161);
});
