import { workoutOf } from "../../../shared/insights/history.js";
import todaysAdvice from "../../../shared/insights/todaysAdvice.js";
import { firstRecentDay } from "../../../shared/progress/periods.js";
import { predictRaces } from "../../../shared/progress/predictions.js";
import useOwnPlans from "../coaching/useOwnPlans.js";
import useHealthDays from "../health/useHealthDays.js";
import useLoadsWithWaiting from "../health/useLoadsWithWaiting.js";
import useRecentEntries from "../progress/useRecentEntries.js";
import useRaces from "../races/useRaces.js";
import useAthlete from "../session/useAthlete.js";
import useToday from "../session/useToday.js";

/** A result whose `data` is the advice. It is worked out on the phone, so it is there each morning and offline. */
export default function useTodaysAdvice(cards) {
    const athlete = useAthlete();
    const today = useToday();
    const loads = useLoadsWithWaiting(firstRecentDay(today), today);
    const health = useHealthDays(today);
    const entries = useRecentEntries();
    const races = useRaces();
    const plans = useOwnPlans();

    // Advice from half of its inputs could say "hard" to someone who should rest.
    const missing = [loads, ...health.results, entries, races, plans].filter(({ status }) => status !== "ready");
    if (missing.length > 0) {
        return { status: missing[0].status, data: null, retry: () => missing.forEach(({ retry }) => retry()) };
    }

    const history = {
        today,
        athlete,
        loads: loads.data,
        healthDays: health.days,
        entries: entries.data,
        predictions: predictRaces(entries.data),
        races: races.data,
        workouts: plans.data.filter(({ date }) => date === today).map((plan) => workoutOf(plan, athlete)),
    };
    return { status: "ready", data: todaysAdvice(history, cards) };
}
