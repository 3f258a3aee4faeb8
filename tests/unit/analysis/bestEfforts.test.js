import assert from "node:assert/strict";
import { test } from "node:test";
import seededRandom from "../../../dev/seed/drafts/random.js";
import analyseDraft from "../../../shared/activities/analyseDraft.js";
import { assertNear, ATHLETE, sampledDraft, secondsUpTo, typedDraft } from "../../support/drafts.js";

const bestOf = (draft) => analyseDraft(draft, ATHLETE).legs[0].best;

/** Half an hour of surges, dropouts and holes. */
function raggedRun(seed) {
    const random = seededRandom(seed);
    const holeAt = random.between(200, 1500);
    const times = secondsUpTo(1800).filter((t) => !random.chance(0.03) && (t < holeAt || t > holeAt + 90));
    let distanceM = 0;
    let level = 1;
    return sampledDraft("running", times, () => {
        if (random.chance(0.02)) level = random.between(0.4, 1.6);
        distanceM += level * random.between(3, 5);
        return { distanceM, powerW: random.chance(0.05) ? null : Math.round(level * random.between(200, 300)) };
    });
}

function everyPowerWindow({ timeSec, powerW }, seconds) {
    const slots = new Array(timeSec.at(-1) - timeSec[0] + 1).fill(0);
    timeSec.forEach((t, index) => (slots[t - timeSec[0]] = powerW[index] || 0));
    const meanFrom = (_, start) => slots.slice(start, start + seconds).reduce((a, b) => a + b) / seconds;
    return Math.max(...slots.slice(seconds - 1).map(meanFrom));
}

function everyStart({ timeSec, distanceM }, metres) {
    const timeFrom = (fromM, start) => {
        const end = distanceM.findIndex((reached) => reached >= fromM + metres);
        if (end < 0) return Infinity;
        const share = (fromM + metres - distanceM[end - 1]) / (distanceM[end] - distanceM[end - 1]);
        return timeSec[end - 1] + share * (timeSec[end] - timeSec[end - 1]) - timeSec[start];
    };
    return Math.min(...distanceM.map(timeFrom));
}

test("the searches that skip ahead find what trying every window finds", () => {
    for (let seed = 1; seed <= 12; seed++) {
        const draft = raggedRun(seed);
        const { powerW, fastestSec } = bestOf(draft);
        for (const seconds of [1, 5, 30, 300, 1200])
            assertNear(powerW[seconds], everyPowerWindow(draft.samples, seconds), 1e-9);
        for (const metres of [400, 1000, 3000]) assertNear(fastestSec[metres], everyStart(draft.samples, metres), 0.05);
    }
});

test("a pool watch's stepped distance gives no length for free", () => {
    const swim = sampledDraft("swimming", secondsUpTo(600), (t) => ({ distanceM: 25 * Math.floor(t / 30) }));
    assertNear(bestOf(swim).fastestSec[100], 120);
});

test("a manual entry is one whole effort: it sets the distance that it is, and none inside it", () => {
    const typed = (distanceM, elapsedSec) => bestOf(typedDraft("running", { distanceM, elapsedSec })).fastestSec;
    assert.deepEqual(typed(5000, 1500), { 5000: 1500 });
    assert.deepEqual(typed(7000, 2100), {});
    assertNear(typed(5100, 1530)[5000], 1500);
    assertNear(typed(13.1 * 1609.344, 6000)[21_097], 6004, 1);
});

test("a drive saved as a run sets no record", () => {
    assert.deepEqual(bestOf(sampledDraft("running", secondsUpTo(600), (t) => ({ distanceM: 25 * t }))).fastestSec, {});
});
