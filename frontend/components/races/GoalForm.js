import { z } from "zod/v3";
import { deleteGoal, saveGoal } from "../../../backend/races/goalEntries.js";
import { distanceField, durationField } from "../../../shared/input/fields.js";
import { SPORTS } from "../../../shared/sports.js";
import useUnits from "../../hooks/session/useUnits.js";
import useEntryForm from "../../hooks/useEntryForm.js";
import Button from "../common/Button.js";
import { SPORT_OPTIONS } from "../common/sportIcons.js";
import ChoiceField from "../forms/ChoiceField.js";
import DeleteButton from "../forms/DeleteButton.js";
import TextField from "../forms/TextField.js";

// A triathlon's legs count under their own sports.
const GOAL_SPORTS = SPORT_OPTIONS.filter(({ value }) => value !== "triathlon");

const METRICS = [
    { value: "distance", label: "Distance" },
    { value: "time", label: "Time" },
];

const metricOf = ({ sport, metric }) => (SPORTS[sport].tempo ? metric : "time");

const targetField = (goal, units) =>
    metricOf(goal) === "time"
        ? durationField({ reads: "hours", min: 300, required: true })
        : distanceField(units, { sport: goal.sport, min: 100, max: 5_000_000, required: true });

export default function GoalForm({ subject: goal, goals, onDirty, onClose }) {
    const units = useUnits();
    const isVacant = (typed) =>
        goals.every(({ id, sport, metric }) => id === goal.id || sport !== typed.sport || metric !== metricOf(typed));

    const { control, values, saveButton } = useEntryForm({
        defaultValues: { sport: goal.sport, metric: goal.metric, target: targetField(goal, units).toText(goal.target) },
        schemaFor: (typed) =>
            z
                .object({ target: targetField(typed, units).schema })
                .passthrough()
                .refine(isVacant, {
                    path: ["target"],
                    message: "You already have this goal. Tap it in the list to change it.",
                }),
        onSave: (fields) => saveGoal({ ...goal, ...fields, metric: metricOf(fields) }).then(onClose),
        onDirty,
    });

    const { unit, keyboardType } = targetField(values, units);
    return (
        <>
            <ChoiceField control={control} name="sport" label="Sport" options={GOAL_SPORTS} />
            {SPORTS[values.sport].tempo && (
                <ChoiceField control={control} name="metric" label="Count" options={METRICS} />
            )}
            <TextField control={control} name="target" label="Each week" unit={unit} keyboardType={keyboardType} />
            <Button label="Save goal" {...saveButton} />
            {Boolean(goal.id) && <DeleteButton noun="goal" onDelete={() => deleteGoal(goal).then(onClose)} />}
        </>
    );
}
