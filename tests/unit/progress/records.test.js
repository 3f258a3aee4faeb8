import assert from "node:assert/strict";
import { test } from "node:test";
import { DEMO_KINDS, demoDraft } from "../../../dev/seed/demoDrafts.js";
import { describeRecords } from "../../../shared/progress/describeRecord.js";
import ledgerEntry from "../../../shared/progress/ledgerEntry.js";
import { bestsOf, listRecords, powerCurves } from "../../../shared/progress/records.js";
import { RACE_PRESET } from "../../../shared/recording/details.js";
import { lappedRun, sampledDraft, secondsUpTo, START_AT, triathlonDraft, typedDraft } from "../../support/drafts.js";
import { activityOf, entryOf, typedRun } from "../../support/progress.js";

const bestsFrom = (drafts) => bestsOf(drafts.map((draft, index) => entryOf(`a${index}`, draft)));

/** A sport's records as the list shows them: label → figure. */
function shown(sport, drafts, units = "metric") {
    const records = describeRecords(listRecords(bestsFrom(drafts)), units).filter((record) => record.sport === sport);
    return Object.fromEntries(records.map(({ label, figure }) => [label, figure]));
}

const withDetails = (sport, details) => typedDraft(sport, { elapsedSec: 4000 }, { details });
const steady = (sport, speedMps, powerW, more) =>
    sampledDraft(sport, secondsUpTo(1200), (t) => ({ distanceM: t * speedMps, powerW }), more);

test("standard distances are found inside a longer run", () => {
    const records = shown("running", [
        lappedRun([
            [600, 2.5],
            [1250, 4],
            [600, 2.5],
        ]),
    ]);
    assert.deepEqual(records, {
        "400 m": "1:40",
        "1 km": "4:10",
        "1 mile": "6:42",
        "3 km": "12:30",
        "5 km": "20:50",
        "Longest run": "8.00 km",
    });
});

test("a manual entry counts as a whole effort, and is not cut into shorter ones", () => {
    const run = typedDraft("running", { distanceM: 10_000, elapsedSec: 3000, elevGainM: 100 });
    assert.deepEqual(shown("running", [run], "imperial"), {
        "10 km": "50:00",
        "Longest run": "6.21 mi",
        "Biggest climb": "328 ft",
    });
});

test("case: beside a 20 min run at 320 W, a 20 min ride at 250 W is the cycling best", () => {
    const curves = powerCurves(bestsFrom([steady("running", 4, 320), steady("cycling", 9, 250)]));
    assert.deepEqual([curves.cycling[1200], curves.running[1200]], [250, 320]);
});

test("case: a triathlon's bike leg sets no running record", () => {
    const [run, ride, swim] = ["running", "cycling", "swimming"].map((sport) => shown(sport, [triathlonDraft()]));
    assert.deepEqual([run["5 km"], run["10 km"], run["Longest run"]], ["27:47", undefined, "9.00 km"]);
    assert.deepEqual([ride["40 km"], swim["1,500 m"]], ["1:06:40", "25:00"]);
});

test("case: an e-bike sets no cycling record", () => {
    assert.deepEqual(shown("cycling", [steady("cycling", 9, 250, { assisted: true })]), {});
});

test("a trainer ride sets power records only", () => {
    const labels = Object.keys(shown("cycling", [steady("cycling", 12, 250, { indoor: true })]));
    assert.deepEqual(labels, ["5 s power", "1 min power", "5 min power", "20 min power"]);
});

test("an excluded activity keeps its load but offers no record, and a duplicate counts for nothing", () => {
    const excluded = entryOf("excluded", typedRun(5000, 1500), { excludeFromRecords: true });
    assert.deepEqual([excluded.efforts, excluded.runEffort, excluded.legs[0].vo2max], [{}, null, null]);
    assert.ok(excluded.load > 0);
    assert.equal(ledgerEntry({ ...activityOf(typedRun(5000, 1500)), duplicateOf: "owner_other" }), null);
});

test("a record that is only equalled stays with the earlier activity, in whichever order they arrive", () => {
    const entries = [
        entryOf("later", typedRun(5000, 1500, { startAt: START_AT + 1e7 })),
        entryOf("sooner", typedRun(5000, 1500)),
    ];
    for (const order of [entries, entries.toReversed()])
        assert.equal(bestsOf(order)["running:fastest:5000"].activityId, "sooner");
});

test("the heaviest lift is kept per exercise, however it is spelt, and a missed lift does not count", () => {
    const session = (name, ...sets) =>
        withDetails("strength", { exercises: [{ name, sets: sets.map(([reps, weightKg]) => ({ reps, weightKg })) }] });
    const sessions = [
        session("back  SQUAT", [5, 90], [0, 140]),
        session("Back squat", [3, 100]),
        session("Pull-up", [12, null]),
    ];
    assert.deepEqual(shown("strength", sessions), { "Back squat": "100.0 kg", "Pull-up": "12 reps" });
});

test("the hardest climb is the hardest one sent, on each scale", () => {
    const session = (scale, grade, sent = true) =>
        withDetails("climbing", { climbs: [{ scale, grade, attempts: 1, sent }] });
    const sessions = [
        session("yds", "5.10a"),
        session("yds", "5.9"),
        session("yds", "5.12a", false),
        session("v", "VB"),
    ];
    assert.deepEqual(shown("climbing", sessions), { "Hardest climb (YDS)": "5.10a", "Hardest climb (V scale)": "VB" });
});

test("half a fitness race can set station times, but no race time", () => {
    const race = (course, durationSec) =>
        withDetails("fitnessRacing", { stations: course.map((row) => ({ ...row, durationSec })) });
    const records = shown("fitnessRacing", [race(RACE_PRESET, 240), race(RACE_PRESET.slice(0, 8), 200)]);
    const figures = ["Full race", "Ski erg, 1 km", "Run, 1 km", "Wall balls"].map((label) => records[label]);
    assert.deepEqual(figures, ["1:04:00", "3:20", "3:20", "4:00"]);
});

test("a triathlon's time counts under the standard distance that its legs make up", () => {
    assert.deepEqual(shown("triathlon", [triathlonDraft()]), { Standard: "2:35:00" });
});

test("every record of the demo sessions can be put into words", () => {
    const bests = bestsFrom(DEMO_KINDS.map((kind) => demoDraft(kind, { startAt: START_AT })));
    const records = describeRecords(listRecords(bests), "metric");
    assert.equal(new Set(records.map(({ sport }) => sport)).size, 10);
    for (const { label, figure } of records) assert.doesNotMatch(`${label} ${figure}`, /undefined|NaN|–/);
});
