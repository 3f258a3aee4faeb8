import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { sumOf } from "../../../../shared/analysis/numbers.js";
import { plannedTotals } from "../../../../shared/coaching/profile.js";
import { addDays, dayRange } from "../../../../shared/time/days.js";
import { formatDurationWords } from "../../../../shared/units/format.js";
import useAthleteDays from "../../../hooks/coaching/useAthleteDays.js";
import { formatDayRange } from "../../../utils/formatDates.js";
import Band from "../../common/Band.js";
import IconButton from "../../common/IconButton.js";
import Loaded from "../../common/Loaded.js";
import PlanDaySheet from "../plans/PlanDaySheet.js";
import CopyWeekButton from "./CopyWeekButton.js";
import PlannerDay from "./PlannerDay.js";

function totalsOf({ plans, activities }) {
    const plannedSec = sumOf(
        plans.map((plan) => plannedTotals(plan)),
        "durationSec",
    );
    return `${formatDurationWords(plannedSec ?? 0)} planned · ${formatDurationWords(sumOf(activities, "movingSec") ?? 0)} done`;
}

/** An athlete's week from `monday`, in which two taps put a template on a day. */
export default function WeekPlanner({ athleteId, today, monday, onChangeWeek }) {
    const days = dayRange(monday, addDays(monday, 6));
    const week = useAthleteDays(athleteId, days);
    const [date, setDate] = useState(null);
    const showNext = () => onChangeWeek(addDays(monday, 7));

    const arrows = (
        <>
            <IconButton icon={ChevronLeft} label="Previous week" onPress={() => onChangeWeek(addDays(monday, -7))} />
            <IconButton icon={ChevronRight} label="Next week" onPress={showNext} />
        </>
    );

    return (
        <Band
            flush
            title={formatDayRange(monday, days.at(-1), today)}
            subtitle={week.data && totalsOf(week.data)}
            action={arrows}
        >
            <Loaded compact result={week}>
                {({ plans, activities }) => (
                    <>
                        {days.map((day) => (
                            <PlannerDay
                                key={day}
                                day={day}
                                isToday={day === today}
                                plans={plans.filter((plan) => plan.date === day)}
                                activities={activities.filter(
                                    (activity) =>
                                        activity.day === day &&
                                        !plans.some(({ result }) => result?.activityId === activity.id),
                                )}
                                onAdd={() => setDate(day)}
                            />
                        ))}
                        {plans.length > 0 && (
                            <CopyWeekButton athleteId={athleteId} monday={monday} plans={plans} onCopied={showNext} />
                        )}
                    </>
                )}
            </Loaded>
            <PlanDaySheet athleteId={athleteId} date={date} onClose={() => setDate(null)} />
        </Band>
    );
}
