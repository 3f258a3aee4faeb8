import { z } from "zod/v3";
import { deleteGear, saveGear } from "../../../backend/gear/gearEntries.js";
import { GEAR_TYPES, LONGEST_GEAR_NAME, sportsForGear } from "../../../shared/gear/gearTypes.js";
import { vacantDefaults } from "../../../shared/gear/gearUse.js";
import { distanceField } from "../../../shared/input/fields.js";
import requiredText from "../../../shared/input/requiredText.js";
import { typedForm } from "../../../shared/input/typedForm.js";
import useGear from "../../hooks/gear/useGear.js";
import useUnits from "../../hooks/session/useUnits.js";
import useEntryForm from "../../hooks/useEntryForm.js";
import Button from "../common/Button.js";
import ChipRow from "../common/ChipRow.js";
import { SPORT_OPTIONS } from "../common/sportIcons.js";
import ChoiceField from "../forms/ChoiceField.js";
import DeleteButton from "../forms/DeleteButton.js";
import FieldFrame from "../forms/FieldFrame.js";
import FieldRow from "../forms/FieldRow.js";
import SwitchField from "../forms/SwitchField.js";
import TextField from "../forms/TextField.js";
import { GEAR_ICONS } from "./gearIcons.js";

const TYPE_OPTIONS = Object.entries(GEAR_TYPES).map(([value, { label }]) => ({
    value,
    label,
    icon: GEAR_ICONS[value],
}));
const FURTHEST_M = 500_000_000;

export default function GearForm({ subject: item, quick = false, onSaved, onDirty, onClose }) {
    const units = useUnits();
    const allGear = useGear().data;
    const startField = distanceField(units, { min: 0, max: FURTHEST_M });
    const distances = typedForm(
        { startDistanceM: startField, limitM: distanceField(units, { max: FURTHEST_M }) },
        item,
    );
    const { type, name = "", retired = false, defaultFor = vacantDefaults(type, allGear) } = item;

    const { control, values, setValue, saveButton } = useEntryForm({
        defaultValues: { type, name, retired, defaultFor, ...distances.defaultValues },
        schemaFor: () =>
            z.object({ name: requiredText(LONGEST_GEAR_NAME, "Give it a name."), ...distances.shape }).passthrough(),
        onDirty,
        async onSave(fields) {
            const id = await saveGear(item, { ...fields, startDistanceM: fields.startDistanceM ?? 0 }, allGear);
            onSaved?.(id);
            onClose();
        },
    });

    function changeType(chosen) {
        if (chosen === values.type) return;
        setValue("type", chosen, { shouldDirty: Boolean(item.id) });
        setValue("defaultFor", chosen === type ? defaultFor : vacantDefaults(chosen, allGear));
    }

    const distanceProps = { control, unit: startField.unit, keypad: "decimal" };
    return (
        <>
            <FieldFrame label="Type">
                <ChipRow label="Type" options={TYPE_OPTIONS} value={values.type} onChange={changeType} wrap />
            </FieldFrame>
            <TextField control={control} name="name" label="Name" placeholder="Brand and model, or a nickname" />
            {!quick && (
                <FieldRow>
                    <TextField {...distanceProps} name="startDistanceM" label="Starting distance" placeholder="0" />
                    <TextField {...distanceProps} name="limitM" label="Wear limit" placeholder="None" />
                </FieldRow>
            )}
            {!quick && !values.retired && (
                <ChoiceField
                    control={control}
                    name="defaultFor"
                    label="Default for"
                    wrap={false}
                    hint="New activities in these sports get this item, also those from your watch."
                    options={SPORT_OPTIONS.filter(({ value }) => sportsForGear(values.type).includes(value))}
                    multiple
                />
            )}
            {Boolean(item.id) && (
                <SwitchField
                    control={control}
                    name="retired"
                    label="Retired"
                    hint="It keeps its total and is no longer offered."
                />
            )}
            <Button label="Save gear" {...saveButton} />
            {Boolean(item.id) && (
                <DeleteButton
                    noun="gear"
                    message="Its total goes with it; your activities stay. To keep the total, retire it instead."
                    onDelete={() => deleteGear(item).then(onClose)}
                />
            )}
        </>
    );
}
