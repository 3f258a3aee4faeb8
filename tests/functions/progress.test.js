import assert from "node:assert/strict";
import { test } from "node:test";
import storeActivity from "../../functions/src/activities/storeActivity.js";
import readDocument from "../../functions/src/common/readDocument.js";
import countActivity from "../../functions/src/progress/countActivity.js";
import readProgress from "../../functions/src/progress/readProgress.js";
import { gearTotalsPath } from "../../shared/progress/paths.js";
import countServerUse from "../support/countServerUse.js";
import { triathlonDraft } from "../support/drafts.js";
import { gearItem, noonOf, raceOf, typedRun } from "../support/progress.js";
import { isolatedContext, newAthlete } from "../support/server.js";

const context = isolatedContext();
const { db } = context;

async function newLog() {
    const athlete = await newAthlete(context);
    const uid = athlete.id;
    const count = (activityId) => countActivity(context, { activityId, ownerId: uid });
    const store = (draft, fields) => storeActivity(context, { draft, athlete, fields });
    return {
        uid,
        count,
        store,
        put: (path, data) => db.doc(`users/${uid}/${path}`).set(data),
        save: (draft, fields) => store(draft, fields).then((id) => count(id).then(() => id)),
        edit: (id, changes) =>
            db
                .doc(`activities/${id}`)
                .update(changes)
                .then(() => count(id)),
        remove: (id) =>
            db
                .doc(`activities/${id}`)
                .delete()
                .then(() => count(id)),
    };
}

const activity = (id) => readDocument(db, `activities/${id}`);
const fiveKmMedal = async (id) => (await activity(id)).medals?.find(({ key }) => key === "running:fastest:5000")?.value;

test("a medal moves to a faster run, and back across years when that is excluded or deleted", async () => {
    const log = await newLog();
    const old = await log.save(typedRun(5000, 1500, { startAt: noonOf("2019-03-03") }));
    const fast = await log.save(typedRun(5000, 1400));
    assert.deepEqual([await fiveKmMedal(old), await fiveKmMedal(fast)], [undefined, 1400]);

    await log.edit(fast, { excludeFromRecords: true });
    assert.deepEqual([await fiveKmMedal(old), await fiveKmMedal(fast)], [1500, undefined]);

    await log.edit(fast, { excludeFromRecords: false });
    await log.remove(fast);
    assert.deepEqual([await fiveKmMedal(old), await activity(fast)], [1500, null]);
});

test("a medal does not bring back a deleted activity whose own event is late", async () => {
    const log = await newLog();
    const [slow, fast] = [await log.save(typedRun(5000, 1500)), await log.save(typedRun(5000, 1400))];
    await db.doc(`activities/${slow}`).delete();
    await log.remove(fast);
    assert.equal(await activity(slow), null);
});

test("a watch's new activity gets the default gear once; history and the athlete's own choice are left alone", async () => {
    const log = await newLog();
    await log.put("gear/shoes", gearItem({ defaultFor: ["running"] }));
    const fromWatch = typedRun(5000, 1500, { source: "watch" });

    const run = await log.save(fromWatch);
    const race = await log.save(triathlonDraft({ source: "watch" }));
    await log.save(fromWatch, { isHistory: true });
    await log.save(typedRun(5000, 1500));
    const shoesM = async () => (await readDocument(db, gearTotalsPath(log.uid))).byGear.shoes.distanceM;
    assert.deepEqual([(await activity(run)).gearId, (await activity(race)).legGear], ["shoes", { running: "shoes" }]);
    assert.equal(await shoesM(), 14_000);

    await log.edit(run, { gearId: null });
    assert.deepEqual([(await activity(run)).gearId, await shoesM()], [null, 9000]);
});

test("a new title writes nothing, and neither does an event that outlives its account", async () => {
    const log = await newLog();
    const renamed = await log.save(typedRun(5000, 1500));
    await db.doc(`activities/${renamed}`).update({ title: "Another name" });
    assert.equal((await countServerUse(() => log.count(renamed))).writes, 0);

    const late = await log.store(typedRun(5000, 1400));
    await db.doc(`accounts/${log.uid}`).delete();
    assert.equal((await countServerUse(() => log.count(late))).writes, 0);
});

test("the server reads predictions, volume, races and goals as of a day", async () => {
    const log = await newLog();
    await log.save(typedRun(5000, 1500));
    await log.put("goals/run", { sport: "running", metric: "distance", target: 20_000 });
    await log.put("races/spring", raceOf());

    const { predictions, weeks, races, goals } = await readProgress(db, log.uid, "2026-06-03");
    assert.deepEqual(
        [predictions.times[1].timeSec, weeks.length, races[0].id, goals[0].done],
        [3128, 12, "spring", 5000],
    );

    const later = await readProgress(db, log.uid, "2026-08-30");
    assert.deepEqual([later.predictions, later.races, later.goals[0].done], [null, [], 0]);
});
