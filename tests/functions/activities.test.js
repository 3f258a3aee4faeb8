import assert from "node:assert/strict";
import { test } from "node:test";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import deleteActivity from "../../backend/activities/deleteActivity.js";
import editActivity from "../../backend/activities/editActivity.js";
import loadDraft from "../../backend/activities/loadDraft.js";
import saveActivity from "../../backend/activities/saveActivity.js";
import { connection } from "../../backend/connection.js";
import { forgetAllCopies } from "../../backend/data/storedCopies.js";
import { outbox, readQueuedDocument } from "../../backend/outbox/outbox.js";
import removeLeftovers from "../../functions/src/activities/removeLeftovers.js";
import storeActivity from "../../functions/src/activities/storeActivity.js";
import readDocument from "../../functions/src/common/readDocument.js";
import readRows from "../../functions/src/common/readRows.js";
import { activityPath, ownAnalysisPath } from "../../shared/activities/paths.js";
import storedDraft from "../../shared/activities/storedDraft.js";
import { samplePartsOf } from "../../shared/queries/activities.js";
import { connectAs } from "../support/client.js";
import { lappedRun } from "../support/drafts.js";
import { dumpDatabase, eventually, isolatedContext, liveContext, newAthlete } from "../support/server.js";

const draft = lappedRun([
    [300, 3, "warmup"],
    [200, 4, "interval"],
]);
const drained = () => eventually(() => assert.deepEqual(outbox.getState().entries, []));

async function readDraft(db, activityId) {
    const [activity, own, sampleParts] = await Promise.all([
        readDocument(db, activityPath(activityId)),
        readDocument(db, ownAnalysisPath(activityId)),
        readRows(db, samplePartsOf({ activityId })),
    ]);
    return activity && own && storedDraft({ activity, own, sampleParts });
}

test("the server stores a draft and reads it back, but not for a deleted account", async () => {
    const context = isolatedContext();
    const athlete = await newAthlete(context);
    const id = await storeActivity(context, { draft, athlete });
    assert.deepEqual((await readDraft(context.db, id)).samples, draft.samples);

    await context.db.doc(`accounts/${athlete.id}`).delete();
    assert.equal(await storeActivity(context, { draft, athlete }), null);
    assert.equal((await context.db.collection("activities").get()).size, 1);
});

test("leftovers are removed only once the activity is gone, however often the event comes", async () => {
    const context = isolatedContext();
    const activityId = await storeActivity(context, { draft, athlete: await newAthlete(context) });
    const activity = context.db.doc(activityPath(activityId));
    const hear = () => removeLeftovers(context, { activityId, after: null });
    await hear();
    assert.equal(Object.keys(await dumpDatabase(activity)).length, 4);
    await activity.delete();
    await Promise.all([hear(), hear()]);
    assert.deepEqual(await dumpDatabase(activity), {});
    assert.equal(await readDraft(context.db, activityId), null);
});

test("an activity saved and edited offline can be read at once, arrives whole, and is deleted whole", async () => {
    const athlete = await newAthlete(liveContext);
    const { close } = await connectAs(athlete, { onRefused: assert.fail });
    await disableNetwork(connection.db);
    const path = activityPath(await saveActivity({ draft, athlete }));
    const waiting = await readQueuedDocument(path);
    const queuedDraft = await loadDraft(waiting);
    assert.deepEqual([queuedDraft.samples, queuedDraft.laps.length], [draft.samples, 2]);
    await editActivity(waiting, { title: "Really a ride" }, { athlete, draft: { ...queuedDraft, sport: "cycling" } });

    await enableNetwork(connection.db);
    await drained();
    await forgetAllCopies(athlete.id);
    const stored = await readDocument(liveContext.db, path);
    assert.deepEqual(await loadDraft(stored), { ...queuedDraft, sport: "cycling", title: "Really a ride" });

    await deleteActivity(stored);
    await eventually(async () => assert.deepEqual(await dumpDatabase(liveContext.db.doc(path)), {}));
    close();
});
