import { saveRace } from "../../../backend/races/raceEntries.js";
import { typedForm } from "../../../shared/input/typedForm.js";
import { raceFields, raceSchema } from "../../../shared/races/raceForm.js";
import { STANDARD_DISTANCES } from "../../../shared/races/races.js";
import useToday from "../../hooks/session/useToday.js";
import useUnits from "../../hooks/session/useUnits.js";
import useScreenForm from "../../hooks/useScreenForm.js";
import ChipRow from "../common/ChipRow.js";
import { SPORT_OPTIONS } from "../common/sportIcons.js";
import DateField from "../forms/DateField.js";
import FormScreen from "../forms/FormScreen.js";
import SelectField from "../forms/SelectField.js";
import TextField from "../forms/TextField.js";

export default function RaceForm({ race }) {
    const units = useUnits();
    const { name = "", date = null, sport = "running" } = race ?? {};
    const { control, values, setValue, saveButton } = useScreenForm({
        defaultValues: { name, date, sport, ...typedForm(raceFields(units, sport), race).defaultValues },
        schemaFor: (typed) => raceSchema(units, typed.sport, race),
        save: (fields) => saveRace(race, fields),
    });

    const { distanceM: distance, targetSec: target } = raceFields(units, values.sport);
    const standards = STANDARD_DISTANCES[values.sport]?.map(({ label, distanceM }) => ({
        label,
        value: distance.toText(distanceM),
    }));

    return (
        <FormScreen noun="race" isNew={!race} saveButton={saveButton}>
            <TextField control={control} name="name" label="Name" placeholder="City Half Marathon" />
            <DateField control={control} name="date" label="Date" opensOn={useToday()} />
            <SelectField control={control} name="sport" label="Sport" options={SPORT_OPTIONS} />
            <TextField control={control} name="distanceM" label="Distance" unit={distance.unit} keypad="decimal" />
            {standards && (
                <ChipRow
                    label="Standard distances"
                    options={standards}
                    value={values.distanceM}
                    onChange={(text) => setValue("distanceM", text, { shouldDirty: true })}
                    wrap
                />
            )}
            <TextField
                control={control}
                name="targetSec"
                label="Target time"
                hint="Optional. With it you see the pace that you need."
                unit={target.unit}
                keypad="duration"
            />
        </FormScreen>
    );
}
