import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync, strToU8, zipSync } from "fflate";
import createZipWriter from "../../../shared/files/archive/createZipWriter.js";
import withListing from "../../../shared/files/archive/withListing.js";
import seededRandom from "../../../dev/seed/drafts/random.js";
import { START_AT, runFit } from "../../support/fitFiles.js";
import readPicked from "../../support/readPicked.js";
import { runGpx } from "../../support/xmlFiles.js";

const RUN = runFit({ seconds: 20 });
const outcomes = async (files, options) =>
    (await readPicked(files, options)).map(({ name, error }) => (error ? `${name}: ${error.message}` : name));
const asListed = ({ contents: { activities }, listed }) => withListing(activities[0], listed(activities[0]));
const nested = (levels) => zipSync(levels > 1 ? { "inner.zip": nested(levels - 1) } : { "run.fit": RUN });

test("a Strava archive gives its titles, descriptions and sports, in any language", async () => {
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

test("Strava's English list is read by its headings, with columns moved or missing", async () => {
    const csv = "Filename,Activity Type,Activity ID,Activity Name,Distance\nactivities/7.fit,Ride,7,To work,12";
    const archive = zipSync({ "activities/7.fit": RUN, "activities.csv": strToU8(csv) });
    const [{ contents, listed }] = await readPicked({ "export.zip": archive });
    assert.deepEqual(listed(contents.activities[0]), { title: "To work", type: "Ride", notes: "" });
});

test("what was typed in at Strava comes from its row, or is listed with the reason", async () => {
    const csv = [
        "Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Filename,Elapsed Time,Moving Time,Distance",
        '8,"May 4, 2024, 8:00:00\u202fPM",Masters,Swim,Hard set,1800,"1,500",,1800.0,1800.0,1500.0',
        '9,"4 Sept 2024, 08:00:00",Gym,Weight Training,,2700,0,,,2700.0,0.0',
        '10,"04.05.2024, 08:00:00",Laufband,Lauf,,1500,"5,00",,1500.0,1500.0,5000.0',
    ];
    const [swim, gym, german] = await readPicked({ "a.zip": zipSync({ "activities.csv": strToU8(csv.join("\n")) }) });
    const told = ({ draft }) => [draft.title, draft.sport, new Date(draft.startAt).toISOString(), draft.totals];
    assert.deepEqual([swim, gym].map(told), [
        ["Masters", "swimming", "2024-05-04T20:00:00.000Z", { movingSec: 1800, distanceM: 1500, elapsedSec: 1800 }],
        ["Gym", "strength", "2024-09-04T08:00:00.000Z", { movingSec: 2700, elapsedSec: 2700 }],
    ]);
    assert.match(`${german.name}: ${german.error.message}`, /Laufband: This has no file/);
});

test("a Garmin archive's list names the files of its inner archive, and a damaged list stops none", async () => {
    const row = { beginTimestamp: START_AT, name: "City 10K", activityType: "treadmill_running" };
    const archive = zipSync({
        "Uploaded-Files/Part1.zip": nested(1),
        "Fitness/me_0_summarizedActivities.json": strToU8(JSON.stringify([{ summarizedActivitiesExport: [row] }])),
        "Fitness/me_1_summarizedActivities.json": strToU8("[{"),
    });
    const [file, damaged] = await readPicked({ "garmin.zip": archive });
    const { title, indoor } = asListed(file);
    assert.deepEqual([title, indoor, damaged.name], ["City 10K", true, "me_1_summarizedActivities.json"]);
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
