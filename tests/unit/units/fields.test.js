import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { z } from "zod/v3";
import {
    distanceField,
    durationField,
    elevationField,
    heightField,
    numberField,
    paceField,
    weightField,
} from "../../../shared/input/fields.js";
import { typedForm } from "../../../shared/input/typedForm.js";

// Each text gives a value in SI, or a message that matches.
const EXAMPLES = {
    kilograms: [
        weightField("metric"),
        { "72,5": 72.5, " 72 KG ": 72, "160 lbs": 72.574779, "": null, 725: /20 to 350 kg/ },
    ],
    pounds: [weightField("imperial"), { 160: 72.574779, 44.1: 20.003424, 44: /44.1 to 771.6 lb/, "72 km": /in lb/ }],
    kcal: [
        numberField({ unit: "kcal", max: 10_000, required: true }),
        { "1 200": 1200, "1,200": 1200, "1.200kcal": 1200, "1.200,6": 1201, "25,000": /to 10000/, "": /Fill/ },
    ],
    repeats: [
        numberField({ whole: true }),
        { 8: 8, "7,5": /whole/, "-1": /from 0/, "1e3": /a number/, "1,2,3": /a number/ },
    ],
    kilometres: [
        distanceField("metric", { max: 2_000_000 }),
        { "21,097": 21_097, "5k": 5000, "1,500 m": 1500, "0,400": 400, "1,200": /1.2 or 1200/, "1 mile": 1609.344 },
    ],
    yards: [distanceField("imperial", { sport: "swimming" }), { "1,000": 914.4, "1.5 km": 1500 }],
    feet: [elevationField("imperial"), { "1,000": 304.8, "300 m": 300 }],
    duration: [
        durationField(),
        { "25:00": 1500, "1:05:30": 3930, "1h 20": 4800, "1H20m5s": 4805, "45 min": 2700, 45: 2700, "1,5 h": 5400 },
    ],
    "mistyped duration": [
        durationField(),
        { "1:30 h": 5400, "5:75": /59/, soon: /like/, 0: /from 1 s/, "1h 200": /like/ },
    ],
    "marathon target": [durationField({ min: 7000 }), { "3:30": 12_600 }],
    sleep: [
        durationField({ reads: "hours", max: 86_400 }),
        { "7:30": 27_000, "7,5": 27_000, 8: 28_800, "7.30": /colon/, "25:00": /to 24 h/, "450 min": 27_000 },
    ],
    pace: [
        paceField("metric"),
        { "5:00": 1000 / 300, "5:00 min/km": 1000 / 300, "8:00/mi": 1609.344 / 480, "4'10\"": 4, "0:00": /from/ },
    ],
    "swim pace": [
        paceField("imperial", { sport: "swimming" }),
        { "2:00": 0.762, "1:40 /100 m": 1, "2:00/lap": /pace/ },
    ],
    centimetres: [heightField("metric"), { 180: 180, "1,80": 180, "1m80": 180, "5'11\"": 180.34, 18: /like 180 cm/ }],
    "feet and inches": [
        heightField("imperial"),
        { "5’11”": 180.34, "5 ft 11 in": 180.34, "5 11": 180.34, 71: 180.34, 6: 182.88, 5.11: /like/, "5'13": /like/ },
    ],
};

for (const [name, [field, texts]] of Object.entries(EXAMPLES)) {
    test(`${name}, as people type it`, () => {
        for (const [text, expected] of Object.entries(texts)) {
            const result = field.parse(text);
            if (expected instanceof RegExp) assert.match(result.error ?? `${result.value}`, expected, text);
            else assert.deepEqual(result, { value: expected }, text);
        }
    });
}

test("any text gives a finite value, nothing or a message", () => {
    const typed = fc.string({ unit: fc.constantFrom(..."0123456789 .,:'\"-/hmskg") });
    const check = (text) =>
        Object.values(EXAMPLES).every(([field]) => {
            const { value, error } = field.parse(text);
            return typeof error === "string" || value === null || Number.isFinite(value);
        });
    fc.assert(fc.property(typed, check), { numRuns: 2000 });
});

test("a form left untouched gives back exactly what was saved, and a changed field its new value", () => {
    const fields = {
        weightKg: weightField("imperial"),
        heightCm: heightField("imperial"),
        sleep: durationField({ reads: "hours" }),
    };
    const saved = { weightKg: 72.57, heightCm: 181, sleep: 2700 };
    const { shape, defaultValues } = typedForm(fields, saved);
    assert.deepEqual(defaultValues, { weightKg: "160", heightCm: `5'11"`, sleep: "0:45" });
    assert.deepEqual(z.object(shape).parse(defaultValues), saved);
    assert.deepEqual(z.object(shape).parse({ ...defaultValues, sleep: "" }), { ...saved, sleep: null });
    const { error } = z.object(shape).safeParse({ ...defaultValues, weightKg: "1600" });
    assert.deepEqual(error.issues[0].path, ["weightKg"]);
});
