import { z } from "zod/v3";
import { pickedDay } from "../../../../shared/input/picked.js";
import { planWorkout } from "../../../../backend/coaching/plans.js";
import { saveTemplate } from "../../../../backend/coaching/templates.js";
import { countOf } from "../../../../shared/text/plurals.js";
import { addDays } from "../../../../shared/time/days.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useToday from "../../../hooks/session/useToday.js";
import useEntryForm from "../../../hooks/useEntryForm.js";
import { notifyDone } from "../../../utils/notify.js";
import Button from "../../common/Button.js";
import ChoiceField from "../../forms/ChoiceField.js";
import FormSheet from "../../forms/FormSheet.js";
import SwitchField from "../../forms/SwitchField.js";
import AthletesField from "./AthletesField.js";
import PlanDayField from "./PlanDayField.js";

const WEEK_OPTIONS = [1, 2, 4, 8].map((value) => ({ value, label: value === 1 ? "Once" : `${value} weeks` }));

const schema = z
    .object({
        date: pickedDay("Choose a date."),
        athleteIds: z.array(z.string()).min(1, "Choose at least one athlete."),
    })
    .passthrough();

function AssignForm({ subject: workout, athleteId, date, offersTemplate = false, onAssigned, onDirty, onClose }) {
    const { id: uid, isCoach } = useAthlete();
    const today = useToday();

    async function assign({ athleteIds, date: firstDay, weeks, keepsTemplate }) {
        if (keepsTemplate) await saveTemplate(workout);
        for (let week = 0; week < weeks; week++) {
            for (const id of athleteIds) await planWorkout(workout, id, addDays(firstDay, 7 * week));
        }
        notifyDone(`${countOf(weeks * athleteIds.length, "workout")} planned`);
        onClose();
        onAssigned?.();
    }

    const athleteIds = isCoach ? [athleteId].filter(Boolean) : [uid];
    const { control, saveButton } = useEntryForm({
        defaultValues: { date: date ?? today, athleteIds, weeks: 1, keepsTemplate: false },
        schemaFor: () => schema,
        onSave: assign,
        onDirty,
    });

    return (
        <>
            {isCoach && <AthletesField control={control} />}
            <PlanDayField control={control} />
            <ChoiceField control={control} name="weeks" label="Repeat on this weekday" options={WEEK_OPTIONS} />
            {offersTemplate && <SwitchField control={control} name="keepsTemplate" label="Also save as a template" />}
            <Button label={isCoach ? "Assign workout" : "Add to calendar"} {...saveButton} />
        </>
    );
}

/** Plans a `workout` (null while closed) for a date and, in coach mode, for any number of athletes. */
export default function AssignSheet({ workout, ...formProps }) {
    return <FormSheet form={AssignForm} subject={workout} titleOf={({ name }) => name} {...formProps} />;
}
