import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import useAction from "./useAction.js";

/**
 * A form whose rules may depend on what is filled in: `schemaFor(values)` gives its zod schema. Adds the current
 * `values`, `isDirty` and the props of the `saveButton` to react-hook-form's result.
 */
export default function useEntryForm({ schemaFor, onSave, onDirty, ...formOptions }) {
    const form = useForm({
        ...formOptions,
        resolver: (values, ...rest) => zodResolver(schemaFor(values))(values, ...rest),
    });
    const values = useWatch({ control: form.control });
    const { isDirty } = form.formState;
    // A saved form is still there while it slides away, and a second tap would save twice.
    const [isSaved, setSaved] = useState(false);
    const save = useAction(
        form.handleSubmit(async (parsed) => {
            await onSave(parsed);
            setSaved(true);
        }),
    );

    useEffect(() => {
        onDirty?.(isDirty);
    }, [onDirty, isDirty]);

    return { ...form, values, isDirty, saveButton: { busy: save.busy, disabled: isSaved, onPress: () => save.run() } };
}
