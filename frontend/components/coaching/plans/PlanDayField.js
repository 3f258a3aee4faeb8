import { StyleSheet, View } from "react-native";
import { addDays, dayRange } from "../../../../shared/time/days.js";
import useToday from "../../../hooks/session/useToday.js";
import { space } from "../../../theme/index.js";
import { formatDayTitle, formatWeekday } from "../../../utils/formatDates.js";
import ChoiceField from "../../forms/ChoiceField.js";
import DateField from "../../forms/DateField.js";

const REACH_DAYS = 365;

/** The form's `date`, with the next seven days one tap away. */
export default function PlanDayField({ control }) {
    const today = useToday();
    const soon = dayRange(today, addDays(today, 6)).map((value, index) => ({
        value,
        label: index < 2 ? formatDayTitle(value, today) : formatWeekday(value),
    }));
    return (
        <View style={styles.field}>
            <DateField
                control={control}
                name="date"
                label="Date"
                min={addDays(today, -REACH_DAYS)}
                max={addDays(today, REACH_DAYS)}
            />
            <ChoiceField control={control} name="date" options={soon} wrap={false} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs },
});
