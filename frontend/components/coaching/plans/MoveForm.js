import { z } from "zod/v3";
import { pickedDay } from "../../../../shared/input/picked.js";
import { editPlan } from "../../../../backend/coaching/plans.js";
import useEntryForm from "../../../hooks/useEntryForm.js";
import Button from "../../common/Button.js";
import PlanDayField from "./PlanDayField.js";

const schema = z.object({ date: pickedDay("Choose a date.") });

export default function MoveForm({ subject: plan, onDirty, onClose }) {
    const { control, isDirty, saveButton } = useEntryForm({
        defaultValues: { date: plan.date },
        schemaFor: () => schema,
        onSave: (changes) => editPlan(plan, changes).then(onClose),
        onDirty,
    });
    return (
        <>
            <PlanDayField control={control} />
            <Button label="Move workout" {...saveButton} disabled={!isDirty || saveButton.disabled} />
        </>
    );
}
