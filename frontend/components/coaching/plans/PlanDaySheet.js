import { planWorkout } from "../../../../backend/coaching/plans.js";
import useAction from "../../../hooks/useAction.js";
import { formatShortDay, formatWeekday } from "../../../utils/formatDates.js";
import TemplateSheet from "../workouts/TemplateSheet.js";

/** Puts a template into an athlete's calendar with one tap. It is open while there is a `date`. */
export default function PlanDaySheet({ athleteId, date, onClose }) {
    const plan = useAction((template) => planWorkout(template, athleteId, date));
    return (
        <TemplateSheet
            open={date}
            title={date && `Plan for ${formatWeekday(date)} ${formatShortDay(date)}`}
            builderParams={{ athleteId, date }}
            onChoose={plan.run}
            onClose={onClose}
        />
    );
}
