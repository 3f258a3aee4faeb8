import { sizeFields } from "../../../shared/account/profileForms.js";
import { addDays } from "../../../shared/time/days.js";
import useToday from "../../hooks/session/useToday.js";
import ChoiceField from "../forms/ChoiceField.js";
import DateField from "../forms/DateField.js";
import FieldRow from "../forms/FieldRow.js";
import TextField from "../forms/TextField.js";

const THIRTY_YEARS = 30 * 365;
const SIZE_LABELS = { heightCm: "Height", weightKg: "Weight" };

const SEXES = [
    { value: "female", label: "Female" },
    { value: "male", label: "Male" },
    { value: "other", label: "Other" },
];

export default function BodyFields({ control, athlete }) {
    const today = useToday();
    return (
        <>
            <DateField
                control={control}
                name="birthDate"
                label="Date of birth"
                max={today}
                opensOn={addDays(today, -THIRTY_YEARS)}
            />
            <ChoiceField control={control} name="sex" label="Sex" options={SEXES} />
            <FieldRow>
                {Object.entries(sizeFields(athlete.units)).map(([name, { unit, keyboardType }]) => (
                    <TextField
                        key={name}
                        control={control}
                        name={name}
                        label={SIZE_LABELS[name]}
                        unit={unit}
                        keyboardType={keyboardType}
                    />
                ))}
            </FieldRow>
        </>
    );
}
