import assert from "node:assert/strict";
import { test } from "node:test";
import legViews from "../../../shared/analysis/legViews.js";
import { sumOf } from "../../../shared/analysis/numbers.js";
import { assertNear, sampledDraft, secondsUpTo, triathlonDraft, typedDraft } from "../../support/drafts.js";

test("each leg is split in its own sport's unit, and a transition not at all", () => {
    const lengths = (units) => legViews(triathlonDraft()).map(({ splits }) => splits?.[units].lengthM);
    assert.deepEqual(lengths("metric"), [100, undefined, 1000, undefined, 1000]);
    assert.deepEqual(lengths("imperial"), [91.44, undefined, 1609.344, undefined, 1609.344]);
    const [paddle] = legViews(sampledDraft("paddling", secondsUpTo(600), (t) => ({ distanceM: 2 * t })));
    assert.equal(paddle.splits.imperial.lengthM, 500);
});

test("a long ride has longer splits and no more chart points than a short one", () => {
    const [{ splits, series }] = legViews(sampledDraft("cycling", secondsUpTo(18_000), (t) => ({ distanceM: 10 * t })));
    assert.deepEqual([splits.metric.lengthM, splits.metric.rows.length], [5000, 36]);
    assert.ok(series.speedMps.length <= 160 && series.speedMps.every((speed) => speed === 10));
});

test("splits add up to the stated totals when the last sample came just before the finish", () => {
    const totals = { elapsedSec: 803, movingSec: 803, distanceM: 2409 };
    const [{ splits }] = legViews(sampledDraft("running", secondsUpTo(800), (t) => ({ distanceM: 3 * t }), { totals }));
    assert.deepEqual([sumOf(splits.metric.rows, "distanceM"), sumOf(splits.metric.rows, "movingSec")], [2409, 803]);
});

test("a dropped sensor is a gap in the chart, and a missing one is no chart", () => {
    const [{ series }] = legViews(
        sampledDraft("strength", secondsUpTo(900), (t) => ({ hr: t > 300 && t < 600 ? null : 120 })),
    );
    assert.deepEqual(new Set(series.hr), new Set([120, null]));
    assert.deepEqual([series.powerW, series.distanceM, series.lat], [null, null, null]);
    assert.deepEqual(legViews(typedDraft("running", { elapsedSec: 60 })), [null]);
});

test("a pool's stepped distance charts as an even pace", () => {
    const [{ series }] = legViews(
        sampledDraft("swimming", secondsUpTo(500), (t) => ({ distanceM: 25 * Math.floor(t / 25) })),
    );
    assert.deepEqual(new Set(series.speedMps), new Set([1]));
});

test("with samples hidden, the views are the same whatever happened in the hidden stretch", () => {
    function viewAround(hiddenSec, hiddenMps) {
        const times = secondsUpTo(1200 + hiddenSec);
        const isHidden = (t) => t > 600 && t < 600 + hiddenSec;
        const inside = (t) => Math.max(0, Math.min(hiddenSec, t - 600));
        const readingsAt = (t) => ({
            distanceM: 3 * (t - inside(t)) + hiddenMps * inside(t),
            ...(isHidden(t)
                ? { hr: 50 * hiddenMps, altitudeM: hiddenSec, lat: 1, lng: 1 }
                : { hr: 140, altitudeM: 5, lat: 2, lng: 2 }),
        });
        const draft = sampledDraft("running", times, readingsAt);
        draft.totals = { elapsedSec: times.at(-1), movingSec: times.at(-1), distanceM: draft.samples.distanceM.at(-1) };
        return legViews(draft, { hidden: Uint8Array.from(times, isHidden) })[0];
    }
    const view = viewAround(20, 2);
    assert.deepEqual(viewAround(500, 4), view);
    assertNear(sumOf(view.splits.metric.rows, "distanceM"), 3600);
    assert.deepEqual(new Set(view.series.lat), new Set([2]));
});
