import assert from "node:assert/strict";
import { test } from "node:test";
import addActivity from "../../dev/seed/addActivity.js";
import readBodyFigures from "../../functions/src/activities/readBodyFigures.js";
import catchUpWatch from "../../functions/src/coaching/catchUpWatch.js";
import coaching from "../../functions/src/coaching/index.js";
import readPlans from "../../functions/src/coaching/readPlans.js";
import syncPlan from "../../functions/src/coaching/syncPlan.js";
import readDocument from "../../functions/src/common/readDocument.js";
import readRows from "../../functions/src/common/readRows.js";
import runHooks from "../../functions/src/runHooks.js";
import { linkPath } from "../../shared/coaching/links.js";
import { planPath, syncStatusOf } from "../../shared/coaching/plans.js";
import { inboxItems } from "../../shared/queries/social.js";
import { addDays, dayAtOffset } from "../../shared/time/days.js";
import { linkCoach, TWO_REPEATS, twoRepeatsRun } from "../support/coaching.js";
import { callAs, newAthlete } from "../support/server.js";
import { connectWatch, isolatedWatch } from "../support/watch.js";

const { context, watchOf } = await isolatedWatch();
const { db } = context;
const day = (offset) => addDays(dayAtOffset(Date.now(), 0), offset);
const [YESTERDAY, TOMORROW, LATER] = [-1, 1, 2].map(day);
const PLAN_ID = "the-plan";

async function coached() {
    const [coach, athlete] = await Promise.all([newAthlete(context), newAthlete(context)]);
    await linkCoach(context, coach, athlete);
    const uid = athlete.id;
    const ref = db.doc(planPath(uid, PLAN_ID));
    const stored = async () => (await ref.get()).data() ?? null;
    const fire = (before, after) =>
        coaching.triggers.workoutPlanWritten.run(context, { params: { uid, planId: PLAN_ID }, before, after });

    /** Writes the plan as its coach would (null cancels it), and delivers the event twice. */
    async function write(changes) {
        const before = await stored();
        const first = { ...TWO_REPEATS, athleteId: uid, coachId: coach.id, date: TOMORROW };
        await (changes
            ? ref.set({ ...(before ?? first), ...changes, editedAt: (before?.editedAt ?? 0) + 1 })
            : ref.delete());
        const after = await stored();
        await fire(before, after);
        await fire(before, after);
    }

    return {
        coach,
        athlete,
        write,
        stored,
        sync: () => stored().then((plan) => [syncStatusOf(plan), plan.syncFailure]),
        onWatch: async () => (await watchOf(uid).workouts()).map((each) => `${each.day} ${each.name}`),
        retryAs: ({ id }) => callAs(context, id, "retryWorkoutSync", { athleteId: uid, planId: PLAN_ID }),
        async summary() {
            await stored().then((plan) => fire(plan, plan));
            return (await readDocument(db, linkPath(coach.id, uid))).summary;
        },
    };
}

async function changeActivity({ id: activityId, ownerId }, changes) {
    const ref = db.doc(`activities/${activityId}`);
    const before = (await ref.get()).data();
    await (changes ? ref.update(changes) : ref.delete());
    await runHooks("onActivity", context, { activityId, ownerId, before, after: (await ref.get()).data() ?? null });
}

test("the watch follows a plan that is assigned, moved, edited and cancelled, and the athlete hears of each once", async () => {
    const { athlete, write, sync, onWatch } = await coached();
    const told = async () =>
        (await readRows(db, inboxItems({ uid: athlete.id }))).map(({ text }) => text.split(" ")[0]);
    await connectWatch(context, athlete.id);
    await write({});
    assert.deepEqual(await sync(), ["sent", null]);
    const [warmup, block] = (await watchOf(athlete.id).workouts())[0].workout.steps;
    assert.deepEqual([warmup.targetLow, warmup.targetHigh, block.times, block.steps[0].distanceM], [120, 148, 2, 800]);

    await write({ date: LATER });
    await write({ name: "Renamed" });
    assert.deepEqual([await onWatch(), await told()], [[`${LATER} Renamed`], ["changed", "moved", "planned"]]);
    await write(null);
    assert.deepEqual([await onWatch(), await told()], [[], ["cancelled"]]);
});

test("each failure has its reason, and retries by athlete and coach leave one copy", async () => {
    const { coach, athlete, write, sync, onWatch, retryAs } = await coached();
    const watch = watchOf(athlete.id);
    await write({});
    assert.deepEqual(await sync(), ["failed", "notConnected"]);

    await connectWatch(context, athlete.id);
    await watch.fail({ how: "loseAnswer", matching: "workouts" });
    assert.deepEqual(await retryAs(athlete), { failure: "platform" });
    await watch.recover();
    await Promise.all([retryAs(athlete), retryAs(coach)]);
    assert.deepEqual([await sync(), await onWatch()], [["sent", null], [`${TOMORROW} Track 800s`]]);

    await watch.expire();
    await write({ name: "Renamed" });
    assert.deepEqual(await sync(), ["failed", "expired"]);
    await write({ steps: ["nonsense"] });
    assert.deepEqual(await sync(), ["failed", "unreadable"]);

    await assert.rejects(retryAs(await newAthlete(context)), { code: "not-found" });
    await callAs(context, athlete.id, "changeCoachLink", { action: "leave", coachId: coach.id });
    await assert.rejects(retryAs(coach), { code: "not-found" });
});

test("a watch that is connected late gets what it lacks, and loses what was cancelled meanwhile", async () => {
    const { athlete, write, onWatch } = await coached();
    const connect = () => connectWatch(context, athlete.id).then(() => catchUpWatch(context, athlete.id));
    await write({});
    await connect();
    await watchOf(athlete.id).expire();
    await write(null);
    assert.deepEqual(await onWatch(), [`${TOMORROW} Track 800s`]);
    await connect();
    assert.deepEqual(await onWatch(), []);
});

test("a slow send does not leave an old version, or a cancelled one, on the watch", async () => {
    for (const [changes, expected] of [
        [{ name: "Newer" }, [`${TOMORROW} Newer`]],
        [null, []],
    ]) {
        const { athlete, write, onWatch } = await coached();
        await connectWatch(context, athlete.id);
        await write({});
        let overtaken = null;
        const { watch } = context.gateways;
        const putWorkout = (...input) => (overtaken ??= write(changes)).then(() => watch.putWorkout(...input));
        await syncPlan({ ...context, gateways: { watch: { ...watch, putWorkout } } }, athlete.id, PLAN_ID);
        assert.deepEqual(await onWatch(), expected);
    }
});

test("an activity becomes its plan's result, which the coach loses while it is private", async () => {
    const { athlete, write, stored, summary } = await coached();
    const ownResult = async () => (await readPlans(db, athlete.id, YESTERDAY, YESTERDAY))[0].result;
    await write({ date: YESTERDAY });
    const activity = await addActivity(context, { athlete, draft: twoRepeatsRun({ startAt: Date.parse(YESTERDAY) }) });
    const { result } = await stored();
    assert.deepEqual([result.activityId, result.share], [activity.id, 1]);
    assert.deepEqual(
        result.steps.map(({ verdict }) => verdict),
        ["on", "on", null, "easier", null, null],
    );
    const shared = await summary();
    assert.deepEqual(
        [shared.lastActivity.id, shared.loads, shared.plans[PLAN_ID].result],
        [activity.id, { [YESTERDAY]: (await readBodyFigures(db, activity)).load }, { share: 1 }],
    );

    await changeActivity(activity, { visibility: "private", listed: false });
    const hidden = await summary();
    assert.deepEqual([hidden.lastActivity, hidden.loads, hidden.plans[PLAN_ID].result], [null, {}, null]);
    assert.deepEqual([(await stored()).result, await ownResult()], [null, result]);

    await changeActivity(activity, null);
    assert.equal(await ownResult(), null);
});

test("a result follows a plan that is moved, and an activity that names it from another day", async () => {
    const { athlete, write, stored } = await coached();
    const matchedId = async () => (await stored()).result?.activityId;
    const activity = await addActivity(context, { athlete, draft: twoRepeatsRun({ startAt: Date.parse(YESTERDAY) }) });
    await write({ date: YESTERDAY });
    assert.equal(await matchedId(), activity.id);
    await write({ date: TOMORROW });
    assert.equal(await matchedId(), undefined);
    await changeActivity(activity, { planId: PLAN_ID });
    assert.equal(await matchedId(), activity.id);
    await changeActivity(activity, { planId: "not/an/id" });
    assert.equal(await matchedId(), undefined);
});
