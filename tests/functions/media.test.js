import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { unzipSync } from "fflate";
import deleteActivity from "../../backend/activities/deleteActivity.js";
import saveActivity from "../../backend/activities/saveActivity.js";
import changeMedia from "../../backend/media/changeMedia.js";
import { loadMediaFile, loadMediaRecord } from "../../backend/media/loadMedia.js";
import localMedia from "../../backend/media/localMedia.js";
import { removeAbandonedMedia } from "../../backend/media/uploads.js";
import { giveUpEntry, outbox } from "../../backend/outbox/outbox.js";
import addMedia from "../../dev/seed/addMedia.js";
import exportMedia from "../../frontend/logic/media/exportMedia.js";
import eraseAccount from "../../functions/src/account/eraseAccount.js";
import removeLeftovers from "../../functions/src/activities/removeLeftovers.js";
import readDocument from "../../functions/src/common/readDocument.js";
import createZipWriter from "../../shared/files/archive/createZipWriter.js";
import { CHUNK_BYTES } from "../../shared/media/attachments.js";
import { typedDraft } from "../support/drafts.js";
import openMediaPhone from "../support/mediaPhone.js";
import { dumpDatabase, eventually, isolatedContext, newAthlete } from "../support/server.js";
import { addRun } from "../support/social.js";
import { taggedPhoto, taggedVideo } from "../support/taggedMedia.js";

const context = isolatedContext();
const threeChunks = await taggedVideo({ width: 832, height: 320, sweeps: 4 });
const send = globalThis.fetch;
let athlete;
let phone;

beforeEach(async () => {
    athlete = await newAthlete(context);
    phone = await openMediaPhone(context, athlete);
});
afterEach(() => {
    globalThis.fetch = send;
    phone.close();
});

const save = (media) => saveActivity({ draft: typedDraft("running", { elapsedSec: 600 }), athlete, fields: { media } });
const stored = (activityId) => readDocument(context.db, `activities/${activityId}`);
const storedMedia = async (activityId) =>
    Object.keys(await dumpDatabase(context.db.doc(`activities/${activityId}`))).flatMap(
        (path) => path.split("/media/")[1] ?? [],
    );
const filesNamed = (text) => [...phone.device.disk.texts.keys()].filter((path) => path.includes(text));

/** Lets `allowed` chunks through and then fails. `passed` names each that got through, as "<media id>/<index>". */
function cutAfter(allowed) {
    const line = { allowed, passed: [], failures: 0 };
    globalThis.fetch = (url, options) => {
        const [, mediaId, index] = options.body?.match?.(/media\/([\w-]+)\/chunks\/(\d+)/) ?? [];
        if (!mediaId) return send(url, options);
        if (line.passed.length >= line.allowed) return Promise.reject(new TypeError(`Failure ${(line.failures += 1)}`));
        line.passed.push(`${mediaId}/${index}`);
        return send(url, options);
    };
    return line;
}

test("three videos, the connection cut midway: the activity saves first, and each video resumes alone, in pieces", async (t) => {
    const media = [];
    while (media.length < 3) media.push(await phone.attach("video", threeChunks));
    const prepared = phone.device.disk.texts.get(localMedia().unsentUri(media[1]));
    const reads = t.mock.method(phone.device.mediaFiles, "read").mock;
    const line = cutAfter(4);

    const activityId = await save(media);
    await eventually(() => assert.ok(line.failures >= 2));
    assert.deepEqual((await stored(activityId)).media, media);
    assert.deepEqual(
        (await storedMedia(activityId)).filter((path) => !path.includes("/")),
        [media[0]],
    );
    const later = await save([]);
    await eventually(async () => assert.ok(await stored(later), "a stuck video holds nothing else up"));

    phone.close();
    line.allowed = Infinity;
    phone = await openMediaPhone(context, athlete, phone.device);
    await phone.allSent();
    assert.deepEqual(
        line.passed,
        media.flatMap((mediaId) => [0, 1, 2].map((index) => `${mediaId}/${index}`)),
    );
    assert.equal(Math.max(...reads.calls.map((call) => call.arguments[2])), CHUNK_BYTES);
    assert.deepEqual(filesNamed("/uploads/"), []);

    const pieces = [];
    const zip = createZipWriter((piece) => pieces.push(piece));
    await exportMedia(zip, { activityId, mediaId: media[1], path: "second.mp4" });
    await zip.close();
    assert.ok(prepared.equals(unzipSync(Buffer.concat(pieces))["second.mp4"]));
});

test("a removal stops the upload and leaves nothing, and keeps what another phone has added", async () => {
    const video = await phone.attach("video", threeChunks);
    const line = cutAfter(1);
    const activityId = await save([video]);
    await eventually(() => assert.ok(line.failures > 0));
    const before = await stored(activityId);
    const { mediaId: fromElsewhere } = await addMedia(context, activityId, { file: taggedPhoto() });

    const photo = await phone.attach("photo", taggedPhoto());
    await changeMedia(before, { opened: [video], chosen: [photo] });
    line.allowed = Infinity;
    await phone.allSent();
    const after = await stored(activityId);
    assert.deepEqual(after.media, [fromElsewhere, photo]);
    await removeLeftovers(context, { activityId, before, after });
    await removeLeftovers(context, { activityId, before: after, after: before });
    const expected = after.media.flatMap((mediaId) => [mediaId, `${mediaId}/chunks/0`]);
    assert.deepEqual((await storedMedia(activityId)).sort(), expected.sort());
    assert.deepEqual(filesNamed(video), []);

    await deleteActivity(after);
    await phone.allSent();
    await removeLeftovers(context, { activityId, before: after, after: null });
    assert.deepEqual([await storedMedia(activityId), filesNamed(photo)], [[], []]);
});

test("an upload ends quietly when its activity is deleted elsewhere, and one that is given up is detached", async () => {
    const line = cutAfter(0);
    const [deleted, kept] = [
        await save([await phone.attach("photo", taggedPhoto())]),
        await save([await phone.attach("photo", taggedPhoto())]),
    ];
    await eventually(() => assert.equal(outbox.getState().entries.filter(({ lane }) => lane).length, 2));
    const unsaved = await phone.attach("photo", taggedPhoto());
    await removeAbandonedMedia();
    assert.deepEqual([filesNamed(unsaved).length, filesNamed("/uploads/").length], [0, 4]);

    await context.db.doc(`activities/${deleted}`).delete();
    await giveUpEntry(outbox.getState().entries.at(-1));
    line.allowed = Infinity;
    await phone.allSent();
    assert.deepEqual([await storedMedia(deleted), (await stored(kept)).media], [[], []]);
});

test("a download resumes, is read once, pushes out the oldest beyond 200 MB, and goes at sign-out", async () => {
    const { id } = await addRun(context, await newAthlete(context), { visibility: "public" });
    const attachment = await addMedia(context, id, { file: threeChunks, poster: taggedPhoto(), durationSec: 4 });
    const { texts } = phone.device.disk;
    const older = ["a", "b"].map((activityId) => localMedia().downloadUri({ activityId, mediaId: "video-old" }));
    for (const uri of older) texts.set(uri, { length: 100_000_000 });
    const record = await loadMediaRecord(attachment);
    const load = () => loadMediaFile(attachment, record, { signal: new AbortController().signal, onProgress() {} });

    const line = cutAfter(2);
    await assert.rejects(load());
    line.allowed = 3;
    assert.ok(threeChunks.equals(texts.get(await load())));
    assert.deepEqual(filesNamed("cache/media/"), [older[1], await load()]);
    await localMedia().removeDownloads();
    assert.deepEqual(filesNamed("cache/media/"), []);
});

test("deleting the account removes a video that was only half sent", async () => {
    const line = cutAfter(1);
    const activityId = await save([await phone.attach("video", threeChunks)]);
    await eventually(() => assert.ok(line.failures > 0));
    assert.equal((await storedMedia(activityId)).length, 1);
    await eraseAccount(context, athlete.id, []);
    assert.deepEqual(await storedMedia(activityId), []);
});
