import assert from "node:assert/strict";
import { test } from "node:test";

import { detailsDistanceM, strengthTotals, usualPool } from "../../../shared/recording/details.js";
import { detailsSchema } from "../../../shared/recording/detailsSchema.js";
import { hardestSends } from "../../../shared/recording/grades.js";
import { completedExercises, latestExercises } from "../../../shared/recording/strength.js";

const squat = (...sets) => ({ name: "Squat", sets: sets.map(([reps, weightKg]) => ({ reps, weightKg })) });
const refusalOf = (details) => detailsSchema.safeParse(details).error.issues[0].message;

test("grades are ordered by difficulty, not by spelling, and only sends count", () => {
    const climbs = ["v V9", "v V10", "v V11", "yds 5.10a", "yds 5.9", "uiaa IX-", "uiaa VIII+"].map((text) => {
        const [scale, grade] = text.split(" ");
        return { scale, grade, attempts: 1, sent: grade !== "V11" };
    });
    assert.deepEqual(
        hardestSends(climbs).map(({ grade }) => grade),
        ["V10", "5.10a", "IX-"],
    );
});

test("40 lengths of a 25 yd pool are 914.4 m", () => {
    assert.equal(detailsDistanceM({ pool: { ...usualPool("imperial"), lengths: 40 } }), 914.4);
});

test("only ticked sets are saved, and body weight adds no volume", () => {
    const { name, sets } = squat([5, 100], [10, null], [5, 120]);
    const lifted = completedExercises([
        { name, sets: sets.map((set, index) => ({ ...set, done: index < 2 })) },
        squat([5, 60]),
    ]);
    assert.deepEqual(lifted, [squat([5, 100], [10, null])]);
    assert.deepEqual(strengthTotals(lifted), { sets: 2, reps: 15, volumeKg: 500 });
});

test("last time is the newest session with that exercise, however it was spelled", () => {
    const older = { details: { exercises: [{ ...squat([5, 90]), name: " squat" }] } };
    assert.deepEqual(latestExercises([{ details: null }, { details: { exercises: [squat([5, 100])] } }, older]), [
        squat([5, 100]),
    ]);
});

test("blank rows are left out of what is saved", () => {
    assert.deepEqual(detailsSchema.parse({ exercises: [squat([5, 80], [null, null]), squat([null, null])] }), {
        exercises: [squat([5, 80])],
    });
    for (const blank of [null, { climbs: [] }, { pool: { lengthM: 25, unit: "m", lengths: 0 } }]) {
        assert.equal(detailsSchema.parse(blank), null);
    }
});

test("half-typed details are refused with the reason", () => {
    assert.match(refusalOf({ exercises: [squat([5, NaN])] }), /marked in red/);
    assert.match(refusalOf({ exercises: [squat([null, 80])] }), /no reps/);
    assert.match(refusalOf({ pool: { lengthM: null, unit: "m", lengths: 20 } }), /pool's length/);
});
