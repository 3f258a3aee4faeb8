import { loadYears, sharedLoadYears } from "../../../shared/queries/progress.js";
import useAthlete from "../session/useAthlete.js";
import useDayTotals from "./useDayTotals.js";

/** `data` is `{ [day]: load }`. Another athlete's is what their coach may see: without private activities. */
export default function useDailyLoads(uid, fromDay, toDay) {
    const isOwn = useAthlete().id === uid;
    return useDayTotals(isOwn ? loadYears : sharedLoadYears, uid, fromDay, toDay);
}
