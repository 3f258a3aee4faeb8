import { latestVolumeYears } from "../../../shared/queries/progress.js";
import useAthlete from "../session/useAthlete.js";
import useToday from "../session/useToday.js";
import useDayTotals from "./useDayTotals.js";

/** `data` is `{ [day]: { [sport]: { movingSec, distanceM, vo2max } } }`, reaching back two years or more. */
export default function useDailyVolume() {
    return useDayTotals(latestVolumeYears({ uid: useAthlete().id }), { toDay: useToday() });
}
