// The phone's importer and exporter, run under the real rules and triggers.
import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { strFromU8, unzipSync, zipSync } from "fflate";
import deleteActivity from "../../backend/activities/deleteActivity.js";
import saveActivity from "../../backend/activities/saveActivity.js";
import { connection } from "../../backend/connection.js";
import { connectivity } from "../../backend/data/connectivity.js";
import importActivity, { unsentImports } from "../../backend/files/importActivity.js";
import { outbox } from "../../backend/outbox/outbox.js";
import { demoDraft } from "../../dev/seed/demoDrafts.js";
import readRows from "../../functions/src/common/readRows.js";
import exportEverything from "../../frontend/logic/files/exportEverything.js";
import * as controls from "../../frontend/logic/files/importControls.js";
import { useImportStore } from "../../frontend/state/importStore.js";
import { useRecordingStore } from "../../frontend/state/recordingStore.js";
import { provideServices } from "../../frontend/state/services.js";
import { useSessionStore } from "../../frontend/state/sessionStore.js";
import readWorkoutFile from "../../shared/files/readWorkoutFile.js";
import { activitiesOwnedBy } from "../../shared/queries/account.js";
import { connectAs } from "../support/client.js";
import { START_AT, eachSecond, runFit, sleepFit } from "../support/fitFiles.js";
import memoryDocuments from "../support/memoryDocuments.js";
import { eventually, liveContext, newAthlete } from "../support/server.js";
import { routeGpx } from "../support/xmlFiles.js";

const { offer, documents, sharing, shared } = memoryDocuments();
const runs = (count) =>
    Object.fromEntries(eachSecond(1, count, (day) => [`${day}.fit`, runFit({ from: day * 86_400, seconds: 30 })]));
const activitiesOf = async ({ id }) =>
    (await readRows(liveContext.db, activitiesOwnedBy({ uid: id }))).sort((a, b) => a.startAt - b.startAt);
const allSent = () =>
    eventually(
        () =>
            assert.deepEqual(
                outbox.getState().entries.map(({ label, refusal }) => [label, refusal]),
                [],
            ),
        30_000,
    );
const idle = () => eventually(() => assert.equal(useImportStore.getState().isRunning, false));

let closeApp = null;
afterEach(() => closeApp());

async function openApp(known, knownDevice) {
    closeApp?.();
    const athlete = known ?? (await newAthlete(liveContext));
    const { device, close } = await connectAs(athlete, { device: knownDevice });
    provideServices({
        ...device,
        firebase: connection,
        documents,
        sharing,
        keepAwake: { set() {} },
        clock: { now: Date.now },
    });
    useSessionStore.setState({ athlete });
    const forget = controls.keepImport();
    closeApp = () => {
        forget();
        close();
        closeApp = null;
    };
    return { athlete, device };
}

async function importFiles(files, visibility = "private") {
    offer(files);
    await controls.pickAndImport(visibility);
    await idle();
    await allSent();
    return useImportStore.getState().job;
}

test("an import waits for a recording, survives a stop and a restart, and keeps the outbox short", async () => {
    const { athlete, device } = await openApp();
    let longestQueue = 0;
    const stopWatching = outbox.subscribe(() => {
        if (longestQueue === 0 && unsentImports().length > 0)
            useRecordingStore.setState({ recording: { finished: false } });
        longestQueue = Math.max(longestQueue, unsentImports().length);
    });
    offer({ "history.zip": zipSync(runs(8)) });
    await controls.pickAndImport("private");
    await eventually(() => assert.equal(useImportStore.getState().waitingFor, "recording"));
    controls.stopImport();
    await idle();
    await allSent();
    assert.equal((await activitiesOf(athlete)).length, 1);

    useRecordingStore.setState({ recording: null });
    await openApp(athlete, device);
    await eventually(() => assert.equal(useImportStore.getState().job.added.activities, 1));
    controls.resumeImport();
    await idle();
    await allSent();
    stopWatching();
    const { added, duplicates, isFinished } = useImportStore.getState().job;
    assert.deepEqual([added.activities, duplicates, isFinished, (await activitiesOf(athlete)).length], [8, 0, true, 8]);
    assert.ok(longestQueue <= 5);
});

test("an activity that a Strava archive lists without a file is stored, once", async () => {
    const { athlete } = await openApp();
    const csv =
        'Activity ID,Activity Date,Activity Name,Activity Type,Moving Time\n7,"4 May 2024, 08:00:00",Gym,Workout,900';
    const files = { "strava.zip": zipSync({ "activities.csv": Buffer.from(csv) }) };
    await importFiles(files);
    const { duplicates } = await importFiles(files);
    const stored = (await activitiesOf(athlete)).map(({ title, startAt, elapsedSec }) => [title, startAt, elapsedSec]);
    assert.deepEqual([duplicates, stored], [1, [["Gym", START_AT, 900]]]);
});

test("a full disk stops an import without losing a file", async () => {
    const { athlete, device } = await openApp();
    device.disk.full = true;
    const job = await importFiles(runs(2));
    assert.deepEqual([job.isFinished, job.failures], [false, []]);
    assert.match(useImportStore.getState().fault, /Free some storage/);
    device.disk.full = false;
    controls.resumeImport();
    await eventually(async () => assert.equal((await activitiesOf(athlete)).length, 2));
    await idle();
    await allSent();
});

test("a second run adds nothing, undo takes everything back, and the same files then import afresh", async () => {
    const { athlete } = await openApp();
    const files = { ...runs(1), "loop.gpx": routeGpx("Loop"), "night.fit": sleepFit() };
    async function stored() {
        const own = (collection) => readRows(liveContext.db, { from: `users/${athlete.id}/${collection}` });
        return [
            (await activitiesOf(athlete)).length,
            (await own("routes")).length,
            (await own("healthDays"))[0].file.sleepMin?.value,
        ];
    }
    const first = await importFiles(files);
    const second = await importFiles(files);
    assert.deepEqual([second.duplicates, await stored()], [2, [1, 1, 420]]);

    await controls.undoImport(first);
    await eventually(async () => assert.deepEqual(await stored(), [0, 0, undefined]));
    const third = await importFiles(files);
    assert.deepEqual(await stored(), [1, 1, 420]);
    assert.notEqual(third.lastActivityId, first.lastActivityId);
});

test("a duplicate queued offline is dropped at the server, and only the athlete's own import undoes a deletion", async () => {
    const { athlete } = await openApp();
    const [draft] = readWorkoutFile(runFit({ seconds: 30 })).activities;
    async function importUnchecked(isAutomatic) {
        connectivity.setState({ connected: false });
        await importActivity({ draft, athlete, isAutomatic });
        connectivity.setState({ connected: true });
        await allSent();
        return activitiesOf(athlete);
    }
    const [original] = await importUnchecked(false);
    assert.deepEqual(
        (await importUnchecked(false)).map(({ id }) => id),
        [original.id],
    );
    await deleteActivity(original);
    assert.equal((await importUnchecked(true)).length, 0);
    assert.equal((await importUnchecked(false)).length, 1);
});

test("the export of everything restores the activities in a new account, and adds nothing to its own", async () => {
    const { athlete } = await openApp();
    for (const [day, kind] of ["triathlon", "strength", "intervalRun"].entries()) {
        const fields = { title: `Día ${day}`, notes: "Windy\nbut good", visibility: day ? "followers" : "private" };
        await saveActivity({
            draft: demoDraft(kind, { startAt: START_AT + day * 86_400_000, stepSec: 20 }),
            athlete,
            fields,
        });
    }
    await allSent();
    const shares = [];
    const archive = await exportEverything({
        today: "2024-06-01",
        isStopped: () => false,
        onProgress: (done, total) => shares.push(done / total),
    });
    await archive.share();
    const zip = shared.pop();
    assert.deepEqual([archive.size, shares.at(-1)], [zip.length, 1]);
    assert.equal(JSON.parse(strFromU8(unzipSync(zip)["account.json"]))[0].email, athlete.email);
    assert.equal((await importFiles({ [archive.name]: zip })).duplicates, 3);

    const { athlete: newcomer } = await openApp();
    await importFiles({ [archive.name]: zip }, "followers");
    const kept = ({ title, notes, details, sport, startAt, distanceM, visibility, legs }) => [
        { title, notes, details, sport, startAt, distanceM, visibility },
        legs.map((leg) => [leg.sport, leg.durationSec]),
    ];
    assert.deepEqual((await activitiesOf(newcomer)).map(kept), (await activitiesOf(athlete)).map(kept));
});
