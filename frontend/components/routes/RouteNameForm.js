import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod/v3";

import requiredText from "../../../shared/input/requiredText.js";
import { MAX_ROUTE_NAME_LENGTH } from "../../../shared/routes/routeShape.js";
import { SPORTS } from "../../../shared/sports.js";
import useAction from "../../hooks/useAction.js";
import Button from "../common/Button.js";
import { SPORT_OPTIONS } from "../common/sportIcons.js";
import ChoiceField from "../forms/ChoiceField.js";
import TextField from "../forms/TextField.js";

const SCHEMA = z.object({
    name: requiredText(MAX_ROUTE_NAME_LENGTH, "Give the route a name."),
    sport: z.string().nullable(),
});
const ROUTE_SPORTS = [{ value: null, label: "Any" }, ...SPORT_OPTIONS.filter(({ value }) => SPORTS[value].tempo)];

/** Asks for a route's `{ name, sport }` and hands them to `onSave`. `onDirty` hears whether they were touched. */
export default function RouteNameForm({ name = "", sport = null, onSave, onDirty }) {
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(SCHEMA),
        values: { name, sport: SPORTS[sport]?.tempo ? sport : null },
        resetOptions: { keepDirtyValues: true },
    });
    const { run, busy } = useAction(onSave);
    const save = handleSubmit((values) => run(values));

    useEffect(() => {
        onDirty(formState.isDirty);
    }, [formState.isDirty, onDirty]);

    return (
        <>
            <TextField control={control} name="name" label="Name" placeholder="River loop" onSubmitEditing={save} />
            <ChoiceField control={control} name="sport" label="Sport" options={ROUTE_SPORTS} wrap={false} />
            <Button label="Save route" busy={busy} onPress={save} />
        </>
    );
}
