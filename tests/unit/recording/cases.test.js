import assert from "node:assert/strict";
import { test } from "node:test";

import analyseDraft from "../../../shared/activities/analyseDraft.js";
import legViews from "../../../shared/analysis/legViews.js";
import { ATHLETE } from "../../support/drafts.js";
import recordingRig, { fixAt, instantOf, START_AT, steadyFixes } from "../../support/recordingRig.js";

const WEEK_MS = 7 * 86_400_000;

const totalsOf = ({ totals }) => [totals.elapsedSec, totals.movingSec, Math.round(totals.distanceM)];

function recorded(fixes, endSec, setup) {
    const rig = recordingRig(setup);
    rig.feed(fixes);
    return rig.finish(endSec);
}

const jitterAround = (northM, fromSec, toSec) =>
    steadyFixes(fromSec, toSec, 0).map((_, step) =>
        fixAt(fromSec + step, northM + (step % 2 ? 3 : -3), { speedMps: 0.1 }),
    );

test("case: a pause dates from when movement stopped", () => {
    const draft = recorded([...steadyFixes(0, 1800, 3), ...steadyFixes(2100, 2160, 3, { fromM: 5400 })], 2160);
    assert.deepEqual(totalsOf(draft), [2160, 1860, 5580]);
    assert.deepEqual(draft.pauses, [{ startSec: 1800, endSec: 2100 }]);
    assert.equal(analyseDraft(draft, ATHLETE).movingSec, 1860);
});

test("case: jitter while standing pauses the timer and adds no distance", () => {
    const rig = recordingRig();
    rig.feed(steadyFixes(0, 100, 3), jitterAround(300, 101, 104));
    assert.equal(rig.liveAt(104).status, "recording");
    rig.feed(jitterAround(300, 105, 105));
    assert.equal(rig.liveAt(105).status, "autoPaused");
    rig.feed(jitterAround(300, 106, 160));
    assert.deepEqual(totalsOf(rig.finish(160)), [160, 100, 300]);
});

test("with auto-pause off, standing counts as time but still not as distance", () => {
    const draft = recorded([...steadyFixes(0, 100, 3), ...jitterAround(300, 101, 160)], 160, { autoPause: false });
    assert.deepEqual(totalsOf(draft), [160, 160, 300]);
});

test("auto-pause ends only above 2 km/h", () => {
    const rig = recordingRig();
    rig.feed(steadyFixes(0, 10, 0), steadyFixes(11, 20, 1.9 / 3.6, { fromM: 0 }));
    assert.equal(rig.liveAt(20).status, "autoPaused");
    rig.feed(fixAt(21, 5.4, { speedMps: 2.1 / 3.6 }));
    assert.equal(rig.liveAt(21).status, "recording");
});

test("a fix without a speed does not end a stop by jitter alone", () => {
    const draft = recorded([...steadyFixes(0, 10, 0), fixAt(11, 3), fixAt(12, -3)], 12);
    assert.deepEqual(totalsOf(draft), [12, 0, 0]);
});

test("switching auto-pause midway changes only what follows", () => {
    const rig = recordingRig({ autoPause: false });
    rig.feed(steadyFixes(0, 30, 0));
    rig.press("options", 30, { changes: { autoPause: true } });
    rig.feed(steadyFixes(31, 50, 0));
    rig.press("options", 50, { changes: { autoPause: false } });
    assert.deepEqual(rig.finish(60).pauses, [{ startSec: 30, endSec: 50 }]);
});

test("a phone that reports every speed as 0 still records the run", () => {
    const fixes = steadyFixes(0, 700, 3).map((fix) => ({ ...fix, speedMps: 0 }));
    assert.deepEqual(totalsOf(recorded(fixes, 700)), [700, 700, 2100]);
});

test("case: a tunnel keeps its time and distance, and shows as GPS lost", () => {
    const rig = recordingRig();
    rig.feed(steadyFixes(0, 100, 3));
    const { status, signal, speedMps, whole } = rig.liveAt(130);
    assert.deepEqual([status, signal, speedMps, whole.movingSec], ["recording", "lost", null, 130]);
    rig.feed(fixAt(160, 480, { speedMps: 0 }));
    assert.deepEqual(totalsOf(rig.finish(160)), [160, 160, 480]);
});

test("case: a 12 s hole in delivery neither pauses nor loses distance", () => {
    const draft = recorded([...steadyFixes(0, 50, 3), ...steadyFixes(62, 100, 3)], 100);
    assert.deepEqual([...totalsOf(draft), draft.pauses], [100, 100, 300, []]);
});

test("case: fixes give the same result singly and in batches, whatever is pressed meanwhile", () => {
    const fixes = [
        ...steadyFixes(1, 150, 3),
        ...jitterAround(450, 151, 180),
        ...steadyFixes(181, 300, 3, { fromM: 453 }),
    ];
    const presses = { 45: "lap", 203: "pause", 226: "resume" };
    const [singly, batched] = [1, 10].map((size) => {
        const rig = recordingRig();
        for (let second = 1; second <= 300; second++) {
            if (second % size === 0) rig.deliver(fixes.slice(second - size, second));
            if (presses[second]) rig.press(presses[second], second);
        }
        return rig.finish(300);
    });
    assert.deepEqual(batched, singly);
    assert.deepEqual(totalsOf(singly), [300, 247, 735]);
});

for (const [name, offsetMs] of [
    ["case: fixes stamped 1,024 weeks behind", -1024 * WEEK_MS],
    ["fixes stamped a minute behind", -60_000],
    ["fixes stamped an hour ahead", 3_600_000],
]) {
    test(`${name} are moved onto the phone's clock`, () => {
        const rig = recordingRig();
        for (const fix of steadyFixes(0, 300, 3)) rig.deliver([{ ...fix, at: fix.at + offsetMs }], fix.at);
        const draft = rig.finish(300);
        assert.deepEqual([draft.startAt, draft.pauses, draft.totals.movingSec], [START_AT, [], 300]);
        assert.ok(Math.abs(draft.totals.distanceM - 900) < 3.1);
    });
}

test("a batch that arrives minutes late keeps its own timestamps", () => {
    const rig = recordingRig();
    rig.feed(steadyFixes(0, 100, 3));
    rig.deliver(steadyFixes(101, 200, 3), instantOf(400));
    rig.deliver(steadyFixes(201, 400, 3), instantOf(400));
    assert.deepEqual(rig.finish(400), recorded(steadyFixes(0, 400, 3), 400));
});

test("a position cached long before the start is not part of the track", () => {
    const rig = recordingRig();
    rig.deliver([fixAt(-900, -1000)], START_AT);
    rig.feed(steadyFixes(100, 200, 3, { fromM: 0 }));
    assert.deepEqual(totalsOf(rig.finish(200)), [200, 200, 300]);
});

test("case: one wild fix is dropped, the next is kept, and no record comes of it", () => {
    const fixes = steadyFixes(0, 600, 1.4).with(300, fixAt(300, 520, { accuracyM: 10, speedMps: 1.4 }));
    const draft = recorded(fixes, 600);
    assert.deepEqual(totalsOf(draft), [600, 600, 840]);
    assert.deepEqual([...draft.samples.timeSec.slice(299, 301)], [299, 301]);
    assert.equal(Math.round(analyseDraft(draft, ATHLETE).legs[0].best.fastestSec[400]), 286);
});

test("a fix is dropped when its accuracy is worse than 30 m, or unknown", () => {
    const fixes = [30, 30.1, null, 5].map((accuracyM, second) => fixAt(second, 3 * second, { accuracyM }));
    assert.deepEqual([...recorded(fixes, 3).samples.timeSec], [0, 3]);
});

for (const [name, count] of [
    ["case: a first fix", 1],
    ["the first five fixes", 5],
]) {
    test(`${name} 1 km off: the track starts at the true place`, () => {
        const wrong = steadyFixes(0, count - 1, 3, { fromM: -1000 });
        const draft = recorded([...wrong, ...steadyFixes(count, count + 100, 3, { fromM: 0 })], count + 100);
        assert.equal(Math.round(draft.totals.distanceM), 300);
        assert.deepEqual([draft.samples.timeSec[1], draft.samples.lat[0], draft.samples.lat[1]], [count, NaN, 47]);
    });
}

test("a wrong first fix after a tunnel is taken back", () => {
    const draft = recorded([...steadyFixes(0, 100, 3), fixAt(160, -200), ...steadyFixes(161, 200, 3)], 200);
    assert.deepEqual(totalsOf(draft), [200, 200, 600]);
});

test("case: the speed limit is that of the triathlon leg under way", () => {
    const rig = recordingRig({ sport: "triathlon", autoPause: false });
    rig.feed(steadyFixes(0, 20, 1));
    rig.press("stage", 10, { index: 1 });
    rig.press("stage", 20, { index: 2 });
    rig.press("stage", 80, { index: 3 });
    rig.deliver(steadyFixes(21, 85, 18, { fromM: 38 }));
    const { legs } = analyseDraft(rig.finish(85), ATHLETE);
    assert.deepEqual(
        legs.map((leg) => Math.round(leg.distanceM)),
        [10, 10, 1080, 0],
    );
});

test("case: altitude noise is no climb, and a steady rise is", () => {
    const gainOf = (altitudeAt) => {
        const fixes = steadyFixes(0, 599, 3).map((fix, index) => ({ ...fix, altitudeM: altitudeAt(index) }));
        return Math.round(analyseDraft(recorded(fixes, 599), ATHLETE).elevGainM);
    };
    assert.equal(
        gainOf((index) => 100 + 2 * (index % 2)),
        0,
    );
    assert.equal(
        gainOf((index) => 100 + (50 * index) / 599),
        50,
    );
});

test("case: splits from sparse fixes add up to the totals", () => {
    const draft = recorded(steadyFixes(0, 630, 4, { stepSec: 7 }), 630);
    assert.deepEqual(totalsOf(draft), [630, 630, 2520]);
    assert.deepEqual(
        legViews(draft)[0].splits.metric.rows.map((row) => row.movingSec),
        [250, 250, 130],
    );
});
