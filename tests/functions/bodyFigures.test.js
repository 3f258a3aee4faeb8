import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { moveAllBodyFigures } from "../../functions/src/activities/moveBodyFigures.js";
import readBodyFigures from "../../functions/src/activities/readBodyFigures.js";
import readDailyLoads from "../../functions/src/progress/readDailyLoads.js";
import runHooks from "../../functions/src/runHooks.js";
import { activityPath, ownAnalysisPath } from "../../shared/activities/paths.js";
import { coachSettingsPath } from "../../shared/insights/paths.js";
import { DAY_MS } from "../../shared/time/days.js";
import { storedOf, typedRun } from "../support/progress.js";
import { addRun, openCommunity } from "../support/social.js";

const OLD_FIGURES = { kcal: 333, load: 44, loadSource: "hr" };

/** Stores a run as version 0.1.0 did, with figures that no new analysis would give. */
async function storeOldRun({ db }, athlete) {
    const id = `${athlete.id}_${randomUUID()}`;
    const { activity, own } = storedOf(typedRun(5000, 1500), {}, athlete);
    const { body, ...oldOwn } = own;
    const old = { ...activity, ...OLD_FIGURES, legs: [{ ...activity.legs[0], ...OLD_FIGURES, vo2max: 41.5 }] };
    await Promise.all([db.doc(activityPath(id)).set(old), db.doc(ownAnalysisPath(id)).set(oldOwn)]);
    return { ...old, id };
}

async function assertMoved({ context, read }, old) {
    const stored = await read(activityPath(old.id));
    assert.doesNotMatch(JSON.stringify(stored), /"(kcal|load|loadSource|vo2max)"/);
    const { medals, ...ownersView } = await readBodyFigures(context.db, stored);
    assert.deepEqual(ownersView, old);
}

test("figures that version 0.1.0 wrote on an activity leave it at its next event, and stay the same for its owner", async () => {
    const community = await openCommunity(1);
    const { context, athletes } = community;
    const old = await storeOldRun(context, athletes[0]);
    assert.deepEqual(await readBodyFigures(context.db, old), old);

    for (const before of [null, old]) {
        await runHooks("onActivity", context, { activityId: old.id, ownerId: old.ownerId, before, after: old });
        await assertMoved(community, old);
        assert.deepEqual(await readDailyLoads(context.db, old.ownerId, old.day, old.day), { [old.day]: 44 });
    }
});

test("the operator's sweep moves every old activity's figures, over several pages, and then finds none", async () => {
    const community = await openCommunity(2);
    const { context, athletes } = community;
    const runs = await Promise.all(Array.from({ length: 23 }, (_, index) => storeOldRun(context, athletes[index % 2])));
    assert.equal(await moveAllBodyFigures(context), 23);
    await Promise.all(runs.map((old) => assertMoved(community, old)));
    assert.equal(await moveAllBodyFigures(context), 0);
});

test("the owner's export and AI coach get the calories and load, also of a run from long ago", async () => {
    const sent = [];
    const { context, athletes, call } = await openCommunity(1);
    const [athlete] = athletes;
    for (const daysAgo of [1, 200]) await addRun(context, athlete, { startAt: Date.now() - daysAgo * DAY_MS });

    const { rows } = await call(athlete, "exportRecords", null, { section: "activities", after: null });
    const figuresOf = ({ kcal, load, legs }) => `${kcal} ${load} ${legs[0].vo2max}`;
    assert.deepEqual(rows.map(figuresOf), ["322 42 38.3", "322 42 38.3"]);

    context.gateways.ai = { complete: async (messages) => sent.push(messages) && "Keep going." };
    await context.db.doc(coachSettingsPath(athlete.id)).set({ mode: "ai" });
    await call(athlete, "askCoach", null, { id: randomUUID(), text: "How am I doing?" });
    const { latestActivities } = JSON.parse(sent[0][1].content).summary;
    assert.deepEqual(
        latestActivities.map(({ load }) => load),
        rows.map(({ load }) => load),
    );
});
