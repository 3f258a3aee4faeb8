import { yearsBetween } from "../../../shared/progress/periods.js";
import { loadYears, sharedLoadYears } from "../../../shared/queries/progress.js";
import useAthlete from "../session/useAthlete.js";
import useDayTotals from "./useDayTotals.js";

/** `data` is `{ [day]: load }`. Another athlete's is what their coach may see: without private activities. */
export default function useDailyLoads(uid, fromDay, toDay) {
    const query = useAthlete().id === uid ? loadYears : sharedLoadYears;
    return useDayTotals(query({ uid, ...yearsBetween(fromDay, toDay) }), { fromDay, toDay });
}
