import assert from "node:assert/strict";
import { test } from "node:test";
import { newAthleteSchema } from "../../../shared/account/athleteSchema.js";
import { signUpSchema } from "../../../shared/account/credentials.js";
import { withEstimates } from "../../../shared/account/estimates.js";
import { bodyForm, joinForms, limitsForm, validValues } from "../../../shared/account/profileForms.js";

const TODAY = "2026-06-15";
const ATHLETE = {
    birthDate: "1986-06-15",
    sex: "male",
    heightCm: 180,
    weightKg: 75,
    hrRest: 50,
    hrMax: 180,
    ftpW: 250,
    estimated: ["hrMax"],
    units: "imperial",
};

const { schema, defaultValues } = joinForms([bodyForm, limitsForm], ATHLETE, TODAY);
const problemsWith = (typed) =>
    schema.safeParse({ ...defaultValues, ...typed }).error?.issues.map(({ message }) => message);

test("an untouched form gives back the saved figures, and an estimate stays an estimate", () => {
    assert.equal(defaultValues.hrMax, "");
    assert.deepEqual({ ...withEstimates(schema.parse(defaultValues), TODAY), units: "imperial" }, ATHLETE);
});

test("estimates are accepted by the server at the edges of age and weight", () => {
    const unknown = {
        displayName: "A",
        handle: "abc",
        sports: [],
        timeZone: "UTC",
        hrRest: null,
        hrMax: null,
        ftpW: null,
    };
    for (const edge of [
        { birthDate: "1916-01-01", weightKg: 350 },
        { birthDate: "2013-01-01", weightKg: 20, sex: "female" },
    ]) {
        assert.ok(newAthleteSchema.safeParse(withEstimates({ ...ATHLETE, ...unknown, ...edge }, TODAY)).success);
    }
});

test("a missing or unlikely birth date is named", () => {
    assert.deepEqual(problemsWith({ birthDate: null }), ["Choose your date of birth."]);
    assert.deepEqual(problemsWith({ birthDate: "2013-06-16" }), ["You must be at least 13 to use Tercet."]);
    assert.deepEqual(problemsWith({ birthDate: "0086-06-15" }), ["Check the year."]);
    assert.equal(problemsWith({ birthDate: "2013-06-15" }), undefined);
});

test("the maximum heart rate must be above the resting one", () => {
    assert.deepEqual(problemsWith({ hrRest: "110", hrMax: "105" }), [
        "Your maximum must be above your resting heart rate.",
    ]);
});

test("a half-filled step keeps its valid answers", () => {
    const typed = { birthDate: null, sex: "other", heightCm: "", weightKg: "72,5" };
    const step = joinForms([bodyForm], { units: "metric" }, TODAY);
    assert.deepEqual(validValues(step.schema, typed), { sex: "other", weightKg: 72.5 });
});

test("an e-mail is tidied, and a password is taken exactly as typed", () => {
    assert.deepEqual(signUpSchema.parse({ email: " Demo@Example.COM ", password: " two words " }), {
        email: "demo@example.com",
        password: " two words ",
    });
});
