import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { coachSettingsPath } from "../../shared/insights/paths.js";
import { DAY_MS } from "../../shared/time/days.js";
import { addRun, openCommunity } from "../support/social.js";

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
