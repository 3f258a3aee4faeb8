import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input, MovOutputFormat, Mp4OutputFormat } from "mediabunny";
import { drawLandscape } from "../../../dev/seed/pictures/landscape.js";
import panningVideo from "../../../dev/seed/pictures/panningVideo.js";
import { CHUNK_BYTES, MediaRefusal } from "../../../shared/media/attachments.js";
import cleanFrame from "../../../shared/media/mp4/cleanFrame.js";
import cleanMovie from "../../../shared/media/mp4/cleanMovie.js";
import { locationsIn, taggedVideo } from "../../support/taggedMedia.js";

async function clean(file, lengthsRead = []) {
    const pieces = [];
    async function read(offset, length) {
        lengthsRead.push(length);
        return file.subarray(offset, offset + length);
    }
    await cleanMovie({ size: file.length, read }, (piece) => pieces.push(piece));
    return Buffer.concat(pieces);
}

/** What another reader finds in the file. Of a key frame only the end is compared, since its camera data goes. */
async function played(file) {
    const input = new Input({ source: new BufferSource(file), formats: ALL_FORMATS });
    const tracks = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
    const packets = [];
    for (const track of tracks) {
        for await (const { timestamp, type, data } of new EncodedPacketSink(track).packets())
            packets.push([timestamp, type, Buffer.from(data.subarray(-5000)).toString("hex")]);
    }
    const codecs = await Promise.all(tracks.map((track) => track.getCodecParameterString()));
    return { codecs, rotation: tracks[0].rotation, sampleRate: tracks[1].sampleRate, packets };
}

for (const Format of [Mp4OutputFormat, MovOutputFormat]) {
    test(`${Format.name}: every location goes, and pictures, sound, timing and rotation stay`, async () => {
        const original = await taggedVideo({ Format, sweeps: 2, rotation: 90 });
        const cleaned = await clean(original);
        assert.ok(locationsIn(original) >= 26);
        assert.equal(locationsIn(cleaned), 0);
        assert.doesNotMatch(cleaned.toString("latin1"), /udta|meta|uuid|wvtt|camera-user-data/);
        const result = await played(cleaned);
        assert.deepEqual(result, await played(original));
        assert.deepEqual([result.rotation, result.packets.length], [90, 60 + 94]);
    });
}

test("a frame whose units Android's compressor stored as one keeps its picture", () => {
    const frame = Uint8Array.of(0, 0, 0, 10, 6, 5, 42, 0, 0, 0, 1, 0x65, 7, 7);
    assert.deepEqual([...Buffer.concat(cleanFrame(frame, 4))], [0, 0, 0, 3, 0x65, 7, 7]);
});

test("a video is read in pieces, and refused with the reason beyond 60 seconds or 25 MB", async () => {
    const large = { width: 832, height: 320, framesPerSweep: 2 };
    const lengthsRead = [];
    assert.ok((await clean(await taggedVideo({ ...large, sweeps: 62 }), lengthsRead)).length > 24_500_000);
    assert.ok(Math.max(...lengthsRead) <= CHUNK_BYTES);
    await assert.rejects(clean(await taggedVideo({ ...large, sweeps: 63 })), /larger than 25 MB/);

    await clean(await taggedVideo({ framesPerSweep: 1810 }));
    await assert.rejects(clean(await taggedVideo({ framesPerSweep: 1830 })), /1:01 long. Trim it to 60 seconds/);
});

test("fragments, other codecs and other files are refused", async () => {
    const video = await taggedVideo();
    const format = new Mp4OutputFormat({ fastStart: "fragmented" });
    const files = [
        await panningVideo(drawLandscape({ width: 64, height: 32 }), { format }),
        Buffer.from(video.toString("latin1").replaceAll("avc1", "hvc1"), "latin1"),
        video.subarray(0, 5000),
        Buffer.from("Not a video at all"),
        Buffer.of(),
    ];
    for (const file of files) await assert.rejects(clean(file), MediaRefusal);
});

test("a damaged index is cleaned or refused, and never fails otherwise", async () => {
    const video = await taggedVideo();
    const check = (at, value) =>
        clean(Buffer.from(video).fill(value, at, at + 1)).then(
            (cleaned) => assert.doesNotMatch(cleaned.toString("latin1"), /xmpmeta/),
            (error) => assert.ok(error instanceof MediaRefusal, error),
        );
    const inIndex = fc.integer({ min: video.indexOf("moov") - 4, max: video.length - 1 });
    await fc.assert(fc.asyncProperty(inIndex, fc.nat(255), check), { numRuns: 1500, seed: 1 });
});
