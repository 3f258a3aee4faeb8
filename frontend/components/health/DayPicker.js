import { FIRST_DAY } from "../../../shared/health/loggableDay.js";
import { getServices } from "../../state/services.js";
import boxStyles from "../forms/boxStyles.js";

/** Picks any day up to today. */
export default function DayPicker({ day, today, onChange, style }) {
    const { DatePicker } = getServices();
    return (
        <DatePicker
            mode="date"
            label="Day"
            value={day}
            onChange={onChange}
            min={FIRST_DAY}
            max={today}
            style={[boxStyles.box, style]}
        />
    );
}
