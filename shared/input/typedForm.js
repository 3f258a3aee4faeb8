import { z } from "zod/v3";
import { tidy } from "./readNumber.js";

const LONGEST_TEXT = 40;

const schemaOf = (parse) =>
    z.string().transform((text, context) => {
        const { value, error } = parse(text);
        if (!error) return value;
        context.addIssue({ code: "custom", message: error, fatal: true });
        return z.NEVER;
    });

/** Completes a kind of field from its `read(tidied text)` and `write(value)`. An empty optional field is null. */
export function defineField({ read, write, required = false, unit, keyboardType }) {
    function parse(typed) {
        const text = tidy(typed);
        if (text === "") return required ? { error: "Fill this in." } : { value: null };
        return text.length > LONGEST_TEXT ? { error: "This is too long." } : read(text);
    }
    const toText = (value) => (Number.isFinite(value) ? write(value) : "");
    return { parse, toText, schema: schemaOf(parse), unit, keyboardType };
}

/**
 * The zod shape and starting texts of a form that edits `saved`. A text left as it was gives back the saved
 * value itself, so that 72.57 kg, shown as 160 lb, is still 72.57 kg after Save.
 */
export function typedForm(fields, saved) {
    const shape = {};
    const defaultValues = {};
    for (const [name, field] of Object.entries(fields)) {
        const value = saved?.[name];
        const shown = field.toText(value);
        defaultValues[name] = shown;
        shape[name] = schemaOf((text) => (shown !== "" && text.trim() === shown ? { value } : field.parse(text)));
    }
    return { shape, defaultValues };
}
