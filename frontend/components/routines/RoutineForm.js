import { z } from "zod/v3";
import { deleteRoutine, saveRoutine } from "../../../backend/routines/routineEntries.js";
import requiredText from "../../../shared/input/requiredText.js";
import { nextPosition, ROUTINE_KINDS, ROUTINE_LIMITS } from "../../../shared/routines/routines.js";
import useRoutines from "../../hooks/routines/useRoutines.js";
import useScreenForm from "../../hooks/useScreenForm.js";
import { SPORT_OPTIONS } from "../common/sportIcons.js";
import ChoiceField from "../forms/ChoiceField.js";
import DeleteButton from "../forms/DeleteButton.js";
import FormScreen from "../forms/FormScreen.js";
import SelectField from "../forms/SelectField.js";
import TextField from "../forms/TextField.js";
import RoutineItemsField from "./RoutineItemsField.js";

const KIND_OPTIONS = Object.entries(ROUTINE_KINDS).map(([value, label]) => ({ value, label }));

const EVERY_RACE = { value: "any", label: "Every race" };

const schema = z.object({
    kind: z.string(),
    sport: z.string().transform((sport) => (sport === EVERY_RACE.value ? null : sport)),
    title: requiredText(ROUTINE_LIMITS.title, "Give the routine a title."),
    items: z
        .array(z.object({ id: z.string(), text: z.string().trim() }))
        .transform((items) => items.filter(({ text }) => text !== ""))
        .refine((items) => items.length > 0, "Write at least one item."),
});

export default function RoutineForm({ routine }) {
    const routines = useRoutines().data;
    const { kind, title, sport, items } = routine;
    const { control, formState, saveButton, close } = useScreenForm({
        defaultValues: { kind, title, sport: sport ?? EVERY_RACE.value, items },
        schemaFor: () => schema,
        save: (fields) => saveRoutine({ position: nextPosition(routines), ...routine, ...fields }),
    });
    const itemsError = formState.errors.items;

    return (
        <FormScreen noun="routine" isNew={!routine.id} saveButton={saveButton}>
            <TextField control={control} name="title" label="Title" placeholder="The night before" />
            <ChoiceField control={control} name="kind" label="When" options={KIND_OPTIONS} />
            <SelectField control={control} name="sport" label="For" options={[EVERY_RACE, ...SPORT_OPTIONS]} />
            <RoutineItemsField control={control} error={(itemsError?.root ?? itemsError)?.message} />
            {Boolean(routine.id) && (
                <DeleteButton
                    noun="routine"
                    message="It goes from every race."
                    onDelete={() => deleteRoutine(routine).then(close)}
                />
            )}
        </FormScreen>
    );
}
