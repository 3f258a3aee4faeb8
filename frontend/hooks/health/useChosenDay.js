import { useCallback, useState } from "react";
import { isLoggableDay } from "../../../shared/health/loggableDay.js";
import useToday from "../session/useToday.js";

/** The day that a page shows. Today moves on at midnight; an earlier day stays. */
export default function useChosenDay() {
    const today = useToday();
    const [chosen, setChosen] = useState(null);
    const choose = useCallback((day) => isLoggableDay(day, today) && setChosen(day === today ? null : day), [today]);
    return { day: chosen ?? today, today, choose };
}
