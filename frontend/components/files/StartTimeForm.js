import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod/v3";
import { FIRST_DAY } from "../../../shared/health/loggableDay.js";
import { pickedDay, pickedTime } from "../../../shared/input/picked.js";
import { instantAt } from "../../../shared/time/days.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useToday from "../../hooks/session/useToday.js";
import useAction from "../../hooks/useAction.js";
import Button from "../common/Button.js";
import DateField from "../forms/DateField.js";
import FieldRow from "../forms/FieldRow.js";
import TimeField from "../forms/TimeField.js";

const schemaUntil = (today) =>
    z.object({
        day: pickedDay("Choose the day.").refine(
            (day) => day >= FIRST_DAY && day <= today,
            "Choose a day from 1990 until today.",
        ),
        time: pickedTime("Choose the time."),
    });

export default function StartTimeForm({ onSave }) {
    const { timeZone } = useAthlete();
    const today = useToday();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(schemaUntil(today)),
        defaultValues: { day: null, time: "12:00" },
    });
    const save = useAction(({ day, time }) => {
        const [hours, minutes] = time.split(":").map(Number);
        return onSave(instantAt(day, hours * 60 + minutes, timeZone));
    });
    return (
        <>
            <FieldRow>
                <DateField control={control} name="day" label="Date" min={FIRST_DAY} max={today} opensOn={today} />
                <TimeField control={control} name="time" label="Start time" />
            </FieldRow>
            <Button label="Import activity" busy={save.busy} onPress={handleSubmit(save.run)} />
        </>
    );
}
