import { useState } from "react";
import { calendarDays, monthOf } from "../../../../shared/time/months.js";
import useAthleteDays from "../../../hooks/coaching/useAthleteDays.js";
import MonthCalendar from "../../activities/log/MonthCalendar.js";
import Loaded from "../../common/Loaded.js";

export default function AthleteCalendar({ athleteId, today, onChooseDay }) {
    const [month, setMonth] = useState(monthOf(today));
    const days = useAthleteDays(athleteId, calendarDays(month));
    const { plans = [], activities = [] } = days.data ?? {};
    return (
        <>
            <MonthCalendar
                month={month}
                onChangeMonth={setMonth}
                activities={activities}
                plans={plans}
                onChooseDay={onChooseDay}
            />
            {!days.data && <Loaded compact result={days} />}
        </>
    );
}
