import assert from "node:assert/strict";
import { test } from "node:test";
import { outbox } from "../../backend/outbox/outbox.js";
import { removePrivacyZone, savePrivacyZone } from "../../backend/privacy/changePrivacyZones.js";
import storeActivity from "../../functions/src/activities/storeActivity.js";
import readDocument from "../../functions/src/common/readDocument.js";
import cutActivity from "../../functions/src/privacy/cutActivity.js";
import { continueRecut, recutPath, startRecut } from "../../functions/src/privacy/recutHistory.js";
import { decodeTrack } from "../../shared/geo/track.js";
import { sharedCopyPath } from "../../shared/privacy/sharedCopies.js";
import { zonesPath } from "../../shared/privacy/zones.js";
import { connectAs } from "../support/client.js";
import { closestApproachM, corners, runAlong, zoneAt } from "../support/ground.js";
import { eventually, isolatedContext, liveContext, newAthlete } from "../support/server.js";

const HOME = zoneAt([0, 0]);
const draft = runAlong(corners("0,0 1500,0"), { speedMps: 5 });

/** An athlete with `count` runs from home that all start at the same moment. */
async function history(count, context = isolatedContext()) {
    const athlete = await newAthlete(context);
    const ids = [];
    while (ids.length < count) ids.push(await storeActivity(context, { draft, athlete }));
    return {
        context,
        athlete,
        ids,
        setZones: (revision) => context.db.doc(zonesPath(athlete.id)).set({ zones: [HOME], revision }),
        tracks: () => Promise.all(ids.map((id) => readDocument(context.db, sharedCopyPath(id, "track")))),
    };
}

test("activities cut at the same time share one secret circle", async () => {
    const { context, athlete, ids, setZones, tracks } = await history(3);
    await setZones("a");
    await Promise.all(ids.map((activityId) => cutActivity(context, { activityId, ownerId: athlete.id })));
    const polylines = new Set((await tracks()).map((track) => track.trackPolyline));
    assert.equal(polylines.size, 1);
    assert.ok(closestApproachM(decodeTrack([...polylines][0]), HOME) > HOME.radiusM);
});

test("a history is cut again a page at a time, past damaged samples, repeated events and a newer change", async () => {
    const { context, athlete, ids, setZones, tracks } = await history(23);
    const cutFor = async (revision) => (await tracks()).filter((track) => track?.zonesRevision === revision).length;
    await context.db.doc(`activities/${ids[0]}/samples/0`).update({ data: "AAAA" });

    for (const revision of ["a", "b"]) {
        await setZones(revision);
        await startRecut(context, athlete.id);
        await continueRecut(context, athlete.id);
        assert.equal(await cutFor(revision), 20);
    }
    await startRecut(context, athlete.id);
    await Promise.all([continueRecut(context, athlete.id), continueRecut(context, athlete.id)]);

    assert.equal(await cutFor("b"), 23);
    assert.equal((await readDocument(context.db, recutPath(athlete.id))).isDone, true);
    assert.equal((await tracks())[0].trackPolyline, null);
});

test("a late event writes nothing for a deleted account", async () => {
    const { context, athlete, ids, setZones, tracks } = await history(1);
    await setZones("a");
    await context.db.doc(`accounts/${athlete.id}`).delete();
    await startRecut(context, athlete.id);
    await cutActivity(context, { activityId: ids[0], ownerId: athlete.id });
    assert.deepEqual([await tracks(), await readDocument(context.db, recutPath(athlete.id))], [[null], null]);
});

test("a phone that has not seen the list keeps other zones, and cannot revive a removed one", async (t) => {
    const { athlete, setZones, tracks } = await history(1, liveContext);
    await setZones("from another phone");
    t.after((await connectAs(athlete)).close);
    const [work, gym] = [zoneAt([1500, 0], 200, "work"), zoneAt([0, 9000], 200, "gym")];

    await savePrivacyZone(null, work);
    await removePrivacyZone(null, gym);
    await savePrivacyZone(null, gym);
    await eventually(() => assert.deepEqual(outbox.getState().entries, []));

    const { zones, revision } = await readDocument(liveContext.db, zonesPath(athlete.id));
    assert.deepEqual(
        zones.map(({ id }) => id),
        ["home", "work"],
    );
    await eventually(async () => assert.equal((await tracks())[0].zonesRevision, revision));
});
