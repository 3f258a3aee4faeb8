import { LAP_ZONES } from "../../../../shared/analysis/laps.js";
import {
    lengthField,
    measuresFor,
    stepFormSchema,
    targetField,
    targetTypesFor,
    typedStep,
} from "../../../../shared/coaching/stepForm.js";
import useUnits from "../../../hooks/session/useUnits.js";
import useEntryForm from "../../../hooks/useEntryForm.js";
import { lapZoneColors } from "../../../theme/index.js";
import Button from "../../common/Button.js";
import ChipRow from "../../common/ChipRow.js";
import SegmentedControl from "../../common/SegmentedControl.js";
import FieldFrame from "../../forms/FieldFrame.js";
import FieldRow from "../../forms/FieldRow.js";
import TextField from "../../forms/TextField.js";
import ZoneSpanField from "./ZoneSpanField.js";

const KIND_OPTIONS = Object.entries(LAP_ZONES).map(([value, label]) => ({ value, label, color: lapZoneColors[value] }));
const UNIT_NAMES = { m: "Metres", yd: "Yards", km: "Km", mi: "Miles" };
const TARGET_NAMES = {
    none: "None",
    pace: "Pace",
    heartRateZone: "HR zone",
    heartRate: "Heart rate",
    powerPctFtp: "% of FTP",
    power: "Power",
};

const inputOf = ({ unit, keyboardType }) => ({ unit, keyboardType });

export default function StepForm({ subject: { step, save }, sport, onDirty, onClose }) {
    const setting = { sport, units: useUnits() };
    const { control, values, setValue, clearErrors, saveButton } = useEntryForm({
        defaultValues: typedStep(step, setting),
        schemaFor: (typed) => stepFormSchema(typed, step, setting),
        onSave(edited) {
            save(edited);
            onClose();
        },
        onDirty,
    });
    const { measure, targetType } = values;
    const change = (changes) => {
        for (const [name, value] of Object.entries(changes)) setValue(name, value, { shouldDirty: true });
        clearErrors(Object.keys(changes));
    };

    // Figures typed for one kind of target mean nothing for another.
    const chooseTarget = (next) =>
        next !== targetType && change({ targetType: next, from: next === "heartRateZone" ? "2" : "", to: "" });

    const measureName = (value) =>
        ({ time: "Time", open: "Open" })[value] ?? UNIT_NAMES[lengthField(value, setting).unit];
    const isTyped = !["none", "heartRateZone"].includes(targetType);
    const targetInput = isTyped && inputOf(targetField(targetType, setting));

    return (
        <>
            <ChipRow label="Kind" options={KIND_OPTIONS} value={values.kind} onChange={(kind) => change({ kind })} />
            <FieldFrame label="Length" hint={measure === "open" && "Lasts until the lap button is pressed."}>
                <SegmentedControl
                    label="Length"
                    options={measuresFor(step, setting).map((value) => ({ value, label: measureName(value) }))}
                    value={measure}
                    onChange={(next) => next !== measure && change({ measure: next, length: "" })}
                />
            </FieldFrame>
            {measure !== "open" && (
                <TextField
                    control={control}
                    name="length"
                    label={measure === "time" ? "Duration" : "Distance"}
                    placeholder={measure === "time" ? "10:00 or 90 s" : undefined}
                    {...inputOf(lengthField(measure, setting))}
                />
            )}
            <FieldFrame label="Target" term="stepTarget">
                <ChipRow
                    wrap
                    label="Target"
                    options={targetTypesFor(step, setting).map((value) => ({ value, label: TARGET_NAMES[value] }))}
                    value={targetType}
                    onChange={chooseTarget}
                />
            </FieldFrame>
            {targetType === "heartRateZone" && <ZoneSpanField from={values.from} to={values.to} onChange={change} />}
            {isTyped && (
                <FieldRow>
                    <TextField control={control} name="from" label="From" {...targetInput} />
                    <TextField control={control} name="to" label="To (optional)" {...targetInput} />
                </FieldRow>
            )}
            <Button label="Save step" {...saveButton} />
        </>
    );
}
