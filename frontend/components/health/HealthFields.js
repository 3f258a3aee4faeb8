import { useWatch } from "react-hook-form";
import { MEASURES } from "../../../shared/health/measures.js";
import { importedReading } from "../../../shared/health/resolveDay.js";
import ChoiceField from "../forms/ChoiceField.js";
import FieldRow from "../forms/FieldRow.js";
import TextField from "../forms/TextField.js";
import { SOURCE_LABELS, formatMeasure } from "./measureLooks.js";

const HRV_METHODS = [
    { value: "rmssd", label: "rMSSD (most devices)" },
    { value: "sdnn", label: "SDNN (Apple)" },
];
const HINTS = { sleepMin: "The night that ended on this day, like 7:30", stress: "0 to 100", bodyEnergy: "0 to 100" };

/** A field for each measure. What a device reported stands below it, and shows again when the field is emptied. */
export default function HealthFields({ control, fields, document, units }) {
    const hasHrv = useWatch({ control, name: "hrvMs" }) !== "";

    function fieldOf(measure) {
        const { unit, keyboardType } = fields[measure];
        const imported = importedReading(document, measure);
        const hint = imported
            ? `${SOURCE_LABELS[imported.source]}: ${formatMeasure(measure, imported.value, units)}`
            : HINTS[measure];
        return (
            <TextField
                control={control}
                name={measure}
                label={MEASURES[measure].label}
                term={measure}
                hint={hint}
                unit={unit}
                keyboardType={keyboardType}
            />
        );
    }

    return (
        <>
            {fieldOf("sleepMin")}
            <FieldRow>
                {fieldOf("hrvMs")}
                {fieldOf("restingHr")}
            </FieldRow>
            {hasHrv && <ChoiceField control={control} name="hrvMethod" label="HRV measured as" options={HRV_METHODS} />}
            <FieldRow>
                {fieldOf("weightKg")}
                {fieldOf("bodyFatPct")}
            </FieldRow>
            <FieldRow>
                {fieldOf("bodyEnergy")}
                {fieldOf("stress")}
            </FieldRow>
        </>
    );
}
