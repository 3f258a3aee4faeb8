import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync, strToU8, zipSync } from "fflate";
import createZipWriter from "../../../shared/files/archive/createZipWriter.js";
import withListing from "../../../shared/files/lists/withListing.js";
import seededRandom from "../../../dev/seed/drafts/random.js";
import { runFit } from "../../support/fitFiles.js";
import readPicked from "../../support/readPicked.js";
import { runGpx } from "../../support/xmlFiles.js";

const RUN = runFit({ seconds: 20 });
const outcomes = async (files, options) =>
    (await readPicked(files, options)).map(({ name, error }) => (error ? `${name}: ${error.message}` : name));
const asListed = ({ contents: { activities }, listed }) => withListing(activities[0], listed(activities[0]));
const nested = (levels) => zipSync(levels > 1 ? { "inner.zip": nested(levels - 1) } : { "run.fit": RUN });

test("a Strava archive gives its titles, descriptions and sports", async () => {
    const csv =
        '\ufeffID,Datum,Name,Art,Beschreibung,Dateiname\r\n7,"4. Mai, 2024","Zur Arbeit, ""flott""",E-Bike Ride,"a\nb",activities/7.gpx.gz\r\n';
    const archive = zipSync({
        "activities/7.gpx.gz": gzipSync(strToU8(runGpx({ type: "" }))),
        "__MACOSX/activities/._7.gpx.gz": strToU8("resource fork"),
        "media/photo.jpg": strToU8("photo"),
        "activities.csv": strToU8(csv),
    });
    const [file, ...others] = await readPicked({ "export.zip": archive });
    const { title, sport, assisted, choices } = asListed(file);
    assert.deepEqual(
        [others, title, sport, assisted, choices.notes],
        [[], 'Zur Arbeit, "flott"', "cycling", true, "a\nb"],
    );
});

test("a zip inside a zip that was written as a stream, as Garmin's is, can be read", async () => {
    const random = seededRandom(1);
    const noise = Uint8Array.from({ length: 200_000 }, () => random.whole(0, 255));
    const pieces = [];
    const outer = createZipWriter((bytes) => pieces.push(bytes));
    await outer.open("DI_CONNECT/Part1.zip").end(zipSync({ "noise.bin": noise, "a.fit": RUN, "B.FIT": RUN }));
    await outer.open("c.fit").end(RUN);
    await outer.close();
    assert.deepEqual(await outcomes({ "garmin.zip": Buffer.concat(pieces) }), ["a.fit", "B.FIT", "c.fit"]);
});

test("an archive with a zip64 directory can be read", async () => {
    const plain = Buffer.from(nested(1));
    const [body, end] = [plain.subarray(0, -22), Buffer.from(plain.subarray(-22))];
    const records = Buffer.alloc(76);
    const fields = {
        0: 0x06064b50,
        32: 1,
        40: end.readUInt32LE(12),
        48: end.readUInt32LE(16),
        56: 0x07064b50,
        64: body.length,
    };
    for (const [at, value] of Object.entries(fields)) records.writeUInt32LE(value, Number(at));
    assert.deepEqual(await outcomes({ "big.zip": Buffer.concat([body, records, end.fill(0xff, 8, 20)]) }), ["run.fit"]);
});

test("a walk resumes after any file", async () => {
    const files = {
        "a.fit": RUN,
        "all.zip": zipSync({ "b.fit": RUN, "in.zip": zipSync({ "c.fit": RUN, "d.fit": RUN }) }),
        "e.fit": RUN,
    };
    const visited = await readPicked(files);
    assert.equal(Math.round(visited[4].progress * 1e6), 1e6);
    for (const [order, { progress }] of visited.entries()) {
        assert.deepEqual(
            await outcomes(files, { resumeAfter: progress }),
            visited.slice(order + 1).map(({ name }) => name),
        );
    }
});

test("an archive's limits and faults are named, and stop nothing else", async () => {
    const patched = (at, value) => {
        const bytes = Buffer.from(nested(1));
        bytes.writeUInt16LE(value, at < 0 ? bytes.length + at : bytes.readUInt32LE(bytes.length - 6) + at);
        return bytes;
    };
    const files = {
        "three.zip": nested(3),
        "four.zip": nested(4),
        "many.zip": patched(-12, 50_001),
        "large.zip": patched(26, 0x0200),
        "understated.zip": patched(24, 10),
        "locked.zip": patched(8, 1),
        "half.zip": nested(1).slice(0, 100),
        "photos.zip": zipSync({ "a.jpg": RUN }),
    };
    const expected = [
        /^run.fit$/,
        /3 deep/,
        /50,000 files/,
        /16 MB/,
        /damaged/,
        /password/,
        /partly downloaded/,
        /holds no FIT/,
    ];
    const found = await outcomes(files);
    assert.equal(found.length, expected.length);
    expected.forEach((pattern, order) => assert.match(found[order], pattern));
});
