import { useMemo, useState } from "react";
import saveTypedHealth from "../../../backend/health/saveTypedHealth.js";
import { healthForm } from "../../../shared/health/healthForm.js";
import { isLoggableDay } from "../../../shared/health/loggableDay.js";
import AppText from "../../components/common/AppText.js";
import Button from "../../components/common/Button.js";
import Screen from "../../components/common/Screen.js";
import FieldFrame from "../../components/forms/FieldFrame.js";
import DayPicker from "../../components/health/DayPicker.js";
import HealthFields from "../../components/health/HealthFields.js";
import useHealthDays from "../../hooks/health/useHealthDays.js";
import useToday from "../../hooks/session/useToday.js";
import useUnits from "../../hooks/session/useUnits.js";
import useScreenForm from "../../hooks/useScreenForm.js";
import { formatDayTitle } from "../../utils/formatDates.js";
import { notifyDone } from "../../utils/notify.js";

export default function HealthEntryScreen({ route }) {
    const today = useToday();
    const units = useUnits();
    const [picked, setPicked] = useState(isLoggableDay(route.params?.day, today) ? route.params.day : today);
    const date = isLoggableDay(picked, today) ? picked : today;
    const { days, document } = useHealthDays(date);
    const usualHrvMethod = days.findLast((day) => day.hrvMethod)?.hrvMethod;
    const form = useMemo(() => healthForm({ document, units, usualHrvMethod }), [document, units, usualHrvMethod]);

    const { control, saveButton } = useScreenForm({
        schemaFor: () => form.schema,
        defaultValues: form.defaultValues,
        // Choosing another day brings up that day's values, and keeps what has just been typed.
        values: form.defaultValues,
        resetOptions: { keepDirtyValues: true, keepDirty: true },
        async save(changes) {
            if (Object.keys(changes).length === 0) return;
            await saveTypedHealth({ date, changes, document, days, today });
            notifyDone(date === today ? "Readings saved" : `Saved under ${formatDayTitle(date, today)}`);
        },
    });

    return (
        <Screen padded back="close" title="Add readings" footer={<Button label="Save" {...saveButton} />}>
            <FieldFrame label="Day">
                <DayPicker day={picked} today={today} onChange={setPicked} />
            </FieldFrame>
            <HealthFields control={control} fields={form.fields} document={document} units={units} />
            <AppText variant="caption" color="secondary">
                Fill in only what you measured. What you type is shown in place of a device’s reading, and no import
                changes it.
            </AppText>
        </Screen>
    );
}
