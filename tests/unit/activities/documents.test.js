import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { demoDraft } from "../../../dev/seed/demoDrafts.js";
import activityDocuments from "../../../shared/activities/activityDocuments.js";
import { withBodyFigures } from "../../../shared/activities/bodyFigures.js";
import countedLegs from "../../../shared/activities/countedLegs.js";
import editWrites from "../../../shared/activities/editWrites.js";
import storedDraft from "../../../shared/activities/storedDraft.js";
import legViews from "../../../shared/analysis/legViews.js";
import { sumOf } from "../../../shared/analysis/numbers.js";
import createFitWriter from "../../../shared/files/fit/fitWriter.js";
import { writeActivityMessages } from "../../../shared/files/fit/writeFitActivity.js";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import shownToOthers from "../../../shared/privacy/shownToOthers.js";
import { PICKABLE_SPORTS } from "../../../shared/sports.js";
import { ATHLETE, lappedRun, sampledDraft, triathlonDraft, typedDraft } from "../../support/drafts.js";
import { ownersView } from "../../support/ownersView.js";

function stored(draft, { fields, athlete = ATHLETE } = {}) {
    const documents = activityDocuments({ id: "owner_1", draft, athlete, fields, now: 5 });
    const below = (name) => documents.filter(({ path }) => path.includes(`/${name}`)).map(({ data }) => data);
    const [own] = below("own/analysis");
    const activity = { ...documents[0].data, id: "owner_1" };
    return {
        documents,
        activity,
        own,
        segments: below("segments"),
        laps: below("laps"),
        sampleParts: below("samples"),
    };
}

const edit = ({ activity }, changes, draft, athlete = ATHLETE) =>
    editWrites({ activity, changes, draft, athlete, editedAt: 6 });
const FIVE_KM = typedDraft("running", { elapsedSec: 1500, distanceM: 5000 });

test("case: a start late on 27 March at +02:00 is stored in UTC and counted on 27 March", () => {
    const { activity } = stored({ ...FIVE_KM, startAt: Date.parse("2022-03-27T22:32:01+02:00"), utcOffsetMin: 120 });
    assert.deepEqual(
        [new Date(activity.startAt).toISOString(), activity.day, activity.title],
        ["2022-03-27T20:32:01.000Z", "2022-03-27", "Night Run"],
    );
});

test("a draft without an offset takes the athlete's time zone", () => {
    const draft = { ...FIVE_KM, startAt: Date.parse("2026-06-01T22:30Z"), utcOffsetMin: null };
    const { activity } = stored(draft, { athlete: { ...ATHLETE, timeZone: "Asia/Singapore" } });
    assert.deepEqual([activity.day, activity.utcOffsetMin, activity.title], ["2026-06-02", 480, "Morning Run"]);
});

test("segments of fractional length are stored as whole seconds that add up to the total", () => {
    const segments = [0, 1, 2].map((order) => ({
        kind: "leg",
        sport: "running",
        startSec: 100.4 * order,
        durationSec: 100.4,
    }));
    const { activity, segments: rows } = stored(typedDraft("multisport", { elapsedSec: 301.2 }, { segments }));
    assert.deepEqual([rows.map((row) => row.durationSec), activity.elapsedSec], [[100, 101, 100], 301]);
    assert.equal(sumOf(activity.legs, "durationSec"), 301);
});

test("whatever the samples, the documents and views hold nothing that Firestore or the rules refuse", () => {
    const reading = (max) => fc.option(fc.integer({ min: 0, max }), { freq: 2 });
    const row = fc.record({
        waitSec: fc.integer({ min: 1, max: 400 }),
        distanceM: reading(9000),
        altitudeM: reading(900),
        hr: reading(255),
        powerW: reading(4000),
        cadence: reading(200),
    });
    const isStorable = ({ id: sport }, rows) => {
        const times = rows.map((_, index) => sumOf(rows.slice(0, index + 1), "waitSec"));
        const draft = sampledDraft(sport, times, (t) => rows[times.indexOf(t)]);
        const { documents } = stored(draft);
        const activity = ownersView(documents);
        JSON.stringify([documents, legViews(draft)], (key, value) => {
            assert.ok(value !== undefined && (typeof value !== "number" || Number.isFinite(value)), key);
            return value;
        });
        assert.ok(
            activity.movingSec <= activity.elapsedSec &&
                Number.isInteger(activity.load) &&
                Number.isInteger(activity.kcal),
        );
    };
    const property = fc.property(
        fc.constantFrom(...PICKABLE_SPORTS),
        fc.array(row, { minLength: 1, maxLength: 40 }),
        isStorable,
    );
    fc.assert(property, { seed: 11, numRuns: 500 });
});

test("what others can read is the same whatever the athlete's weight, age, sex, heart-rate limits and FTP", () => {
    const other = {
        ...ATHLETE,
        sex: "female",
        weightKg: 54,
        birthDate: "1961-09-30",
        hrRest: 41,
        hrMax: 168,
        ftpW: 150,
    };
    const drafts = [
        ...["raceRun", "intervalRide", "triathlon", "strength"].map((kind) => demoDraft(kind, { startAt: 1e12 })),
        typedDraft("cycling", { elapsedSec: 3600, avgPowerW: 180 }),
        FIVE_KM,
    ];
    function readable(draft, athlete) {
        const all = stored(draft, { athlete });
        const cut = draft.samples && shownToOthers(storedDraft(all), { zones: [], circles: [], showsMap: true });
        return [all.activity, all.segments, all.laps, cut];
    }
    for (const draft of drafts) assert.deepEqual(readable(draft, other), readable(draft, ATHLETE));

    const byWatch = (kcal) => readable({ ...FIVE_KM, totals: { ...FIVE_KM.totals, kcal } }, ATHLETE);
    assert.deepEqual(byWatch(270), byWatch(375), "a watch's own calories follow the weight too");
});

test("the owner's FIT export has the calories that the activity itself lacks", () => {
    const run = stored(lappedRun([[1500, 3.4]]));
    const writer = createFitWriter("activity", run.activity.startAt);
    writeActivityMessages(writer, run.activity, storedDraft(run));
    const [exported] = readWorkoutFile(writer.close()).activities;
    assert.ok(run.own.body.kcal > 0);
    assert.equal(exported.totals.kcal, run.own.body.kcal);
});

test("a private activity is not listed, a duplicate counts for nothing, and long text is cut between characters", () => {
    const { activity } = stored(FIVE_KM, { fields: { visibility: "private", title: `a${"🏃".repeat(80)}` } });
    assert.deepEqual([activity.listed, activity.title], [false, `a${"🏃".repeat(49)}`]);
    assert.equal(countedLegs(activity).length, 1);
    assert.deepEqual(countedLegs({ ...activity, duplicateOf: "owner_2" }), []);
});

test("a draft rebuilt from its documents gives the same documents, whatever the athlete's limits are now", () => {
    for (const draft of [
        triathlonDraft(),
        lappedRun([
            [300, 3, "warmup"],
            [200, 4, "interval"],
        ]),
        FIVE_KM,
    ]) {
        const first = stored(draft);
        const athlete = { ...ATHLETE, hrMax: 170, weightKg: 90 };
        assert.deepEqual(stored(storedDraft(first), { athlete }).documents, first.documents);
    }
});

test("an estimated load follows the effort without the samples, and a measured one stays", () => {
    const atNine = (before) =>
        withBodyFigures({ ...before.activity, ...edit(before, { effort: 9 })[0].update }, before.own);
    const estimated = stored(FIVE_KM);
    assert.deepEqual(edit(estimated, { effort: 9 })[0].update, { effort: 9, editedAt: 6 });
    const savedAtNine = ownersView(stored(FIVE_KM, { fields: { effort: 9 } }).documents);
    assert.deepEqual(atNine(estimated), { ...savedAtNine, id: "owner_1", loadSource: "effort", editedAt: 6 });
    assert.ok(savedAtNine.load > ownersView(estimated.documents).load);

    const measured = stored(lappedRun([[600, 3]]));
    assert.equal(atNine(measured).load, ownersView(measured.documents).load);
});

test("another sport brings its own records and calories, and its title unless one was chosen", () => {
    const asRide = (before) => edit(before, {}, { ...storedDraft(before), sport: "cycling" });
    const [{ update: ride }] = asRide(stored(lappedRun([[900, 8]])));
    assert.deepEqual(
        [ride.title, ride.sports, Object.keys(ride.legs[0].best.fastestSec), ride.trackRevision],
        ["Morning Ride", ["cycling"], ["5000"], 2],
    );
    const [{ update: named }, { set: own }] = asRide(stored(FIVE_KM, { fields: { title: "To work" } }));
    assert.deepEqual(["title" in named, "kcal" in named, own.body.kcal], [false, false, 250]);
});

test("a triathlon edited into a run loses its segments", () => {
    const writes = edit(stored(triathlonDraft()), {}, FIVE_KM);
    assert.equal(writes.filter((write) => write.remove).length, 5);
    assert.equal(writes[0].update.isMultisport, false);
});

test("a new title can be searched, and a duplicate stays unlisted when it is made public", () => {
    const activity = { ...stored(FIVE_KM).activity, duplicateOf: "owner_2" };
    const [{ update }] = edit({ activity }, { title: " Été ", visibility: "public" });
    assert.deepEqual(update, {
        title: "Été",
        searchTerms: ["e", "et", "ete"],
        visibility: "public",
        listed: false,
        editedAt: 6,
    });
});
