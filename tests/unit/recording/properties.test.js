import assert from "node:assert/strict";
import { test } from "node:test";
import { array, assert as check, boolean, constantFrom, integer, oneof, option, property, record } from "fast-check";

import analyseDraft from "../../../shared/activities/analyseDraft.js";
import { sumOf } from "../../../shared/analysis/numbers.js";
import { replayLog } from "../../../shared/recording/recording.js";
import { TRIATHLON_SEGMENTS } from "../../../shared/sports.js";
import { ATHLETE } from "../../support/drafts.js";
import recordingRig, { fixAt, instantOf } from "../../support/recordingRig.js";

const SEEDED = { seed: 20_260_501, numRuns: 400 };

const between = (min, max) => integer({ min, max });
const mostly = (usual, rare) => oneof({ arbitrary: usual, weight: 6 }, { arbitrary: rare, weight: 1 });

const step = record({
    action: mostly(
        constantFrom("fix", "fix", "fix", "reading", "resume"),
        constantFrom("pause", "lap", "tag", "stage", "undoStage", "options", "finish", "restart"),
    ),
    // The phone's clock may jump either way.
    afterMs: mostly(between(0, 3000), between(-5000, 400_000)),
    lateMs: mostly(between(0, 900), between(0, 20_000)),
    stepM: mostly(between(0, 6), between(-2000, 2000)),
    accuracyM: mostly(between(3, 30), between(31, 200)),
    speedMps: option(constantFrom(0, 0.4, 3)),
    hr: option(between(60, 200)),
    on: boolean(),
});

const session = record({
    sport: constantFrom("running", "cycling", "triathlon"),
    autoPause: boolean(),
    steps: array(step, { maxLength: 250, size: "max" }),
});

function perform({ steps, ...setup }, { restarts }) {
    const rig = recordingRig(setup);
    let second = 0;
    let northM = 0;
    for (const { action, afterMs, lateMs, stepM, accuracyM, speedMps, hr, on } of steps) {
        second += afterMs / 1000;
        northM += stepM;
        const fields = {
            reading: { values: { hr } },
            tag: { zone: on ? "interval" : null },
            stage: { index: rig.recording.stageStarts.length },
            options: { changes: { autoPause: on } },
        };
        if (action === "fix")
            rig.deliver([fixAt(second - lateMs / 1000, northM, { accuracyM, speedMps })], instantOf(second));
        else if (action !== "restart") rig.press(action, second, fields[action]);
        else if (restarts) rig.recording = replayLog(rig.log()).recording;
    }
    return { live: rig.liveAt(second), draft: rig.finish(second), recording: rig.recording };
}

const forAnySession = (verify) =>
    check(
        property(session, (given) => verify(perform(given, { restarts: true }), given)),
        SEEDED,
    );

test("segments and laps add up to the totals", () => {
    forAnySession(({ draft }) => {
        const figures = analyseDraft(draft, ATHLETE);
        assert.deepEqual(
            draft.segments.map(({ kind }) => kind),
            TRIATHLON_SEGMENTS.slice(0, draft.segments.length).map(({ kind }) => kind),
        );
        for (const parts of [figures.legs, figures.laps].filter((list) => list.length > 0)) {
            assert.ok(parts.every((part) => part.durationSec > 0));
            assert.equal(sumOf(parts, "durationSec"), figures.elapsedSec);
            assert.equal(sumOf(parts, "movingSec"), figures.movingSec);
            assert.ok(Math.abs(sumOf(parts, "distanceM") - figures.distanceM) <= 0.05 * parts.length + 1e-6);
        }
    });
});

test("moving time never exceeds elapsed time, and samples only go forward", () => {
    forAnySession(({ live, draft: { totals, samples } }) => {
        assert.ok(totals.movingSec >= 0 && totals.movingSec <= totals.elapsedSec);
        for (const span of [live.whole, live.lap, live.stage].filter(Boolean)) {
            assert.ok(span.movingSec >= 0 && span.movingSec <= span.durationSec);
        }
        for (let index = 1; index < samples?.timeSec.length; index++) {
            assert.ok(samples.timeSec[index] > samples.timeSec[index - 1]);
            assert.ok(!(samples.distanceM?.[index] < samples.distanceM?.[index - 1] - 1e-9));
        }
    });
});

test("a restored recording equals an unbroken one", () => {
    forAnySession((restored, given) => assert.deepEqual(restored, perform(given, { restarts: false })));
});
