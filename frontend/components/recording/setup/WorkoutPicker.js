import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { View } from "react-native";
import { mainSetText } from "../../../../shared/coaching/describe.js";
import { daysBetween } from "../../../../shared/time/days.js";
import useOwnPlans from "../../../hooks/coaching/useOwnPlans.js";
import useToday from "../../../hooks/session/useToday.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { formatDayTitle } from "../../../utils/formatDates.js";
import TemplateList from "../../coaching/workouts/TemplateList.js";
import WorkoutRow from "../../coaching/workouts/WorkoutRow.js";
import Button from "../../common/Button.js";
import Heading from "../../common/Heading.js";
import LinkRow from "../../common/LinkRow.js";
import Sheet from "../../common/Sheet.js";

const NEAR_DAYS = 2;

/** A row that shows the plan or template to be led through (`value`, or null) and opens the list to choose from. */
export default function WorkoutPicker({ value, onChange }) {
    const today = useToday();
    const units = useUnits();
    const [open, setOpen] = useState(false);
    const isNear = ({ date, result }) => !result && Math.abs(daysBetween(today, date)) <= NEAR_DAYS;
    const near = useOwnPlans().data.filter(isNear).reverse();
    const todays = near.find(({ date }) => date === today);

    function choose(workout) {
        setOpen(false);
        onChange(workout);
    }

    const row = value
        ? { title: value.name, subtitle: mainSetText(value, units), label: `Workout: ${value.name}` }
        : {
              title: "Workout",
              subtitle: todays && `Planned today: ${todays.name}`,
              value: "None",
              label: "Workout: none",
          };
    return (
        <>
            <LinkRow icon={ListChecks} onPress={() => setOpen(true)} {...row} />
            <Sheet tall open={open} onClose={() => setOpen(false)} title="Follow a workout">
                {value && <Button variant="secondary" label="No workout" onPress={() => choose(null)} />}
                {near.length > 0 && (
                    <View role="list" aria-label="Planned">
                        {near.map((plan) => (
                            <WorkoutRow
                                key={plan.id}
                                workout={plan}
                                when={formatDayTitle(plan.date, today)}
                                onPress={() => choose(plan)}
                            />
                        ))}
                    </View>
                )}
                <Heading title="Templates" />
                <TemplateList onChoose={choose} />
            </Sheet>
        </>
    );
}
