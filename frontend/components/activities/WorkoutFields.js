import { useController } from "react-hook-form";

import { detailsFor, EARLIEST_DAY, typedFigures } from "../../../shared/activities/workoutForm.js";
import { detailsKind } from "../../../shared/recording/details.js";
import { SPORTS } from "../../../shared/sports.js";
import useToday from "../../hooks/session/useToday.js";
import ChoiceField from "../forms/ChoiceField.js";
import DateField from "../forms/DateField.js";
import FieldFrame from "../forms/FieldFrame.js";
import FieldRow from "../forms/FieldRow.js";
import SelectField from "../forms/SelectField.js";
import SwitchField from "../forms/SwitchField.js";
import TimeField from "../forms/TimeField.js";
import { SPORT_OPTIONS } from "../common/sportIcons.js";
import DetailsEditor from "../recording/details/DetailsEditor.js";
import FigureFields from "./FigureFields.js";
import placeOptions from "./placeOptions.js";

// A recording has no segments to turn into a triathlon's.
const SINGLE_SPORTS = SPORT_OPTIONS.filter(({ value }) => value !== "triathlon");

function DetailsField({ control, values }) {
    const { field, fieldState } = useController({ control, name: "details" });
    return (
        <FieldFrame error={fieldState.error?.message}>
            <DetailsEditor
                sport={values.sport}
                indoor={values.indoor}
                value={field.value}
                onChange={(details) => field.onChange({ ...field.value, ...details })}
            />
        </FieldFrame>
    );
}

/** What was done: the fields of useWorkoutForm's `workout`. Without an `activity` it is a new manual entry. */
export default function WorkoutFields({ workout: { form, values }, activity }) {
    const today = useToday();
    const { control } = form;
    const { sport, indoor } = values;
    const isManual = !activity || activity.source === "manual";
    if (!isManual && activity.isMultisport) return null;
    const figures = typedFigures(values, activity);

    return (
        <>
            <SelectField
                control={control}
                name="sport"
                label="Sport"
                options={isManual ? SPORT_OPTIONS : SINGLE_SPORTS}
                hint={
                    activity?.details && !detailsFor(values) && "Saving removes its sets, climbs, stations or lengths."
                }
            />
            {SPORTS[sport].places.length > 1 && (
                <ChoiceField control={control} name="indoor" label="Where" options={placeOptions(sport)} />
            )}
            {sport === "cycling" && (
                <SwitchField
                    control={control}
                    name="assisted"
                    label="E-bike"
                    hint="An assisted ride sets no records."
                />
            )}
            {isManual && (
                <FieldRow>
                    <DateField control={control} name="day" label="Date" min={EARLIEST_DAY} max={today} />
                    <TimeField control={control} name="time" label="Start" />
                </FieldRow>
            )}
            {figures.length > 0 && <FigureFields form={form} values={values} names={figures} />}
            {detailsKind(sport, indoor) && <DetailsField control={control} values={values} />}
        </>
    );
}
