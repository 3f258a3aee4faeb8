// Archives with photos, videos and typed entries, imported as on a phone and under the real rules.
import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { zipSync } from "fflate";
import { connectivity } from "../../backend/data/connectivity.js";
import { unsentImportUploads } from "../../backend/files/importActivity.js";
import { readChunk, readMediaRecord } from "../../backend/media/mediaStore.js";
import { outbox } from "../../backend/outbox/outbox.js";
import * as controls from "../../frontend/logic/files/importControls.js";
import { useImportStore } from "../../frontend/state/importStore.js";
import { useSessionStore } from "../../frontend/state/sessionStore.js";
import readRows from "../../functions/src/common/readRows.js";
import { exportedMediaPath } from "../../shared/files/archive/archiveMedia.js";
import { kindOf } from "../../shared/media/attachments.js";
import { activitiesOwnedBy } from "../../shared/queries/account.js";
import exportedDemo from "../support/exportedDemo.js";
import { START_AT, runFit } from "../support/fitFiles.js";
import { garminList, typedRow } from "../support/garminList.js";
import openMediaPhone from "../support/mediaPhone.js";
import memoryDevice from "../support/memoryDevice.js";
import memoryDocuments from "../support/memoryDocuments.js";
import { eventually, isolatedContext, newAthlete } from "../support/server.js";
import { locationsIn, taggedPhoto, taggedVideo } from "../support/taggedMedia.js";

const context = isolatedContext();
const { offer, documents } = memoryDocuments();
const [PHOTO, VIDEO] = [taggedPhoto(), await taggedVideo({ width: 416, height: 160 })];
let athlete;
let phone;

beforeEach(async () => {
    athlete = await newAthlete(context);
    phone = await openMediaPhone(context, athlete, { ...memoryDevice(), documents, keepAwake: { set() {} } });
    useSessionStore.setState({ athlete });
});
afterEach(() => {
    phone.close();
    connectivity.setState({ connected: true });
});

const stored = async () =>
    (await readRows(context.db, activitiesOwnedBy({ uid: athlete.id }))).sort((a, b) => a.startAt - b.startAt);
const leftOnPhone = () => [...phone.device.disk.texts.keys()].filter((path) => /uploads|unpacked/.test(path));

async function halted() {
    await eventually(() => assert.equal(useImportStore.getState().isRunning, false), 30_000);
    await phone.allSent();
    return useImportStore.getState().job;
}

async function importZip(entries) {
    offer({ "archive.zip": zipSync(entries, { level: 0 }) });
    await controls.pickAndImport("public");
    return halted();
}

/** Tercet's export of one activity that only followers see. */
function exported(name, attachments) {
    const pathOf = (bytes, index) => exportedMediaPath(`${name}.fit`, index, bytes === VIDEO ? "mp4" : "jpg");
    return {
        [`activities/${name}.fit`]: exportedDemo("strength", { externalId: name, stepSec: 300 }).fit,
        ...Object.fromEntries(attachments.map((bytes, index) => [pathOf(bytes, index), bytes]).reverse()),
    };
}

test("Tercet's export brings its photos and videos back in order, in small pieces, without locations and once", async (t) => {
    const archive = exported("2024-05-04-Gym-2", [PHOTO, VIDEO, PHOTO, PHOTO]);
    const reads = t.mock.method(documents, "read").mock;
    assert.equal((await importZip(archive)).mediaCount, 4);
    const longestRead = Math.max(...reads.calls.map((call) => call.arguments[2]));
    assert.ok(longestRead < 70_000 && VIDEO.length > 70_000);

    const again = await importZip(archive);
    const [{ id: activityId, media, visibility }, ...others] = await stored();
    assert.deepEqual([media.map(kindOf), visibility], [["photo", "video", "photo", "photo"], "followers"]);
    assert.deepEqual([again.duplicates, again.mediaCount, others, leftOnPhone()], [1, 0, [], []]);
    assert.ok(locationsIn(PHOTO) > 0 && locationsIn(VIDEO) > 0);
    for (const mediaId of media) {
        assert.ok(await readMediaRecord({ activityId, mediaId }));
        assert.equal(locationsIn(await readChunk({ activityId, mediaId }, 0)), 0);
    }
});

test("a Strava archive's photos join recorded and typed activities, and each that cannot is named", async () => {
    const eleven = Array.from({ length: 11 }, (_, order) => `media/a${order}.jpg`);
    const list = [
        "Aktivitäts-ID,Aktivitätsdatum,Name der Aktivität,Aktivitätsart,Dateiname,Bewegungszeit,Medien",
        `7,"04.05.2024, 08:00:00",Runde,Lauf,activities/7.fit,20.0,${eleven.join("|")}`,
        '8,"05.05.2024, 08:00:00",Wind,Kitesurfen,,900.0,media/gone.mp4|media/bad.jpg|media/b.mp4',
    ];
    const { partial, failures } = await importZip({
        "activities.csv": Buffer.from(list.join("\n")),
        "activities/7.fit": runFit({ seconds: 20 }),
        ...Object.fromEntries(eleven.map((path) => [path, PHOTO])),
        "media/bad.jpg": Buffer.from("no picture"),
        "media/b.mp4": VIDEO,
    });
    const titles = (await stored()).map(({ title, sport, media }) => `${title} ${sport} ${media.length}`);
    assert.deepEqual([titles, failures, leftOnPhone()], [["Runde running 10", "Wind other 1"], [], []]);
    assert.match(
        partial.map(({ name, reason }) => `${name}: ${reason}`).join("\n"),
        /^Runde: .*at most 10 photos.\nWind: gone.mp4 .*not in the archive.\nWind: bad.jpg .*damaged.*\nWind: .*"Kitesurfen".*$/,
    );
});

test("unpacking keeps pace with the uploads, and an undo leaves no file on the phone", async () => {
    const names = Array.from({ length: 12 }, (_, order) => `gym${order}`);
    let longestQueue = 0;
    const stopWatching = outbox.subscribe(() => {
        longestQueue = Math.max(longestQueue, new Set(unsentImportUploads().map(({ subject }) => subject)).size);
        if (useImportStore.getState().job?.added.activities >= 5 && unsentImportUploads().length >= 3) {
            stopWatching();
            connectivity.setState({ connected: false });
            controls.stopImport();
        }
    });
    offer({ "archive.zip": zipSync(Object.assign(...names.map((name) => exported(name, [PHOTO, PHOTO, PHOTO])))) });
    await controls.pickAndImport("private");
    await eventually(() => assert.equal(useImportStore.getState().isRunning, false), 30_000);
    assert.ok(longestQueue <= 7 && leftOnPhone().length > 0);
    await controls.undoImport(useImportStore.getState().job);
    connectivity.setState({ connected: true });
    assert.deepEqual([unsentImportUploads(), leftOnPhone().filter((path) => path.endsWith(".jpg"))], [[], []]);
    await phone.allSent();
});

test("a disk that fills up in a video stops the import, which then resumes with every attachment", async (t) => {
    const { append } = phone.device.mediaFiles;
    const full = t.mock.method(phone.device.mediaFiles, "append", (uri, bytes) =>
        uri.endsWith(".mp4") ? Promise.reject(new Error("No space left on device")) : append(uri, bytes),
    );
    await importZip(exported("gym", [PHOTO, VIDEO]));
    assert.match(useImportStore.getState().fault, /Free some storage/);
    assert.deepEqual([await stored(), leftOnPhone()], [[], []]);

    full.mock.restore();
    controls.resumeImport();
    assert.deepEqual((await halted()).partial, []);
    assert.deepEqual((await stored())[0].media.map(kindOf), ["photo", "video"]);
});

test("what was typed in at Garmin is stored once, and not at all where it has a file", async () => {
    const withFile = typedRow(START_AT + 30_000, { activityId: 3, name: "Has a file", activityType: "running" });
    const archive = {
        "Fitness/me_0_summarizedActivities.json": garminList(withFile, typedRow(START_AT + 86_400_000)),
        "Uploaded-Files/Part1.zip": zipSync({ "run.fit": runFit({ seconds: 20 }) }),
    };
    await importZip(archive);
    const { duplicates, failures } = await importZip(archive);
    const titles = (await stored()).map(({ title, source }) => `${title}, ${source}`);
    assert.deepEqual([titles, duplicates, failures], [["Has a file, file", "To the lake, manual"], 2, []]);
});
