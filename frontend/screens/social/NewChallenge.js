import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { challengeForm, targetField } from "../../../shared/social/groupForms.js";
import { addDays } from "../../../shared/time/days.js";
import ChoiceField from "../../components/forms/ChoiceField.js";
import DateField from "../../components/forms/DateField.js";
import FieldRow from "../../components/forms/FieldRow.js";
import TextField from "../../components/forms/TextField.js";
import { CHALLENGES } from "../../components/social/groups/groupViews.js";
import metricOptions from "../../components/social/groups/metricOptions.js";
import NewGroupForm from "../../components/social/groups/NewGroupForm.js";
import useToday from "../../hooks/session/useToday.js";
import useUnits from "../../hooks/session/useUnits.js";

const USUAL_DAYS = 30;

export default function NewChallenge() {
    const units = useUnits();
    const today = useToday();
    const form = useForm({
        resolver: zodResolver(challengeForm(units, today)),
        defaultValues: {
            name: "",
            description: "",
            sport: null,
            metric: "distance",
            target: "",
            startDate: today,
            endDate: addDays(today, USUAL_DAYS - 1),
        },
    });
    const { control, setValue } = form;
    const [sport, metric] = useWatch({ control, name: ["sport", "metric"] });
    const { unit, keyboardType } = targetField({ metric, sport }, units);

    const metrics = metricOptions(sport);
    const isMeasurable = metrics.some(({ value }) => value === metric);
    useEffect(() => {
        if (!isMeasurable) setValue("metric", "time");
    }, [isMeasurable, setValue]);

    return (
        <NewGroupForm view={CHALLENGES} form={form}>
            <ChoiceField control={control} name="metric" label="Measured by" options={metrics} />
            <TextField control={control} name="target" label="Target" unit={unit} keyboardType={keyboardType} />
            <FieldRow>
                <DateField control={control} name="startDate" label="First day" />
                <DateField control={control} name="endDate" label="Last day" min={today} />
            </FieldRow>
        </NewGroupForm>
    );
}
