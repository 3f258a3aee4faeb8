import assert from "node:assert/strict";
import { test } from "node:test";
import { raceSchema } from "../../../shared/races/raceForm.js";
import { racePredictionSec, raceResult, targetLegs } from "../../../shared/races/races.js";
import { reordered, routineFromStarter, routinesFor, tickedCount } from "../../../shared/routines/routines.js";
import { formatTempo } from "../../../shared/units/format.js";
import { typedDraft } from "../../support/drafts.js";
import { activityOf, raceOf, typedRun } from "../../support/progress.js";

const TYPED = { name: " City Half ", date: "2026-09-13", sport: "running", distanceM: "21,1", targetSec: "1h 45" };
const parse = (changes, units = "metric") => raceSchema(units, "running", null).safeParse({ ...TYPED, ...changes });
const tempos = (race) => targetLegs(race).map((leg) => formatTempo(leg.sport, leg.distanceM / leg.timeSec, "metric"));

test("the race form takes a decimal comma, miles and spelt-out times", () => {
    const race = { name: "City Half", date: "2026-09-13", sport: "running", distanceM: 21_097.5, targetSec: 6300 };
    assert.deepEqual(parse().data, race);
    assert.deepEqual(parse({ distanceM: "13.1", targetSec: "1:45:00" }, "imperial").data, race);
    assert.deepEqual(parse({ distanceM: "", targetSec: "" }).data, { ...race, distanceM: null, targetSec: null });
});

test("each mistake in the race form is named at its field", () => {
    const wrongFields = (changes) => parse(changes).error.issues.map(({ path }) => path[0]);
    assert.deepEqual(wrongFields({ name: " ", date: null, distanceM: "far" }), ["name", "date", "distanceM"]);
    assert.deepEqual(wrongFields({ targetSec: "1:45" }), ["targetSec"]);
});

test("a target gives the pace that it needs, leg by leg for a triathlon", () => {
    assert.deepEqual(tempos(raceOf()), ["5:00 /km"]);
    assert.deepEqual(tempos(raceOf({ sport: "triathlon", distanceM: 51_500, targetSec: 10_000 })), [
        "2:00 /100 m",
        "30.3 km/h",
        "5:15 /km",
    ]);
    assert.deepEqual(tempos(raceOf({ targetSec: null })), []);
});

test("only a running race of a usual length has a prediction", () => {
    const predictions = { effort: { distanceM: 5000, timeSec: 1500 } };
    const races = [{}, { sport: "cycling" }, { distanceM: 160_000 }, { distanceM: null }].map(raceOf);
    assert.deepEqual(
        races.map((race) => racePredictionSec(race, predictions)),
        [3128, null, null, null],
    );
});

test("the result is the day's activity nearest the distance, unless the athlete chose another", () => {
    const day = [
        { id: "warmUp", ...activityOf(typedRun(2000, 700)) },
        { id: "copy", ...activityOf(typedRun(10_000, 2900)), duplicateOf: "race" },
        { id: "race", ...activityOf(typedRun(10_080, 2900)) },
        { id: "rideHome", ...activityOf(typedDraft("cycling", { distanceM: 10_000, elapsedSec: 1800 })) },
    ];
    const resultOf = (changes) => raceResult(raceOf(changes), day)?.id;
    const changes = [
        {},
        { distanceM: null },
        { activityId: "warmUp" },
        { activityId: "deleted" },
        { sport: "swimming" },
    ];
    assert.deepEqual(changes.map(resultOf), ["race", "race", "warmUp", "race", undefined]);
});

test("a warm-up alone is no result until the athlete chooses it", () => {
    const day = [{ id: "warmUp", ...activityOf(typedRun(2000, 700)) }];
    assert.equal(raceResult(raceOf(), day), null);
    assert.equal(raceResult(raceOf({ activityId: "warmUp" }), day).id, "warmUp");
});

test("a routine for one sport stays off the other races", () => {
    const routines = ["raceMorning", "transition"].map((starter) => routineFromStarter(starter, () => "id"));
    const titlesFor = (sport) => routinesFor(raceOf({ sport }), routines).map(({ title }) => title);
    assert.deepEqual(titlesFor("running"), ["Race morning"]);
    assert.deepEqual(titlesFor("triathlon"), ["Race morning", "Triathlon transition"]);
});

test("ticks belong to one race", () => {
    const routine = { items: [{ id: "number" }, { id: "watch" }, { id: "gels" }] };
    assert.equal(tickedCount(routine, raceOf({ ticks: { number: true, watch: false, removed: true } })), 1);
    assert.equal(tickedCount(routine, raceOf()), 0);
});

test("moving a routine rewrites only those that change place", () => {
    const routines = ["a", "b", "c"].map((id, position) => ({ id, position }));
    assert.deepEqual(reordered(routines, 2, -1), [
        { id: "c", position: 1 },
        { id: "b", position: 2 },
    ]);
});
