import assert from "node:assert/strict";
import { test } from "node:test";
import analyseDraft from "../../../shared/activities/analyseDraft.js";
import { combineLaps } from "../../../shared/analysis/laps.js";
import { assertNear, ATHLETE, lappedRun, sampledDraft, secondsUpTo } from "../../support/drafts.js";

const lapsOf = (draft) => analyseDraft(draft, ATHLETE).laps;
const initials = (draft) =>
    lapsOf(draft)
        .map(({ zone }) => zone?.[0] ?? "-")
        .join("");
const repeated = (count, ...rows) => Array.from({ length: count }, () => rows).flat();
const kilometresIn = (...times) => times.map((seconds) => [seconds, 1000 / seconds]);

test("repeats are found from pace, with jogged and with standing rests", () => {
    for (const restMps of [2.4, 0.2]) {
        assert.equal(
            initials(lappedRun([[600, 2.9], ...repeated(4, [180, 4.4], [90, restMps]), [500, 2.7]])),
            "wiririricc",
        );
    }
});

test("repeats are found from power on a trainer", () => {
    const laps = secondsUpTo(1200, 300).map((startSec) => ({ startSec, durationSec: 300, zone: null }));
    const ride = sampledDraft("cycling", secondsUpTo(1500), (t) => ({ powerW: t % 600 < 300 ? 140 : 280 }), { laps });
    assert.equal(initials(ride), "wiric");
});

test("in a pool, rests at the wall are recoveries without a distance, and every swim between them is a repeat", () => {
    const swim = lappedRun(
        [
            [50, 1],
            [20, 0.1],
            [70, 0.7],
            [20, 0.1],
            [50, 1],
        ],
        { sport: "swimming" },
    );
    swim.laps = swim.laps.map((lap, index) => (index % 2 === 0 ? { ...lap, distanceM: 50 } : lap));
    assert.equal(initials(swim), "iriri");
    assert.equal(lapsOf(swim)[1].distanceM, null);
});

test("steady laps have no zone, nor have automatic laps over hills; kilometres on and off do", () => {
    assert.equal(initials(lappedRun(kilometresIn(300, 305, 296, 310, 299))), "-----");
    assert.equal(initials(lappedRun(kilometresIn(400, 280, 290, 420, 410, 285, 400))), "-------");
    assert.equal(initials(lappedRun(kilometresIn(340, 240, 340, 240, 340, 240, 340))), "wiriric");
});

test("the source's zones are kept, unless a watch calls every lap an interval", () => {
    assert.equal(
        initials(
            lappedRun([
                [300, 3, "warmup"],
                [300, 3, "interval"],
                [300, 3],
            ]),
        ),
        "wi-",
    );
    const blanket = repeated(4, [300, 3, "interval"]);
    assert.equal(initials(lappedRun(blanket)), "----");
    assert.equal(initials(lappedRun(blanket, { source: "gps" })), "iiii");
});

test("a lap's figures come from the samples, and leave out its pauses", () => {
    const [, lap] = lapsOf(
        lappedRun(
            [
                [100, 3],
                [200, 4],
            ],
            { pauses: [{ startSec: 150, endSec: 170 }] },
        ),
    );
    assert.deepEqual([lap.durationSec, lap.movingSec, lap.distanceM, lap.avgHr], [200, 180, 800, 150]);
});

test("laps taken together are weighted by time", () => {
    const { avgHr, speedMps } = combineLaps([
        { movingSec: 100, distanceM: 500, avgHr: 180 },
        { movingSec: 300, distanceM: 700, avgHr: 140 },
    ]);
    assert.deepEqual([avgHr, speedMps], [150, 3]);
});

test("more than 400 laps are joined to their neighbours, and still add up", () => {
    const laps = lapsOf(lappedRun(repeated(500, [4, 3])));
    assert.equal(laps.length, 250);
    assertNear(combineLaps(laps).distanceM, 6000);
});
