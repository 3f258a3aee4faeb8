import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import useAction from "./useAction.js";

/**
 * A form whose rules may depend on what is filled in: `schemaFor(values)` gives its zod schema. Adds the current
 * `values`, `isDirty` and the props of the `saveButton` to react-hook-form's result.
 */
export default function useEntryForm({ schemaFor, defaultValues, onSave, onDirty }) {
    const form = useForm({
        defaultValues,
        resolver: (values, ...rest) => zodResolver(schemaFor(values))(values, ...rest),
    });
    const values = useWatch({ control: form.control });
    const { isDirty } = form.formState;
    const save = useAction(form.handleSubmit((parsed) => onSave(parsed)));

    useEffect(() => {
        onDirty?.(isDirty);
    }, [onDirty, isDirty]);

    return { ...form, values, isDirty, saveButton: { busy: save.busy, onPress: () => save.run() } };
}
