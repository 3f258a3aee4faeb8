import { z } from "zod/v3";
import { durationField, numberField, weightField } from "../input/fields.js";
import { typedForm } from "../input/typedForm.js";
import { MEASURES, MEASURE_NAMES } from "./measures.js";

function fieldFor(measure, units) {
    const { min, max } = MEASURES[measure];
    if (measure === "sleepMin") return durationField({ reads: "hours", min: min * 60, max: max * 60 });
    return measure === "weightKg" ? weightField(units, { min, max }) : numberField(MEASURES[measure]);
}

/** The form for what was typed on a day. Its schema gives only what changed, so other fields keep their own time. */
export function healthForm({ document, units, usualHrvMethod = "rmssd" }) {
    const fields = Object.fromEntries(MEASURE_NAMES.map((name) => [name, fieldFor(name, units)]));
    const saved = Object.fromEntries(MEASURE_NAMES.map((name) => [name, document?.manual?.[name]?.value ?? null]));
    saved.sleepMin &&= saved.sleepMin * 60;
    const savedMethod = document?.manual?.hrvMs?.method ?? usualHrvMethod;
    const { shape, defaultValues } = typedForm(fields, saved);

    function changesOf({ hrvMethod, ...values }) {
        const changes = Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== saved[name]));
        changes.sleepMin &&= changes.sleepMin / 60;
        const isHrvChanged = "hrvMs" in changes || (values.hrvMs !== null && hrvMethod !== savedMethod);
        return isHrvChanged ? { ...changes, hrvMs: values.hrvMs, hrvMethod } : changes;
    }

    return {
        fields,
        defaultValues: { ...defaultValues, hrvMethod: savedMethod },
        schema: z.object({ ...shape, hrvMethod: z.enum(["rmssd", "sdnn"]) }).transform(changesOf),
    };
}
