import { useState } from "react";
import saveFood from "../../../backend/nutrition/saveFood.js";
import { FIRST_DAY } from "../../../shared/health/loggableDay.js";
import { foodForm } from "../../../shared/nutrition/foodForm.js";
import { MEALS } from "../../../shared/nutrition/foods.js";
import useToday from "../../hooks/session/useToday.js";
import useScreenForm from "../../hooks/useScreenForm.js";
import { formatDayTitle } from "../../utils/formatDates.js";
import { notifyDone } from "../../utils/notify.js";
import Button from "../common/Button.js";
import Screen from "../common/Screen.js";
import ChoiceField from "../forms/ChoiceField.js";
import DateField from "../forms/DateField.js";
import TextField from "../forms/TextField.js";
import NutrientFields from "./NutrientFields.js";

const MEAL_OPTIONS = Object.entries(MEALS).map(([value, label]) => ({ value, label }));

/** The form for a food, filled from `start`. It logs a new entry, or changes the `edited` one. */
export default function FoodComposer({ start, edited }) {
    const today = useToday();
    const [{ schema, defaultValues }] = useState(() => foodForm(start));
    const { control, saveButton } = useScreenForm({
        schemaFor: () => schema,
        defaultValues,
        async save({ date, meal, ...food }) {
            await saveFood(food, { date, meal, loggedAt: edited?.loggedAt }, edited);
            if (date !== defaultValues.date) notifyDone(`Saved under ${formatDayTitle(date, today)}`);
        },
    });

    return (
        <Screen
            padded
            back="close"
            title={edited ? "Edit food" : "Add food"}
            footer={<Button label="Save" {...saveButton} />}
        >
            <TextField control={control} name="name" label="Name" autoFocus={defaultValues.name === ""} />
            <NutrientFields control={control} />
            <ChoiceField control={control} name="meal" label="Meal" options={MEAL_OPTIONS} />
            <DateField control={control} name="date" label="Day" min={FIRST_DAY} max={today} />
        </Screen>
    );
}
