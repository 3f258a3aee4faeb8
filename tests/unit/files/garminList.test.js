import assert from "node:assert/strict";
import { test } from "node:test";
import { zipSync } from "fflate";
import { withBodyFigures } from "../../../shared/activities/bodyFigures.js";
import { asStored } from "../../support/exportedDemo.js";
import { START_AT, runFit } from "../../support/fitFiles.js";
import { garminList, recordedRow, typedRow } from "../../support/garminList.js";
import readPicked from "../../support/readPicked.js";

const LATE_AT = Date.parse("2024-06-01T22:30Z");

function readArchive(...lists) {
    const named = lists.map((list, order) => [`Fitness/me_${order}_summarizedActivities.json`, list]);
    const files = zipSync({ "run.fit": runFit({ seconds: 20 }) });
    return readPicked({ "garmin.zip": zipSync({ ...Object.fromEntries(named), "Uploaded-Files/Part1.zip": files }) });
}

const titleOf = ({ listed, contents }) => listed(contents.activities[0]).title;

test("Garmin's list names the files of the inner archive, and a damaged list stops none", async () => {
    const [file, damaged] = await readArchive(
        garminList(recordedRow({ beginTimestamp: START_AT + 814 })),
        Buffer.from("[{"),
    );
    assert.deepEqual([titleOf(file), damaged.name], ["City 10K", "me_1_summarizedActivities.json"]);
});

test("a race takes its own title, not that of its first leg", async () => {
    const race = recordedRow({ name: "Lake duathlon", activityType: "multi_sport", beginTimestamp: undefined });
    const leg = recordedRow({ parentId: 1 });
    for (const list of [garminList(race, leg), garminList(leg, race)])
        assert.deepEqual((await readArchive(list)).map(titleOf), ["Lake duathlon"]);
});

test("what was typed in at Garmin comes from its row, in Tercet's units and on its local day", async () => {
    const [, { draft }] = await readArchive(garminList(recordedRow(), typedRow(LATE_AT, { maxHr: 150 })));
    const expected = {
        ...{ title: "To the lake", notes: "No watch", sport: "cycling", assisted: true, source: "manual" },
        ...{ startAt: LATE_AT, utcOffsetMin: 120, day: "2024-06-02", externalId: "garmin-2" },
        ...{ elapsedSec: 7200, movingSec: 7200, distanceM: 45_000, elevGainM: 320, kcal: 900 },
    };
    const stored = asStored(draft, draft.choices);
    const activity = withBodyFigures(stored.activity, stored.draft);
    assert.deepEqual(activity, { ...activity, ...expected });
});

test("a recording whose file is in another archive is no typed entry, even from before Garmin listed devices", async () => {
    const elsewhere = recordedRow({ startTimeGmt: LATE_AT });
    const old = { ...elsewhere, deviceId: undefined, elapsedDuration: undefined };
    assert.equal((await readArchive(garminList(elsewhere, old))).length, 1);
});

test("a typed entry with a figure or a date that makes no sense is refused by name", async () => {
    const [, { name, error }] = await readArchive(garminList(typedRow(LATE_AT, { distance: "45 km" })));
    assert.equal(`${name}: ${error.message}`, "To the lake: Its distance in Garmin's list is not a number.");
    assert.match((await readArchive(garminList(typedRow(LATE_AT / 1000))))[1].error.message, /no date after 1970/);
});
